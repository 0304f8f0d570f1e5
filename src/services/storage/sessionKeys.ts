import type { Session, SessionRef } from '../../domain/session/session';

export const RUNNING_SESSION_KEY = 'runningSession';

/** "2027-01", in UTC so that a change of time zone moves no key. */
export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

export function getClassPrefix(classId: string): string {
  return `sessions/${classId}/`;
}

export function getSessionPrefix({ id, classId, startedAt }: SessionRef): string {
  return `${getClassPrefix(classId)}${getMonth(startedAt)}/${id}/`;
}

export function getRecordKey(ref: SessionRef): string {
  return `${getSessionPrefix(ref)}record`;
}

export function isRecordKey(key: string): boolean {
  return key.endsWith('/record');
}

export function isRecordKeyInMonth(key: string, month: string): boolean {
  return isRecordKey(key) && key.includes(`/${month}/`);
}

/** A running session has one key per batch. An ended one has a few merged keys. */
export function getSamplePrefix(ref: SessionRef, state: Session['state']): string {
  return `${getSessionPrefix(ref)}${state === 'running' ? 'batches' : 'samples'}/`;
}

export function getSampleKey(session: Session, index: number): string {
  return `${getSamplePrefix(session, session.state)}${index}`;
}
