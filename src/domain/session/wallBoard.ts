import { compareText } from '../../utils/text';
import type { ZoneTarget } from '../plans/plan';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { ZONES, type Zone, type ZoneValues } from '../zones';
import { isPresent } from './attendance';
import { getClassMvpaMinutes, getLiveGoalMinutes } from './goal';
import type { LiveSession } from './liveSession';
import {
  getCurrentSegment,
  getIntervalPhase,
  getSegmentCountdown,
  isTimerPaused,
  type Countdown,
  type IntervalPhase,
} from './segments';
import { findParticipant } from './session';
import { getStudentStatus } from './studentStatus';

/** Null stands for both unknown and lost, so that the class cannot tell them apart. */
export type WallZone = Zone | null;

export const WALL_ZONES: readonly WallZone[] = [...ZONES, null];

export type WallStudent = Pick<Student, 'id' | 'initials'>;

export interface WallTile extends WallStudent {
  zone: WallZone;
}

/** Both shares are fractions of the present students, from 0 to 1. */
export interface ZoneSlice {
  zone: WallZone;
  share: number;
  /** The sum of the shares of the preceding slices. */
  startShare: number;
}

export interface WallGoal {
  mvpaMinutes: number;
  goalMinutes: number;
}

/** What the class should do now. The countdown is that of `phase`, or else of the segment. */
export interface WallSegment extends Countdown {
  target?: ZoneTarget;
  phase?: IntervalPhase['kind'];
  isPaused: boolean;
}

/**
 * Everything that the wall board may show. It must never gain a student name, bpm or alert field,
 * nor the name of a class, plan or segment, in which a teacher can type a student's name.
 */
export interface WallBoardModel extends WallGoal {
  /** Null unless the current segment has a target or intervals. */
  segment: WallSegment | null;
  zoneNames: ZoneValues<string>;
  slices: ZoneSlice[];
  /** Empty when the class hides initials. */
  tiles: WallTile[];
}

export function isGoalReached({ mvpaMinutes, goalMinutes }: WallGoal): boolean {
  return mvpaMinutes >= goalMinutes;
}

/**
 * Drops every field but `id` and `initials`, and sorts by initials. A hidden student is also left out
 * of the donut, where a slice without a tile would reveal their zone.
 */
export function getWallStudents(roster: Student[]): WallStudent[] {
  return roster
    .filter(({ isHiddenOnWall }) => !isHiddenOnWall)
    .map(({ id, initials }) => ({ id, initials }))
    .sort((left, right) => compareText(left.initials, right.initials));
}

/** The tiles keep the order of `students`. */
export function createWallBoardModel(
  session: LiveSession,
  students: WallStudent[],
  { zoneNames, hidesInitials }: Pick<SchoolClass, 'zoneNames' | 'hidesInitials'>,
): WallBoardModel {
  const tiles = createTiles(session, students);
  return {
    mvpaMinutes: getClassMvpaMinutes(session),
    goalMinutes: getLiveGoalMinutes(session),
    segment: createWallSegment(session),
    zoneNames,
    slices: createSlices(tiles),
    tiles: hidesInitials ? [] : tiles,
  };
}

function createWallSegment(session: LiveSession): WallSegment | null {
  const target = getCurrentSegment(session)?.target;
  const phase = getIntervalPhase(session);
  const countdown = phase ?? getSegmentCountdown(session);
  if (countdown === null || (target === undefined && phase === null)) {
    return null;
  }
  const { durationMs, remainingMs } = countdown;
  return { target, phase: phase?.kind, durationMs, remainingMs, isPaused: isTimerPaused(session) };
}

function createTiles(session: LiveSession, students: WallStudent[]): WallTile[] {
  return students.flatMap(({ id, initials }) => {
    const participant = findParticipant(session, id);
    if (participant === undefined || !isPresent(participant)) {
      return [];
    }
    return { id, initials, zone: getStudentStatus(participant, session.elapsedMs).zone ?? null };
  });
}

function createSlices(tiles: WallTile[]): ZoneSlice[] {
  const slices: ZoneSlice[] = [];
  let precedingCount = 0;
  for (const zone of WALL_ZONES) {
    const count = tiles.filter(tile => tile.zone === zone).length;
    if (count > 0) {
      slices.push({ zone, share: count / tiles.length, startShare: precedingCount / tiles.length });
    }
    precedingCount += count;
  }
  return slices;
}
