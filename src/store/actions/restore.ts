// These take the `AppStore`, because a restore also runs after a failed start-up, without stores.
import type { DataCounts, Manifest } from '../../domain/backup/archiveFormat';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupWorkspace } from '../../services/backup/BackupFiles';
import { readParts, type UnlockedArchive } from '../../services/backup/readArchive';
import type { Services } from '../../services/Services';
import { countSessions } from '../../services/storage/countSessions';
import {
  isDatasetKey,
  removeInactiveDatasets,
  replaceActiveDataset,
} from '../../services/storage/datasets';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { UnreadableValueError } from '../../services/storage/storageErrors';
import { serializeValue } from '../../services/storage/StorageKey';
import { KEYS } from '../../services/storage/storageKeys';
import type { TaskContext } from '../../types/TaskContext';
import { getSum } from '../../utils/math';
import { createSubtaskContext, throwIfAborted } from '../../utils/taskContext';
import { getLoadedStores, type AppStore } from '../appStore';
import { loadAppStores } from '../loadAppStores';
import { assertIdleLifecycle, countData } from './backup';

/** What a restore would replace. */
export type ReplacedData =
  | { status: 'empty' | 'unreadable' }
  /** `newerSessionCount` counts the sessions that started after the backup. */
  | { status: 'present'; counts: DataCounts; newerSessionCount: number };

export async function readReplacedData(
  appStore: AppStore,
  { createdAt }: Manifest,
): Promise<ReplacedData> {
  const stores = getLoadedStores(appStore);
  if (stores === undefined) {
    return { status: 'unreadable' };
  }
  const counts = await countData(stores);
  const itemCounts = [stores.planStore, stores.termStore].map(
    store => store.getState().items.length,
  );
  if (getSum([...Object.values(counts), ...itemCounts]) === 0) {
    return { status: 'empty' };
  }
  const newerSessionCount = await countSessions(stores.repository, { startedAfter: createdAt });
  return { status: 'present', counts, newerSessionCount };
}

/** Replaces all data with `archive`, and reloads the stores. A rejection changes nothing. */
export async function restoreBackup(
  appStore: AppStore,
  workspace: BackupWorkspace,
  archive: UnlockedArchive,
  context: TaskContext,
): Promise<void> {
  const { services, errorLog, reloadStores } = appStore.getState();
  const previousStores = getLoadedStores(appStore);

  function assertCanContinue(): void {
    throwIfAborted(context.signal);
    if (previousStores) {
      assertIdleLifecycle(previousStores);
    }
  }

  assertCanContinue();
  try {
    await replaceActiveDataset(services.storage, async dataset => {
      await copyArchive(workspace, archive, dataset, createSubtaskContext(context, 0, 0.9));
      await migrateAndValidate(
        { ...services, storage: dataset },
        createSubtaskContext(context, 0.9, 1),
      );
      assertCanContinue();
    });
  } catch (error) {
    await removeInactiveDatasets(services.storage, errorLog);
    throw error;
  }
  // A write that is under way must finish before the reload removes the previous dataset.
  await previousStores?.database.flush();
  await reloadStores();
  getLoadedStores(appStore)?.backupStore.setState({ showsRestoreNotice: true });
}

async function copyArchive(
  workspace: BackupWorkspace,
  archive: UnlockedArchive,
  dataset: KeyValueStorage,
  context: TaskContext,
): Promise<void> {
  await readParts(workspace, archive, context, values =>
    dataset.setMany(
      Object.fromEntries(Object.entries(values).filter(([name]) => isDatasetKey(name))),
    ),
  );
  const { manifest, recoveryCode } = archive;
  const status = { recoveryCode, isCodeConfirmed: true, lastBackupAt: manifest.createdAt };
  await dataset.setMany({
    [KEYS.schemaVersion.name]: serializeValue(KEYS.schemaVersion, manifest.schemaVersion),
    [KEYS.backupStatus.name]: serializeValue(KEYS.backupStatus, status),
  });
}

/** Loads the stores as a start-up does, without starting them, and discards them. */
async function migrateAndValidate(services: Services, { onProgress }: TaskContext): Promise<void> {
  try {
    await loadAppStores(services, { onMigrationProgress: onProgress });
  } catch (error) {
    throw error instanceof UnreadableValueError ? new BackupError('corrupt') : error;
  }
}
