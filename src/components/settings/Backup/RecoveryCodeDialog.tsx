import KeyRound from 'lucide-react-native/icons/key-round';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { useBackupStore } from '../../../hooks/useStores';
import { splitIntoChunks } from '../../../utils/collections';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';

interface RecoveryCodeDialogProps {
  /** With it, the dialog asks the teacher to confirm that she has noted the code. */
  onConfirm?(): void;
}

const GROUPS_PER_LINE = 3;

export function RecoveryCodeDialog({ onConfirm }: RecoveryCodeDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const recoveryCode = useBackupStore(state => state.status.recoveryCode ?? '');
  const lines = splitIntoChunks(recoveryCode.split('-'), GROUPS_PER_LINE).map(groups =>
    groups.join('-'),
  );
  const actions: ButtonProps[] = onConfirm
    ? [
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: "I've noted it", onPress: onConfirm },
      ]
    : [{ label: 'Done', onPress: closeDialog }];

  return (
    <Dialog
      icon={KeyRound}
      title="Your recovery code"
      message="Write it down, and keep it away from this device and your backup files."
      actions={actions}
    >
      <Card variant="panel">
        <AppText selectable variant="title" color="accent" align="center" style={styles.code}>
          {lines.join('\n')}
        </AppText>
      </Card>
      <AppText variant="captionStrong" align="center">
        Without this code nobody can open your backups, not even Rallybeat.
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
});
