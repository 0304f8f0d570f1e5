import { getRoster } from '../../src/domain/roster/roster';
import { createSession } from '../../src/domain/session/session';
import type { Services } from '../../src/services/Services';
import { saveClassSegments } from '../../src/store/actions/plans';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createId } from '../../src/utils/createId';
import { getSimulatedStrap } from '../simulatedStraps';
import { createSampleStudents } from './sampleStudents';
import { SAMPLE_SEGMENTS, simulateSession } from './simulateSession';

export const SAMPLE_STRAP_COUNT = 60;

const TERM_WEEK_COUNT = 12;

/** Stores two classes with straps and a term of sessions, through the app's own stores. */
export async function storeSampleData(services: Services): Promise<void> {
  const stores = await loadAppStores(services);
  await stores.entitlementStore.getState().sendRequest('purchase');
  for (let index = 0; index < SAMPLE_STRAP_COUNT; index += 1) {
    const label = `Blue ${String(index + 1).padStart(2, '0')}`;
    stores.strapStore.getState().labelStrap(getSimulatedStrap(index), label);
  }
  addSampleClass(stores, '7B', 30, 12);
  addSampleClass(stores, 'Year 9 Fitness', 60, 14);
  await addSampleTerm(stores);
  await stores.database.flush();
}

function addSampleClass(stores: AppStores, name: string, studentCount: number, age: number): void {
  const { addClass, addStudents } = stores.rosterStore.getState();
  const schoolClass = addClass(name);
  const classId = schoolClass.id;
  saveClassSegments(stores, schoolClass, SAMPLE_SEGMENTS);
  const students = addStudents(classId, createSampleStudents(studentCount, age));
  getRoster(students, classId).forEach((student, index) => {
    const isObserved = index % 8 === 7;
    if (!isObserved) {
      stores.strapStore.getState().assignStrap(getSimulatedStrap(index), student);
    }
  });
}

async function addSampleTerm(stores: AppStores): Promise<void> {
  const { classes, students } = stores.rosterStore.getState();
  const { assignments } = stores.strapStore.getState();
  const strappedStudentIds = new Set(assignments.map(({ studentId }) => studentId));

  for (let weekIndex = 0; weekIndex < TERM_WEEK_COUNT; weekIndex += 1) {
    for (const [classIndex, schoolClass] of classes.entries()) {
      const startDate = new Date();
      startDate.setDate(startDate.getDate() - 7 * weekIndex - classIndex - 1);
      startDate.setHours(10 + classIndex, 5, 0, 0);
      const session = createSession({
        id: createId(),
        startedAt: startDate.toISOString(),
        board: 'teacher',
        schoolClass,
        students: getRoster(students, schoolClass.id),
        settings: stores.settingsStore.getState().settings,
      });
      const sessionIndex = weekIndex * classes.length + classIndex + 1;
      const recording = simulateSession(session, strappedStudentIds, sessionIndex);
      await stores.repository.saveEndedSession(recording);
    }
  }
}
