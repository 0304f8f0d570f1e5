import { groupItems } from '../../utils/collections';
import { alertTypeSchema, type Alert, type AlertType } from './alert';
import type { AlertToggles } from './alertRules';
import type { LiveSession } from './liveSession';
import type { Session } from './session';

const MIN_GROUP_SIZE = 5;

/** A student has at most one alert of each type. */
export interface AlertRef {
  studentId: string;
  type: AlertType;
}

export type StudentAlert = Alert & AlertRef;

/** Most urgent first. */
export function getOpenAlerts<Item extends Alert>(
  alerts: Item[],
  alertsEnabled: AlertToggles,
): Item[] {
  const getRank = ({ type }: Item): number => alertTypeSchema.options.indexOf(type);
  return alerts
    .filter(alert => !alert.acknowledged && alertsEnabled[alert.type])
    .sort((left, right) => getRank(left) - getRank(right));
}

/** Most urgent first. */
export function listOpenAlerts(session: Session, alertsEnabled: AlertToggles): StudentAlert[] {
  const studentAlerts = session.participants.flatMap(({ studentId, alerts }) =>
    alerts.map(alert => ({ ...alert, studentId })),
  );
  return getOpenAlerts(studentAlerts, alertsEnabled);
}

/** Joins the alerts of a type that has `MIN_GROUP_SIZE` or more. Each other alert is its own group. */
export function groupAlerts(alerts: StudentAlert[]): StudentAlert[][] {
  return [...groupItems(alerts, alert => alert.type).values()].flatMap(group =>
    group.length >= MIN_GROUP_SIZE ? [group] : group.map(alert => [alert]),
  );
}

export function acknowledgeAlerts(session: LiveSession, refs: AlertRef[]): LiveSession {
  const participants = session.participants.map(participant => {
    const types = refs.filter(ref => ref.studentId === participant.studentId).map(ref => ref.type);
    const alerts = participant.alerts.map(alert =>
      types.includes(alert.type)
        ? { ...alert, acknowledged: true, acknowledgedAt: session.elapsedMs }
        : alert,
    );
    return { ...participant, alerts };
  });
  return { ...session, participants };
}
