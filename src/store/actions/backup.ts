import {
  assertValidEntries,
  type DataCounts,
  type Manifest,
} from '../../domain/backup/archiveFormat';
import { createBaseName } from '../../reports/fileName';
import type { BackupWorkspace } from '../../services/backup/BackupFiles';
import { copySessions, type Omission } from '../../services/backup/copySessions';
import { EntryWriter } from '../../services/backup/EntryWriter';
import { unlockArchive } from '../../services/backup/readArchive';
import { countSessions } from '../../services/storage/countSessions';
import { SCHEMA_VERSION } from '../../services/storage/migrations/migrateStorage';
import { KEYS } from '../../services/storage/storageKeys';
import { Transaction } from '../../services/storage/Transaction';
import type { TaskContext } from '../../types/TaskContext';
import { createSubtaskContext } from '../../utils/taskContext';
import type { AppStores } from '../AppStores';

/** An archive that is ready to be saved. */
export interface PreparedBackup {
  manifest: Manifest;
  omissions: Omission[];
}

/** Creates the archive of `workspace`. No plaintext remains once it settles. */
export async function prepareBackup(
  stores: AppStores,
  workspace: BackupWorkspace,
  context: TaskContext,
): Promise<PreparedBackup> {
  assertIdleLifecycle(stores);
  const { recoveryCode, isCodeConfirmed } = stores.backupStore.getState().status;
  if (recoveryCode === undefined || !isCodeConfirmed) {
    throw new Error('recoveryCode is missing or unconfirmed');
  }
  try {
    const createdAt = new Date().toISOString();
    const writer = new EntryWriter(workspace);
    await writer.addValues(serializeCollections(stores));
    const omissions = await copySessions(stores, writer, createSubtaskContext(context, 0, 0.7));
    await writer.writeManifest({
      schemaVersion: SCHEMA_VERSION,
      createdAt,
      counts: await countData(stores),
    });

    const fileName = `${createBaseName('backup', createdAt)}.zip`;
    await workspace.createArchive(fileName, recoveryCode, createSubtaskContext(context, 0.7, 1));
    await workspace.deleteEntries();
    return { manifest: await verifyArchive(workspace, recoveryCode), omissions };
  } finally {
    await workspace.deleteEntries();
  }
}

/** Resolves to false if the teacher cancels the save, which then does not count as a backup. */
export async function saveBackup(
  { backupStore, noticeStore }: AppStores,
  workspace: BackupWorkspace,
  { manifest }: PreparedBackup,
): Promise<boolean> {
  const isSaved = await workspace.saveArchive();
  if (isSaved) {
    backupStore.getState().updateStatus({ lastBackupAt: manifest.createdAt });
    noticeStore.getState().showToast('Backup saved');
  }
  return isSaved;
}

export async function countData({
  repository,
  rosterStore,
  strapStore,
}: AppStores): Promise<DataCounts> {
  return {
    classCount: rosterStore.getState().classes.length,
    studentCount: rosterStore.getState().students.length,
    sessionCount: await countSessions(repository),
    strapCount: strapStore.getState().straps.length,
  };
}

export function assertIdleLifecycle({ sessionStore }: AppStores): void {
  const { status } = sessionStore.getState().lifecycle;
  if (status !== 'idle') {
    throw new Error(`lifecycle.status is "${status}", expected "idle"`);
  }
}

/** Reads the stores, which are complete even if a stored collection has become unreadable. */
function serializeCollections(stores: AppStores): Map<string, string> {
  const { classes, students } = stores.rosterStore.getState();
  const { straps, assignments } = stores.strapStore.getState();
  const transaction = new Transaction(new Map());
  transaction.writeValue(KEYS.classes, classes);
  transaction.writeList(KEYS.students, students);
  transaction.writeValue(KEYS.straps, straps);
  transaction.writeList(KEYS.assignments, assignments);
  transaction.writeValue(KEYS.plans, stores.planStore.getState().items);
  transaction.writeValue(KEYS.terms, stores.termStore.getState().items);
  transaction.writeValue(KEYS.settings, stores.settingsStore.getState().settings);
  return transaction.changes.values;
}

/** Opens the archive as a restore does, so that no file is saved that a restore would refuse to open. */
async function verifyArchive(workspace: BackupWorkspace, recoveryCode: string): Promise<Manifest> {
  const entries = await workspace.listEntries();
  assertValidEntries(entries);
  return (await unlockArchive(workspace, entries, recoveryCode)).manifest;
}
