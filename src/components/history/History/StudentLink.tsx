import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { useClassName } from '../../../hooks/useClassName';
import { shortenClassName } from '../../../reports/termText';
import { SPACING } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';

interface StudentLinkProps {
  student: Student;
}

export const StudentLink = memo(function StudentLinkView({
  student,
}: StudentLinkProps): JSX.Element {
  const navigation = useNavigation();
  const className = useClassName(student.classId) ?? '';

  return (
    <AppPressable
      aria-label={`History of ${student.displayName}, ${className}`}
      onPress={() => navigation.navigate('StudentHistory', { studentId: student.id })}
      style={styles.row}
    >
      <IconBadge text={student.initials} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {student.displayName}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {shortenClassName(className)}
        </AppText>
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.compact,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
