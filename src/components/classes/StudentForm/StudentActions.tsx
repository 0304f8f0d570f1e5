import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { Button, type ButtonProps } from '../../ui/Button';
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
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.label}
            variant="secondary"
            isCompact
            style={styles.action}
            {...action}
          />
        ))}
      </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexBasis: '40%', flexGrow: 1 },
});
