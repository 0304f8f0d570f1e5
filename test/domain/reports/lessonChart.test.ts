import { createShareChart } from '../../../src/domain/reports/lessonChart';
import { renderLessonChart } from '../../../src/domain/reports/lessonChartSvg';
import { LIGHT_COLORS } from '../../../src/theme/colors';
import { FORMATTERS } from '../../support/lessonReport';
import { buildTermReport, createDailyLessons } from '../../support/termReport';

/** The plot is 100 high, from y = 20 to y = 120. */
function renderChart(lessonCount: number) {
  const { lessons } = buildTermReport({ lessons: createDailyLessons(lessonCount) });
  return renderLessonChart(createShareChart(lessons), {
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
  expect(renderChart(1)).toMatch(/>35%<.*>7 Jan 2027</);
});

test('400 lessons get only the date labels that fit', () => {
  expect(renderChart(400).match(/ 202\d</g)).toHaveLength(4);
});
