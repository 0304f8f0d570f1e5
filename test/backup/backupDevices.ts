import { EntryWriter } from '../../src/services/backup/EntryWriter';
import type { Services } from '../../src/services/Services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createDevice } from '../storage/storageSupport';
import { runWithStores } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { backUpStores, createTaskContext, RECOVERY_CODE } from './backupSupport';

/** A device with the class 7B and one ended session. */
export async function createSourceDevice() {
  const device = await createDevice();
  const ref = await seedSession(device.services, device.classId, { seconds: 20, observedZone: 3 });
  return { ...device, ref };
}

/** Backs up `source`, and puts the file where the picker of `target` finds it. */
export async function transferBackup(source: FakeServices, target = createFakeServices()) {
  const backup = await runWithStores(source, backUpStores);
  const file = source.backupFiles.dialogs.file!;
  target.backupFiles.dialogs.file = file;
  return { target, file, ...backup };
}

/** A device with the class 9A and one ended session, whose picker returns a backup of 7B. */
export async function createTargetDevice() {
  const { services: source } = await createSourceDevice();
  const device = await createDevice({ name: '9A', students: [{ displayName: 'Mia Chen' }] });
  await seedSession(device.services, device.classId, { seconds: 20, observedZone: 2 });
  const { file } = await transferBackup(source, device.services);
  device.storage.resetRecording();
  return { ...device, source, file };
}

/** Puts an archive of exactly `values` where the picker of `services` finds it. */
export async function createArchiveOfValues(
  services: Services,
  values: Record<string, string>,
  schemaVersion: number,
) {
  const workspace = services.backupFiles.createWorkspace();
  const writer = new EntryWriter(workspace);
  await writer.addValues(new Map(Object.entries(values)));
  await writer.writeManifest({
    schemaVersion,
    createdAt: new Date().toISOString(),
    counts: { classCount: 0, studentCount: 0, sessionCount: 0, strapCount: 0 },
  });
  await workspace.createArchive('backup.zip', RECOVERY_CODE, createTaskContext());
  await workspace.saveArchive();
  await workspace.deleteFiles();
}
