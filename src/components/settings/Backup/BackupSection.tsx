import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { useBackupStore } from '../../../hooks/useStores';
import { LinkRow } from '../Settings/LinkRow';
import { SettingsSection } from '../Settings/SettingsSection';
import { describeLastBackup } from './backupText';
import { RecoveryCodeDialog } from './RecoveryCodeDialog';
import { useBackupDialogs } from './useBackupDialogs';

export function BackupSection(): JSX.Element {
  const { openDialog } = useDialog();
  const { openBackup, openRestore } = useBackupDialogs();
  const formatters = useFormatters();
  const lastBackupAt = useBackupStore(state => state.status.lastBackupAt);
  const ensureRecoveryCode = useBackupStore(state => state.ensureRecoveryCode);

  function handleShowCode(): void {
    ensureRecoveryCode();
    openDialog(<RecoveryCodeDialog />);
  }

  return (
    <SettingsSection
      title="Backup"
      note="One locked file with everything, for a new or wiped device."
    >
      <LinkRow
        icon={FileLock}
        label="Back up"
        description={describeLastBackup(lastBackupAt, formatters)}
        onPress={openBackup}
      />
      <LinkRow
        icon={KeyRound}
        label="Recovery code"
        description="Opens your backups"
        onPress={handleShowCode}
      />
      <LinkRow
        icon={DatabaseBackup}
        label="Restore from a backup"
        description="Replaces what is on this device"
        onPress={openRestore}
      />
    </SettingsSection>
  );
}
