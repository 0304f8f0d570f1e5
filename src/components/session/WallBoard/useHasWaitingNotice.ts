import { useOpenAlertCount } from '../../../hooks/useOpenAlerts';
import { useNoticeStore, useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError } from '../../../store/radioStore';

/** True when the teacher board has an open alert or a warning banner. */
export function useHasWaitingNotice(): boolean {
  const alertCount = useOpenAlertCount();
  const hasSaveError = useNoticeStore(state => state.hasSaveError);
  const bluetoothError = useRadioStore(selectBluetoothError);
  return alertCount > 0 || hasSaveError || bluetoothError !== null;
}
