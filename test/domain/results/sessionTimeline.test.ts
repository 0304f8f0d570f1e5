import fc from 'fast-check';
import type { Segment } from '../../../src/domain/plans/plan';
import {
  getOnTargetShare,
  getWidthShare,
  getZoneShare,
} from '../../../src/domain/results/sessionTimeline';
import { getCoverage, getMvpaShare } from '../../../src/domain/results/sessionTotals';
import { getSum } from '../../../src/utils/math';
import { createSegments } from '../../support/seed';
import {
  buildSessionReport,
  buildSessionTimeline,
  createObservation,
  createReadings,
} from '../../support/sessionReport';

const OVERNIGHT_SECONDS = 15 * 3600;
const OBSERVED_STUDENT = { samples: [createObservation(0, 3)] };

describe('the zone mix', () => {
  test('splits a hold at the minute boundary', () => {
    const samples = [createObservation(0, 1), createObservation(90, 4)];

    const { bins } = buildSessionTimeline({ seconds: 300, students: [{ samples }] });

    expect(bins[1]?.totals.secondsInZone).toEqual([30, 0, 0, 30, 0]);
  });

  test('leaves the share of an unmeasured student empty', () => {
    const { bins } = buildSessionTimeline({ students: [OBSERVED_STUDENT, {}] });

    expect(getZoneShare(bins[0]!, 3)).toBe(0.5);
  });

  test('excludes an absent student', () => {
    const students = [OBSERVED_STUDENT, { samples: [createObservation(0, 1)], isAbsent: true }];

    const { bins } = buildSessionTimeline({ seconds: 300, students });

    expect(bins[0]?.totals.secondsInZone).toEqual([0, 0, 60, 0, 0]);
  });

  test('is empty when every student is absent', () => {
    const { bins } = buildSessionTimeline({ students: [{ isAbsent: true }] });

    expect(getZoneShare(bins[0]!, 1)).toBe(0);
  });

  test.each([
    [0, 0],
    [30, 6],
    [2400, 40],
    [2401, 41],
    [OVERNIGHT_SECONDS, 90],
  ])('of a %i s lesson has %i bins', (seconds, expectedCount) => {
    expect(buildSessionTimeline({ seconds, students: [{}] }).bins).toHaveLength(expectedCount);
  });

  test('of a 40-minute lesson with one rating keeps its 35 unmeasured minutes', () => {
    const timeline = buildSessionTimeline({ seconds: 2400, students: [OBSERVED_STUDENT] });

    expect(timeline.endMs).toBe(2_400_000);
  });

  test('of a lesson left running overnight ends with the last measurement', () => {
    const timeline = buildSessionTimeline({
      seconds: OVERNIGHT_SECONDS,
      students: [OBSERVED_STUDENT],
    });

    expect(timeline.endMs).toBe(300_000);
  });

  test('of a lesson left running overnight omits the segments after its end', () => {
    const { segments } = buildSessionTimeline({
      seconds: OVERNIGHT_SECONDS,
      segments: createSegments({ 'Warm-up': 10, Games: 10 }),
      students: [OBSERVED_STUDENT],
    });

    expect(segments.map(({ name }) => name)).toEqual(['Warm-up']);
  });

  test('adds up to the MVPA time of the lesson', () => {
    const reading = fc.tuple(fc.nat(3600), fc.nat(250));
    const property = fc.property(fc.array(reading, { maxLength: 300, size: 'max' }), readings => {
      const samples = createReadings(Object.fromEntries(readings));

      const seed = { seconds: 3600, students: [{ samples }] };
      const timeline = buildSessionTimeline(seed);
      const { totals } = buildSessionReport(seed);

      expect(getSum(timeline.bins.map(bin => bin.totals.mvpaSeconds))).toBe(totals.mvpaSeconds);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('segments', () => {
  const segments = createSegments({ 'Warm-up': 1, Relay: 2 });

  function getTimeline(seconds: number, samples = OBSERVED_STUDENT.samples) {
    return buildSessionTimeline({ seconds, segments, students: [{ samples }] });
  }

  test('each has its own MVPA share', () => {
    const timeline = getTimeline(180, [createObservation(0, 2), createObservation(45, 4)]);

    expect(timeline.segments.map(({ totals }) => getMvpaShare(totals))).toEqual([0.25, 1]);
  });

  test('each has its own coverage', () => {
    const timeline = getTimeline(180, [createObservation(30, 4)]);

    expect(timeline.segments.map(({ totals }) => getCoverage(totals))).toEqual([0.5, 1]);
  });

  test('one that never started is omitted', () => {
    expect(getTimeline(30).segments.map(({ name }) => name)).toEqual(['Warm-up']);
  });

  test('the time after the plan is "Extra time"', () => {
    expect(getTimeline(200).segments[2]).toMatchObject({ name: 'Extra time', startMs: 180_000 });
  });

  test('they fill the chart of a lesson left running overnight', () => {
    const timeline = getTimeline(OVERNIGHT_SECONDS);

    expect(timeline.segments.map(range => getWidthShare(range, timeline))).toEqual([0.2, 0.4, 0.4]);
  });

  test('a lesson without a plan has none', () => {
    expect(buildSessionTimeline({ students: [OBSERVED_STUDENT] }).segments).toEqual([]);
  });
});

describe('the share of measured time on target', () => {
  const segments: Segment[] = [
    { id: 'warm-up', name: 'Warm-up', minutes: 1, target: { minZone: 2, maxZone: 2 } },
    { id: 'relay', name: 'Relay', minutes: 2, target: { minZone: 3, maxZone: 4 } },
    { id: 'game', name: 'Game', minutes: 1 },
  ];
  const samples = [createObservation(0, 2), createObservation(15, 4)];
  const results = buildSessionTimeline({
    seconds: 240,
    segments,
    students: [{ samples }, {}],
  }).segments;

  test('is given for each segment with a target, without unmeasured time', () => {
    expect(results.map(result => getOnTargetShare([result]))).toEqual([0.25, 1, null]);
  });

  test('of the session weights its segments by measured time', () => {
    expect(getOnTargetShare(results)).toBe(0.75);
  });
});
