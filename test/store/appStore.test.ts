import { ErrorLog } from '../../src/services/storage/ErrorLog';
import { createAppStore } from '../../src/store/appStore';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { TRUNCATED_JSON } from '../storage/storageSupport';
import { runWithStores } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';

test('a stale rejection does not replace a loaded app', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getMany')
    .mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 1000)));
  const appStore = createAppStore(services);

  await appStore.getState().reloadStores();
  await advanceTimersBySeconds(1);

  expect(appStore.getState().startup.status).toBe('loaded');
});

test('a failed start-up logs the key that caused it', async () => {
  const storage = new MemoryStorage({ classes: '[{"id":7}]' });

  createAppStore(createFakeServices(storage));
  await advanceTimersBySeconds(0);

  expect(await new ErrorLog(storage).readEntries()).toMatchObject([
    { operation: 'startup', key: 'classes', schemaPath: '0.id' },
  ]);
});

test('a subscriber whose cached entitlement was corrupt starts on Pro the next time', async () => {
  const services = createFakeServices(new MemoryStorage({ entitlement: TRUNCATED_JSON }));
  services.billing.isSubscribed = true;
  await runWithStores(services, () => advanceTimersBySeconds(0));

  const { entitlementStore } = await loadAppStores(services);

  expect(entitlementStore.getState().isPro).toBe(true);
});
