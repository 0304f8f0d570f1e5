import fc from 'fast-check';
import { downsampleReadings } from '../../../src/domain/session/downsample';
import { createEndedRecording } from '../../../src/domain/session/endSession';
import { createLiveSession, type LiveSession } from '../../../src/domain/session/liveSession';
import { computeProgress, getMsInZone } from '../../../src/domain/session/progress';
import type { Sample, SampleSource } from '../../../src/domain/session/sample';
import { sessionSchema } from '../../../src/domain/session/session';
import type { Zone } from '../../../src/domain/zones';
import { decodeSamples, encodeSamples } from '../../../src/services/storage/sampleCodec';
import { getSum } from '../../../src/utils/math';
import { createSegments } from '../../support/seed';
import { advanceSessionTo, createTestSession, STUDENT_ID } from './createTestSession';

fc.configureGlobal({ seed: 20270108, numRuns: 500 });

/** Runs of equal samples, so that alerts and downsampling occur often. */
const runArbitrary = fc.record({
  source: fc.constantFrom<SampleSource>('strap', 'strap', 'observed', 'pulseCheck', 'reset'),
  zone: fc.constantFrom<Zone>(1, 1, 2, 3, 4, 5, 5),
  gapMs: fc.oneof(fc.nat(40_000), fc.nat(400_000), fc.constantFrom(0, 30_000, 300_000)),
  intervalsMs: fc.array(fc.nat(12_000), { minLength: 1, maxLength: 50, size: 'max' }),
});

const sessionArbitrary = fc
  .tuple(fc.array(runArbitrary, { maxLength: 8 }), fc.nat(400_000))
  .map(([runs, tailMs]) => {
    const samples: Sample[] = [];
    let t = 0;
    for (const { source, zone, gapMs, intervalsMs } of runs) {
      for (const intervalMs of [gapMs, ...intervalsMs]) {
        t += intervalMs;
        samples.push({ t, source, zone });
      }
    }
    return { samples, endMs: t + tailMs + 1 };
  });

const fractionArbitrary = fc.nat(1000).map(permille => permille / 1000);

const createPlannedSession = () =>
  createTestSession(createSegments({ Relay: 4, Rest: 2, Games: 6 }));

/** Advances to `endMs` with the samples from the session's time up to, but not at, `endMs`. */
function runUntil(session: LiveSession, endMs: number, samples: Sample[]) {
  const newSamples = samples.filter(({ t }) => t >= session.elapsedMs && t < endMs);
  return advanceSessionTo(session, endMs, newSamples);
}

test('credited time never exceeds elapsed time', () => {
  fc.assert(
    fc.property(sessionArbitrary, ({ samples, endMs }) => {
      expect(getSum(getMsInZone(computeProgress(samples), endMs))).toBeLessThanOrEqual(endMs);
    }),
  );
});

test("rounded results never exceed the lesson's rounded length", () => {
  fc.assert(
    fc.property(sessionArbitrary, ({ samples, endMs }) => {
      const recording = { session: createTestSession(), samples: { [STUDENT_ID]: samples } };

      const [result] = createEndedRecording(recording, endMs).session.results;

      expect(getSum(result!.secondsInZone)).toBeLessThanOrEqual(Math.round(endMs / 1000));
    }),
  );
});

test('zone time, alerts and segments do not depend on how often the clock ticks', () => {
  fc.assert(
    fc.property(sessionArbitrary, fc.array(fractionArbitrary), ({ samples, endMs }, fractions) => {
      const ticksMs = [...fractions, 1]
        .map(fraction => Math.floor(fraction * endMs))
        .sort((left, right) => left - right);

      const ticked = ticksMs.reduce(
        (session, tickMs) => runUntil(session, tickMs, samples),
        createPlannedSession(),
      );

      expect(sortAlerts(ticked)).toEqual(
        sortAlerts(runUntil(createPlannedSession(), endMs, samples)),
      );
    }),
  );
});

test('a resumed session equals an uninterrupted one with the same saved samples', () => {
  fc.assert(
    fc.property(sessionArbitrary, fractionArbitrary, ({ samples, endMs }, fraction) => {
      const killMs = Math.floor(fraction * endMs);
      const running = runUntil(createPlannedSession(), killMs, samples);
      const savedSession = sessionSchema.parse(JSON.parse(JSON.stringify(running)));
      const savedSamples = encodeSamples({
        [STUDENT_ID]: downsampleReadings(samples.filter(({ t }) => t < killMs)),
      });

      const resumed = createLiveSession({
        session: savedSession,
        samples: decodeSamples(savedSamples),
      });

      expect(runUntil(resumed, endMs, samples)).toEqual(runUntil(running, endMs, samples));
    }),
  );
});

/** The order of two alerts that become due in one update has no meaning. */
function sortAlerts(session: LiveSession) {
  const participants = session.participants.map(participant => ({
    ...participant,
    alerts: [...participant.alerts].sort((left, right) => left.type.localeCompare(right.type)),
  }));
  return { ...session, participants };
}
