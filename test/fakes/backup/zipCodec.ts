import {
  TextReader,
  TextWriter,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { throwIfAborted } from '../../../src/utils/taskContext';
import type { ArchiveCodec } from './MemoryBackupFiles';

export type ZipBytes = Uint8Array<ArrayBuffer>;

const AES_256_STRENGTH = 3;

/** Reads and writes the same AES-256 ZIP format as the native adapter. */
export const zipCodec: ArchiveCodec<ZipBytes> = {
  async createArchive(textByName, password, { signal, onProgress }) {
    const writer = new ZipWriter(new Uint8ArrayWriter(), {
      password,
      encryptionStrength: AES_256_STRENGTH,
      useWebWorkers: false,
    });
    for (const [index, [name, text]] of [...textByName].entries()) {
      throwIfAborted(signal);
      await writer.add(name, new TextReader(text));
      onProgress((index + 1) / textByName.size);
    }
    return writer.close();
  },

  async listEntries(archive) {
    const entries = await readZipEntries(archive);
    return entries.map(entry => ({
      name: entry.filename,
      expandedBytes: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    }));
  },

  async extractEntry(archive, name, password) {
    const entry = (await readZipEntries(archive)).find(({ filename }) => filename === name);
    if (entry === undefined || entry.directory) {
      throw new Error(`The archive has no file "${name}"`);
    }
    // As on iOS, only the app's digests detect a changed byte.
    return entry.getData(new TextWriter(), { password, checkAuthenticationCode: false });
  },

  async hashText(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
};

export function readZipEntries(archive: ZipBytes) {
  // The native libraries list any name, "../" included.
  return new ZipReader(new Uint8ArrayReader(archive), {
    filenameValidation: 'tolerant',
    useWebWorkers: false,
  }).getEntries();
}
