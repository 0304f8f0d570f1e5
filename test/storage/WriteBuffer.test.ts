import { WriteBuffer } from '../../src/services/storage/WriteBuffer';
import { advanceTimersBySeconds } from '../support/timers';
import { RecordingStorage } from './RecordingStorage';
import {} from './storageSupport';

/** Each `setMany` takes 1 s. */
class SlowStorage extends RecordingStorage {
  async setMany(entries: Record<string, string>): Promise<void> {
    await new Promise<void>(resolve => setTimeout(resolve, 1000));
    await super.setMany(entries);
  }
}

function writeValue(buffer: WriteBuffer, key: string, value: string) {
  buffer.addChanges({ values: new Map([[key, value]]) });
  buffer.flush();
}

function deleteKeys(buffer: WriteBuffer, prefix: string) {
  buffer.addChanges({ deletedPrefixes: [prefix] });
  buffer.flush();
}

function createBuffer(storage = new RecordingStorage()) {
  const onFlush = jest.fn();
  return { storage, onFlush, buffer: new WriteBuffer(storage, onFlush) };
}

test('changes before one flush share one write', async () => {
  const { storage, buffer } = createBuffer();

  writeValue(buffer, 'a', '1');
  writeValue(buffer, 'b', '2');
  await buffer.flush();

  expect(storage.writes.map(write => write.entries)).toEqual([{ a: '1', b: '2' }]);
});

test('a failing transaction is attempted once, however many values it has', async () => {
  const { storage, buffer, onFlush } = createBuffer();
  storage.failsWrites = true;

  writeValue(buffer, 'a', '1');
  writeValue(buffer, 'b', '2');
  await advanceTimersBySeconds(0);

  expect(onFlush.mock.calls).toEqual([[expect.objectContaining({ isSaved: false })]]);
});

test('a value that changes during its write is written again afterwards', async () => {
  const { storage, buffer } = createBuffer(new SlowStorage());
  writeValue(buffer, 'a', '1');
  await advanceTimersBySeconds(0.5);

  writeValue(buffer, 'a', '2');
  await advanceTimersBySeconds(2);

  expect(storage.writes.map(write => write.entries)).toEqual([{ a: '1' }, { a: '2' }]);
});

test('a value is readable during its write', async () => {
  const { buffer } = createBuffer(new SlowStorage({ a: '1' }));

  writeValue(buffer, 'a', '2');
  await advanceTimersBySeconds(0.5);

  expect(await buffer.getValues(['a'])).toEqual(['2']);
});

test('a removal during a write also removes the written key', async () => {
  const { storage, buffer } = createBuffer(new SlowStorage({ 'b/0': '1' }));
  writeValue(buffer, 'a/0', '1');
  await advanceTimersBySeconds(0.5);

  deleteKeys(buffer, 'a/');
  await advanceTimersBySeconds(2);

  expect([...storage.values.keys()]).toEqual(['b/0']);
});

test('removed keys are hidden while the removal fails', async () => {
  const { storage, buffer } = createBuffer(new RecordingStorage({ 'a/0': '1', 'b/0': '2' }));
  storage.failsWrites = true;
  writeValue(buffer, 'a/1', '3');

  deleteKeys(buffer, 'a/');
  await buffer.flush();

  expect(await buffer.getValues(['a/0', 'a/1', 'b/0'])).toEqual([null, null, '2']);
});

test('clearAndClose discards the writes that had failed', async () => {
  const { storage, buffer } = createBuffer();
  storage.failsWrites = true;
  writeValue(buffer, 'a', '1');
  await buffer.flush();
  storage.failsWrites = false;

  await buffer.clearAndClose();
  await buffer.flush();

  expect(storage.values.size).toBe(0);
});

test('a failed clearAndClose keeps the pending writes', async () => {
  const { storage, buffer } = createBuffer();
  storage.failsWrites = true;
  writeValue(buffer, 'a', '1');

  await expect(buffer.clearAndClose()).rejects.toThrow('failsWrites');
  storage.failsWrites = false;
  await advanceTimersBySeconds(10);

  expect(storage.values.get('a')).toBe('1');
});
