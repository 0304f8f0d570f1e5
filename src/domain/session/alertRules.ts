import type { Settings } from '../settings';
import { alertTypeSchema, type Alert, type AlertType } from './alert';
import { getFreshness } from './freshness';
import type { StudentProgress } from './progress';
import { getExpiryMs } from './sample';
import type { TimeRange } from './segments';

export const SUSTAINED_MAX_MS = 120_000;
export const LOW_EFFORT_MS = 180_000;

/** While connections rotate, a late reading does not mean that the strap is lost. */
const ROTATION_GRACE_MS = 30_000;

export interface AlertOptions {
  alertsEnabled: Settings['alertsEnabled'];
  isRotating: boolean;
}

export interface AlertContext extends AlertOptions {
  activityRanges: TimeRange[];
}

/** Adds the alerts that are due at `nowMs`, once per episode. Returns `alerts` if none is due. */
export function raiseAlerts(
  alerts: Alert[],
  progress: StudentProgress,
  nowMs: number,
  context: AlertContext,
): Alert[] {
  const dueAlerts = [
    findSignalAlert(progress, nowMs, context),
    findZoneAlert(progress, nowMs, context),
  ];
  return dueAlerts.reduce(
    (result, alert) =>
      alert && context.alertsEnabled[alert.type] ? addAlert(result, alert) : result,
    alerts,
  );
}

/** Only `signalLost` closes by itself. The other alerts stay until they are acknowledged. */
export function closeSignalAlert(alerts: Alert[]): Alert[] {
  const otherAlerts = alerts.filter(alert => alert.type !== 'signalLost');
  return otherAlerts.length === alerts.length ? alerts : otherAlerts;
}

/** Most urgent first. */
export function getOpenAlertTypes(
  alerts: Alert[],
  alertsEnabled: Settings['alertsEnabled'],
): AlertType[] {
  return alerts
    .filter(alert => !alert.acknowledged && alertsEnabled[alert.type])
    .map(alert => alert.type)
    .sort(compareUrgency);
}

export function compareUrgency(left: AlertType, right: AlertType): number {
  return alertTypeSchema.options.indexOf(left) - alertTypeSchema.options.indexOf(right);
}

function addAlert(alerts: Alert[], newAlert: Alert): Alert[] {
  const previous = alerts.find(alert => alert.type === newAlert.type);
  if (previous && previous.raisedAt >= newAlert.raisedAt) {
    return alerts;
  }
  return [...alerts.filter(alert => alert !== previous), newAlert];
}

function findSignalAlert(
  { lastSample }: StudentProgress,
  nowMs: number,
  { isRotating }: AlertContext,
): Alert | null {
  if (lastSample?.source !== 'strap') {
    return null;
  }
  const graceMs = isRotating ? ROTATION_GRACE_MS : 0;
  const isLost = getFreshness(nowMs - graceMs - lastSample.t) === 'lost';
  return isLost ? createAlert('signalLost', getExpiryMs(lastSample)) : null;
}

function findZoneAlert(
  { lastSample, zoneStartMs }: StudentProgress,
  nowMs: number,
  { activityRanges }: AlertContext,
): Alert | null {
  if (lastSample === null || zoneStartMs === null) {
    return null;
  }
  const zoneEndMs = Math.min(nowMs, getExpiryMs(lastSample));
  if (lastSample.zone === 5 && zoneEndMs - zoneStartMs >= SUSTAINED_MAX_MS) {
    return createAlert('sustainedMax', zoneStartMs + SUSTAINED_MAX_MS);
  }
  if (lastSample.zone === 1) {
    return findLowEffortAlert({ startMs: zoneStartMs, endMs: zoneEndMs }, activityRanges);
  }
  return null;
}

function findLowEffortAlert(zoneRange: TimeRange, activityRanges: TimeRange[]): Alert | null {
  const latestEpisode = activityRanges
    .map(range => ({
      startMs: Math.max(range.startMs, zoneRange.startMs),
      endMs: Math.min(range.endMs, zoneRange.endMs),
    }))
    .filter(overlap => overlap.endMs - overlap.startMs >= LOW_EFFORT_MS)
    .pop();
  return latestEpisode ? createAlert('lowEffort', latestEpisode.startMs + LOW_EFFORT_MS) : null;
}

function createAlert(type: AlertType, raisedAt: number): Alert {
  return { type, raisedAt, acknowledged: false };
}
