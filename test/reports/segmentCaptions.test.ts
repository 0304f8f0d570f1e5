import { canFitCaptions, layOutCaptions } from '../../src/reports/segmentCaptions';
import { createSegments } from '../support/seed';
import { buildSessionTimeline } from '../support/sessionReport';

/** One minute is 10 points wide. */
const CHART_WIDTH = 400;

function buildTimeline(minutesByName: Record<string, number>) {
  return buildSessionTimeline({
    seconds: 2400,
    segments: createSegments(minutesByName),
    students: [{}],
  });
}

function getCaptionWidths(minutesByName: Record<string, number>) {
  return layOutCaptions(buildTimeline(minutesByName), CHART_WIDTH).map(({ width }) => width);
}

test('the caption of a wide segment spans that segment', () => {
  expect(getCaptionWidths({ 'Warm-up': 10, Game: 30 })).toEqual([100, 300]);
});

test("a narrow segment's caption takes space from the next one only", () => {
  expect(getCaptionWidths({ 'Warm-up': 5, Relay: 15, Game: 20 })).toEqual([82, 118, 200]);
});

test("a narrow last segment's caption takes space from the previous one", () => {
  expect(getCaptionWidths({ Game: 35, 'Cool-down': 5 })).toEqual([318, 82]);
});

test('four captions do not fit at twice the text size', () => {
  expect(canFitCaptions(buildTimeline({ A: 10, B: 10, C: 10, D: 10 }), CHART_WIDTH, 2)).toBe(false);
});
