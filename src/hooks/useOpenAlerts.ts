import type { AlertType } from '../domain/session/alert';
import { getOpenAlertTypes } from '../domain/session/alertRules';
import { listOpenAlerts, type StudentAlert } from '../domain/session/liveSession';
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
  return useParticipant(studentId, ({ alerts }) => getOpenAlertTypes(alerts, alertsEnabled));
}
