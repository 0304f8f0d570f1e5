import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useNoticeStore } from './useStores';

interface AsyncAction<Input> {
  runAction(input: Input): void;
  isPending: boolean;
}

/** Runs one `action` at a time, so a double tap acts once. A rejection shows `failureMessage`. */
export function useAsyncAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  failureMessage: string,
): AsyncAction<Input> {
  const showToast = useNoticeStore(state => state.showToast);
  // `isPending` changes only with the next render, which a second tap can precede.
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: () => showToast(failureMessage),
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

  return { runAction, isPending };
}
