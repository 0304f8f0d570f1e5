import {
  createContext,
  useCallback,
  useRef,
  useState,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../AppPressable';

interface DialogModalProps {
  isOpen: boolean;
  /** On every platform, the content unmounts once the modal has left the screen. */
  onMountChange(isMounted: boolean): void;
  children: ReactNode;
}

/** The topmost dialog's response to Android Back and to a tap on the backdrop. */
export const DismissHandlerContext = createContext<RefObject<(() => void) | null> | null>(null);

export function DialogModal({ isOpen, onMountChange, children }: DialogModalProps): JSX.Element {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dismissHandler = useRef<(() => void) | null>(null);
  // iOS blocks all touches if a modal is presented again while it is fading out.
  const [phase, setPhase] = useState<'unmounted' | 'presented' | 'fadingOut'>('unmounted');
  const isVisible = isOpen && phase !== 'fadingOut';
  const isOpeningDeferred = isOpen && !isVisible;

  if (phase === 'presented' && !isOpen) {
    setPhase('fadingOut');
  }

  const handleContentRef = useCallback(
    (view: View | null) => {
      setPhase(view === null ? 'unmounted' : 'presented');
      onMountChange(view !== null);
    },
    [onMountChange],
  );

  function handleDismiss(): void {
    if (isVisible) {
      dismissHandler.current?.();
    }
  }

  return (
    <Modal
      visible={isVisible}
      aria-label="Dialog"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <AppPressable
          role={undefined}
          accessible={false}
          tabIndex={-1}
          onPress={handleDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          ref={handleContentRef}
          style={[styles.content, { marginBottom: insets.bottom, marginTop: insets.top }]}
        >
          <DismissHandlerContext value={dismissHandler}>
            {!isOpeningDeferred && children}
          </DismissHandlerContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: { flex: 1, padding: SPACING.md, pointerEvents: 'box-none' },
});
