import type { Segment } from '../../src/domain/plans/plan';
import { createSessionReport } from '../../src/domain/results/sessionReport';
import { createSchoolClass, type SchoolClass } from '../../src/domain/roster/schoolClass';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { createStrapSamples, type Sample } from '../../src/domain/session/sample';
import { createSession } from '../../src/domain/session/session';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Zone } from '../../src/domain/zones';
import { createFormatters } from '../../src/utils/formatters';

export interface ReportStudent {
  displayName?: string;
  samples?: Sample[];
  isAbsent?: boolean;
  isRemoved?: boolean;
}

interface ReportSeed extends Partial<SchoolClass> {
  seconds?: number;
  segments?: Segment[];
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

/** Ends a session of class 7B with the domain functions alone, and returns its report. */
export function buildSessionReport({
  seconds = 120,
  students: seeds,
  segments,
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
    participant.isAbsent = seeds[index]?.isAbsent ?? false;
  });
  const samples = Object.fromEntries(students.map(student => [student.id, student.samples]));
  const roster = students.filter(student => !student.isRemoved);
  return createSessionReport(
    createEndedRecording({ session, samples }, elapsedMs),
    schoolClass,
    roster,
  );
}
