import { useMemo } from 'react';
import {
  createWallBoardModel,
  getWallStudents,
  type WallBoardModel,
} from '../../../domain/session/wallBoard';
import { useLiveClass, useLiveSession } from '../../../hooks/useLiveSession';
import { useRoster } from '../../../hooks/useRoster';

/** Renders every second. */
export function useWallBoardModel(): WallBoardModel {
  const session = useLiveSession(liveSession => liveSession);
  const schoolClass = useLiveClass();
  const roster = useRoster(schoolClass.id);
  const students = useMemo(() => getWallStudents(roster), [roster]);
  return createWallBoardModel(session, students, schoolClass);
}
