import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useMemo, useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import type { Manifest } from '../../../domain/backup/archiveFormat';
import { useServices } from '../../../hooks/useAppStore';
import { useDialog } from '../../../hooks/useDialog';
import type { ReplacedData } from '../../../store/actions/restore';
import { SPACING } from '../../../theme';
import { createFormatters } from '../../../utils/formatters';
import { getComparisonKey } from '../../../utils/text';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { describeCounts, describeReplacedData } from './backupText';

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
  const { locale } = useServices();
  // `useFormatters` needs the stores, which a failed start-up lacks.
  const { formatDate, formatTime } = useMemo(() => createFormatters(locale), [locale]);
  const [text, setText] = useState('');
  const isDestructive = replacedData.status !== 'empty';
  const isConfirmed = !isDestructive || getComparisonKey(text) === getComparisonKey(EXPECTED_TEXT);

  return (
    <Dialog
      icon={ArchiveRestore}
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
      <Card accessible variant="panel" style={styles.summary}>
        <AppText variant="subheading" color="accent" align="center">
          {formatDate(manifest.createdAt)}, {formatTime(manifest.createdAt)}
        </AppText>
        <AppText color="onPanel" align="center">
          {describeCounts(manifest.counts)}
        </AppText>
      </Card>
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

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});
