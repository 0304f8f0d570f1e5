import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '../services/storage/Database';
import type { StorageKey } from '../services/storage/StorageKey';
import { compareText } from '../utils/text';
import { saveState } from './saveState';

interface NamedItem {
  id: string;
  name: string;
}

/** A stored list of independent items, such as the plans or the terms. */
export interface NamedListState<Item> {
  /** In alphabetical order. */
  items: Item[];
  /** Adds `item`, or replaces the one with its id. */
  saveItem(item: Item): void;
  removeItem(itemId: string): void;
}

export async function loadNamedListStore<Item extends NamedItem>(
  database: Database,
  key: StorageKey<Item[]>,
): Promise<StoreApi<NamedListState<Item>>> {
  const storedItems = await database.readValue(key);

  return createStore<NamedListState<Item>>((_set, get, store) => {
    function saveItems(unsorted: Item[]): void {
      const items = [...unsorted].sort((left, right) => compareText(left.name, right.name));
      saveState(database, store, { items }, transaction => transaction.writeValue(key, items));
    }

    const getOtherItems = (itemId: string): Item[] => get().items.filter(({ id }) => id !== itemId);

    return {
      items: storedItems ?? [],
      saveItem: item => saveItems([...getOtherItems(item.id), item]),
      removeItem: itemId => saveItems(getOtherItems(itemId)),
    };
  });
}
