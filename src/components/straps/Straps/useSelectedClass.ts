import { useState } from 'react';
import type { SchoolClass } from '../../../domain/roster/schoolClass';
import { useActiveClassId } from '../../../hooks/useLiveSession';
import { useActiveClasses } from '../../../hooks/useRoster';

interface ClassSelection {
  classes: SchoolClass[];
  /** Undefined only if there is no class. */
  classId: string | undefined;
  selectClass(classId: string): void;
}

/** The class that the teacher chose, else the class of the running session, else the first. */
export function useSelectedClass(): ClassSelection {
  const classes = useActiveClasses();
  const activeClassId = useActiveClassId();
  const [chosenClassId, selectClass] = useState<string>();
  const chosenClass = classes.find(({ id }) => id === chosenClassId);
  return { classes, classId: chosenClass?.id ?? activeClassId ?? classes[0]?.id, selectClass };
}
