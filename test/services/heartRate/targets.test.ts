import { createStrap, createStraps } from '../../fakes/bluetooth/fakeStrap';
import { FakeBleError } from '../../fakes/bluetooth/radioModel';
import { advanceTimersBySeconds } from '../../support/timers';
import { createRadio, runSession } from './radioHarness';

test('discovery reads every strap in range', async () => {
  const { source, collectReadIds } = createRadio([createStrap('a'), createStrap('b')]);

  source.setTarget({ mode: 'discovery' });

  expect(await collectReadIds(10)).toEqual(['a', 'b']);
});

test('a lesson connects only to its own straps', async () => {
  const { manager, setSession } = createRadio([createStrap('a'), createStrap('b')]);

  setSession(['b']);
  await advanceTimersBySeconds(10);

  expect(manager.attempts).toMatchObject([{ strapId: 'b' }]);
});

test('a strap that leaves the lesson is disconnected', async () => {
  const { manager, setSession } = await runSession([createStrap('a'), createStrap('b')], 10);

  setSession(['b']);
  await advanceTimersBySeconds(1);

  expect(manager.getConnectedIds()).toEqual(['b']);
});

test('an equal target restarts neither the scan nor a connection', async () => {
  const { manager, setSession } = await runSession([createStrap('a')], 10);

  setSession(['a']);
  await advanceTimersBySeconds(10);

  expect(manager.scans.filter(({ startedAt }) => startedAt >= 10_000)).toEqual([]);
  expect(manager.attempts).toHaveLength(1);
});

test('idle stops the scan', async () => {
  const { manager, source } = await runSession([], 1);

  source.setTarget({ mode: 'idle' });

  expect(manager.scans).toMatchObject([{ isRunning: false }]);
});

test('idle closes every connection', async () => {
  const { manager, source } = await runSession(createStraps('strap', 10), 10);

  source.setTarget({ mode: 'idle' });
  await advanceTimersBySeconds(1);

  expect(manager.getConnectedIds()).toEqual([]);
});

test('idle cancels a pending attempt', async () => {
  const { manager, source } = await runSession([createStrap('a', { isConnectable: false })], 2);
  expect(manager.getPendingIds()).toEqual(['a']);

  source.setTarget({ mode: 'idle' });
  await advanceTimersBySeconds(0.1);

  expect(manager.getPendingIds()).toEqual([]);
});

test('an attempt that fails after the source becomes idle is not retried', async () => {
  const { manager, source } = await runSession([createStrap('a')], 0);
  const connectSpy = jest.spyOn(manager, 'connectToDevice').mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 3_000));
    throw new FakeBleError('DeviceDisconnected');
  });
  await advanceTimersBySeconds(2);

  source.setTarget({ mode: 'idle' });
  await advanceTimersBySeconds(5);

  expect(connectSpy).toHaveBeenCalledTimes(1);
});

test('idle leaves no timer running', async () => {
  const { source } = await runSession([], 1);

  source.setTarget({ mode: 'idle' });

  expect(jest.getTimerCount()).toBe(0);
});

test('a removed listener receives no event', async () => {
  const { source } = await runSession([createStrap('a')], 5);
  const listener = jest.fn();
  const removeListener = source.addListener(listener);

  removeListener();
  await advanceTimersBySeconds(5);

  expect(listener).not.toHaveBeenCalled();
});
