import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useNoticeStore } from '../useStores';

interface AsyncAction<Input> {
  runAction(input: Input): void;
  isPending: boolean;
  /** True from a rejection until the next run. */
  hasFailed: boolean;
}

/** Runs one `action` at a time, so a double tap acts once. A rejection shows `failureToast`. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  failureToast?: string,
): AsyncAction<Input> {
  const showToast = useNoticeStore(state => state.showToast);
  // `isPending` changes only with the next render, which a second tap can precede.
  const isRunning = useRef(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: () => failureToast !== undefined && showToast(failureToast),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function runAction(input: Input): void {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(input);
    }
  }

  return { runAction, isPending, hasFailed: isError };
}
