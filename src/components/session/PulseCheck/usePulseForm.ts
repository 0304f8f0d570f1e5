import { useEffect, useReducer, useState, type Dispatch } from 'react';
import type { Student } from '../../../domain/roster/student';
import { isPresent } from '../../../domain/session/attendance';
import { getPresentParticipants, type LiveSession } from '../../../domain/session/liveSession';
import { canObserve } from '../../../domain/session/observation';
import type { PulseRow } from '../../../domain/session/pulseCheck';
import { findParticipant } from '../../../domain/session/session';
import { useLiveSession, useSessionGetter } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';
import { useSessionStore } from '../../../hooks/useStores';
import {
  createPulseForm,
  getPulseEntries,
  reducePulseForm,
  type PulseForm,
  type PulseFormAction,
} from './pulseForm';

/** A single digit that stays this long is taken as the whole count. */
const SECOND_DIGIT_TIMEOUT_MS = 1_000;

/**
 * Has one row for each present student. The entries are stored with the session as they are typed,
 * so that they survive a kill.
 */
export function usePulseForm(): [PulseForm, Dispatch<PulseFormAction>] {
  const roster = useRoster(useLiveSession(session => session.classId));
  const getSession = useSessionGetter();
  const setPulseEntries = useSessionStore(state => state.setPulseEntries);
  const presentIds = useLiveSession(session =>
    getPresentParticipants(session).map(({ studentId }) => studentId),
  );
  const [listedIds, setListedIds] = useState(presentIds);
  const [form, dispatch] = useReducer(reducePulseForm, null, () =>
    createPulseForm(listStudents(), getSession()?.pulseEntries),
  );

  function listStudents(): Omit<PulseRow, 'entry'>[] {
    const session = getSession();
    return session ? listPresentStudents(roster, session) : [];
  }

  // The Undo of an attendance change is still offered on this screen.
  if (listedIds !== presentIds) {
    setListedIds(presentIds);
    dispatch({ type: 'replaceStudents', students: listStudents() });
  }

  useEffect(() => setPulseEntries(getPulseEntries(form.rows)), [form.rows, setPulseEntries]);

  useEffect(() => {
    if (form.expectsDigit) {
      const timer = setTimeout(
        () => dispatch({ type: 'stopExpectingDigit' }),
        SECOND_DIGIT_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [form.expectsDigit]);

  return [form, dispatch];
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
