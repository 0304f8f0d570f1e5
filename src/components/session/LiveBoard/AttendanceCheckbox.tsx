import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attendance } from '../../../domain/session/attendance';
import { CONTROL_HEIGHT, RADII, SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { ATTENDANCE_LABELS } from '../AttendanceControl';

interface AttendanceCheckboxProps {
  studentId: string;
  name: string;
  shortName: string;
  attendance: Attendance;
  /** Needs a stable identity, or one tap renders every checkbox. */
  onToggle(studentId: string, attendance: Attendance): void;
}

/** Ticked for a present student. The few who are not present stand out. */
export const AttendanceCheckbox = memo(function AttendanceCheckboxView({
  studentId,
  name,
  shortName,
  attendance,
  onToggle,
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
      onPress={() => onToggle(studentId, attendance)}
      style={[styles.checkbox, colorStyle]}
    >
      <Icon color={isChecked ? colors.success : colors.textSecondary} size={20} />
      <View style={styles.text}>
        <AppText variant="captionStrong">{shortName}</AppText>
        {!isChecked && <AppText variant="caption">{ATTENDANCE_LABELS[attendance]}</AppText>}
      </View>
    </AppPressable>
  );
});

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
