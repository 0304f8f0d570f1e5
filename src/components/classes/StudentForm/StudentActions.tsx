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
  onDelete(): void;
}

export function StudentActions({
  classId,
  onOpenHistory,
  onChangeStrap,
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
          End the running lesson before you delete this student. A new age or max HR applies from
          the next lesson.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
