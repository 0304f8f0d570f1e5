import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Student } from '../../../domain/roster/student';
import { getStrapTitle } from '../../../domain/straps/strap';
import { useAssignedStrap } from '../../../hooks/useAssignedStrap';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { SPACING, useTheme } from '../../../theme';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconBadge } from '../../ui/IconBadge';
import { EditStudentDialog } from '../StudentForm/EditStudentDialog';

interface StudentRowProps {
  student: Student;
  hasDuplicateInitials: boolean;
}

export const StudentRow = memo(function StudentRowView({
  student,
  hasDuplicateInitials,
}: StudentRowProps): JSX.Element {
  const { openDialog } = useDialog();
  const { colors } = useTheme();
  const { isWide } = useBreakpoints();
  const strap = useAssignedStrap(student.id);
  const sourceText = strap ? getStrapTitle(strap) : 'Observed';
  const ageText = student.age === undefined ? undefined : `Age ${student.age}`;
  const warning = hasDuplicateInitials ? 'Shared initials: tap to edit' : undefined;
  const optionsText = describeStudentOptions(student);
  const labelParts = [
    student.displayName,
    student.initials,
    ageText,
    sourceText,
    optionsText,
    warning,
  ];

  return (
    <AppPressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openDialog(<EditStudentDialog student={student} />)}
      style={styles.row}
    >
      <IconBadge text={student.initials} />
      <View style={[styles.content, isWide && styles.columns]}>
        <View style={isWide && styles.nameColumn}>
          <AppText>{student.displayName}</AppText>
          {optionsText !== '' && (
            <AppText variant="caption" color="textSecondary">
              {optionsText}
            </AppText>
          )}
          {warning !== undefined && (
            <AppText variant="captionStrong" color="danger">
              {warning}
            </AppText>
          )}
        </View>
        <View style={styles.columns}>
          {ageText !== undefined && (
            <AppText variant="caption" color="textSecondary" style={styles.ageColumn}>
              {ageText}
            </AppText>
          )}
          <View style={[styles.source, isWide && styles.sourceColumn]}>
            <Badge
              label={sourceText}
              icon={strap ? Bluetooth : Eye}
              tone={strap ? 'accent' : 'neutral'}
            />
          </View>
        </View>
      </View>
      <ChevronRight color={colors.text} size={20} />
    </AppPressable>
  );
});

function describeStudentOptions({ targetMinutes, isHiddenOnWall }: Student): string {
  return [
    targetMinutes && `Own target ${targetMinutes} min`,
    isHiddenOnWall && 'Not on the wall board',
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.compact, paddingVertical: 10 },
  content: { flex: 1, gap: 2 },
  columns: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  nameColumn: { flex: 1 },
  ageColumn: { minWidth: 52 },
  source: { flexDirection: 'row', flexShrink: 1 },
  sourceColumn: { marginLeft: SPACING.lg, width: 132 },
});
