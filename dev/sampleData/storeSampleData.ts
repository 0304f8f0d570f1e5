import { getRoster } from '../../src/domain/roster/roster';
import type { SchoolClass } from '../../src/domain/roster/schoolClass';
import type { Student } from '../../src/domain/roster/student';
import { createSession } from '../../src/domain/session/session';
import type { Services } from '../../src/services/Services';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { DAYS_PER_WEEK, getDayStart } from '../../src/utils/calendar';
import { createId } from '../../src/utils/createId';
import { formatIsoDate } from '../../src/utils/format';
import { getSimulatedStrap } from '../simulatedStraps';
import { SAMPLE_CLASSES, SAMPLE_MOVE, type SampleClass } from './sampleClasses';
import { SAMPLE_PLANS } from './samplePlans';
import { createSampleStudents } from './sampleStudents';
import { simulateSession } from './simulateSession';

export const SAMPLE_STRAP_COUNT = 20;

const SAMPLE_STRAPS = Array.from({ length: SAMPLE_STRAP_COUNT }, (_, index) => ({
  ...getSimulatedStrap(index),
  label: `Blue ${String(index + 1).padStart(2, '0')}`,
}));

/** Stores a teacher's semester through the app's own stores. */
export async function storeSampleData(services: Services): Promise<void> {
  const stores = await loadAppStores(services);
  await stores.entitlementStore.getState().sendRequest('purchase');
  stores.settingsStore.getState().updateSettings({ schoolName: 'Hillside Middle School' });
  stores.strapStore.getState().labelStraps(SAMPLE_STRAPS);
  SAMPLE_PLANS.forEach(plan => stores.planStore.getState().saveItem(plan));
  stores.termStore.getState().saveItem({
    id: createId(),
    name: 'Semester 1',
    firstDate: formatIsoDate(getDayStart(Date.now(), -16 * DAYS_PER_WEEK)),
    lastDate: formatIsoDate(getDayStart(Date.now(), 2 * DAYS_PER_WEEK)),
  });
  const classes = SAMPLE_CLASSES.map((sample, classIndex) => ({
    sample,
    schoolClass: addSampleClass(stores, sample, classIndex),
  }));
  moveSampleStudent(stores);
  for (const [classIndex, { sample, schoolClass }] of classes.entries()) {
    await addSampleSessions(stores, schoolClass, sample, classIndex);
  }
  await stores.database.flush();
}

function addSampleClass(stores: AppStores, sample: SampleClass, classIndex: number): SchoolClass {
  const { addClass, addStudents, updateClass } = stores.rosterStore.getState();
  const schoolClass = addClass(sample.name);
  const drafts = createSampleStudents(sample.studentCount, sample.age, sample.nameOffset).map(
    (draft, index) => ({
      ...draft,
      externalId: String(4100 + classIndex * 100 + index).padStart(6, '0'),
    }),
  );
  const roster = getRoster(addStudents(schoolClass.id, drafts), schoolClass.id);
  if (sample.measurement !== 'ratings') {
    const pairs = roster.flatMap((student, index) => {
      const strap = SAMPLE_STRAPS[index];
      return strap ? [{ strap, student }] : [];
    });
    stores.strapStore.getState().assignPairs(pairs);
  }
  updateClass(schoolClass.id, {
    planId: sample.plan.id,
    archivedAt: sample.isArchived ? new Date().toISOString() : undefined,
  });
  return schoolClass;
}

async function addSampleSessions(
  stores: AppStores,
  schoolClass: SchoolClass,
  { firstWeek, lastWeek = 0, measurement, plan }: SampleClass,
  classIndex: number,
): Promise<void> {
  const { assignments } = stores.strapStore.getState();
  const strappedStudentIds = new Set(assignments.map(({ studentId }) => studentId));

  for (let week = lastWeek; week <= firstWeek; week += 1) {
    const dayOffset = -DAYS_PER_WEEK * week - (classIndex % 4) - 1;
    const startDate = new Date(getDayStart(Date.now(), dayOffset));
    startDate.setHours(10 + (classIndex % 5), 5);
    const session = createSession({
      id: createId(),
      startedAt: startDate.toISOString(),
      board: 'teacher',
      schoolClass,
      plan: week % 2 === 0 ? plan : SAMPLE_PLANS[week % SAMPLE_PLANS.length],
      students: getRoster(listStudentsInWeek(stores, week), schoolClass.id),
      settings: stores.settingsStore.getState().settings,
    });
    const sessionIndex = week * 2 + classIndex + 1;
    await stores.repository.saveEndedSession(
      simulateSession(session, strappedStudentIds, sessionIndex, measurement !== 'straps'),
    );
  }
}

function moveSampleStudent({ rosterStore }: AppStores): void {
  const { classes, students, updateStudent } = rosterStore.getState();
  const currentClass = classes.find(({ name }) => name === SAMPLE_MOVE.className);
  const formerClass = classes.find(({ name }) => name === SAMPLE_MOVE.formerClassName);
  const student = currentClass && getRoster(students, currentClass.id).pop();
  if (student && formerClass) {
    updateStudent(student.id, { formerClassIds: [formerClass.id] });
  }
}

/** The students, each in the class that they were in `week` weeks ago. */
function listStudentsInWeek({ rosterStore }: AppStores, week: number): Student[] {
  return rosterStore.getState().students.map(student => {
    const [classId = student.classId] = student.formerClassIds ?? [];
    return week > SAMPLE_MOVE.week ? { ...student, classId } : student;
  });
}
