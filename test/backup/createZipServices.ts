import { FakeFileDialogs } from '../fakes/backup/FakeFileDialogs';
import { MemoryBackupFiles } from '../fakes/backup/MemoryBackupFiles';
import { zipCodec, type ZipBytes } from '../fakes/backup/zipCodec';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';

/** Fake services whose backups are real ZIP files. They need real timers. */
export function createZipServices(storage = new MemoryStorage()) {
  const backupFiles = new MemoryBackupFiles(zipCodec, new FakeFileDialogs<ZipBytes>());
  return { ...createFakeServices(storage), backupFiles };
}
