import { getTermTotals } from '../../src/domain/results/termTotals';
import { getRoster } from '../../src/domain/roster/roster';
import type { SchoolClass } from '../../src/domain/roster/schoolClass';
import { formatClassNames } from '../../src/reports/studentText';
import { archiveClass, moveStudents } from '../../src/store/actions/classes';
import {
  readClassReports,
  readStudentReport,
  readTermReport,
} from '../../src/store/actions/reports';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { createEndedSession, REPORT_PERIOD } from '../support/termReport';

/** Ana has two lessons in 7A with Leo, moves, and has one in 7B with Mia. 7A is then archived. */
async function loadMovedStudent() {
  const stores = await loadAppStores(createFakeServices());
  const { addClass, addStudents } = stores.rosterStore.getState();
  const formerClass = addClass('7A');
  const currentClass = addClass('7B');
  const [ana] = addStudents(formerClass.id, [
    { displayName: 'Ana Ruiz' },
    { displayName: 'Leo Park' },
  ]);
  addStudents(currentClass.id, [{ displayName: 'Mia Chen' }]);
  function saveSession(schoolClass: SchoolClass, start: string) {
    const roster = getRoster(stores.rosterStore.getState().students, schoolClass.id);
    const session = createEndedSession(schoolClass, roster, { start });
    return stores.repository.saveEndedSession({ session, samples: {} });
  }

  await saveSession(formerClass, '2026-11-03T10:05');
  await saveSession(formerClass, '2026-12-01T10:05');
  moveStudents(stores, { studentIds: [ana!.id], destination: currentClass });
  await saveSession(currentClass, '2027-01-05T10:05');
  archiveClass(stores, formerClass);
  return { stores, formerClass, currentClass, anaId: ana!.id };
}

async function readSessionCounts(stores: AppStores, classId?: string) {
  const { reports } = await readClassReports(stores, REPORT_PERIOD, classId);
  return reports.map(({ displayName, grade }) => `${displayName}: ${grade.countedCount}`);
}

test('the former class lists a moved student with all of her lessons', async () => {
  const { stores, formerClass } = await loadMovedStudent();

  expect(await readSessionCounts(stores, formerClass.id)).toEqual(['Ana Ruiz: 3', 'Leo Park: 2']);
});

test('the current class lists her with the same lessons, and no former classmate', async () => {
  const { stores, currentClass } = await loadMovedStudent();

  expect(await readSessionCounts(stores, currentClass.id)).toEqual(['Ana Ruiz: 3', 'Mia Chen: 1']);
});

test('all classes together list her once, with the archived class last', async () => {
  const { stores } = await loadMovedStudent();

  expect(await readSessionCounts(stores)).toEqual(['Ana Ruiz: 3', 'Mia Chen: 1', 'Leo Park: 2']);
});

test('her own report has both classes', async () => {
  const { stores, anaId } = await loadMovedStudent();

  const { reports } = await readStudentReport(stores, anaId);

  expect(reports.map(formatClassNames)).toEqual(['7A and 7B']);
});

test('the archived class keeps the minutes that she earned in it', async () => {
  const { stores, formerClass } = await loadMovedStudent();

  const { sessions } = await readTermReport(stores, REPORT_PERIOD, formerClass.id);

  expect(getTermTotals(sessions).mvpaSeconds).toBe(7200);
});

test('reports follow the name order of the settings', async () => {
  const { stores, currentClass } = await loadMovedStudent();

  stores.settingsStore.getState().updateSettings({ nameOrder: 'lastName' });

  expect(await readSessionCounts(stores, currentClass.id)).toEqual(['Mia Chen: 1', 'Ana Ruiz: 3']);
});
