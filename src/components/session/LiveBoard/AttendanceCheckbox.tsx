import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attendance } from '../../../domain/session/attendance';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ATTENDANCE_LABELS } from '../AttendanceControl';

interface AttendanceCheckboxProps {
  name: string;
  shortName: string;
  attendance: Attendance;
  onPress(): void;
}

/** Ticked for a present student. The few who are not present stand out. */
export function AttendanceCheckbox({
  name,
  shortName,
  attendance,
  onPress,
}: AttendanceCheckboxProps): JSX.Element {
  const { colors } = useTheme();
  const isChecked = attendance === 'present';
  const Icon = isChecked ? CircleCheck : Circle;
  const colorStyle = isChecked
    ? { borderColor: colors.border }
    : { backgroundColor: colors.warningSoft, borderColor: colors.warning };

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${name}, ${ATTENDANCE_LABELS[attendance]}`}
      onPress={() => onPress()}
      style={[styles.checkbox, colorStyle]}
    >
      <Icon color={isChecked ? colors.success : colors.textSecondary} size={20} />
      <View style={styles.text}>
        <AppText variant="captionStrong">{shortName}</AppText>
        {!isChecked && <AppText variant="caption">{ATTENDANCE_LABELS[attendance]}</AppText>}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
