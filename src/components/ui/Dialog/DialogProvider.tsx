import {
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useRef,
  type JSX,
  type ReactNode,
} from 'react';
import { DialogContext, type DialogControls } from '../../../hooks/useDialog';
import { DialogLayer } from './DialogLayer';
import { DialogModal } from './DialogModal';
import { EMPTY_DIALOG_STACK, reduceDialogStack } from './dialogStack';

interface DialogProviderProps {
  children: ReactNode;
}

/** Shows every dialog in one `Modal`, because iOS cannot present one while another is closing. */
export function DialogProvider({ children }: DialogProviderProps): JSX.Element {
  const [stack, dispatch] = useReducer(reduceDialogStack, EMPTY_DIALOG_STACK);
  const completionCallbacks = useRef<(() => void)[]>([]);
  const isModalMounted = useRef(false);

  const runCompletionCallbacks = useCallback(
    () => completionCallbacks.current.splice(0).forEach(callback => callback()),
    [],
  );

  /** `ownId` is the caller's dialog, or 0 for a screen. */
  const createControls = useCallback((ownId: number): DialogControls => {
    function closeFrom(fromId: number, onClosed?: () => void): void {
      if (onClosed) {
        completionCallbacks.current.push(onClosed);
      }
      dispatch({ type: 'close', fromId });
    }
    return {
      openDialog: content => dispatch({ type: 'open', openerId: ownId, content }),
      closeDialog: onClosed => closeFrom(ownId, onClosed),
      closeAllDialogs: onClosed => closeFrom(0, onClosed),
    };
  }, []);
  const screenControls = useMemo(() => createControls(0), [createControls]);

  const handleMountChange = useCallback(
    (isMounted: boolean) => {
      isModalMounted.current = isMounted;
      runCompletionCallbacks();
    },
    [runCompletionCallbacks],
  );

  useEffect(() => {
    const isFadingOut = !stack.isOpen && isModalMounted.current;
    if (!isFadingOut) {
      runCompletionCallbacks();
    }
  }, [runCompletionCallbacks, stack]);

  return (
    <DialogContext value={screenControls}>
      {children}
      <DialogModal isOpen={stack.isOpen} onMountChange={handleMountChange}>
        {stack.entries.map((entry, index) => (
          <DialogLayer
            key={entry.id}
            entry={entry}
            isTopmost={index === stack.entries.length - 1}
            isClosing={!stack.isOpen}
            createControls={createControls}
          />
        ))}
      </DialogModal>
    </DialogContext>
  );
}
