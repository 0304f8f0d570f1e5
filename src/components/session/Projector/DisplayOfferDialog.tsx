import Presentation from 'lucide-react-native/icons/presentation';
import { useEffect, type JSX } from 'react';
import type { Settings } from '../../../domain/settings';
import { useDialog } from '../../../hooks/useDialog';
import { useDisplayStore, useSettingsStore } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';

/** Closes without an answer when the display is unplugged. */
export function DisplayOfferDialog(): JSX.Element {
  const { closeDialog } = useDialog();
  const isDisconnected = useDisplayStore(state => state.status === 'disconnected');
  const updateSettings = useSettingsStore(state => state.updateSettings);

  useEffect(() => {
    if (isDisconnected) {
      closeDialog();
    }
  }, [closeDialog, isDisconnected]);

  function handleSelect(displayMode: Settings['displayMode']): void {
    closeDialog();
    updateSettings({ displayMode });
  }

  return (
    <Dialog
      icon={Presentation}
      title="Use this display for the wall board?"
      message="The class sees the wall board, with no names or heart rates, and you keep your own screens here. You can change this in Settings."
      isDismissible={false}
      actions={[
        { label: 'Keep mirroring', variant: 'secondary', onPress: () => handleSelect('mirror') },
        { label: 'Show wall board', onPress: () => handleSelect('wall') },
      ]}
    />
  );
}
