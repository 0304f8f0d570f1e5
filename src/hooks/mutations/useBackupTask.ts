import { useCallback, useEffect, useRef, useState } from 'react';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupWorkspace } from '../../services/backup/BackupFiles';
import type { TaskContext } from '../../types/TaskContext';
import { useAppStore } from '../useAppStore';

type Task = (workspace: BackupWorkspace, context: TaskContext) => Promise<void>;

export interface BackupTask {
  isPending: boolean;
  /** A whole number from 0 to 100. */
  percent: number;
  /** The rejection of the last task, or null. A cancellation is not an error. */
  error: unknown;
  /** Resolves once the task has stopped and cleaned up. */
  cancelTask(): Promise<void>;
}

/**
 * Runs one task at a time on a workspace that lasts until unmounting, which cancels the task.
 * It needs no loaded stores, so it also works after a failed start-up.
 */
export function useBackupTask(): BackupTask & { runTask(task: Task): void } {
  const appStore = useAppStore();
  const [workspace] = useState(() => appStore.getState().services.backupFiles.createWorkspace());
  const [isPending, setIsPending] = useState(false);
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const activeRun = useRef<{ controller: AbortController; completion: Promise<void> }>(null);

  const runTask = useCallback(
    (task: Task) => {
      if (activeRun.current) {
        return;
      }
      setIsPending(true);
      setPercent(0);
      setError(null);
      const controller = new AbortController();
      const { signal } = controller;
      const completion = task(workspace, {
        signal,
        onProgress: share => setPercent(Math.floor(share * 100)),
      })
        .catch((cause: unknown) => {
          if (signal.aborted) {
            return;
          }
          setError(cause);
          // A rejected file is bad input, not a fault.
          if (!(cause instanceof BackupError)) {
            appStore.getState().errorLog.recordError('backup', cause);
          }
        })
        .finally(() => {
          activeRun.current = null;
          setIsPending(false);
        });
      activeRun.current = { controller, completion };
    },
    [appStore, workspace],
  );

  const cancelTask = useCallback(async () => {
    activeRun.current?.controller.abort();
    await activeRun.current?.completion;
  }, []);

  useEffect(
    () => () => {
      cancelTask()
        .then(() => workspace.deleteFiles())
        .catch(cause => appStore.getState().errorLog.recordError('deleteFiles', cause));
    },
    [appStore, cancelTask, workspace],
  );

  return { isPending, percent, error, runTask, cancelTask };
}
