import {
  createStrap,
  createStraps,
  POLAR_BROADCAST,
  type FakeStrap,
} from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';
import { getStrapIds, runSession } from './radioHarness';

async function runInBackground(straps: FakeStrap[], seconds: number) {
  const radio = await runSession(straps, 5, { platform: 'ios' });
  radio.manager.appState.setState('background');
  await advanceTimersBySeconds(seconds);
  return radio;
}

test('reads 30 broadcasting straps through connections', async () => {
  const straps = createStraps('polar', 30, POLAR_BROADCAST);
  const { collectReadIds } = await runInBackground(straps, 20);

  expect(await collectReadIds(10)).toEqual(getStrapIds(straps));
});

test('exempts no strap from the rotation', async () => {
  const { getEvents } = await runInBackground(createStraps('polar', 30, POLAR_BROADCAST), 1);

  expect(getEvents('rotation')).toEqual([
    { type: 'rotation', intervalSeconds: 11, exemptStrapIds: [] },
  ]);
});

test('absent straps do not delay the first round', async () => {
  const straps = createStraps('polar', 20, POLAR_BROADCAST);
  const absentStraps = createStraps('absent', 20, { isInRange: false });
  const { collectReadIds } = await runInBackground([...absentStraps, ...straps], 1.1);

  expect(await collectReadIds(10)).toEqual(getStrapIds(straps));
});

test('reads a strap that returns to range, although the scan does not report it again', async () => {
  const strap = createStrap('a', POLAR_BROADCAST);
  const { collectReadIds } = await runInBackground([strap], 10);
  strap.isInRange = false;
  await advanceTimersBySeconds(60);

  strap.isInRange = true;

  expect(await collectReadIds(5)).toEqual(['a']);
});

test('rotation ends once broadcasts return in the foreground', async () => {
  const straps = createStraps('polar', 30, POLAR_BROADCAST);
  const { manager, getEvents } = await runInBackground(straps, 20);

  manager.appState.setState('active');
  await advanceTimersBySeconds(15);

  expect(getEvents('rotation').pop()?.intervalSeconds).toBeNull();
});
