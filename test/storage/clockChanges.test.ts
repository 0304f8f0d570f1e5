import type { FakeServices } from '../fakes/createFakeServices';
import { runWithStores, STRAP_ID } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { advanceTimersBySeconds, stallTimers } from '../support/timers';
import {
  createDevice,
  endAndSaveSession,
  interruptSession,
  launchSession,
  moveClock,
  readHistory,
  readInterruptedRecording,
  recoverHistory,
  resumeSession,
} from './storageSupport';

const HOUR_SECONDS = 60 * 60;

describe('during a lesson', () => {
  test('a clock that moves back an hour changes no result', async () => {
    const { stores } = await launchSession();
    await advanceTimersBySeconds(30);

    moveClock(-HOUR_SECONDS);
    stores.sessionStore.getState().flushSession();
    await advanceTimersBySeconds(30);
    await endAndSaveSession(stores);

    expect(await readHistory(stores)).toMatchObject([{ durationSeconds: 60, mvpaSeconds: 59 }]);
  });

  test('batches are still saved after the clock moves back', async () => {
    const { storage, killApp } = await launchSession();
    await advanceTimersBySeconds(30);

    moveClock(-HOUR_SECONDS);
    await advanceTimersBySeconds(25);
    killApp();

    expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 50, mvpaSeconds: 49 }]);
  });

  test('a clock that gains an hour changes no result', async () => {
    const { stores } = await launchSession();
    await advanceTimersBySeconds(30);

    moveClock(HOUR_SECONDS);
    await advanceTimersBySeconds(30);
    await endAndSaveSession(stores);

    expect(await readHistory(stores)).toMatchObject([{ durationSeconds: 60, mvpaSeconds: 59 }]);
  });

  test('a session that sleeps for 18 hours waits as an interrupted one of 8 hours', async () => {
    const { services, stores } = await launchSession();
    services.appState.setState('background');

    moveClock(18 * HOUR_SECONDS);
    await advanceTimersBySeconds(5);

    expect((await readInterruptedRecording(stores)).session.elapsedMs).toBe(28_800_000);
  });

  test('an hour of sleep credits only the 30 s timeout for it', async () => {
    const { services, stores } = await launchSession();
    await advanceTimersBySeconds(30);
    services.appState.setState('background');

    moveClock(HOUR_SECONDS);
    await advanceTimersBySeconds(30);
    await endAndSaveSession(stores);

    expect(await readHistory(stores)).toMatchObject([{ durationSeconds: 3660, mvpaSeconds: 88 }]);
  });

  test('a lesson stays in the month of its start when the clock leaves that month', async () => {
    const { stores } = await launchSession();
    await advanceTimersBySeconds(30);

    jest.setSystemTime(new Date('2026-11-01T09:00:00Z'));
    await advanceTimersBySeconds(30);
    await endAndSaveSession(stores);

    expect(stores.repository.listMonths()).toEqual(['2027-01']);
  });
});

describe('between launches', () => {
  function resumeAndEndSession(services: FakeServices, seconds: number) {
    return runWithStores(services, async stores => {
      await resumeSession(stores);
      await advanceTimersBySeconds(seconds);
      await endAndSaveSession(stores);
      return readHistory(stores);
    });
  }

  test('Resume continues from the saved time after the clock moves back', async () => {
    const { services } = await interruptSession(30);

    moveClock(-HOUR_SECONDS);

    const history = await resumeAndEndSession(services, 30);
    expect(history).toMatchObject([{ durationSeconds: 60, mvpaSeconds: 59 }]);
  });

  test('Resume counts the gap as unmeasured after the clock moves forward', async () => {
    const { services } = await interruptSession(30);

    moveClock(HOUR_SECONDS);

    const history = await resumeAndEndSession(services, 30);
    expect(history).toMatchObject([{ durationSeconds: 3660, mvpaSeconds: 88 }]);
  });

  test.each(['2020-01-01', '2030-01-01'])('End uses the saved time on %s', async date => {
    const { storage } = await interruptSession(30);

    jest.setSystemTime(new Date(date));

    expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 30, mvpaSeconds: 29 }]);
  });

  test('two lessons with the same start time are both kept', async () => {
    const { services, storage, classId } = await createDevice();
    await seedSession(services, classId, { seconds: 60 });

    moveClock(-60);
    await seedSession(services, classId, { seconds: 30 });

    expect(await recoverHistory(storage)).toMatchObject([
      { startedAt: '2027-01-08T10:05:00.000Z', durationSeconds: 30 },
      { startedAt: '2027-01-08T10:05:00.000Z', durationSeconds: 60 },
    ]);
  });
});

describe('in the background, where Android stops timers', () => {
  async function sendReadings({ heartRateSource }: FakeServices, seconds: number) {
    for (let second = 0; second < seconds; second += 1) {
      stallTimers(1);
      heartRateSource.emitEvent({ type: 'reading', strapId: STRAP_ID, bpm: 150 });
      await advanceTimersBySeconds(0);
    }
  }

  test('arriving readings are saved every 10 s', async () => {
    const { services, storage, killApp } = await launchSession();

    await sendReadings(services, 65);
    killApp();

    expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 60, mvpaSeconds: 59 }]);
  });

  test('arriving readings retry a failed write', async () => {
    const { services, storage, killApp } = await launchSession();
    storage.failsWrites = true;
    await sendReadings(services, 60);

    storage.failsWrites = false;
    await sendReadings(services, 10);
    killApp();

    expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 70, mvpaSeconds: 69 }]);
  });
});
