// The native half of react-native-zip-archive 9.5.1, on `fakeFileSystem`. It behaves as on iOS.
import { DeviceEventEmitter } from 'react-native';
import { zipCodec } from '../fakes/backup/zipCodec';
import { mkdir, readBytes, readDir, writeBytes, writeFile } from './fakeFileSystem';

let operation = new AbortController();

function rejectWithCode(code: string) {
  return () => Promise.reject(Object.assign(new Error(code), { code }));
}

export const fakeZipModule = {
  /** A directory's files become entries without the directory's name. */
  async zipFilesWithPassword(
    [directory]: [string],
    target: string,
    password: string,
    encryptionMethod: string,
  ) {
    if (encryptionMethod !== 'AES-256') {
      throw new Error(`encryptionMethod "${encryptionMethod}" would select a weaker cipher`);
    }
    operation = new AbortController();
    const { signal } = operation;
    const entries = await readDir(directory);
    const textByName = new Map(entries.map(({ name, path }) => [name, readBytes(path).toString()]));
    const archive = await zipCodec.createArchive(textByName, password, {
      signal,
      onProgress: progress =>
        DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' }),
    });
    await writeBytes(target, archive);
    return target;
  },

  async listContents(source: string) {
    const entries = await zipCodec
      .listEntries(new Uint8Array(readBytes(source)))
      .catch(rejectWithCode('ERR_FILE_NOT_FOUND'));
    return entries.map(({ name, expandedBytes, isEncrypted }) => ({
      path: name,
      size: expandedBytes,
      isEncrypted,
    }));
  },

  /** Every failure to read an entry has the code of a wrong password. */
  async unzipWithPassword(source: string, target: string, password: string, names: string[]) {
    await mkdir(target);
    for (const name of names) {
      const text = await zipCodec
        .extractEntry(new Uint8Array(readBytes(source)), name, password)
        .catch(rejectWithCode('ERR_WRONG_PASSWORD'));
      await writeFile(`${target}/${name}`, text);
    }
    return target;
  },

  cancel: async () => operation.abort(),
  addListener() {},
  removeListeners() {},
};
