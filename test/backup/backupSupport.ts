import { pickArchive, unlockArchive } from '../../src/services/backup/readArchive';
import type { Services } from '../../src/services/Services';
import { prepareBackup, saveBackup } from '../../src/store/actions/backup';
import { restoreBackup } from '../../src/store/actions/restore';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import type { TaskContext } from '../../src/types/TaskContext';

export const RECOVERY_CODE = 'K7M4-9XHT-C3PW-RA6D-YE4N-J7FK';
export const OTHER_CODE = 'AAAA-CCCC-DDDD-EEEE-FFFF-HHHH';

export function createTaskContext(signal = new AbortController().signal): TaskContext {
  return { signal, onProgress() {} };
}

/** A context that is cancelled by its first progress report. */
export function createCancellingContext(): TaskContext {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

/** Backs up with `RECOVERY_CODE`, and saves the file. */
export async function backUpStores(stores: AppStores, context = createTaskContext()) {
  stores.backupStore
    .getState()
    .updateStatus({ recoveryCode: RECOVERY_CODE, isCodeConfirmed: true });
  const workspace = stores.services.backupFiles.createWorkspace();
  const backup = await prepareBackup(stores, workspace, context);
  await saveBackup(stores, workspace, backup);
  // Under real timers, the toast's timer would outlive the test.
  stores.noticeStore.getState().hideToast();
  return backup;
}

interface RestoreOptions {
  recoveryCode?: string;
  context?: TaskContext;
  onLaunch?(appStore: AppStore): void;
}

/** Launches the app, restores the file that its picker returns, and stops the app. */
export async function restorePickedFile(
  services: Services,
  { recoveryCode = RECOVERY_CODE, context = createTaskContext(), onLaunch }: RestoreOptions = {},
) {
  const appStore = createAppStore(services);
  await appStore.getState().reloadStores();
  onLaunch?.(appStore);
  const workspace = services.backupFiles.createWorkspace();
  try {
    const archive = await unlockArchive(workspace, (await pickArchive(workspace))!, recoveryCode);
    await restoreBackup(appStore, workspace, archive, context);
  } finally {
    appStore.getState().disposeStores();
  }
}

/** Everything that a backup must preserve, as a start-up reads it. */
export async function readAllData(services: Services) {
  const stores = await loadAppStores(services);
  const { repository } = stores;
  const pages = await Promise.all(
    repository.listMonths().map(month => repository.readMonthTotals(month)),
  );
  const { classes, students } = stores.rosterStore.getState();
  const { straps, assignments } = stores.strapStore.getState();
  return {
    classes,
    students,
    straps,
    assignments,
    plans: stores.planStore.getState().items,
    terms: stores.termStore.getState().items,
    settings: stores.settingsStore.getState().settings,
    monthsByClass: classes.map(({ id }) => repository.listMonths(id)),
    totals: pages.flat(),
    recordings: await Promise.all(pages.flat().map(ref => repository.readRecording(ref))),
  };
}
