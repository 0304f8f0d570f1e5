import type { AlertType } from '../domain/session/alert';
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

/** Most urgent first. */
export function useOpenAlertTypes(studentId: string): AlertType[] {
  const alertsEnabled = useSettingsStore(state => state.settings.alertsEnabled);
  return useParticipant(studentId, ({ alerts }) =>
    getOpenAlerts(alerts, alertsEnabled).map(({ type }) => type),
  );
}
