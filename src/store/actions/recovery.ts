import { openActiveDataset } from '../../services/storage/datasets';
import { getCollection } from '../../services/storage/StorageKey';
import type { AppStore } from '../appStore';

// These bypass `Database`, so they are only for use after a failed start-up.

export async function resetCollections(appStore: AppStore, collections: string[]): Promise<void> {
  const { services, reloadStores } = appStore.getState();
  const dataset = await openActiveDataset(services.storage);
  const keyNames = await dataset.getAllKeys();
  await dataset.removeMany(keyNames.filter(name => collections.includes(getCollection(name))));
  reloadStores();
}

export async function eraseUnreadableData(appStore: AppStore): Promise<void> {
  const { services, reloadStores } = appStore.getState();
  await services.storage.clear();
  reloadStores();
}
