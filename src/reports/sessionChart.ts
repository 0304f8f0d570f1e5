import {
  getMvpaShare,
  getVerdict,
  type SessionTotals,
  type Verdict,
} from '../domain/results/sessionTotals';
import type { StudentSession } from '../domain/results/studentSessions';
import { MVPA_GUIDELINE_SHARE } from '../domain/roster/target';
import type { ColorName } from '../theme/colors';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { VERDICT_LABELS } from './verdictLabels';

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

/** One value per session, oldest first. */
export interface SessionChart {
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

/** The MVPA share of each session, against the guideline. */
export function createShareChart(sessions: SessionTotals[]): SessionChart {
  return {
    title: 'MVPA share per lesson',
    points: sessions.map(session => ({
      startedAt: session.startedAt,
      value: getMvpaShare(session) ?? 0,
      valueLabel: formatPercent(getMvpaShare(session)),
      seriesKey: getVerdict(session),
    })),
    maxValue: 1,
    ticks: [0, 0.25, 0.5, 0.75, 1].map(value => ({
      value,
      label: formatPercent(value),
      isGuideline: value === MVPA_GUIDELINE_SHARE,
    })),
  };
}

/** One student's MVPA time in each session. */
export function createMinutesChart(
  sessions: StudentSession[],
  formatters: Formatters,
): SessionChart {
  const maxSeconds = Math.max(1, ...sessions.map(session => session.mvpaSeconds));
  const maxValue = Math.ceil(maxSeconds / AXIS_STEP_SECONDS) * AXIS_STEP_SECONDS;
  return {
    title: 'MVPA minutes per lesson',
    points: sessions.map(session => ({
      startedAt: session.startedAt,
      value: session.mvpaSeconds,
      valueLabel: session.isAbsent ? 'Absent' : formatters.formatMinutes(session.mvpaSeconds),
      seriesKey: session.isAbsent ? 'absent' : getVerdict(session),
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
export function listChartSeries({
  points,
}: SessionChart): (ChartSeries & { pointCount: number })[] {
  return CHART_SERIES.map(series => ({
    ...series,
    pointCount: points.filter(point => point.seriesKey === series.key).length,
  })).filter(series => series.pointCount > 0);
}
