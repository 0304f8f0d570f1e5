import {
  assignNextGroup,
  openPreparation,
  startPreparedSession,
} from '../../src/store/actions/preparation';
import { loadAppStores } from '../../src/store/loadAppStores';
import { startAppStores } from '../../src/store/startAppStores';
import { createStrap, type FakeStrap } from '../fakes/bluetooth/fakeStrap';
import { createRadio } from '../services/heartRate/radioHarness';
import { createDevice } from '../storage/storageSupport';
import { HANDOUT_CLASS } from '../support/handout';
import { advanceTimersBySeconds } from '../support/timers';

/** Opens Get ready for 20 s, with the production adapter on a simulated radio. */
async function openOnRadio(straps: FakeStrap[]) {
  const { manager, source } = createRadio(straps);
  const { services, classId } = await createDevice(HANDOUT_CLASS);
  const stores = await loadAppStores({ ...services, heartRateSource: source });
  startAppStores(stores);
  const closePreparation = openPreparation(stores, classId);
  await advanceTimersBySeconds(20);
  return { manager, stores, classId, closePreparation };
}

test('Next group and Start connect no strap a second time', async () => {
  const { manager, stores, classId, closePreparation } = await openOnRadio([
    createStrap('s1'),
    createStrap('s2'),
  ]);

  assignNextGroup(stores, classId, {});
  startPreparedSession(stores, classId, 'teacher');
  closePreparation();
  await advanceTimersBySeconds(20);

  expect(manager.attempts.map(({ strapId }) => strapId).sort()).toEqual(['s1', 's2']);
});

test('straps with new identifiers and known serial numbers are connected', async () => {
  const { manager } = await openOnRadio([
    createStrap('new-1', { name: 'HRM 40001' }),
    createStrap('new-2', { name: 'HRM 40002' }),
    createStrap('unknown', { name: 'HRM 99999' }),
  ]);

  expect(manager.getConnectedIds().sort()).toEqual(['new-1', 'new-2']);
});
