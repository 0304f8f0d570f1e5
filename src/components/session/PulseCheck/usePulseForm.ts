import { useReducer, type Dispatch } from 'react';
import type { Student } from '../../../domain/roster/student';
import { isPresent } from '../../../domain/session/attendance';
import type { LiveSession } from '../../../domain/session/liveSession';
import { canObserve } from '../../../domain/session/observation';
import type { PulseRow } from '../../../domain/session/pulseCheck';
import { findParticipant } from '../../../domain/session/session';
import { useLiveSession, useSessionGetter } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import {
  createPulseForm,
  reducePulseForm,
  type PulseForm,
  type PulseFormAction,
} from './pulseForm';

/** Has one row for each student who is present when the caller mounts. */
export function usePulseForm(): [PulseForm, Dispatch<PulseFormAction>] {
  const roster = useRoster(useLiveSession(session => session.classId));
  const getSession = useSessionGetter();
  return useReducer(reducePulseForm, null, () => {
    const session = getSession();
    return createPulseForm(session ? listPresentStudents(roster, session) : []);
  });
}

function listPresentStudents(roster: Student[], session: LiveSession): Omit<PulseRow, 'entry'>[] {
  return roster.flatMap(({ id: studentId, displayName }) => {
    const participant = findParticipant(session, studentId);
    if (participant === undefined || !isPresent(participant)) {
      return [];
    }
    const hasStrapReading = !canObserve(participant, session.elapsedMs);
    return { studentId, displayName, maxHr: participant.maxHr, hasStrapReading };
  });
}
