import type { LucideIcon } from 'lucide-react-native';
import { useState, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { ProgressBar } from '../../ui/ProgressBar';

interface TaskProgressDialogProps {
  icon: LucideIcon;
  title: string;
  percent: number;
  /** The dialog closes once it resolves. */
  onCancel(): Promise<void>;
}

export function TaskProgressDialog({
  icon,
  title,
  percent,
  onCancel,
}: TaskProgressDialogProps): JSX.Element {
  const { closeDialog } = useDialog();
  const [isCancelling, setIsCancelling] = useState(false);

  function handleCancel(): void {
    setIsCancelling(true);
    onCancel().then(() => closeDialog());
  }

  return (
    <Dialog
      icon={icon}
      title={`${title}…`}
      message="Keep Rallybeat open until it finishes."
      isDismissible={false}
      actions={[
        { label: 'Cancel', variant: 'secondary', isBusy: isCancelling, onPress: handleCancel },
      ]}
    >
      <Card variant="panel" style={styles.panel}>
        <AppText variant="heading" color="onPanel" align="center">
          {percent}%
        </AppText>
        <ProgressBar accessibilityLabel={title} value={percent} max={100} height={8} />
      </Card>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
});
