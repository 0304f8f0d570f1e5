import type { StudentRow } from '../../../domain/results/sessionReport';
import type { Attendance } from '../../../domain/session/attendance';
import { isMeasuredUntilEnd } from '../../../domain/session/corrections';
import type { Session } from '../../../domain/session/session';
import { useAction } from '../../../hooks/mutations/useAction';
import { useChartDataReader } from '../../../hooks/queries/useChartData';
import { useDialog } from '../../../hooks/useDialog';
import { correctSessionAttendance } from '../../../store/actions/corrections';
import { SittingOutDialog } from './SittingOutDialog';

/** Returns a function that corrects attendance. Sitting out asks for a time that no sample gives. */
export function useAttendanceCorrection(
  session: Session,
  row: StudentRow,
): (attendance: Attendance) => Promise<void> {
  const { openDialog } = useDialog();
  const readChartData = useChartDataReader(session);
  const runCorrection = useAction(correctSessionAttendance);

  async function needsStartTime(): Promise<boolean> {
    const { recording, timeline } = await readChartData();
    return !timeline.isIncomplete && isMeasuredUntilEnd(recording, row.studentId);
  }

  return async attendance => {
    if (attendance === 'sittingOut' && (await needsStartTime())) {
      openDialog(<SittingOutDialog session={session} row={row} startMs={0} />);
    } else {
      await runCorrection(session, row.studentId, attendance);
    }
  };
}
