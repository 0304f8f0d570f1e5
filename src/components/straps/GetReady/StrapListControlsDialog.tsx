import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useSessionNavigation } from '../../../hooks/useSessionNavigation';
import { useNoticeStore, useRadioStore } from '../../../hooks/useStores';
import { selectBluetoothError } from '../../../store/radioStore';
import { IdleTimeoutView } from '../../session/WallBoard/IdleTimeoutView';
import { RevealNamesRow } from '../../session/WallBoard/RevealNamesRow';
import { IDLE_TIMEOUT_MS } from '../../session/WallBoard/TeacherControlsDialog';
import { Dialog } from '../../ui/Dialog';

interface StrapListControlsDialogProps {
  classId: string;
}

/** The projector mirrors this panel, so it shows no name either. */
export function StrapListControlsDialog({ classId }: StrapListControlsDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const { startAndOpenSession } = useSessionNavigation();
  const hasBluetoothError = useRadioStore(selectBluetoothError) !== null;
  const hasSaveError = useNoticeStore(state => state.hasSaveError);

  function handleStart(): void {
    closeDialog();
    startAndOpenSession(classId, 'wall');
  }

  return (
    <IdleTimeoutView timeoutMs={IDLE_TIMEOUT_MS} onTimeout={closeDialog}>
      <Dialog
        title="Teacher controls"
        message="The clock has not started."
        isWide
        actions={[
          { label: 'Back to strap list', variant: 'secondary', onPress: closeDialog },
          { label: 'Start on wall board', onPress: handleStart },
        ]}
      >
        <RevealNamesRow
          label="Show names"
          icon={LayoutGrid}
          hasDot={hasBluetoothError || hasSaveError}
          onReveal={closeDialog}
        />
      </Dialog>
    </IdleTimeoutView>
  );
}
