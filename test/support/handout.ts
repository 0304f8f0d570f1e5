import type { Student } from '../../src/domain/roster/student';
import type { Strap } from '../../src/domain/straps/strap';
import { startPreparedSession } from '../../src/store/actions/preparation';
import { getStudentStraps } from '../../src/store/strapSelectors';
import { createDevice, launchStores } from '../storage/storageSupport';
import type { ClassSeed } from './seed';

/** Ana wears Blue 01 in zone 4, and Ben wears Blue 02 in zone 1. Leo and Mia have no strap. */
export const HANDOUT_CLASS: ClassSeed = {
  students: [
    { displayName: 'Ana Ruiz', strap: { id: 's1', name: 'HRM 40001', label: 'Blue 01', bpm: 150 } },
    {
      displayName: 'Ben Okafor',
      strap: { id: 's2', name: 'HRM 40002', label: 'Blue 02', bpm: 80 },
    },
    { displayName: 'Leo Park' },
    { displayName: 'Mia Chen' },
  ],
};

/** Starts the stores with `HANDOUT_CLASS`, without rendering. */
export async function launchHandoutClass() {
  const { services, classId, students } = await createDevice(HANDOUT_CLASS);
  const { stores } = await launchStores(services);
  const [ana, ben, leo, mia] = students as [Student, Student, Student, Student];
  const [blue01, blue02] = stores.strapStore.getState().straps as [Strap, Strap];

  return {
    stores,
    services,
    classId,
    ana,
    ben,
    leo,
    mia,
    blue01,
    blue02,
    startSession: () => startPreparedSession(stores, classId, 'teacher'),
    undoChange: () => stores.noticeStore.getState().toast!.action!.onPress(),
    /** Of Ana, Ben, Leo and Mia. */
    listLabels: () => getStudentStraps(stores, classId).map(({ strap }) => strap?.label ?? null),
    listAttendance: () => getStudentStraps(stores, classId).map(({ attendance }) => attendance),
  };
}
