import { useCallback, useEffect, useState } from 'react';
import { prepareBackup, saveBackup, type PreparedBackup } from '../../store/actions/backup';
import { useStores } from '../useStores';
import { useBackupTask, type BackupTask } from './useBackupTask';

interface Backup extends BackupTask {
  /** Null until the archive is ready. */
  backup: PreparedBackup | null;
  startBackup(): void;
  saveFile(onSaved: () => void): void;
}

/** Starts a backup on mounting. */
export function useBackup(): Backup {
  const stores = useStores();
  const { runTask, ...task } = useBackupTask();
  const [backup, setBackup] = useState<PreparedBackup | null>(null);

  const startBackup = useCallback(
    () =>
      runTask(async (workspace, context) =>
        setBackup(await prepareBackup(stores, workspace, context)),
      ),
    [runTask, stores],
  );
  useEffect(startBackup, [startBackup]);

  function saveFile(onSaved: () => void): void {
    runTask(async workspace => {
      if (backup && (await saveBackup(stores, workspace, backup))) {
        onSaved();
      }
    });
  }

  return { ...task, backup, startBackup, saveFile };
}
