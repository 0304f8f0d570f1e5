import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useStoreReload } from '../../../hooks/useStoreLoader';
import { useStores } from '../../../hooks/useStores';
import { eraseAllData } from '../../../store/deletions';
import { Button } from '../../ui/Button';
import { EraseDataDialog } from '../EraseDataDialog';

export function EraseDataButton(): JSX.Element {
  const stores = useStores();
  const reloadStores = useStoreReload();
  const { openDialog } = useDialog();

  async function handleErase(): Promise<void> {
    await eraseAllData(stores);
    reloadStores();
  }

  return (
    <Button
      label="Erase all data"
      icon={Trash}
      variant="dangerSoft"
      onPress={() => openDialog(<EraseDataDialog onConfirm={handleErase} />)}
    />
  );
}
