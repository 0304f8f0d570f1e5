import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BackupStatus } from '../domain/backup/backupStatus';
import { createRecoveryCode } from '../domain/backup/recoveryCode';
import type { SecureRandom } from '../services/secureRandom/SecureRandom';
import type { Database } from '../services/storage/Database';
import { KEYS } from '../services/storage/storageKeys';
import { getDayStart } from '../utils/calendar';
import { saveState } from './saveState';

export interface BackupState {
  status: BackupStatus;
  /** True from a restore until the teacher dismisses its notice. It is not stored. */
  showsRestoreNotice: boolean;
  /** The start of the day on which the teacher dismissed the reminder. It is not stored. */
  reminderDismissedDay?: number;
  /** Generates the recovery code, unless there is one. */
  ensureRecoveryCode(): void;
  updateStatus(changes: BackupStatus): void;
  dismissNotice(): void;
}

export async function loadBackupStore(
  database: Database,
  secureRandom: SecureRandom,
): Promise<StoreApi<BackupState>> {
  // After an unreadable status, the teacher confirms a new code before the next backup.
  const storedStatus = await database.readOrRebuild(KEYS.backupStatus, () => ({}));

  return createStore<BackupState>((set, get, store) => ({
    status: storedStatus ?? {},
    showsRestoreNotice: false,

    ensureRecoveryCode() {
      if (get().status.recoveryCode === undefined) {
        get().updateStatus({ recoveryCode: createRecoveryCode(secureRandom.getRandomBytes) });
      }
    },

    updateStatus(changes) {
      const status = { ...get().status, ...changes };
      saveState(database, store, { status }, transaction =>
        transaction.writeValue(KEYS.backupStatus, status),
      );
    },

    dismissNotice: () =>
      set({ showsRestoreNotice: false, reminderDismissedDay: getDayStart(Date.now()) }),
  }));
}
