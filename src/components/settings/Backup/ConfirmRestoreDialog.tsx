import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useState, type JSX } from 'react';
import type { Manifest } from '../../../domain/backup/archiveFormat';
import { useDialog } from '../../../hooks/useDialog';
import type { ReplacedData } from '../../../store/actions/restore';
import { getComparisonKey } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { BackupSummary } from './BackupSummary';
import { describeReplacedData } from './backupText';

interface ConfirmRestoreDialogProps {
  manifest: Manifest;
  replacedData: ReplacedData;
  onConfirm(): void;
}

const EXPECTED_TEXT = 'REPLACE';

export function ConfirmRestoreDialog({
  manifest,
  replacedData,
  onConfirm,
}: ConfirmRestoreDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const [text, setText] = useState('');
  const isDestructive = replacedData.status !== 'empty';
  const isConfirmed = !isDestructive || getComparisonKey(text) === getComparisonKey(EXPECTED_TEXT);

  return (
    <Dialog
      icon={DatabaseBackup}
      title="Restore this backup?"
      isDismissible={false}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        {
          label: 'Restore',
          variant: isDestructive ? 'danger' : 'primary',
          isDisabled: !isConfirmed,
          onPress: onConfirm,
        },
      ]}
    >
      <BackupSummary manifest={manifest} />
      <AppText variant="caption" color={isDestructive ? 'danger' : 'textSecondary'} align="center">
        {describeReplacedData(replacedData)}
      </AppText>
      {isDestructive && (
        <TextField
          label={`Type ${EXPECTED_TEXT} to confirm`}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          returnKeyType="done"
          onSubmitEditing={isConfirmed ? onConfirm : undefined}
        />
      )}
    </Dialog>
  );
}
