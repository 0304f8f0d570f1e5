import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { AppText } from '../../ui/AppText';
import type { ButtonProps } from '../../ui/Button';
import { CompactButtonRow } from '../../ui/CompactButtonRow';
import { Divider } from '../../ui/Divider';

interface StudentActionsProps {
  classId: string;
  onOpenHistory(): void;
  onChangeStrap(): void;
  onMove(): void;
  onDelete(): void;
}

export function StudentActions({
  classId,
  onOpenHistory,
  onChangeStrap,
  onMove,
  onDelete,
}: StudentActionsProps): JSX.Element {
  const hasActiveSession = useActiveClassId() === classId;
  const actions: ButtonProps[] = [
    {
      label: 'History',
      accessibilityLabel: 'Lesson history',
      icon: ChartColumn,
      onPress: onOpenHistory,
    },
    { label: 'Strap', accessibilityLabel: 'Change strap', icon: Bluetooth, onPress: onChangeStrap },
    {
      label: 'Move',
      accessibilityLabel: 'Move to another class',
      icon: ArrowRightLeft,
      isDisabled: hasActiveSession,
      onPress: onMove,
    },
    {
      label: 'Delete',
      icon: Trash,
      variant: 'dangerSoft',
      isDisabled: hasActiveSession,
      onPress: onDelete,
    },
  ];

  return (
    <>
      <Divider />
      <CompactButtonRow actions={actions.map(action => ({ ...action, style: styles.action }))} />
      {hasActiveSession && (
        <AppText variant="caption" color="textSecondary">
          End the running lesson before you delete this student or move them. A new age, max HR or
          target applies from the next lesson.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexBasis: '40%', flexGrow: 1 },
});
