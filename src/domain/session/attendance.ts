import { getSum } from '../../utils/math';
import type { Participant } from './session';

/** A student who is sitting out keeps the time that they have earned. An absent one counts nowhere. */
export type Attendance = 'present' | 'sittingOut' | 'absent';

export type AttendanceFields = Pick<Participant, 'isAbsent' | 'excusedRanges'>;

export function getAttendance(participant: AttendanceFields): Attendance {
  if (participant.isAbsent) {
    return 'absent';
  }
  return getExcusedSinceMs(participant) === undefined ? 'present' : 'sittingOut';
}

/** Like `getAttendance`, but ignores sitting out that starts after the session's end. */
export function getFinalAttendance(participant: AttendanceFields, endMs: number): Attendance {
  const startsAfterEnd = (getExcusedSinceMs(participant) ?? 0) > endMs;
  return startsAfterEnd && !participant.isAbsent ? 'present' : getAttendance(participant);
}

export function isPresent(participant: AttendanceFields): boolean {
  return getAttendance(participant) === 'present';
}

/** The start of the open excused range, if there is one. */
export function getExcusedSinceMs({ excusedRanges }: AttendanceFields): number | undefined {
  return excusedRanges?.find(range => range.endMs === undefined)?.startMs;
}

/** The fields after the student's attendance becomes `attendance` at session time `atMs`. */
export function changeAttendance(
  participant: AttendanceFields,
  attendance: Attendance,
  atMs: number,
): AttendanceFields {
  const closedRanges = participant.excusedRanges?.filter(range => range.endMs !== undefined) ?? [];
  const lastEndMs = closedRanges[closedRanges.length - 1]?.endMs ?? 0;
  const startMs = getExcusedSinceMs(participant) ?? Math.max(atMs, lastEndMs);
  const range = { startMs, endMs: attendance === 'present' ? atMs : undefined };
  const isEmpty = attendance === 'present' && atMs <= startMs;
  return {
    isAbsent: attendance === 'absent',
    excusedRanges: isEmpty ? closedRanges : [...closedRanges, range],
  };
}

/** The student's own time: from joining to `endMs`, without the excused ranges. */
export function getOwnTimeMs(
  { joinedAtMs = 0, excusedRanges = [] }: Participant,
  endMs: number,
): number {
  const excusedTimesMs = excusedRanges.map(range =>
    Math.max(Math.min(range.endMs ?? endMs, endMs) - Math.max(range.startMs, joinedAtMs), 0),
  );
  return Math.max(endMs - joinedAtMs - getSum(excusedTimesMs), 0);
}
