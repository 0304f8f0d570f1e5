import * as z from 'zod';
import { getMaxHr } from '../heartRate';
import { planSchema, segmentSchema, type Plan, type Segment } from '../plans/plan';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { getClassTargetMinutes } from '../roster/target';
import { settingsSchema, type Settings } from '../settings';
import { strapAssignmentSchema } from '../straps/strap';
import { mapZones, zoneSchema } from '../zones';
import { alertSchema } from './alert';
import { pulseEntrySchema } from './pulseCheck';
import { measurementSourceSchema, type SamplesByStudent } from './sample';

export const secondsInZoneSchema = z.tuple(mapZones(() => z.number()));

const participantSchema = z.object({
  studentId: z.string(),
  maxHr: z.number(),
  targetMinutes: z.number(),
  /** True if the student had a strap at the last update, whether or not it sent a reading. */
  hasStrap: z.boolean().optional(),
  /** The session time at which the student last gave up a strap. */
  strapReleasedAtMs: z.number().optional(),
  isAbsent: z.boolean(),
  /** Session time. Only a student who was added during the session has it. */
  joinedAtMs: z.number().optional(),
  /** The time that the student sat out or had not arrived. The last range can be open. */
  excusedRanges: z
    .array(z.object({ startMs: z.number(), endMs: z.number().optional() }))
    .optional(),
  /** The latest alert of each type. */
  alerts: z.array(alertSchema),
});
export type Participant = z.infer<typeof participantSchema>;

const studentSessionResultSchema = z.object({
  studentId: z.string(),
  secondsInZone: secondsInZoneSchema,
  sources: z.array(measurementSourceSchema),
  /** The time from strap readings. Only a result with a strap and another source has it. */
  strapSeconds: z.number().optional(),
});
export type StudentSessionResult = z.infer<typeof studentSessionResultSchema>;

/** One continuous stay in a segment. Going back to a segment starts another run of it. */
const segmentRunSchema = z.object({
  /** Equals `segments.length` in extra time, and in a session without a plan. */
  segmentIndex: z.int().nonnegative(),
  startMs: z.number(),
  /** What the teacher added to the segment's length. */
  addedMs: z.number().optional(),
  /** The total of the timer's finished pauses. */
  pausedMs: z.number().optional(),
  /** The start of the current pause. */
  pausedAtMs: z.number().optional(),
  followsSkip: z.boolean().optional(),
});
export type SegmentRun = z.infer<typeof segmentRunSchema>;

/** Changes whose strap readings count. The stored samples stay, so removing it reverses it. */
const correctionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('swap'),
    studentIds: z.tuple([z.string(), z.string()]),
    /** Only the readings after `sinceMs` and up to `untilMs` are swapped. */
    sinceMs: z.number().optional(),
    untilMs: z.number().optional(),
  }),
  z.object({ type: z.literal('exclusion'), studentIds: z.tuple([z.string()]) }),
]);
export type Correction = z.infer<typeof correctionSchema>;

/** The fields that locate a session in storage. */
export const sessionRefSchema = z.object({
  id: z.string(),
  classId: z.string(),
  startedAt: z.iso.datetime(),
});
export type SessionRef = z.infer<typeof sessionRefSchema>;

export const planRefSchema = planSchema.pick({ id: true, name: true });

