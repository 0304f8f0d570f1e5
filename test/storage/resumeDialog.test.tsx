import { screen } from '@testing-library/react-native';
import { advanceSeconds, doublePressButton, killApp, pressButton, renderApp } from '../support/app';
import type { RecordingStorage } from './RecordingStorage';
import { interruptSession, recoverHistory } from './storageSupport';

/** Runs `beforeRead` ahead of each read of a session record. */
function interceptRecordReads(storage: RecordingStorage, beforeRead: () => Promise<void>) {
  const getMany = storage.getMany.bind(storage);
  return jest.spyOn(storage, 'getMany').mockImplementation(async keys => {
    if (keys.some(key => key.endsWith('/record'))) {
      await beforeRead();
    }
    return getMany(keys);
  });
}

test.each([
  ['Resume', { durationSeconds: 40, mvpaSeconds: 39 }],
  ['End lesson', { durationSeconds: 30, mvpaSeconds: 29 }],
])('a double tap on %s counts the lesson once', async (label, expectedSession) => {
  const { services, storage } = await interruptSession(30);
  await renderApp(services);

  await doublePressButton(label);
  await advanceSeconds(10);
  killApp();

  expect(await recoverHistory(storage)).toMatchObject([expectedSession]);
});

test('after End lesson, the summary shows no results until it has read the ended lesson', async () => {
  const { services, storage } = await interruptSession(30);
  await renderApp(services);
  interceptRecordReads(storage, () => new Promise(resolve => setTimeout(resolve, 1000)));

  await pressButton('End lesson');
  expect(screen.queryByText('50% guideline reached')).not.toBeOnTheScreen();

  await advanceSeconds(3);
  expect(screen.getByText('50% guideline reached')).toBeOnTheScreen();
});

test('"Try again" after a failed read offers Resume', async () => {
  const { services, storage } = await interruptSession(30);
  const getManySpy = interceptRecordReads(storage, () => Promise.reject(new Error('SQLITE_IOERR')));
  await renderApp(services);
  expect(screen.getByText(/^The device's storage didn't respond/)).toBeOnTheScreen();

  getManySpy.mockRestore();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
