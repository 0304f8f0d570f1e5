import { useQuery } from '@tanstack/react-query';
import { isBackupDue, REMINDER_SESSION_COUNT } from '../../domain/backup/backupReminder';
import { HISTORY_QUERY_KEY } from '../../services/queryClient';
import { countSessions } from '../../services/storage/countSessions';
import { useBackupStore, useRosterStore, useSessionStore, useStores } from '../useStores';
import { useToday } from '../useToday';

/** False during a session, and for the rest of a day on which the reminder was dismissed. */
export function useIsBackupDue(): boolean {
  const { repository } = useStores();
  const today = useToday();
  const classes = useRosterStore(state => state.classes);
  const isIdle = useSessionStore(state => state.lifecycle.status === 'idle');
  const isDismissed = useBackupStore(state => (state.reminderDismissedDay ?? 0) >= today);
  const lastBackupAt = useBackupStore(state => state.status.lastBackupAt);
  const { data: newSessionCount = 0 } = useQuery({
    queryKey: [HISTORY_QUERY_KEY, 'count', lastBackupAt],
    queryFn: () =>
      countSessions(repository, {
        startedAfter: lastBackupAt,
        sufficientCount: REMINDER_SESSION_COUNT,
      }),
  });
  return isIdle && !isDismissed && isBackupDue({ lastBackupAt, newSessionCount, classes }, today);
}
