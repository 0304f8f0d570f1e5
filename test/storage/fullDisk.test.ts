import { deleteClass, deleteSession } from '../../src/store/actions/deletions';
import { seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { advanceTimersBySeconds } from '../support/timers';
import { createDevice, endAndSaveSession, launchStores, recoverHistory } from './storageSupport';

/** The disk fills up at second 30 of a session of 7B. Class 8A has ten stored sessions. */
async function fillDiskInSession() {
  const { services, storage, classId } = await createDevice();
  const { classId: largeClassId } = await seedClass(services, { name: '8A' });
  for (let index = 0; index < 10; index += 1) {
    await seedSession(services, largeClassId);
  }
  const { stores, killApp } = await launchStores(services);
  stores.sessionStore.getState().startSession(classId, 'teacher');
  await advanceTimersBySeconds(30);
  storage.quotaLength = storage.getTotalLength();
  await advanceTimersBySeconds(530);
  return { storage, stores, largeClassId, killApp };
}

test('deleting a class frees the space for the pending save', async () => {
  const { storage, stores, largeClassId, killApp } = await fillDiskInSession();

  await deleteClass(stores, largeClassId);
  await advanceTimersBySeconds(0);
  killApp();

  expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 560 }]);
});

test('an end that cannot be stored keeps the stored batches', async () => {
  const { storage, stores, killApp } = await fillDiskInSession();

  await endAndSaveSession(stores);
  killApp();
  storage.quotaLength = Infinity;

  expect((await recoverHistory(storage))[0]).toMatchObject({
    durationSeconds: 30,
    mvpaSeconds: 29,
  });
});

describe('"Lesson deleted"', () => {
  async function deleteWhileWritesFail() {
    const { services, storage, classId } = await createDevice();
    const ref = await seedSession(services, classId);
    const { stores } = await launchStores(services);
    storage.failsWrites = true;
    await deleteSession(stores, ref);
    await advanceTimersBySeconds(0);
    return { storage, noticeStore: stores.noticeStore };
  }

  test('is not shown while the deletion is unsaved', async () => {
    const { noticeStore } = await deleteWhileWritesFail();

    expect(noticeStore.getState().toast).toBeNull();
  });

  test('is shown once a retry stores the deletion', async () => {
    const { storage, noticeStore } = await deleteWhileWritesFail();

    storage.failsWrites = false;
    await advanceTimersBySeconds(10);

    expect(noticeStore.getState().toast?.text).toBe('Lesson deleted');
  });
});
