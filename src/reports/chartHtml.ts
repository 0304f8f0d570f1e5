import { escape as escapeHtml } from 'html-escaper';
import { LIGHT_COLORS } from '../theme/colors';
import { renderSection } from './htmlPage';
import { listChartSeries, type SessionChart } from './sessionChart';
import { renderSessionChart, type ChartOptions } from './sessionChartSvg';

const CHART_WIDTH = 700;

/** A PDF's section with `chart`, its legend and an optional plain-text `note`. */
export function renderChartSection(
  chart: SessionChart,
  options: Pick<ChartOptions, 'height' | 'fontSize' | 'formatters'>,
  note?: string,
): string {
  const svg = renderSessionChart(chart, {
    ...options,
    width: CHART_WIDTH,
    colors: LIGHT_COLORS,
    fontFamily: 'inherit',
  });
  const legendItems = listChartSeries(chart).map(({ label, fill, stroke }) => {
    const style = `background: ${LIGHT_COLORS[fill]}; border: 1px solid ${LIGHT_COLORS[stroke]}`;
    return `<span><i class="swatch" style="${style}"></i> ${label}</span>`;
  });
  return renderSection(
    chart.title,
    note === undefined ? svg : `${svg}<p class="note secondary">${escapeHtml(note)}</p>`,
    `<p class="legend">${legendItems.join(' ')}</p>`,
  );
}
