import { screen } from '@testing-library/react-native';
import { deleteStudent } from '../../src/store/actions/deletions';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, openTab, pressButton, renderApp } from '../support/app';
import { corruptRecord, seedHistory } from '../support/history';
import { runWithStores } from '../support/seed';

const SESSION = { start: '2027-01-07T10:05', resultsByName: { 'Ana Ruiz': { mvpaMinutes: 24 } } };

let services: FakeServices;

beforeEach(async () => {
  services = await seedHistory({ '7B': [SESSION] });
});

async function pressAndLoad(name: string | RegExp) {
  await pressButton(name);
  await advanceSeconds(1);
}

async function openSession() {
  await renderApp(services);
  await openTab('History');
  await pressAndLoad(/7 Jan, 10:05/);
}

async function deleteSession() {
  await pressButton('Delete lesson');
  await pressAndLoad('Delete lesson');
}

test('the CSV uses semicolons in a region with a decimal comma', async () => {
  services.locale.decimalSeparator = ',';
  await openSession();

  await pressButton('Export CSV');

  expect(services.reportExporter.csvFiles[0]?.csv).toContain(';24,0;');
});

describe("the link to a student's history", () => {
  beforeEach(async () => {
    await openSession();
    await pressButton(/^Ana Ruiz/);
    await pressAndLoad('All lessons of Ana Ruiz');
  });

  test("opens that student's lessons", () => {
    expect(screen.getByRole('button', { name: '7 Jan 2027' })).toHaveTextContent(/24\.0 min/);
  });
});

test("last year's summary shows its year", async () => {
  jest.setSystemTime(new Date('2028-01-08T10:00:00Z'));

  await openSession();

  expect(screen.getByText(/^7 Jan 2027 · 10:05–10:45/)).toBeOnTheScreen();
});

test("an archived class's summary opens", async () => {
  await runWithStores(services, ({ rosterStore }) => {
    const { classes, updateClass } = rosterStore.getState();
    updateClass(classes[0]!.id, { archivedAt: new Date().toISOString() });
  });

  await openSession();

  expect(screen.getByRole('button', { name: /^Ana Ruiz, 24.0 MVPA/ })).toBeOnTheScreen();
});

describe('a deleted student', () => {
  beforeEach(async () => {
    await runWithStores(services, stores =>
      deleteStudent(stores, stores.rosterStore.getState().students[0]!),
    );
    await openSession();
  });

  test('keeps their minutes as "Removed student"', () => {
    expect(screen.getByRole('button', { name: /^Removed student, 24.0 MVPA/ })).toBeOnTheScreen();
  });

  test('has no link to a history', async () => {
    await pressButton(/^Removed student/);

    expect(screen.queryByText('All lessons')).not.toBeOnTheScreen();
  });
});

describe('an unreadable lesson', () => {
  test('can be deleted', async () => {
    corruptRecord(services, SESSION);
    await openSession();

    await deleteSession();

    expect(screen.getByText('Lessons you finish appear here')).toBeOnTheScreen();
  });

  test('opens with "Try again" once it is readable', async () => {
    const readableValues = Object.fromEntries(services.storage.values);
    corruptRecord(services, SESSION);
    await openSession();
    await services.storage.setMany(readableValues);

    await pressAndLoad('Try again');

    expect(screen.getByText('How the lesson went')).toBeOnTheScreen();
  });
});

describe('a lesson with unreadable samples', () => {
  beforeEach(async () => {
    const { values } = services.storage;
    const sampleKey = [...values.keys()].find(key => key.includes('/samples/'))!;
    values.set(sampleKey, '{');
    await openSession();
  });

  test('shows a notice', () => {
    expect(screen.getByText("Couldn't read part of this lesson")).toBeOnTheScreen();
  });

  test('keeps its minutes', () => {
    expect(screen.getByRole('button', { name: /^Ana Ruiz, 24.0 MVPA/ })).toBeOnTheScreen();
  });
});
