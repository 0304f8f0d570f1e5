import type { ColorName } from '../../theme/colors';
import { formatPercent } from '../../utils/format';
import type { Formatters } from '../../utils/formatters';
import {
  getMvpaShare,
  getVerdict,
  MVPA_GUIDELINE_SHARE,
  VERDICT_LABELS,
  type SessionTotals,
  type Verdict,
} from './sessionTotals';
import type { StudentLesson } from './studentLessons';

interface ChartSeries {
  key: Verdict | 'absent';
  label: string;
  fill: ColorName;
  stroke: ColorName;
}

interface ChartPoint {
  startedAt: string;
  value: number;
  valueLabel: string;
  seriesKey: ChartSeries['key'];
}

/** One value per lesson, oldest first. */
export interface LessonChart {
  title: string;
  points: ChartPoint[];
  maxValue: number;
  ticks: { value: number; label: string; isGuideline: boolean }[];
}

const CHART_SERIES: ChartSeries[] = [
  { key: 'reached', label: VERDICT_LABELS.reached, fill: 'success', stroke: 'success' },
  { key: 'below', label: VERDICT_LABELS.below, fill: 'accent', stroke: 'warning' },
  {
    key: 'insufficientData',
    label: VERDICT_LABELS.insufficientData,
    fill: 'muted',
    stroke: 'borderStrong',
  },
  { key: 'absent', label: 'Absent', fill: 'text', stroke: 'text' },
];

const AXIS_STEP_SECONDS = 10 * 60;

/** The MVPA share of each lesson, against the guideline. */
export function createShareChart(lessons: SessionTotals[]): LessonChart {
  return {
    title: 'MVPA share per lesson',
    points: lessons.map(lesson => ({
      startedAt: lesson.startedAt,
      value: getMvpaShare(lesson) ?? 0,
      valueLabel: formatPercent(getMvpaShare(lesson)),
      seriesKey: getVerdict(lesson),
    })),
    maxValue: 1,
    ticks: [0, 0.25, 0.5, 0.75, 1].map(value => ({
      value,
      label: formatPercent(value),
      isGuideline: value === MVPA_GUIDELINE_SHARE,
    })),
  };
}

/** One student's MVPA time in each lesson. */
export function createMinutesChart(lessons: StudentLesson[], formatters: Formatters): LessonChart {
  const maxSeconds = Math.max(1, ...lessons.map(lesson => lesson.mvpaSeconds));
  const maxValue = Math.ceil(maxSeconds / AXIS_STEP_SECONDS) * AXIS_STEP_SECONDS;
  return {
    title: 'MVPA minutes per lesson',
    points: lessons.map(lesson => ({
      startedAt: lesson.startedAt,
      value: lesson.mvpaSeconds,
      valueLabel: lesson.isAbsent ? 'Absent' : formatters.formatMinutes(lesson.mvpaSeconds),
      seriesKey: lesson.isAbsent ? 'absent' : getVerdict(lesson),
    })),
    maxValue,
    ticks: [0, maxValue / 2, maxValue].map(value => ({
      value,
      label: String(value / 60),
      isGuideline: false,
    })),
  };
}

/** The series that have a point in `chart`. */
export function listChartSeries({ points }: LessonChart): (ChartSeries & { pointCount: number })[] {
  return CHART_SERIES.map(series => ({
    ...series,
    pointCount: points.filter(point => point.seriesKey === series.key).length,
  })).filter(series => series.pointCount > 0);
}
