import { useReducer, type Dispatch } from 'react';
import { getPresentParticipants } from '../../domain/session/liveSession';
import {
  createPulseForm,
  reducePulseForm,
  type PulseForm,
  type PulseFormAction,
} from '../../domain/session/pulseForm';
import { useLiveSession } from '../../hooks/useLiveSession';
import { useRoster } from '../../hooks/useRoster';

/** Has one row for each student who is present when the caller mounts. */
export function usePulseForm(): [PulseForm, Dispatch<PulseFormAction>] {
  const roster = useRoster(useLiveSession(session => session.classId));
  const maxHrByStudentId = useLiveSession(session =>
    Object.fromEntries(
      getPresentParticipants(session).map(({ studentId, maxHr }) => [studentId, maxHr]),
    ),
  );
  return useReducer(reducePulseForm, null, () => createPulseForm(roster, maxHrByStudentId));
}
