import { UUIDS } from '../../../src/services/heartRate/BleClient';
import { createStrap, createStraps, POLAR_BROADCAST } from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';
import { getStrapIds, runSession } from './radioHarness';

test('reads broadcasting straps without a connection', async () => {
  const straps = createStraps('polar', 10, POLAR_BROADCAST);
  const { manager, collectReadIds } = await runSession(straps, 15);

  expect(await collectReadIds(2)).toEqual(getStrapIds(straps));
  expect(manager.attempts).toEqual([]);
});

test('emits one reading for each new frame counter', async () => {
  const { getEvents, clearEvents } = await runSession([createStrap('a', POLAR_BROADCAST)], 5);

  clearEvents();
  await advanceTimersBySeconds(10);

  expect(getEvents('reading')).toEqual(Array(10).fill({ type: 'reading', strapId: 'a', bpm: 150 }));
});

test.each([
  { evidence: 'name', name: 'Polar OH1 12345678', serviceUuids: [] },
  { evidence: 'service', name: null, serviceUuids: [UUIDS.polarService] },
])('identifies a Polar strap without 0x180D by its $evidence', async ({ name, serviceUuids }) => {
  const strap = createStrap('a', { isBroadcasting: true, name, serviceUuids });
  const { collectReadIds } = await runSession([strap], 0);

  expect(await collectReadIds(3)).toEqual(['a']);
});

test('ignores Polar manufacturer data from a device that is not identified as Polar', async () => {
  const strap = createStrap('a', { isBroadcasting: true, isConnectable: false });

  const { getEvents } = await runSession([strap], 10);

  expect(getEvents('reading')).toEqual([]);
});

test('connects to a Polar strap that does not broadcast', async () => {
  const strap = createStrap('a', { ...POLAR_BROADCAST, isBroadcasting: false });

  const { manager } = await runSession([strap], 7);

  expect(manager.getConnectedIds()).toEqual(['a']);
});

test('connects to a Polar strap whose broadcast stops', async () => {
  const strap = createStrap('a', POLAR_BROADCAST);
  const { manager } = await runSession([strap], 10);

  strap.isBroadcasting = false;
  await advanceTimersBySeconds(12);

  expect(manager.getConnectedIds()).toEqual(['a']);
});

test('reports a low battery from a broadcast once', async () => {
  const strap = createStrap('a', { ...POLAR_BROADCAST, batteryPercent: 5 });

  const { getEvents } = await runSession([strap], 10);

  expect(getEvents('battery')).toEqual([{ type: 'battery', strapId: 'a', isLow: true }]);
});
