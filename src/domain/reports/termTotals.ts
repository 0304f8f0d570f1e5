import { getMonthStart } from '../../utils/calendar';
import { groupItems } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { getZoneValue, mapZones, type ZoneValues } from '../zones';
import { getMvpaShare, getVerdict, type SessionTotals, type Verdict } from './sessionTotals';

/** The totals of several lessons, of classes or of one student. */
export interface TermTotals {
  lessonCount: number;
  /** Present students, summed over the lessons. For one student, the lessons attended. */
  presentCount: number;
  /** Present students × lesson length. */
  availableSeconds: number;
  secondsInZone: ZoneValues<number>;
  mvpaSeconds: number;
  /** Per present student and lesson. */
  meanMvpaSeconds: number;
  mvpaShare: number | null;
  coverage: number;
}

/** Sums time before dividing, so a long lesson or a large class has more weight. */
export function getTermTotals(lessons: SessionTotals[]): TermTotals {
  const presentCount = getSum(lessons.map(lesson => lesson.presentCount));
  const mvpaSeconds = getSum(lessons.map(lesson => lesson.mvpaSeconds));
  const secondsInZone = mapZones(zone =>
    getSum(lessons.map(lesson => getZoneValue(lesson.secondsInZone, zone))),
  );
  const availableSeconds = getSum(
    lessons.map(lesson => lesson.presentCount * lesson.durationSeconds),
  );
  return {
    lessonCount: lessons.length,
    presentCount,
    availableSeconds,
    secondsInZone,
    mvpaSeconds,
    meanMvpaSeconds: presentCount > 0 ? mvpaSeconds / presentCount : 0,
    mvpaShare: getMvpaShare({ secondsInZone, mvpaSeconds }),
    coverage: availableSeconds > 0 ? getSum(secondsInZone) / availableSeconds : 0,
  };
}

export function countVerdicts(lessons: SessionTotals[], verdict: Verdict): number {
  return lessons.filter(lesson => getVerdict(lesson) === verdict).length;
}

/** `month` is the start of a month in the device's time zone. The order of `lessons` is kept. */
export function groupLessonsByMonth(
  lessons: SessionTotals[],
): { month: number; lessons: SessionTotals[] }[] {
  const lessonsByMonth = groupItems(lessons, lesson => getMonthStart(lesson.startedAt));
  return [...lessonsByMonth].map(([month, monthLessons]) => ({ month, lessons: monthLessons }));
}
