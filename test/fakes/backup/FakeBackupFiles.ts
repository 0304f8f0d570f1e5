import { throwIfAborted } from '../../../src/utils/taskContext';
import { FakeFileDialogs } from './FakeFileDialogs';
import { MemoryBackupFiles, type ArchiveCodec } from './MemoryBackupFiles';

export interface FakeArchive {
  password: string;
  textByName: Map<string, string>;
}

/** Unlike `zipCodec`, it works under fake timers and on the Hermes command line. */
const fakeCodec: ArchiveCodec<FakeArchive> = {
  async createArchive(textByName, password, { signal }) {
    throwIfAborted(signal);
    return { password, textByName: new Map(textByName) };
  },
  listEntries: async ({ textByName }) =>
    [...textByName].map(([name, text]) => ({
      name,
      expandedBytes: text.length,
      isEncrypted: true,
    })),
  async extractEntry(archive, name, password) {
    const text = archive.textByName.get(name);
    if (text === undefined || password !== archive.password) {
      throw new Error(`Entry "${name}" is missing, or the password is wrong`);
    }
    return text;
  },
  hashText: async text =>
    String(
      [...text].reduce((hash, character) => (hash * 31 + character.charCodeAt(0)) % 2 ** 32, 0),
    ),
};

export class FakeBackupFiles extends MemoryBackupFiles<FakeArchive, FakeFileDialogs<FakeArchive>> {
  constructor() {
    super(fakeCodec, new FakeFileDialogs());
  }
}
