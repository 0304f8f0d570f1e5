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
    if (!shallow(selection, previous)) {
      previous = selection;
      onChange(selection);
    }
  }

  const unsubscribeCallbacks = stores.map(store => store.subscribe(handleStoreChange));
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
}
