import type { SessionTotals } from '../../../domain/results/sessionTotals';
import type { StudentReport } from '../../../domain/results/studentReport';
import type { TermClass, TermReport, TermRowType } from '../../../domain/results/termReport';
import { groupSessionsByPlan, type PlanGroup } from '../../../domain/results/termTotals';
import type { StudentReports } from '../../../store/actions/reports';

export type TermRowData = { id: string } & (
  | { type: 'class'; termClass: TermClass }
  | { type: 'student'; report: StudentReport; classId: string }
  | { type: 'session'; session: SessionTotals }
  | { type: 'plan'; group: PlanGroup }
);

/** `studentPages` belong to the first of `report.classes`. The other classes have no student rows yet. */
export function listTermRows(
  { classes, sessions }: TermReport,
  rowType: TermRowType,
  studentPages: StudentReports[],
): TermRowData[] {
  if (rowType === 'plan') {
    return groupSessionsByPlan(sessions).map(group => ({ type: 'plan', id: group.id, group }));
  }
  return classes.flatMap((termClass, index): TermRowData[] => {
    const classId = termClass.schoolClass.id;
    const rows: TermRowData[] =
      rowType === 'session'
        ? termClass.sessions.map(session => ({ type: 'session', id: session.id, session }))
        : (studentPages[index]?.reports ?? []).map(report => ({
            type: 'student',
            id: `${classId}/${report.studentId}`,
            report,
            classId,
          }));
    const hasHeader = classes.length > 1 && rows.length > 0;
    return hasHeader ? [{ type: 'class', id: classId, termClass }, ...rows] : rows;
  });
}
