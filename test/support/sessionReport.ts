import type { Segment } from '../../src/domain/plans/plan';
import { createSessionReport } from '../../src/domain/results/sessionReport';
import { getSessionTimeline } from '../../src/domain/results/sessionTimeline';
import { createSchoolClass, type SchoolClass } from '../../src/domain/roster/schoolClass';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { createStrapSamples, type Sample } from '../../src/domain/session/sample';
import { createSession, type Participant } from '../../src/domain/session/session';
import { DEFAULT_SETTINGS, type NameOrder } from '../../src/domain/settings';
import type { Zone } from '../../src/domain/zones';
import { getPageSize } from '../../src/reports/htmlPage';
import { renderSessionHtml } from '../../src/reports/sessionHtml';
import type { SessionCorrector } from '../../src/store/actions/corrections';
import { createFormatters } from '../../src/utils/formatters';

export interface ReportStudent extends Partial<
  Pick<Participant, 'isAbsent' | 'joinedAtMs' | 'excusedRanges'>
> {
  displayName?: string;
  samples?: Sample[];
  classId?: string;
  isRemoved?: boolean;
}

export interface ReportSeed extends Partial<SchoolClass> {
  seconds?: number;
  segments?: Segment[];
  nameOrder?: NameOrder;
  /** Applied to the ended session, in order. */
  correctors?: SessionCorrector[];
  students: ReportStudent[];
}

const STARTED_AT = '2027-01-08T10:05:00.000Z';

export const FORMATTERS = createFormatters({
  countryCode: 'GB',
  decimalSeparator: '.',
  uses24HourClock: true,
});

export function createObservation(second: number, zone: Zone): Sample {
  return { t: second * 1000, source: 'observed', zone };
}

/** For a max HR of 200 and the default thresholds. */
export function createReadings(bpmBySecond: Record<number, number>): Sample[] {
  const readings = Object.entries(bpmBySecond).map(([second, bpm]) => ({
    t: Number(second) * 1000,
    bpm,
  }));
  return createStrapSamples(readings, 200, DEFAULT_SETTINGS.thresholds);
}

export function buildSessionReport(seed: ReportSeed) {
  return buildEndedSession(seed).report;
}

export function buildSessionTimeline(seed: ReportSeed) {
  return getSessionTimeline(buildEndedSession(seed).recording);
}

export function buildSessionHtml(seed: ReportSeed, countryCode = 'US') {
  const { recording, report } = buildEndedSession(seed);
  return renderSessionHtml(
    report,
    getSessionTimeline(recording),
    FORMATTERS,
    getPageSize(countryCode),
  );
}

/** A reading every 10 s, from `startSecond` until before `endSecond`. */
export function createSteadyReadings(bpm: number, endSecond: number, startSecond = 0) {
  const seconds = Array.from(
    { length: (endSecond - startSecond) / 10 },
    (_, index) => startSecond + index * 10,
  );
  return createReadings(Object.fromEntries(seconds.map(second => [second, bpm])));
}

/** Ends a session of class 7B with the domain functions alone. Student ids are "student-0" onward. */
function buildEndedSession({
  seconds = 120,
  students: seeds,
  segments,
  nameOrder,
  correctors = [],
  ...classFields
}: ReportSeed) {
  const elapsedMs = seconds * 1000;
  const schoolClass = {
    ...createSchoolClass({ id: 'class', name: '7B', createdAt: STARTED_AT }),
    ...classFields,
  };
  const students = seeds.map((seed, index) => ({
    id: `student-${index}`,
    classId: schoolClass.id,
    displayName: `Student ${index + 1}`,
    initials: 'S',
    samples: [],
    ...seed,
  }));
  const session = createSession({
    id: 'session',
    startedAt: STARTED_AT,
    board: 'teacher',
    schoolClass,
    plan: segments && { id: 'plan', name: 'Relay games', segments },
    students,
    settings: DEFAULT_SETTINGS,
  });
  session.participants.forEach((participant, index) => {
    const { isAbsent = false, joinedAtMs, excusedRanges } = seeds[index]!;
    Object.assign(participant, { isAbsent, joinedAtMs, excusedRanges });
  });
  const samples = Object.fromEntries(students.map(student => [student.id, student.samples]));
  const roster = students.filter(student => !student.isRemoved);
  const recording = correctors.reduce(
    (current, correct) => ({ ...current, session: correct(current) }),
    createEndedRecording({ session, samples }, elapsedMs),
  );
  return {
    recording,
    report: createSessionReport(recording.session, schoolClass, roster, nameOrder),
  };
}
