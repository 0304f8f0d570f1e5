import {
  getMvpaShare,
  getVerdict,
  type SessionTotals,
  type Verdict,
} from '../domain/results/sessionTotals';
import { isCounted, type Outcome, type StudentSession } from '../domain/results/studentSessions';
import { MVPA_GUIDELINE_SHARE } from '../domain/roster/target';
import type { ColorName } from '../theme/colors';
import { groupItems } from '../utils/collections';
import { formatPercent } from '../utils/format';
import type { Formatters } from '../utils/formatters';
import { OUTCOME_LABELS, VERDICT_LABELS } from './verdictLabels';

interface ChartSeries {
  key: Verdict | Outcome;
  label: string;
  fill: ColorName;
  stroke: ColorName;
}

export interface ChartPoint {
  startedAt: string;
  /** Null for a session without a result. It gets a mark on the axis instead of a bar. */
  value: number | null;
  valueLabel: string;
  /** The height of the dashed line at this point. */
  targetValue: number;
  seriesKey: ChartSeries['key'];
}

/** One value per session, oldest first. */
export interface SessionChart {
  title: string;
  points: ChartPoint[];
  maxValue: number;
  ticks: { value: number; label: string }[];
}

const SUCCESS_COLORS = { fill: 'success', stroke: 'success' } as const;
const WARNING_COLORS = { fill: 'accent', stroke: 'warning' } as const;
const NO_DATA_COLORS = { fill: 'muted', stroke: 'borderStrong' } as const;

const CHART_SERIES: ChartSeries[] = [
  { key: 'reached', label: VERDICT_LABELS.reached, ...SUCCESS_COLORS },
  { key: 'below', label: VERDICT_LABELS.below, ...WARNING_COLORS },
  { key: 'insufficientData', label: VERDICT_LABELS.insufficientData, ...NO_DATA_COLORS },
  { key: 'met', label: OUTCOME_LABELS.met, ...SUCCESS_COLORS },
  { key: 'missed', label: OUTCOME_LABELS.missed, ...WARNING_COLORS },
  { key: 'unmeasured', label: OUTCOME_LABELS.unmeasured, ...NO_DATA_COLORS },
  { key: 'satOut', label: OUTCOME_LABELS.satOut, fill: 'borderStrong', stroke: 'borderStrong' },
  { key: 'absent', label: OUTCOME_LABELS.absent, fill: 'text', stroke: 'text' },
];

/** Short enough for the width of one bar. */
const NO_DATA_LABEL = 'No data';
const AXIS_STEP_SECONDS = 10 * 60;

/** The MVPA share of each session, against the guideline. */
export function createShareChart(sessions: SessionTotals[]): SessionChart {
  return {
    title: 'MVPA share per lesson',
    points: sessions.map(session => {
      const verdict = getVerdict(session);
      const value = verdict === 'insufficientData' ? null : getMvpaShare(session);
      return {
        startedAt: session.startedAt,
        value,
        valueLabel: value === null ? NO_DATA_LABEL : formatPercent(value),
        targetValue: MVPA_GUIDELINE_SHARE,
        seriesKey: verdict,
      };
    }),
    maxValue: 1,
    ticks: [0, 0.25, 0.5, 0.75, 1].map(value => ({ value, label: formatPercent(value) })),
  };
}

/** One student's MVPA time in each session, against their target. */
export function createMinutesChart(
  sessions: StudentSession[],
  formatters: Formatters,
): SessionChart {
  const points = sessions.map(session => createMinutesPoint(session, formatters));
  const maxSeconds = Math.max(
    1,
    ...points.map(point => Math.max(point.value ?? 0, point.targetValue)),
  );
  const maxValue = Math.ceil(maxSeconds / AXIS_STEP_SECONDS) * AXIS_STEP_SECONDS;
  return {
    title: 'Active minutes in each lesson',
    points,
    maxValue,
    ticks: [0, maxValue / 2, maxValue].map(value => ({ value, label: String(value / 60) })),
  };
}

/** The series that have a point in `chart`. */
export function listChartSeries({
  points,
}: SessionChart): (ChartSeries & { pointCount: number })[] {
  const pointsByKey = groupItems(points, point => point.seriesKey);
  return CHART_SERIES.flatMap(series => {
    const seriesPoints = pointsByKey.get(series.key);
    return seriesPoints ? { ...series, pointCount: seriesPoints.length } : [];
  });
}

function createMinutesPoint(
  studentSession: StudentSession,
  { formatMinutes }: Formatters,
): ChartPoint {
  const { session, result, targetSeconds, outcome } = studentSession;
  const value = isCounted(studentSession) ? result.mvpaSeconds : null;
  const reason = outcome === 'unmeasured' ? NO_DATA_LABEL : OUTCOME_LABELS[outcome];
  return {
    startedAt: session.startedAt,
    value,
    valueLabel: value === null ? reason : formatMinutes(value),
    targetValue: targetSeconds,
    seriesKey: outcome,
  };
}
