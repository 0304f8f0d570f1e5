import type { Alert, AlertType } from '../../../domain/session/alert';
import { getAlertEpisode } from '../../../domain/session/alertRules';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import { formatDuration } from '../../../utils/format';

const SIGNAL_LOST_TEXT = 'Signal lost';

/** "6 min in Max" while the episode continues at session time `nowMs`, and then "In Max 2 min ago". */
export function describeAlert(alert: Alert, nowMs: number, zoneNames: ZoneValues<string>): string {
  const episode = getAlertEpisode(alert);
  if (episode === null) {
    return SIGNAL_LOST_TEXT;
  }
  const zoneName = getAlertZoneName(alert.type, zoneNames);
  return episode.endMs < nowMs
    ? `In ${zoneName} ${formatDuration(nowMs - episode.endMs)} ago`
    : `${formatDuration(episode.endMs - episode.startMs)} in ${zoneName}`;
}

/** For several alerts, whose durations differ. */
export function describeAlertType(type: AlertType, zoneNames: ZoneValues<string>): string {
  return type === 'signalLost'
    ? SIGNAL_LOST_TEXT
    : `A long time in ${getAlertZoneName(type, zoneNames)}`;
}

function getAlertZoneName(type: AlertType, zoneNames: ZoneValues<string>): string {
  return getZoneValue(zoneNames, type === 'sustainedMax' ? 5 : 1);
}
