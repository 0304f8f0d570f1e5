import { getDayStart } from '../../utils/calendar';
import type { SchoolClass } from '../roster/schoolClass';

export const REMINDER_SESSION_COUNT = 20;
const REMINDER_DAY_COUNT = 30;

interface BackupAge {
  lastBackupAt?: string;
  /** The ended sessions that started after `lastBackupAt`. */
  newSessionCount: number;
  classes: SchoolClass[];
}

/** Before the first backup, the days count from the creation of the oldest class. */
export function isBackupDue(
  { lastBackupAt, newSessionCount, classes }: BackupAge,
  nowMs: number,
): boolean {
  return (
    newSessionCount >= REMINDER_SESSION_COUNT ||
    classes.some(
      ({ createdAt }) => nowMs >= getDayStart(lastBackupAt ?? createdAt, REMINDER_DAY_COUNT),
    )
  );
}
