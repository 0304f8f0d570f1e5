import type { AlertType } from '../../../domain/session/alert';
import { LOW_EFFORT_MS, SUSTAINED_MAX_MS } from '../../../domain/session/alertRules';
import { getZoneValue, type ZoneValues } from '../../../domain/zones';
import { MINUTE_MS } from '../../../utils/time';

export function describeAlert(type: AlertType, zoneNames: ZoneValues<string>): string {
  switch (type) {
    case 'sustainedMax':
      return `${SUSTAINED_MAX_MS / MINUTE_MS} min in ${getZoneValue(zoneNames, 5)}`;
    case 'lowEffort':
      return `${LOW_EFFORT_MS / MINUTE_MS} min in ${getZoneValue(zoneNames, 1)}`;
    case 'signalLost':
      return 'Signal lost';
  }
}
