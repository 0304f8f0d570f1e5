import type { ThemeColors } from '../theme/colors';
import type { Formatters } from '../utils/formatters';
import { clampNumber } from '../utils/math';
import { listChartSeries, type SessionChart } from './sessionChart';

interface ChartOptions {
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

const MARGINS = { top: 20, right: 4, bottom: 24, left: 42 };
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 3;
const MIN_DOT_RADIUS = 1.5;
const MAX_DOT_RADIUS = 2.5;
/** In a narrower slot, a session is a dot instead of a bar. */
const MIN_BAR_SLOT_WIDTH = 7;
/** Label widths, as multiples of the font size. */
const VALUE_LABEL_WIDTH = 3.5;
const DATE_LABEL_WIDTH = 7;

/** SVG markup, so that the screens and the PDF show the same chart. It holds no user text. */
export function renderSessionChart(chart: SessionChart, options: ChartOptions): string {
  const { width, height } = options;
  const slotWidth = (width - MARGINS.left - MARGINS.right) / chart.points.length;
  const plotHeight = height - MARGINS.top - MARGINS.bottom;
  const plot: Plot = {
    ...options,
    slotWidth,
    getX: index => MARGINS.left + (index + 0.5) * slotWidth,
    getY: value => MARGINS.top + (1 - value / chart.maxValue) * plotHeight,
  };
  const elements = [
    ...renderTicks(chart, plot),
    ...renderSeries(chart, plot),
    ...renderGuidelines(chart, plot),
    ...renderValueLabels(chart, plot),
    ...renderDateLabels(chart, plot),
  ];
  return `<svg width="100%" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

function renderTicks({ ticks }: SessionChart, plot: Plot): string[] {
  return ticks.flatMap(({ value, label }) => [
    `<path d="${getLinePath(value, plot)}" stroke="${plot.colors.divider}"/>`,
    renderText(label, MARGINS.left - 8, plot.getY(value) + plot.fontSize / 3, plot, 'end'),
  ]);
}

function renderGuidelines({ ticks }: SessionChart, plot: Plot): string[] {
  const style = `stroke="${plot.colors.text}" stroke-width="1.5" stroke-dasharray="5 4"`;
  return ticks
    .filter(tick => tick.isGuideline)
    .map(({ value }) => `<path d="${getLinePath(value, plot)}" ${style}/>`);
}

/** One path per series, because each SVG element is a native view. */
function renderSeries(chart: SessionChart, plot: Plot): string[] {
  const getPath = plot.slotWidth >= MIN_BAR_SLOT_WIDTH ? getBarPath : getDotPath;
  return listChartSeries(chart).map(({ key, fill, stroke }) => {
    const paths = chart.points.map(({ seriesKey, value }, index) =>
      seriesKey === key ? getPath(plot.getX(index), plot.getY(value), plot) : '',
    );
    return `<path d="${paths.join('')}" fill="${plot.colors[fill]}" stroke="${plot.colors[stroke]}"/>`;
  });
}

/** No label is below the guideline, which would strike through it. */
function renderValueLabels({ points, ticks }: SessionChart, plot: Plot): string[] {
  if (plot.slotWidth < VALUE_LABEL_WIDTH * plot.fontSize) {
    return [];
  }
  const minValue = ticks.find(tick => tick.isGuideline)?.value ?? 0;
  return points.map(({ value, valueLabel }, index) =>
    renderText(valueLabel, plot.getX(index), plot.getY(Math.max(value, minValue)) - 7, plot),
  );
}

function renderDateLabels({ points }: SessionChart, plot: Plot): string[] {
  const labelWidth = DATE_LABEL_WIDTH * plot.fontSize;
  const labelInterval = Math.ceil(labelWidth / plot.slotWidth);
  return points.flatMap(({ startedAt }, index) => {
    const x = plot.getX(index);
    const hasLabel = index % labelInterval === 0 && x + labelWidth / 2 <= plot.width;
    return hasLabel
      ? [renderText(plot.formatters.formatDate(startedAt), x, plot.height - 4, plot)]
      : [];
  });
}

function renderText(text: string, x: number, y: number, plot: Plot, anchor = 'middle'): string {
  const font = `font-family="${plot.fontFamily}" font-size="${plot.fontSize}"`;
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${plot.colors.textSecondary}" ${font}>${text}</text>`;
}

function getLinePath(value: number, plot: Plot): string {
  return `M${MARGINS.left} ${plot.getY(value)}H${plot.width}`;
}

function getBarPath(x: number, y: number, plot: Plot): string {
  const width = Math.min(plot.slotWidth * 0.62, MAX_BAR_WIDTH);
  const bottom = plot.getY(0);
  const top = Math.min(y, bottom - MIN_BAR_HEIGHT);
  const radius = Math.min(width / 4, MIN_BAR_HEIGHT);
  const [left, right] = [x - width / 2, x + width / 2];
  return [
    `M${left} ${bottom}V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}V${bottom}z`,
  ].join('');
}

function getDotPath(x: number, y: number, plot: Plot): string {
  const radius = clampNumber(plot.slotWidth, MIN_DOT_RADIUS, MAX_DOT_RADIUS);
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${x + radius} ${y}${arc} ${x - radius} ${y}z`;
}
