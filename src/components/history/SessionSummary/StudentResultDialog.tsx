import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { findStudentRow, hasMinutes, type StudentRow } from '../../../domain/results/sessionReport';
import { hasTakenPart } from '../../../domain/results/sessionTotals';
import type { Session } from '../../../domain/session/session';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useSessionReport } from '../../../hooks/queries/useSessionReport';
import { useBreakpoints } from '../../../hooks/useBreakpoints';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme';
import type { Formatters } from '../../../utils/formatters';
import { ATTENDANCE_LABELS, AttendanceControl } from '../../session/AttendanceControl';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { StudentCorrections } from '../Corrections/StudentCorrections';
import { useAttendanceCorrection } from '../Corrections/useAttendanceCorrection';
import { useCanRecompute } from '../Corrections/useCanRecompute';
import { StudentChart } from './StudentChart';

interface StudentResultDialogProps {
  initialSession: Session;
  initialRow: StudentRow;
}

/** Stays open after a correction, and shows its result. */
export function StudentResultDialog({
  initialSession,
  initialRow,
}: StudentResultDialogProps): JSX.Element {
  const { studentId } = initialRow;
  const report = useSessionReport(initialSession);
  const row = findStudentRow(report, studentId) ?? initialRow;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { isNarrow } = useBreakpoints();
  const { closeDialog } = useDialog();
  const canRecompute = useCanRecompute(report.session);
  const attendanceChange = useAsyncAction(useAttendanceCorrection(report.session, row));

  function openStudentHistory(): void {
    closeDialog();
    navigation.navigate('StudentHistory', { studentId });
  }

  return (
    <Dialog
      title={row.displayName}
      message={describeResult(row, formatters)}
      avatar={<Avatar initials={row.initials} />}
      notice={
        attendanceChange.hasFailed && (
          <FieldError>Couldn't change attendance. Try again.</FieldError>
        )
      }
      hasCloseButton
      isWide
    >
      <StudentChart session={report.session} zoneNames={report.zoneNames} studentId={studentId} />
      <View style={styles.options}>
        <AttendanceControl attendance={row.attendance} onChange={attendanceChange.runAction} />
        {!row.isRemoved && (
          <Button
            label="All lessons"
            accessibilityLabel={`All lessons of ${row.displayName}`}
            variant="secondary"
            icon={ChartColumn}
            onPress={openStudentHistory}
            style={isNarrow && styles.narrowButton}
          />
        )}
      </View>
      {canRecompute && <StudentCorrections report={report} row={row} />}
    </Dialog>
  );
}

function describeResult(row: StudentRow, { formatMinutes }: Formatters): string {
  if (!hasTakenPart(row)) {
    return `${ATTENDANCE_LABELS[row.attendance]}, and left out of every total`;
  }
  if (!hasMinutes(row)) {
    return 'No effort was recorded in this lesson';
  }
  const minutesText = `${formatMinutes(row.mvpaSeconds)} min MVPA of ${formatMinutes(row.measuredSeconds)} min measured`;
  return row.isMeasured ? minutesText : `${minutesText}: too little to count in averages`;
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
  narrowButton: { flexGrow: 1 },
});