export const sessionSchema = sessionRefSchema.extend({
  state: z.enum(['running', 'ended']),
  endedAt: z.iso.datetime().optional(),
  /** Session time: the last update of a running session, or the length of an ended one. */
  elapsedMs: z.number(),
  /** When the recording of an ended session stopped. Its samples reach up to this time. */
  recordedMs: z.number().optional(),
  /** The length with which the session was first ended. */
  originalEndMs: z.number().optional(),
  /** Session time minus the wall clock's time since `startedAt`. */
  clockCorrectionMs: z.number(),
  plan: planRefSchema.optional(),
  segments: z.array(segmentSchema),
  segmentRuns: z.tuple([segmentRunSchema]).rest(segmentRunSchema),
  /** The fixed class goal. Without it, the goal is the sum of the students' targets. */
  mvpaGoalMinutes: z.number().optional(),
  thresholds: settingsSchema.shape.thresholds,
  mvpaFromZone: zoneSchema,
  /** Format 1 did not record these two. */
  hrFormula: settingsSchema.shape.hrFormula.optional(),
  defaultMaxHr: z.number().optional(),
  /** The board that Resume reopens. */
  board: z.enum(['teacher', 'wall']),
  /** Assignments for this session only. They override the class's, in order. */
  strapLoans: z.array(strapAssignmentSchema).optional(),
  /** The entries of an unsaved Pulse Check, by student id. */
  pulseEntries: z.record(z.string(), pulseEntrySchema).optional(),
  /** In the order of the tiles. */
  participants: z.array(participantSchema),
  /** In the order in which they apply. */
  corrections: z.array(correctionSchema),
  /** Empty until the session ends. Includes absent students, since attendance can be corrected. */
  results: z.array(studentSessionResultSchema),
});
export type Session = z.infer<typeof sessionSchema>;
export type Board = Session['board'];

export interface SessionRecording {
  session: Session;
  samples: SamplesByStudent;
}

interface ParticipantContext {
  schoolClass: Pick<SchoolClass, 'targetMinutes'>;
  segments: Segment[];
  settings: Pick<Settings, 'hrFormula' | 'defaultMaxHr'>;
}

interface NewSession extends Pick<Session, 'id' | 'startedAt' | 'board'> {
  schoolClass: SchoolClass;
  plan?: Plan;
  students: Student[];
  settings: Settings;
}

/** Copies the plan and the settings, so that later edits never change the session's figures. */
export function createSession({
  schoolClass,
  plan,
  students,
  settings,
  ...fields
}: NewSession): Session {
  const segments = plan?.segments ?? [];
  return {
    ...fields,
    classId: schoolClass.id,
    state: 'running',
    elapsedMs: 0,
    clockCorrectionMs: 0,
    plan: plan && { id: plan.id, name: plan.name },
    segments,
    segmentRuns: [{ segmentIndex: 0, startMs: 0 }],
    mvpaGoalMinutes: schoolClass.mvpaGoalMinutes,
    thresholds: settings.thresholds,
    mvpaFromZone: settings.mvpaFromZone,
    hrFormula: settings.hrFormula,
    defaultMaxHr: settings.defaultMaxHr,
    participants: students.map(student =>
      createParticipant(student, { schoolClass, segments, settings }),
    ),
    corrections: [],
    results: [],
  };
}

export function createParticipant(
  student: Student,
  { schoolClass, segments, settings }: ParticipantContext,
): Participant {
  return {
    studentId: student.id,
    maxHr: getMaxHr(student, settings),
    targetMinutes: student.targetMinutes ?? getClassTargetMinutes(schoolClass, segments),
    isAbsent: false,
    alerts: [],
  };
}

export function getSessionRef({ id, classId, startedAt }: SessionRef): SessionRef {
  return { id, classId, startedAt };
}

export function listCorrections({ corrections }: Session, studentId: string): Correction[] {
  return corrections.filter(({ studentIds }) => studentIds.includes(studentId));
}

export function findParticipant<Item extends Participant>(
  { participants }: { participants: Item[] },
  studentId: string,
): Item | undefined {
  return participants.find(participant => participant.studentId === studentId);
}

export function updateParticipant<S extends Session>(
  session: S,
  studentId: string,
  getChanges: (participant: S['participants'][number]) => Partial<Participant>,
): S {
  const participants = session.participants.map(participant =>
    participant.studentId === studentId
      ? { ...participant, ...getChanges(participant) }
      : participant,
  );
  return { ...session, participants };
}
