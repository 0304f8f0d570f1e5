import type { DataCounts } from '../../../domain/backup/archiveFormat';
import { BackupError, type BackupErrorCode } from '../../../domain/backup/BackupError';
import { StorageAccessError } from '../../../services/storage/storageErrors';
import type { ReplacedData } from '../../../store/actions/restore';
import { formatCount } from '../../../utils/format';
import type { Formatters } from '../../../utils/formatters';

const MESSAGE_BY_CODE: Record<BackupErrorCode, string> = {
  unavailableFile:
    "Couldn't get that file. If it is on a cloud drive, check the connection and the free storage space.",
  notBackup:
    "That file isn't a Rallybeat backup. Look for a name that starts with “Rallybeat backup”.",
  truncated: 'That file is incomplete: its end is missing. Download or copy it again.',
  unexpectedEntry:
    "That file holds something that Rallybeat didn't put there. Choose the original backup.",
  missingEntry: 'Part of that backup is missing. Choose another copy, or an earlier backup.',
  corrupt: 'That backup is damaged. Choose another copy, or an earlier backup.',
  tooLarge: 'That file unpacks to more than a Rallybeat backup can hold.',
  insufficientSpace:
    "This device doesn't have enough free storage space for that backup. Free some, then try again.",
  wrongCode:
    "That code doesn't open this backup. Check it against the code of the device that made the backup.",
  newerFormat: 'Update Rallybeat to restore that backup. It was made by a newer version.',
};

export function describeRestoreError(error: unknown): string {
  if (error instanceof BackupError) {
    return MESSAGE_BY_CODE[error.code];
  }
  return error instanceof StorageAccessError && error.access === 'write'
    ? MESSAGE_BY_CODE.insufficientSpace
    : "The device's storage didn't respond. If this continues, restart the device.";
}

export function describeBackupError(error: unknown): string {
  return error instanceof BackupError && error.code === 'tooLarge'
    ? 'A backup holds up to 4 GB. Delete classes that you no longer need, then try again.'
    : 'A backup needs about as much free storage space as Rallybeat uses. Check that, then try again.';
}

/** "2 classes, 90 students, 24 lessons and 20 straps" */
export function describeCounts({
  classCount,
  studentCount,
  sessionCount,
  strapCount,
}: DataCounts): string {
  const classes = classCount === 1 ? '1 class' : `${classCount} classes`;
  const students = formatCount(studentCount, 'student');
  return `${classes}, ${students}, ${formatCount(sessionCount, 'lesson')} and ${formatCount(strapCount, 'strap')}`;
}

export function describeReplacedData(replacedData: ReplacedData): string {
  if (replacedData.status !== 'present') {
    return replacedData.status === 'empty'
      ? 'This device has no classes yet, so only its settings are replaced.'
      : "It replaces everything on this device for good, including the data that couldn't be read.";
  }
  const { counts, newerSessionCount } = replacedData;
  const loss =
    newerSessionCount > 0
      ? ` You will lose ${formatCount(newerSessionCount, 'lesson')} taught since this backup.`
      : '';
  return `It replaces everything on this device for good: ${describeCounts(counts)}, with its plans, terms and settings.${loss}`;
}

export function describeLastBackup(
  lastBackupAt: string | undefined,
  { formatDate }: Formatters,
): string {
  return lastBackupAt === undefined ? 'No backup yet' : `Last backup: ${formatDate(lastBackupAt)}`;
}
