import { shallow } from 'zustand/vanilla/shallow';

interface Subscribable {
  subscribe(listener: () => void): () => void;
}

/**
 * Calls `onChange` when a change in `stores` changes the result of `select` in a shallow comparison.
 * Returns a function that unsubscribes.
 */
export function subscribeToStores<Selection>(
  stores: Subscribable[],
  select: () => Selection,
  onChange: (selection: Selection) => void,
): () => void {
  let previous = select();

  function handleStoreChange(): void {
    const selection = select();
    if (!isSameSelection(selection, previous)) {
      previous = selection;
      onChange(selection);
    }
  }

  const unsubscribeCallbacks = stores.map(store => store.subscribe(handleStoreChange));
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
}

/** `shallow` copies each array into a `Map`, which is slow for a check that runs every second. */
function isSameSelection(left: unknown, right: unknown): boolean {
  return Array.isArray(left) && Array.isArray(right)
    ? left.length === right.length && left.every((item, index) => item === right[index])
    : shallow(left, right);
}
