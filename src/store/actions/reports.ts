import { getPreviousPeriod, type Period, type SelectedPeriod } from '../../domain/results/period';
import {
  createStudentReports,
  isClassMember,
  sortByClass,
  type ReportRoster,
  type StudentReport,
} from '../../domain/results/studentReport';
import {
  createTermReport,
  sortArchivedLast,
  type TermReport,
} from '../../domain/results/termReport';
import { listClassIds } from '../../domain/roster/roster';
import type { Student } from '../../domain/roster/student';
import { readSessionTotals, readStudentSessions } from '../../services/storage/readHistory';
import type { AppStores } from '../AppStores';

export interface StudentReports {
  reports: StudentReport[];
  /** The sessions that are in the class figures, but in none of `reports`. */
  unreadableIds: string[];
}

/** The report of `classId`, or of every class. */
export async function readTermReport(
  { repository, rosterStore }: AppStores,
  period: SelectedPeriod,
  classId?: string,
): Promise<TermReport> {
  const sessions = await readSessionTotals(repository, {
    classIds: classId === undefined ? undefined : [classId],
    period: { ...period, firstDay: getPreviousPeriod(period).firstDay },
  });
  return createTermReport(period, sessions, rosterStore.getState().classes);
}

/**
 * The reports of the members of `classId`, or of every student once. A moved student's report has
 * their sessions in all classes, so it is the same wherever it is listed.
 */
export async function readClassReports(
  stores: AppStores,
  period: Period,
  classId?: string,
): Promise<StudentReports> {
  const roster = getReportRoster(stores);
  const classIds = classId === undefined ? undefined : listLinkedClassIds(roster.students, classId);
  const { sessions, unreadableIds } = await readStudentSessions(stores.repository, {
    classIds,
    period,
  });
  const reports = createStudentReports(sessions, roster);
  return {
    reports:
      classId === undefined
        ? sortByClass(reports, sortArchivedLast(roster.classes))
        : reports.filter(report => isClassMember(report, classId)),
    unreadableIds,
  };
}

/** `reports` has one entry, or none for a student without sessions. Without `period`, all count. */
export async function readStudentReport(
  stores: AppStores,
  studentId: string,
  period?: Period,
): Promise<StudentReports> {
  const roster = getReportRoster(stores);
  const classIds = roster.students.filter(({ id }) => id === studentId).flatMap(listClassIds);
  const { sessions, unreadableIds } = await readStudentSessions(stores.repository, {
    classIds,
    period,
    studentId,
  });
  return { reports: createStudentReports(sessions, roster), unreadableIds };
}

function getReportRoster({ rosterStore, settingsStore }: AppStores): ReportRoster {
  const { classes, students } = rosterStore.getState();
  return { classes, students, nameOrder: settingsStore.getState().settings.nameOrder };
}

/** `classId`, and the other classes of the students who are or were in it. */
function listLinkedClassIds(students: Student[], classId: string): string[] {
  const memberClassIds = students.map(listClassIds).filter(ids => ids.includes(classId));
  return [...new Set([classId, ...memberClassIds.flat()])];
}
