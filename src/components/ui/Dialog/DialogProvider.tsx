import {
  createContext,
  Fragment,
  useMemo,
  useRef,
  useState,
  type JSX,
  type ReactNode,
  type RefObject,
} from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogContext, type DialogControls } from '../../../hooks/useDialog';
import { SPACING, useTheme } from '../../../theme';

interface DialogProviderProps {
  children: ReactNode;
}

/** The open dialog's response to Android Back and to a tap on the backdrop. */
export const DismissHandlerContext = createContext<RefObject<(() => void) | null>>({
  current: null,
});

/** The second tap of a double tap that opened a dialog must not dismiss it. */
const BACKDROP_DELAY_MS = 500;

/** Shows every dialog in one `Modal`, because iOS cannot present one while another is closing. */
export function DialogProvider({ children }: DialogProviderProps): JSX.Element {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dismissHandler = useRef<(() => void) | null>(null);
  const openedAtMs = useRef(0);
  const [isOpen, setIsOpen] = useState(false);
  // The content stays mounted while the modal fades out. A new key discards its state.
  const [dialog, setDialog] = useState<{ key: number; content?: ReactNode }>({ key: 0 });

  const controls = useMemo<DialogControls>(
    () => ({
      openDialog(content) {
        openedAtMs.current = Date.now();
        setDialog(({ key }) => ({ key: key + 1, content }));
        setIsOpen(true);
      },
      closeDialog: () => setIsOpen(false),
    }),
    [],
  );
  const handleDismiss = (): void => dismissHandler.current?.();

  function handleBackdropPress(): void {
    if (Date.now() - openedAtMs.current >= BACKDROP_DELAY_MS) {
      handleDismiss();
    }
  }

  return (
    <DialogContext value={controls}>
      {children}
      <Modal
        visible={isOpen}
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
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={handleBackdropPress}
            style={StyleSheet.absoluteFill}
          />
          <View
            style={[
              styles.content,
              { marginBottom: insets.bottom, marginTop: insets.top },
              !isOpen && styles.closing,
            ]}
          >
            <DismissHandlerContext value={dismissHandler}>
              <Fragment key={dialog.key}>{dialog.content}</Fragment>
            </DismissHandlerContext>
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  content: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  // The second tap of a double tap must not reach a dialog that is fading out.
  closing: { pointerEvents: 'none' },
});
