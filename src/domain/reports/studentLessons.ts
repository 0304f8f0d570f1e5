import type { Formatters } from '../../utils/formatters';
import type { MeasurementSource } from '../session/sample';
import type { Session } from '../session/session';
import { getMvpaTime, mapZones } from '../zones';
import { getDurationSeconds, getPresentResults, type SessionTotals } from './sessionTotals';
import type { Stat } from './Stat';
import { formatAbsences, getMeanMvpaStat, getShareStat } from './termText';
import { getTermTotals } from './termTotals';

/** One student's part of a session. An absent student has a `presentCount` of 0 and no time. */
export interface StudentLesson extends SessionTotals {
  studentId: string;
  isAbsent: boolean;
  sources: MeasurementSource[];
}

export function listStudentLessons(session: Session): StudentLesson[] {
  const presentResults = new Set(getPresentResults(session));
  return session.results.map(result => {
    const isAbsent = !presentResults.has(result);
    const secondsInZone = isAbsent ? mapZones(() => 0) : result.secondsInZone;
    return {
      id: session.id,
      classId: session.classId,
      startedAt: session.startedAt,
      durationSeconds: getDurationSeconds(session),
      studentId: result.studentId,
      isAbsent,
      presentCount: isAbsent ? 0 : 1,
      secondsInZone,
      mvpaSeconds: getMvpaTime(secondsInZone, session.mvpaFromZone),
      sources: isAbsent ? [] : result.sources,
    };
  });
}

/** The headline figures of one student's `lessons`. */
export function getStudentStats(lessons: StudentLesson[], formatters: Formatters): Stat[] {
  const totals = getTermTotals(lessons);
  const bestSeconds = Math.max(...lessons.map(lesson => lesson.mvpaSeconds));
  return [
    getMeanMvpaStat(totals, 'MVPA on average', formatters),
    getShareStat(totals),
    {
      value: `${formatters.formatMinutes(totals.mvpaSeconds)} min`,
      caption: 'MVPA in total',
      note: `Best: ${formatters.formatMinutes(bestSeconds)} min`,
    },
    {
      value: `${totals.presentCount} of ${totals.lessonCount}`,
      caption: 'lessons attended',
      note: formatAbsences([totals]),
    },
  ];
}
