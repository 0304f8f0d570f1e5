import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../services/storage/Database';
import type { Transaction } from '../services/storage/Transaction';

/** Stores and applies `changes`. If the enclosing transaction throws, `store` is restored. */
export function saveState<State>(
  database: Database,
  store: StoreApi<State>,
  changes: Partial<State>,
  writeChanges: (transaction: Transaction) => void,
): void {
  database.runTransaction(transaction => {
    const previousState = store.getState();
    writeChanges(transaction);
    transaction.addRollback(() => store.setState(previousState));
    store.setState(changes);
  });
}
