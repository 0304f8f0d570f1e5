import type { Settings } from '../settings';
import type { Alert, AlertType } from './alert';
import type { StudentProgress } from './progress';
import { getExpiryMs, type TimeRange } from './sample';
import { getStreakRange } from './zoneStreak';

export const SUSTAINED_MAX_MS = 120_000;
export const LOW_EFFORT_MS = 180_000;

/** While connections rotate, a late reading does not mean that the strap is lost. */
const ROTATION_GRACE_MS = 30_000;

export type AlertToggles = Settings['alertsEnabled'];

export interface AlertContext {
  alertsEnabled: AlertToggles;
  activityRanges: TimeRange[];
}

/** Adds the alerts that are due at `nowMs`, once per episode. Returns `alerts` if none is due. */
export function raiseAlerts(
  alerts: Alert[],
  progress: StudentProgress,
  nowMs: number,
  { alertsEnabled, activityRanges }: AlertContext,
): Alert[] {
  const signalAlert = findSignalAlert(progress, nowMs);
  if (signalAlert === null && progress.zone1Streak === null && progress.zone5Streak === null) {
    return alerts;
  }
  const dueAlerts = [
    signalAlert,
    findSustainedMaxAlert(progress, nowMs),
    findLowEffortAlert(progress, nowMs, activityRanges),
  ];
  return dueAlerts.reduce(
    (result, alert) => (alert && alertsEnabled[alert.type] ? addAlert(result, alert) : result),
    alerts,
  );
}

/** Only `signalLost` closes by itself. The other alerts stay until they are acknowledged. */
export function closeSignalAlert(alerts: Alert[]): Alert[] {
  const otherAlerts = alerts.filter(alert => alert.type !== 'signalLost');
  return otherAlerts.length === alerts.length ? alerts : otherAlerts;
}

/** The time in the zone that raised `alert`. It ends at the session time while it continues. */
export function getAlertEpisode({
  type,
  raisedAt,
  lastInZoneAt = raisedAt,
}: Alert): TimeRange | null {
  if (type === 'signalLost') {
    return null;
  }
  const delayMs = type === 'sustainedMax' ? SUSTAINED_MAX_MS : LOW_EFFORT_MS;
  return { startMs: raisedAt - delayMs, endMs: lastInZoneAt };
}

function addAlert(alerts: Alert[], dueAlert: Alert): Alert[] {
  const previous = alerts.find(alert => alert.type === dueAlert.type);
  const isSameEpisode = previous !== undefined && previous.raisedAt >= dueAlert.raisedAt;
  const alert = isSameEpisode ? continueEpisode(previous, dueAlert) : dueAlert;
  return alert === previous ? alerts : [...alerts.filter(other => other !== previous), alert];
}

function continueEpisode(previous: Alert, dueAlert: Alert): Alert {
  const { lastInZoneAt } = dueAlert;
  if (lastInZoneAt === undefined || lastInZoneAt === previous.lastInZoneAt) {
    return previous;
  }
  const { type, raisedAt, acknowledgedAt = raisedAt } = previous;
  const isDueAgain = type === 'sustainedMax' && lastInZoneAt - acknowledgedAt >= SUSTAINED_MAX_MS;
  return isDueAgain ? dueAlert : { ...previous, lastInZoneAt };
}

function findSignalAlert({ lastReading }: StudentProgress, nowMs: number): Alert | null {
  if (lastReading === null) {
    return null;
  }
  const raisedAt = getExpiryMs(lastReading);
  const graceMs = lastReading.timeoutMs === undefined ? 0 : ROTATION_GRACE_MS;
  return nowMs > raisedAt + graceMs ? { type: 'signalLost', raisedAt, acknowledged: false } : null;
}

function findSustainedMaxAlert(
  { lastSample, zone5Streak }: StudentProgress,
  nowMs: number,
): Alert | null {
  if (lastSample === null || zone5Streak === null) {
    return null;
  }
  const episode = getStreakRange(zone5Streak, lastSample, nowMs);
  return createZoneAlert('sustainedMax', episode, SUSTAINED_MAX_MS);
}

function findLowEffortAlert(
  { lastSample, zone1Streak }: StudentProgress,
  nowMs: number,
  activityRanges: TimeRange[],
): Alert | null {
  if (lastSample === null || zone1Streak === null) {
    return null;
  }
  const zoneRange = getStreakRange(zone1Streak, lastSample, nowMs);
  const dueAlerts = activityRanges.flatMap(range => {
    const startMs = Math.max(range.startMs, zoneRange.startMs);
    const endMs = Math.min(range.endMs, zoneRange.endMs);
    return createZoneAlert('lowEffort', { startMs, endMs }, LOW_EFFORT_MS) ?? [];
  });
  return dueAlerts.pop() ?? null;
}

/** Null for an episode shorter than `delayMs`. */
function createZoneAlert(
  type: AlertType,
  { startMs, endMs }: TimeRange,
  delayMs: number,
): Alert | null {
  const raisedAt = startMs + delayMs;
  return raisedAt <= endMs ? { type, raisedAt, lastInZoneAt: endMs, acknowledged: false } : null;
}
