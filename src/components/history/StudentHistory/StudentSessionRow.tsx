import { memo, type JSX } from 'react';
import { sumResults } from '../../../domain/results/sessionTotals';
import type { StudentReport } from '../../../domain/results/studentReport';
import { isCounted, type StudentSession } from '../../../domain/results/studentSessions';
import { useClassName } from '../../../hooks/useClassName';
import { useDialog } from '../../../hooks/useDialog';
import { useFormatters } from '../../../hooks/useFormatters';
import { SOURCE_LABELS } from '../../../reports/sessionText';
import { describeCoverage } from '../../../reports/termText';
import { OUTCOME_LABELS } from '../../../reports/verdictLabels';
import { Badge } from '../../ui/Badge';
import { TotalsRow } from '../TotalsRow';
import { MinutesFigure } from '../TotalsRow/MinutesFigure';
import { StudentSessionDialog } from './StudentSessionDialog';

interface StudentSessionRowProps {
  studentSession: StudentSession;
  report: StudentReport;
}

export const StudentSessionRow = memo(function StudentSessionRowView({
  studentSession,
  report,
}: StudentSessionRowProps): JSX.Element {
  const { session, result, outcome } = studentSession;
  const { openDialog } = useDialog();
  const { formatDate, formatTime } = useFormatters();
  const className = useClassName(session.classId);
  const totals = sumResults([result]);

  return (
    <TotalsRow
      title={formatDate(session.startedAt)}
      caption={[
        formatTime(session.startedAt),
        ...(session.classId === report.student?.classId ? [] : [`In ${className}`]),
        ...result.sources.map(source => SOURCE_LABELS[source]),
      ].join(' · ')}
      totals={totals}
      shareLabel="active"
      detail={describeCoverage(totals)}
      trailing={
        isCounted(studentSession) ? (
          <MinutesFigure seconds={result.mvpaSeconds} caption={OUTCOME_LABELS[outcome]} />
        ) : (
          <Badge label={OUTCOME_LABELS[outcome]} />
        )
      }
      onPress={() =>
        openDialog(
          <StudentSessionDialog studentSession={studentSession} displayName={report.displayName} />,
        )
      }
    />
  );
});
