import { getDayStart } from '../../utils/calendar';
import type { Period } from './period';
import type { SessionTotals, ZoneSettings } from './sessionTotals';

export interface SettingChange {
  setting: keyof ZoneSettings;
  /** The start of the first session with another value. */
  startedAt: string;
}

interface SettingsUsage {
  zoneSettings: ZoneSettings;
  sessionCount: number;
  period: Period;
}

const SETTINGS = ['hrFormula', 'defaultMaxHr', 'thresholds', 'mvpaFromZone'] as const;

/** The first change of each setting in `sessions`, which are oldest first. An unrecorded value is none. */
export function listSettingChanges(sessions: SessionTotals[]): SettingChange[] {
  return SETTINGS.flatMap(setting => {
    const getValue = (session?: SessionTotals): string | undefined =>
      session?.zoneSettings?.[setting]?.toString();
    const firstValue = getValue(sessions.find(getValue));
    const changed = sessions.find(session => (getValue(session) ?? firstValue) !== firstValue);
    return changed ? { setting, startedAt: changed.startedAt } : [];
  });
}

/** One entry per combination of settings in `sessions`, which are oldest first. */
export function listSettingsUsages(sessions: SessionTotals[]): SettingsUsage[] {
  const usagesByKey = new Map<string, SettingsUsage>();
  for (const { zoneSettings, startedAt } of sessions) {
    if (zoneSettings) {
      const key = SETTINGS.map(setting => zoneSettings[setting]).join();
      const usage = usagesByKey.get(key);
      const lastDay = getDayStart(startedAt);
      usagesByKey.set(key, {
        zoneSettings,
        sessionCount: (usage?.sessionCount ?? 0) + 1,
        period: { firstDay: usage?.period.firstDay ?? lastDay, lastDay },
      });
    }
  }
  return [...usagesByKey.values()];
}
