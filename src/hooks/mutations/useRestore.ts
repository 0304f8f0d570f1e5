import { useState } from 'react';
import type { ArchiveEntry } from '../../domain/backup/archiveFormat';
import { BackupError } from '../../domain/backup/BackupError';
import {
  pickArchive,
  unlockArchive,
  type UnlockedArchive,
} from '../../services/backup/readArchive';
import { readReplacedData, restoreBackup, type ReplacedData } from '../../store/actions/restore';
import { useAppStore } from '../useAppStore';
import { useBackupTask, type BackupTask } from './useBackupTask';

type RestoreStep =
  | { name: 'file' }
  | { name: 'code'; entries: ArchiveEntry[] }
  | { name: 'confirmation'; archive: UnlockedArchive; replacedData: ReplacedData }
  | { name: 'progress' };

interface Restore extends BackupTask {
  step: RestoreStep;
  /** The last submitted code, so that another file needs no retyping. */
  recoveryCode: string;
  chooseFile(): void;
  submitCode(entries: ArchiveEntry[], recoveryCode: string): void;
  startRestore(archive: UnlockedArchive): void;
}

/** The steps of a restore. Every failure except a wrong code returns to the choice of a file. */
export function useRestore(): Restore {
  const appStore = useAppStore();
  const { runTask, ...task } = useBackupTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  const [recoveryCode, setRecoveryCode] = useState('');
  const isWrongCode = task.error instanceof BackupError && task.error.code === 'wrongCode';

  function chooseFile(): void {
    runTask(async workspace => {
      setStep({ name: 'file' });
      const entries = await pickArchive(workspace);
      if (entries) {
        setStep({ name: 'code', entries });
      }
    });
  }

  function submitCode(entries: ArchiveEntry[], code: string): void {
    runTask(async workspace => {
      setRecoveryCode(code);
      const archive = await unlockArchive(workspace, entries, code);
      const replacedData = await readReplacedData(appStore, archive.manifest);
      setStep({ name: 'confirmation', archive, replacedData });
    });
  }

  function startRestore(archive: UnlockedArchive): void {
    runTask((workspace, context) => {
      setStep({ name: 'progress' });
      return restoreBackup(appStore, workspace, archive, context);
    });
  }

  return {
    ...task,
    step: task.error === null || isWrongCode ? step : { name: 'file' },
    recoveryCode,
    chooseFile,
    submitCode,
    startRestore,
  };
}
