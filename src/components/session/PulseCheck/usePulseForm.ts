import { useReducer, type Dispatch } from 'react';
import type { Student } from '../../../domain/roster/student';
import { findParticipant, type LiveSession } from '../../../domain/session/liveSession';
import { canObserve } from '../../../domain/session/observation';
import type { PulseRow } from '../../../domain/session/pulseCheck';
import { useLiveSession } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useStores } from '../../../hooks/useStores';
import {
  createPulseForm,
  reducePulseForm,
  type PulseForm,
  type PulseFormAction,
} from './pulseForm';

/** Has one row for each student who is present when the caller mounts. */
export function usePulseForm(): [PulseForm, Dispatch<PulseFormAction>] {
  const roster = useRoster(useLiveSession(session => session.classId));
  const { sessionStore } = useStores();
  return useReducer(reducePulseForm, null, () => {
    const { session } = sessionStore.getState();
    return createPulseForm(session ? listPresentStudents(roster, session) : []);
  });
}

function listPresentStudents(roster: Student[], session: LiveSession): Omit<PulseRow, 'entry'>[] {
  return roster.flatMap(({ id: studentId, displayName }) => {
    const participant = findParticipant(session, studentId);
    if (participant === undefined || participant.isAbsent) {
      return [];
    }
    const hasStrapReading = !canObserve(participant, session.elapsedMs);
    return { studentId, displayName, maxHr: participant.maxHr, hasStrapReading };
  });
}
