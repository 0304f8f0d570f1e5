import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialog } from '../../hooks/useDialog';
import { useStoreReload } from '../../hooks/useStoreLoader';
import { useStores } from '../../hooks/useStores';
import { Button } from '../Button';
import { EraseDataDialog } from '../EraseDataDialog';

export function EraseDataButton(): JSX.Element {
  const { services, writeBuffer } = useStores();
  const reloadStores = useStoreReload();
  const { openDialog } = useDialog();
  const erasure = useAsyncAction(eraseAllData, "Couldn't erase your data. Try again.");

  async function eraseAllData(): Promise<void> {
    // Exports are first: a failure after `clearAndClose` would leave an app that cannot save.
    await services.reportExporter.clearCache();
    await writeBuffer.clearAndClose();
    reloadStores();
  }

  return (
    <Button
      label="Erase all data"
      icon={Trash}
      variant="dangerSoft"
      isBusy={erasure.isPending}
      onPress={() => openDialog(<EraseDataDialog onConfirm={erasure.runAction} />)}
    />
  );
}
