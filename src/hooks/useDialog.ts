import { createContext, useContext, type ReactElement } from 'react';

export interface DialogControls {
  /** Replaces the open dialog, if there is one. `dialog` does not receive later prop changes. */
  openDialog(dialog: ReactElement): void;
  closeDialog(): void;
}

export const DialogContext = createContext<DialogControls | null>(null);

export function useDialog(): DialogControls {
  const controls = useContext(DialogContext);
  if (controls === null) {
    throw new Error('useDialog requires a DialogProvider');
  }
  return controls;
}
