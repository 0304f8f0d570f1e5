import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SessionReport, StudentRow } from '../../../domain/results/sessionReport';
import { correctAttendance } from '../../../domain/session/corrections';
import { useAction } from '../../../hooks/mutations/useAction';
import { useAsyncAction } from '../../../hooks/mutations/useAsyncAction';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { correctSession } from '../../../store/actions/corrections';
import { SPACING } from '../../../theme';
import type { Formatters } from '../../../utils/formatters';
import { getSum } from '../../../utils/math';
import { AttendanceButton } from '../../session/AttendanceButton';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { StudentChart } from './StudentChart';

interface StudentResultDialogProps {
  report: SessionReport;
  row: StudentRow;
}

export function StudentResultDialog({ report, row }: StudentResultDialogProps): JSX.Element {
  const { studentId, isAbsent } = row;
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { closeDialog } = useDialog();
  const runCorrection = useAction(correctSession);
  const { runAction: toggleAttendance } = useAsyncAction(() => {
    closeDialog();
    return runCorrection(report.session, recording =>
      correctAttendance(recording, studentId, isAbsent ? 'present' : 'absent'),
    );
  }, "Couldn't change attendance. Try again.");

  function openStudentHistory(): void {
    closeDialog();
    navigation.navigate('StudentHistory', { studentId });
  }

  return (
    <Dialog
      title={row.displayName}
      message={describeResult(row, formatters)}
      actions={[{ label: 'Close', onPress: closeDialog }]}
      isWide
    >
      {row.sources.length > 0 && <StudentChart report={report} row={row} />}
      <View style={styles.options}>
        <AttendanceButton isAbsent={isAbsent} onPress={toggleAttendance} style={styles.option} />
        {!row.isRemoved && (
          <Button
            label="All lessons"
            accessibilityLabel={`All lessons of ${row.displayName}`}
            variant="secondary"
            icon={ChartColumn}
            onPress={openStudentHistory}
            style={styles.option}
          />
        )}
      </View>
    </Dialog>
  );
}

function describeResult(row: StudentRow, { formatMinutes }: Formatters): string {
  if (row.isAbsent) {
    return 'Absent, and left out of every total';
  }
  if (row.sources.length === 0) {
    return 'No effort was recorded in this lesson';
  }
  const measuredMinutes = formatMinutes(getSum(row.secondsInZone));
  return `${formatMinutes(row.mvpaSeconds)} min MVPA of ${measuredMinutes} min measured`;
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexBasis: 160, flexGrow: 1 },
});
