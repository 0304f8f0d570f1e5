import type { Alert } from '../domain/session/alert';
import { getOpenAlerts, listOpenAlerts, type StudentAlert } from '../domain/session/openAlerts';
import { useLiveSession } from './useLiveSession';
import { useParticipant } from './useParticipant';
import { useSettingsStore } from './useStores';

/** Renders every second. Prefer `useOpenAlertCount` outside the list of alerts. */
export function useOpenAlerts(): StudentAlert[] {
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  const session = useLiveSession(liveSession => liveSession);
  return listOpenAlerts(session, alertsEnabled);
}

export function useOpenAlertCount(): number {
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  return useLiveSession(session => listOpenAlerts(session, alertsEnabled).length);
}

/** Selects from the student's open alerts, of which the most urgent is first. */
export function useStudentAlerts<Selection>(
  studentId: string,
  selector: (openAlerts: Alert[], nowMs: number) => Selection,
): Selection {
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  return useParticipant(studentId, ({ alerts }, nowMs) =>
    selector(getOpenAlerts(alerts, alertsEnabled), nowMs),
  );
}
