import * as z from 'zod';
import { getMaxHr } from '../heartRate';
import { segmentSchema, type SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { thresholdsSchema, type Settings } from '../settings';
import { mapZones, zoneSchema } from '../zones';
import { alertSchema } from './alert';
import { measurementSourceSchema } from './sample';

export const secondsInZoneSchema = z.tuple(mapZones(() => z.number()));

const participantSchema = z.object({
  studentId: z.string(),
  maxHr: z.number(),
  isAbsent: z.boolean(),
  /** Session time. Only a student who was added during the session has it. */
  joinedAtMs: z.number().optional(),
  /** The latest alert of each type. */
  alerts: z.array(alertSchema),
});
export type Participant = z.infer<typeof participantSchema>;

const studentSessionResultSchema = z.object({
  studentId: z.string(),
  secondsInZone: secondsInZoneSchema,
  sources: z.array(measurementSourceSchema),
});
export type StudentSessionResult = z.infer<typeof studentSessionResultSchema>;

/** The fields that locate a session in storage. */
export const sessionRefSchema = z.object({
  id: z.string(),
  classId: z.string(),
  startedAt: z.iso.datetime(),
});
export type SessionRef = z.infer<typeof sessionRefSchema>;

export const sessionSchema = sessionRefSchema.extend({
  state: z.enum(['running', 'ended']),
  endedAt: z.iso.datetime().optional(),
  /** Session time: the last update of a running session, or the length of an ended one. */
  elapsedMs: z.number(),
  /** The total by which the wall clock was moved back during the session. */
  clockCorrectionMs: z.number(),
  segments: z.array(segmentSchema),
  /** One entry per started segment, then one for the start of extra time. */
  segmentStartsMs: z.array(z.number()).min(1),
  mvpaGoalMinutes: z.number(),
  thresholds: thresholdsSchema,
  mvpaFromZone: zoneSchema,
  /** The board that Resume reopens. */
  board: z.enum(['teacher', 'wall']),
  participants: z.array(participantSchema),
  /** Empty until the session ends. Includes absent students, since attendance can be corrected. */
  results: z.array(studentSessionResultSchema),
});
export type Session = z.infer<typeof sessionSchema>;
export type Board = Session['board'];

interface NewSession extends Pick<Session, 'id' | 'startedAt' | 'board'> {
  schoolClass: SchoolClass;
  students: Student[];
  settings: Settings;
}

/** Copies the plan and the settings, so that later edits never change the session's figures. */
export function createSession({ schoolClass, students, settings, ...fields }: NewSession): Session {
  return {
    ...fields,
    classId: schoolClass.id,
    state: 'running',
    elapsedMs: 0,
    clockCorrectionMs: 0,
    segments: schoolClass.segments,
    segmentStartsMs: [0],
    mvpaGoalMinutes: schoolClass.mvpaGoalMinutes,
    thresholds: settings.thresholds,
    mvpaFromZone: settings.mvpaFromZone,
    participants: students.map(student => createParticipant(student, settings)),
    results: [],
  };
}

export function createParticipant(student: Student, settings: Settings): Participant {
  return { studentId: student.id, maxHr: getMaxHr(student, settings), isAbsent: false, alerts: [] };
}

export function getSessionRef({ id, classId, startedAt }: SessionRef): SessionRef {
  return { id, classId, startedAt };
}

export function setAttendance<S extends Session>(
  session: S,
  studentId: string,
  isAbsent: boolean,
): S {
  const participants = session.participants.map(participant =>
    participant.studentId === studentId ? { ...participant, isAbsent, alerts: [] } : participant,
  );
  return { ...session, participants };
}
