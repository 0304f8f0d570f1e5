import { listStudentResults } from '../results/studentResult';
import type { Student } from '../roster/student';
import type { Session } from '../session/session';
import { pairInOrder, type StrapPair } from './assignments';
import { sortStraps } from './strap';
import { hasLoan, type StudentStrap } from './studentStraps';

interface StrapUse {
  lastWornAtMs: number;
  sessionCount: number;
}

/** By student id. A student who has never worn a strap has no entry. */
export type StrapHistory = Record<string, StrapUse>;

const NO_USE: StrapUse = { lastWornAtMs: 0, sessionCount: 0 };

/** A session counts for those whom a strap measured, so a flat battery costs nobody their turn. */
export function getStrapHistory(sessions: Session[]): StrapHistory {
  const history: StrapHistory = {};
  for (const session of sessions) {
    for (const { studentId } of listStudentResults(session).filter(result => result.isOnStrap)) {
      const { lastWornAtMs, sessionCount } = history[studentId] ?? NO_USE;
      history[studentId] = {
        lastWornAtMs: Math.max(lastWornAtMs, Date.parse(session.startedAt)),
        sessionCount: sessionCount + 1,
      };
    }
  }
  return history;
}

/**
 * The assignments that give the class's straps to the present students who wore one least recently.
 * Ties go to fewer sessions, then to those outside `previousGroupIds`, then by roster order. A
 * student who stays in the group keeps the same strap. Own straps and today's loans do not move.
 */
export function pairNextGroup(
  entries: StudentStrap[],
  history: StrapHistory,
  previousGroupIds: string[],
): StrapPair[] {
  function comparePriority({ id: leftId }: Student, { id: rightId }: Student): number {
    const left = history[leftId] ?? NO_USE;
    const right = history[rightId] ?? NO_USE;
    return (
      left.lastWornAtMs - right.lastWornAtMs ||
      left.sessionCount - right.sessionCount ||
      Number(previousGroupIds.includes(leftId)) - Number(previousGroupIds.includes(rightId))
    );
  }

  const sharingEntries = entries.filter(entry => !entry.isOwn && !hasLoan(entry));
  const strapCount = sharingEntries.filter(entry => entry.strap).length;
  const group = sharingEntries
    .filter(entry => entry.attendance === 'present')
    .sort((left, right) => comparePriority(left.student, right.student))
    .slice(0, strapCount);
  const releasedStraps = sharingEntries
    .filter(entry => !group.includes(entry))
    .flatMap(entry => entry.strap ?? []);
  const recipients = sharingEntries
    .filter(entry => group.includes(entry) && !entry.strap)
    .map(entry => entry.student);
  return pairInOrder(sortStraps(releasedStraps), recipients);
}
