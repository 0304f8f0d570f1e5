import { useContext, useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContext, type DialogControls } from '../../../hooks/useDialog';
import { DismissHandlerContext } from './DialogModal';
import type { DialogEntry } from './dialogStack';

interface DialogLayerProps {
  entry: DialogEntry;
  isTopmost: boolean;
  isClosing: boolean;
  createControls(dialogId: number): DialogControls;
}

/** One dialog of the stack. A covered one stays mounted, so that it keeps what was typed in it. */
export function DialogLayer({
  entry,
  isTopmost,
  isClosing,
  createControls,
}: DialogLayerProps): JSX.Element {
  const controls = useMemo(() => createControls(entry.id), [createControls, entry.id]);
  const dismissHandler = useContext(DismissHandlerContext);

  return (
    <View style={[styles.layer, !isTopmost && styles.covered, isClosing && styles.closing]}>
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
  // No tap may reach a dialog that is fading out.
  closing: { pointerEvents: 'none' },
});
