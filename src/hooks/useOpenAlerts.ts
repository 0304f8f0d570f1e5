import { listOpenAlerts, type StudentAlert } from '../domain/session/liveSession';
import { useLiveSession } from './useLiveSession';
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
