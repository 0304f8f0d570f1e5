import { compareText } from '../../utils/text';
import type { SchoolClass } from '../roster/schoolClass';
import type { Student } from '../roster/student';
import { ZONES, type Zone, type ZoneValues } from '../zones';
import { isPresent } from './attendance';
import { getClassMvpaMinutes, getLiveGoalMinutes } from './goal';
import type { LiveSession } from './liveSession';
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

/** Everything that a projector may show. It must never gain a student name, bpm or alert field. */
export interface WallBoardModel {
  mvpaMinutes: number;
  goalMinutes: number;
  zoneNames: ZoneValues<string>;
  slices: ZoneSlice[];
  /** Empty when the class hides initials. */
  tiles: WallTile[];
}

/** Drops every field but `id` and `initials`, and sorts by initials. */
export function getWallStudents(roster: Student[]): WallStudent[] {
  return roster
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
    zoneNames,
    slices: createSlices(tiles),
    tiles: hidesInitials ? [] : tiles,
  };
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
