import { layOutCaptions } from '../../src/reports/segmentCaptions';
import { createSegments } from '../support/seed';
import { buildSessionTimeline } from '../support/sessionReport';

const CHART_WIDTH = 400;
const MIN_CAPTION_WIDTH = 80;

/** One minute is 10 points wide. */
function getRows(minutesByName: Record<string, number>) {
  const timeline = buildSessionTimeline({
    seconds: 2400,
    segments: createSegments(minutesByName),
    students: [{}],
  });
  return layOutCaptions(timeline, CHART_WIDTH, MIN_CAPTION_WIDTH);
}

test('the captions of wide segments share one row', () => {
  expect(getRows({ 'Warm-up': 10, Game: 30 })).toMatchObject([
    [
      { marginLeft: 0, width: 100 },
      { marginLeft: 0, width: 300 },
    ],
  ]);
});

test('the caption after a narrow segment moves down a row, and stays below its segment', () => {
  expect(getRows({ 'Warm-up': 5, Game: 35 })[1]).toMatchObject([
    { segment: { name: 'Game' }, marginLeft: 50 },
  ]);
});

test("the caption of a narrow last segment ends at the chart's edge", () => {
  expect(getRows({ Game: 35, 'Cool-down': 5 })[1]).toMatchObject([
    { marginLeft: 320, width: 80, lineOffset: 30, lineWidth: 50 },
  ]);
});
