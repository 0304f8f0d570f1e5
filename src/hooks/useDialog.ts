import { createContext, useContext, type ReactElement } from 'react';

export interface DialogControls {
  /**
   * Shows `dialog` on top of the stack. The dialogs below it are hidden, and keep their state.
   * `dialog` does not receive later prop changes.
   */
  openDialog(dialog: ReactElement): void;
  /**
   * Closes the caller's dialog and those above it or, when a screen calls it, all of them.
   * `onClosed` runs once the dialog has left the screen, when iOS can present a share sheet.
   */
  closeDialog(onClosed?: () => void): void;
  closeAllDialogs(onClosed?: () => void): void;
}

export const DialogContext = createContext<DialogControls | null>(null);

export function useDialog(): DialogControls {
  const controls = useContext(DialogContext);
  if (controls === null) {
    throw new Error('useDialog requires a DialogProvider');
  }
  return controls;
}
