import type { SessionTotals, ZoneSettings } from '../domain/results/sessionTotals';
import { listSettingChanges } from '../domain/results/settingChanges';
import type { Formatters } from '../utils/formatters';

/** Parents read these too, so they are in plain words. */
const SETTING_LABELS: Record<keyof ZoneSettings, string> = {
  hrFormula: 'the formula for maximum heart rate',
  defaultMaxHr: 'the maximum heart rate without an age',
  thresholds: 'the zone thresholds',
  mvpaFromZone: 'the lowest zone that counts as active',
};

/** No sentence, or one that names each zone setting that changed. `sessions` are oldest first. */
export function describeSettingChanges(
  sessions: SessionTotals[],
  { formatDate }: Formatters,
): string[] {
  const changes = listSettingChanges(sessions).map(
    ({ setting, startedAt }) => `${SETTING_LABELS[setting]} (${formatDate(startedAt)})`,
  );
  return changes.length > 0
    ? [`Settings changed in this period, and each lesson keeps its own: ${changes.join(', ')}.`]
    : [];
}
