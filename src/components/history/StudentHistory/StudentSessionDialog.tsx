import type { JSX } from 'react';
import type { StudentSession } from '../../../domain/results/studentSessions';
import { useEndedSession } from '../../../hooks/queries/useSessionReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSchoolClass } from '../../../hooks/useRoster';
import { describeStudentSession } from '../../../reports/studentText';
import { Dialog } from '../../ui/Dialog';
import { FieldError } from '../../ui/FieldError';
import { StudentChart } from '../SessionSummary/StudentChart';

interface StudentSessionDialogProps {
  studentSession: StudentSession;
  displayName: string;
}

/** One student's session, without any figure of the class. */
export function StudentSessionDialog({
  studentSession,
  displayName,
}: StudentSessionDialogProps): JSX.Element {
  const { session: totals, result } = studentSession;
  const formatters = useFormatters();
  const { zoneNames } = useSchoolClass(totals.classId);
  const { data: session, isError } = useEndedSession(totals);

  return (
    <Dialog
      title={`${displayName}, ${formatters.formatDate(totals.startedAt)}`}
      message={describeStudentSession(studentSession, formatters)}
      hasCloseButton
      isWide
    >
      {session && result.sources.length > 0 && (
        <StudentChart session={session} zoneNames={zoneNames} studentId={result.studentId} />
      )}
      {isError && <FieldError>Couldn't read this lesson's chart</FieldError>}
    </Dialog>
  );
}
