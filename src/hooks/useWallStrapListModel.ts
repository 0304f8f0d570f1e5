import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getWallLabels } from '../domain/straps/wallLabels';
import { createWallStrapListModel, type WallStrapListModel } from '../domain/straps/wallStrapList';
import { selectReadyStrapIds } from '../store/radioSelectors';
import { usePreparationStore, useRadioStore, useRosterStore, useStrapStore } from './useStores';
import { useStudentStraps } from './useStudentStraps';

/** Undefined unless Get ready is open. A changing heart rate causes no render. */
export function useWallStrapListModel(): WallStrapListModel | undefined {
  const classId = usePreparationStore(state => state.openClassId);
  const schoolClass = useRosterStore(state => state.classes.find(({ id }) => id === classId));
  const entries = useStudentStraps(classId);
  const isOpen = schoolClass !== undefined;
  const readyStrapIds = useRadioStore(
    useShallow(state => (isOpen ? selectReadyStrapIds(state) : [])),
  );
  const straps = useStrapStore(state => state.straps);
  // Classes share straps, so a label can name a student of any class.
  const students = useRosterStore(state => state.students);
  const wallLabels = useMemo(
    () => (isOpen ? getWallLabels(straps, students) : undefined),
    [isOpen, straps, students],
  );
  return (
    schoolClass &&
    wallLabels &&
    createWallStrapListModel(entries, wallLabels, readyStrapIds, schoolClass)
  );
}
