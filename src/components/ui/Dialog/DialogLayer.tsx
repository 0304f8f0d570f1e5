import { useContext, useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContext, type DialogControls } from '../../../hooks/useDialog';
import { DismissHandlerContext } from './DialogModal';
import type { DialogEntry } from './dialogStack';

interface DialogLayerProps {
  entry: DialogEntry;
  isTopmost: boolean;
  createControls(dialogId: number): DialogControls;
}

/** One dialog of the stack. A covered one stays mounted, so that it keeps what was typed in it. */
export function DialogLayer({ entry, isTopmost, createControls }: DialogLayerProps): JSX.Element {
  const controls = useMemo(() => createControls(entry.id), [createControls, entry.id]);
  const dismissHandler = useContext(DismissHandlerContext);

  return (
    <View style={[styles.layer, !isTopmost && styles.covered]}>
      <DialogContext value={controls}>
        <DismissHandlerContext value={isTopmost ? dismissHandler : null}>
          {entry.content}
        </DismissHandlerContext>
      </DialogContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  covered: { display: 'none' },
});
