import { createShareChart } from '../../src/reports/sessionChart';
import { renderSessionChart } from '../../src/reports/sessionChartSvg';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { FORMATTERS } from '../support/sessionReport';
import { buildTermReport, createDailySessions } from '../support/termReport';

/** The plot is 100 high, from y = 20 to y = 120. */
function renderChart(sessionCount: number) {
  const { sessions } = buildTermReport({ sessions: createDailySessions(sessionCount) });
  return renderSessionChart(createShareChart(sessions), {
    width: 340,
    height: 144,
    colors: LIGHT_COLORS,
    fontFamily: 'Arial',
    fontSize: 12,
    formatters: FORMATTERS,
  });
}

test('the guideline is at half the height of the plot', () => {
  expect(renderChart(1)).toMatch(/<path d="M42 70H340"[^>]* stroke-dasharray/);
});

test('a single lesson is labelled with its share and date', () => {
  expect(renderChart(1)).toMatch(/>35%<.*>7 Jan</);
});

test('a lesson without enough data has no bar', () => {
  const { sessions } = buildTermReport({
    sessions: [{ start: '2027-01-05T10:05', measuredMinutes: 5, mvpaMinutes: 5 }],
  });

  expect(createShareChart(sessions).points[0]).toMatchObject({
    value: null,
    valueLabel: 'No data',
  });
});

test('400 lessons get only the date labels that fit', () => {
  expect(renderChart(400).match(/ 202\d</g)).toHaveLength(4);
});
