import type { ThemeColors } from '../theme/colors';
import type { Formatters } from '../utils/formatters';
import { HOUR_MS } from '../utils/time';
import { listChartSeries, type SessionChart } from './sessionChart';

export interface ChartOptions {
  width: number;
  height: number;
  colors: ThemeColors;
  fontFamily: string;
  fontSize: number;
  formatters: Formatters;
}

interface Plot extends ChartOptions {
  /** The horizontal space of one session. */
  slotWidth: number;
  getX(index: number): number;
  getY(value: number): number;
}

/** The path of one session's mark, whose top centre is at `x`, `y`. */
type MarkBuilder = (x: number, y: number) => string;

const MARGINS = { top: 20, right: 4, bottom: 24, left: 42 };
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 3;
const DOT_RADIUS = 1.5;
const LABEL_GAP = 6;
/** In a narrower slot, a session is a dot instead of a bar. */
const MIN_BAR_SLOT_WIDTH = 3;
/** Label widths, as multiples of the font size. */
const VALUE_LABEL_WIDTH = 2.4;
const REASON_LABEL_WIDTH = 3.8;
const SHORT_DATE_LABEL_WIDTH = 3.8;
const DATE_LABEL_WIDTH = 7;
const MAX_DATE_LABEL_COUNT = 16;
/** Over a longer span, a date without its year is ambiguous. */
const MAX_SHORT_DATE_SPAN_MS = 300 * 24 * HOUR_MS;

/** SVG markup, so that the screens and the PDF show the same chart. It holds no user text. */
export function renderSessionChart(chart: SessionChart, options: ChartOptions): string {
  const { width, height } = options;
  const slotWidth = (width - MARGINS.left - MARGINS.right) / chart.points.length;
  const plotHeight = height - MARGINS.top - MARGINS.bottom;
  const plot: Plot = {
    ...options,
    slotWidth,
    getX: index => roundCoordinate(MARGINS.left + (index + 0.5) * slotWidth),
    getY: value => roundCoordinate(MARGINS.top + (1 - value / chart.maxValue) * plotHeight),
  };
  const elements = [
    ...renderTicks(chart, plot),
    ...renderSeries(chart, plot),
    renderTargetLine(chart, plot),
    ...renderValueLabels(chart, plot),
    ...renderDateLabels(chart, plot),
  ];
  return `<svg width="100%" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

function renderTicks({ ticks }: SessionChart, plot: Plot): string[] {
  return ticks.flatMap(({ value, label }) => [
    `<path d="M${MARGINS.left} ${plot.getY(value)}H${plot.width}" stroke="${plot.colors.divider}"/>`,
    renderText(label, MARGINS.left - 8, plot.getY(value) + plot.fontSize / 3, plot, 'end'),
  ]);
}

/** Steps between two sessions that have different targets. */
function renderTargetLine({ points }: SessionChart, plot: Plot): string {
  const steps = points.map(({ targetValue }, index) => {
    if (index === 0) {
      return `M${MARGINS.left} ${plot.getY(targetValue)}`;
    }
    const hasChanged = targetValue !== points[index - 1]?.targetValue;
    return hasChanged ? `H${plot.getX(index - 0.5)}V${plot.getY(targetValue)}` : '';
  });
  const style = `fill="none" stroke="${plot.colors.text}" stroke-width="1.5" stroke-dasharray="5 4"`;
  return `<path d="${steps.join('')}H${plot.width}" ${style}/>`;
}

/** One path per series, because each SVG element is a native view. */
function renderSeries(chart: SessionChart, plot: Plot): string[] {
  const buildMark = plot.slotWidth >= MIN_BAR_SLOT_WIDTH ? createBarBuilder(plot) : buildDot;
  return listChartSeries(chart).map(({ key, fill, stroke }) => {
    const paths = chart.points.map(({ seriesKey, value }, index) =>
      seriesKey === key ? buildMark(plot.getX(index), plot.getY(value ?? 0)) : '',
    );
    return `<path d="${paths.join('')}" fill="${plot.colors[fill]}" stroke="${plot.colors[stroke]}"/>`;
  });
}

/** No label is on the target line, which would strike through it. */
function renderValueLabels({ points }: SessionChart, plot: Plot): string[] {
  return points.map(({ value, valueLabel, targetValue }, index) => {
    const labelWidth = value === null ? REASON_LABEL_WIDTH : VALUE_LABEL_WIDTH;
    if (plot.slotWidth < labelWidth * plot.fontSize) {
      return '';
    }
    const barY = plot.getY(value ?? 0);
    const lineY = plot.getY(targetValue);
    const fitsBelowLine = barY - lineY > plot.fontSize + 2 * LABEL_GAP;
    const y = (fitsBelowLine ? barY : Math.min(barY, lineY)) - LABEL_GAP;
    return renderText(valueLabel, plot.getX(index), y, plot);
  });
}

function renderDateLabels({ points }: SessionChart, plot: Plot): string[] {
  const dates = points.map(({ startedAt }) => startedAt);
  const spanMs = Date.parse(dates[dates.length - 1] ?? '') - Date.parse(dates[0] ?? '');
  const showsYear = spanMs > MAX_SHORT_DATE_SPAN_MS;
  const formatDate = showsYear ? plot.formatters.formatDate : plot.formatters.formatShortDate;
  const labelWidth = (showsYear ? DATE_LABEL_WIDTH : SHORT_DATE_LABEL_WIDTH) * plot.fontSize;
  const labelInterval = Math.ceil(
    Math.max(labelWidth / plot.slotWidth, dates.length / MAX_DATE_LABEL_COUNT),
  );
  return dates.map((date, index) =>
    index % labelInterval === 0 && plot.getX(index) + labelWidth / 2 <= plot.width
      ? renderText(formatDate(date), plot.getX(index), plot.height - 4, plot)
      : '',
  );
}

function renderText(text: string, x: number, y: number, plot: Plot, anchor = 'middle'): string {
  const font = `font-family="${plot.fontFamily}" font-size="${plot.fontSize}"`;
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${plot.colors.textSecondary}" ${font}>${text}</text>`;
}

function createBarBuilder(plot: Plot): MarkBuilder {
  // The outline adds 1 to a bar's width.
  const width = Math.min(plot.slotWidth * 0.72 - 1, MAX_BAR_WIDTH);
  const radius = roundCoordinate(Math.min(width / 4, MIN_BAR_HEIGHT));
  const topWidth = roundCoordinate(width - 2 * radius);
  const roundedTop = `q0 ${-radius} ${radius} ${-radius}h${topWidth}q${radius} 0 ${radius} ${radius}`;
  const bottom = plot.getY(0);
  return (x, y) => {
    const sideTop = roundCoordinate(Math.min(y, bottom - MIN_BAR_HEIGHT) + radius);
    return `M${roundCoordinate(x - width / 2)} ${bottom}V${sideTop}${roundedTop}V${bottom}z`;
  };
}

function buildDot(x: number, y: number): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  return `M${roundCoordinate(x - DOT_RADIUS)} ${y}${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0z`;
}

/** One decimal keeps the markup of a year's sessions short. */
function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
