import type { ReactElement } from 'react';

export interface DialogEntry {
  /** Increases towards the top of the stack. */
  id: number;
  /** The dialog that opened this one, or 0 for a screen. */
  openerId: number;
  content: ReactElement;
}

export interface DialogStack {
  /** After the last dialog closes, the entries stay while the modal fades out. */
  entries: DialogEntry[];
  isOpen: boolean;
  lastId: number;
}

export type DialogStackAction =
  { type: 'open'; openerId: number; content: ReactElement } | { type: 'close'; fromId: number };

export const EMPTY_DIALOG_STACK: DialogStack = { entries: [], isOpen: false, lastId: 0 };

export function reduceDialogStack(stack: DialogStack, action: DialogStackAction): DialogStack {
  const openEntries = stack.isOpen ? stack.entries : [];
  if (action.type === 'open') {
    const { openerId, content } = action;
    const id = stack.lastId + 1;
    // A second tap can reach a control before its dialog covers it, and must not stack a copy.
    const otherEntries = openEntries.filter(
      entry => entry.openerId !== openerId || entry.content.type !== content.type,
    );
    return { entries: [...otherEntries, { id, openerId, content }], isOpen: true, lastId: id };
  }
  const index = action.fromId === 0 ? 0 : openEntries.findIndex(({ id }) => id === action.fromId);
  // A late call from a dialog that has already closed must not close a newer one.
  if (index === -1) {
    return { ...stack };
  }
  return index === 0
    ? { ...stack, isOpen: false }
    : { ...stack, entries: openEntries.slice(0, index) };
}
