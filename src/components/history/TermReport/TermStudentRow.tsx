import { useNavigation } from '@react-navigation/native';
import { memo, type JSX } from 'react';
import type { SelectedPeriod } from '../../../domain/results/period';
import type { StudentReport } from '../../../domain/results/studentReport';
import { describeGrade, formatClassNames } from '../../../reports/studentText';
import { describeCoverage } from '../../../reports/termText';
import { Badge } from '../../ui/Badge';
import { TotalsRow } from '../TotalsRow';
import { MeanMinutesFigure } from './MeanMinutesFigure';

interface TermStudentRowProps {
  report: StudentReport;
  /** The class under which the row is listed. */
  classId: string;
  period: SelectedPeriod;
}

export const TermStudentRow = memo(function TermStudentRowView({
  report,
  classId,
  period,
}: TermStudentRowProps): JSX.Element {
  const { studentId, student, classes, grade, totals, attendedCount } = report;
  const navigation = useNavigation();
  const hasOtherClass = classes.some(({ id }) => id !== classId);

  return (
    <TotalsRow
      title={report.displayName}
      caption={
        describeGrade(grade) + (hasOtherClass ? `\nLessons in ${formatClassNames(report)}` : '')
      }
      totals={totals}
      detail={describeCoverage(totals)}
      trailing={
        attendedCount > 0 ? (
          <MeanMinutesFigure totals={totals} caption="per lesson" />
        ) : (
          <Badge label="Absent" />
        )
      }
      onPress={student && (() => navigation.navigate('StudentHistory', { studentId, period }))}
    />
  );
});
