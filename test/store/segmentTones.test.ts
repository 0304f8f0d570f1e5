import type { Segment } from '../../src/domain/plans/plan';
import { launchSession } from '../storage/storageSupport';
import { advanceTimersBySeconds, stallTimers } from '../support/timers';

const segments: Segment[] = [
  { id: 'a', name: 'Warm-up', minutes: 1 },
  { id: 'b', name: 'Sprints', intervals: { goSeconds: 20, recoverSeconds: 10, roundCount: 2 } },
];

test('each segment and phase has its tone', async () => {
  const { services } = await launchSession({ segments });

  await advanceTimersBySeconds(130);

  expect(services.tonePlayer.playedTones).toEqual(['go', 'recover', 'go', 'recover', 'segment']);
});

test('a tone that was missed during a stall is not played late', async () => {
  const { services } = await launchSession({ segments });

  stallTimers(65);
  await advanceTimersBySeconds(5);

  expect(services.tonePlayer.playedTones).toEqual([]);
});

test('no tone plays once they are switched off', async () => {
  const { services, stores } = await launchSession({ segments });

  stores.settingsStore.getState().updateSettings({ playsTones: false });
  await advanceTimersBySeconds(130);

  expect(services.tonePlayer.playedTones).toEqual([]);
});

test('no tone interrupts a pulse count', async () => {
  const { services, stores } = await launchSession({ segments });
  await advanceTimersBySeconds(50);

  stores.pulseCountdownStore.getState().startCountdown();
  await advanceTimersBySeconds(15);

  expect(services.tonePlayer.playedTones).toEqual(['start', 'stop']);
});
