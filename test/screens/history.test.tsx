import { screen } from '@testing-library/react-native';
import {
  openTab,
  PHONE_SIZE,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
  setWindowSize,
  typeText,
} from '../support/app';
import { renderHistory, seedHistory, trackReadKeys } from '../support/history';
import { createTestPlan } from '../support/termReport';

const DECEMBER_15 = { start: '2026-12-15T09:00' };
const JANUARY_5 = { start: '2027-01-05T10:05' };
const JANUARY_7 = { start: '2027-01-07T11:05' };

function getListedDates() {
  return screen.getAllByText(/ · 40 min$/).map(({ props }) => props.children.split(',')[0]);
}

async function deleteClass7B() {
  await openTab('Classes');
  await pressButton('More for 7B');
  await pressButton('Delete');
  await typeText(/^Type/, 'DELETE');
  await pressButton('Delete class');
  await openTab('History');
}

describe('the list', () => {
  test('is empty before the first lesson', async () => {
    await renderHistory({ '7B': [] });

    expect(screen.getByText('Lessons you finish appear here')).toBeOnTheScreen();
  });

  test('shows the newest lesson first, across classes', async () => {
    await renderHistory({ '7B': [JANUARY_5], '8C': [JANUARY_7] });

    expect(getListedDates()).toEqual(['7 Jan', '5 Jan']);
  });

  test('shows the MVPA share with its coverage', async () => {
    await renderHistory({ '7B': [{ ...JANUARY_5, mvpaMinutes: 18, measuredMinutes: 36 }] });

    expect(screen.getByText('50% MVPA · 90% measured')).toBeOnTheScreen();
  });

  test('omits the coverage of a lesson that is nearly all measured', async () => {
    await renderHistory({ '7B': [{ ...JANUARY_5, measuredMinutes: 39 }] });

    expect(screen.getByRole('button', { name: /5 Jan/ })).not.toHaveTextContent(/measured/);
  });

  test('counts the measured students when some have no data', async () => {
    const resultsByName = { 'Leo Park': { measuredMinutes: 0, mvpaMinutes: 0 } };
    await renderHistory({ '7B': [{ ...JANUARY_5, resultsByName }] });

    expect(screen.getByText('75% MVPA · 1 of 2 students measured')).toBeOnTheScreen();
  });

  test('names the plan', async () => {
    await renderHistory({ '7B': [{ ...JANUARY_5, plan: createTestPlan('Circuits') }] });

    expect(screen.getByText('7B · Circuits')).toBeOnTheScreen();
  });

  test('gives a one-second lesson its real length', async () => {
    await renderHistory({ '7B': [{ ...JANUARY_5, minutes: 1 / 60 }] });

    expect(screen.getByText('5 Jan, 10:05 · 1 s')).toBeOnTheScreen();
  });

  test('marks a lesson below 80% coverage as "Not enough data"', async () => {
    await renderHistory({ '7B': [{ ...JANUARY_5, measuredMinutes: 31 }] });

    expect(screen.getByRole('button', { name: 'Not enough data' })).toBeOnTheScreen();
  });

  test('hides the cached lessons of a deleted class while it reloads', async () => {
    const { storage } = await renderHistory({ '7B': [JANUARY_5], '8C': [DECEMBER_15] });
    await pressButton('Show earlier lessons');
    const getMany = storage.getMany.bind(storage);
    storage.getMany = keys =>
      keys.includes('sessionIndex/2026-12') ? new Promise(() => undefined) : getMany(keys);

    await deleteClass7B();

    expect(getListedDates()).toEqual(['15 Dec']);
  });

  test('opens the summary of a lesson', async () => {
    await renderHistory({ '7B': [JANUARY_5] });

    await pressButton(/5 Jan, 10:05/);

    expect(screen.getByText('7B lesson summary')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('lists only the newest month at first', async () => {
    await renderHistory({ '7B': [DECEMBER_15, JANUARY_5] });

    expect(getListedDates()).toEqual(['5 Jan']);
  });

  test('opens without a read', async () => {
    const services = await renderApp(await seedHistory({ '7B': [DECEMBER_15, JANUARY_5] }));
    const getReadKeys = trackReadKeys(services);

    await openTab('History');

    expect(getReadKeys()).toEqual([]);
  });

  test('appends the previous month', async () => {
    await renderHistory({ '7B': [DECEMBER_15, JANUARY_5] });

    await pressButton('Show earlier lessons');

    expect(getListedDates()).toEqual(['5 Jan', '15 Dec']);
  });

  test('keeps the list when the previous month fails to load', async () => {
    const { storage } = await renderHistory({ '7B': [DECEMBER_15, JANUARY_5] });
    storage.failsReads = true;

    await pressButton('Show earlier lessons');

    expect(screen.getByText("Couldn't read the earlier lessons")).toBeOnTheScreen();
    expect(getListedDates()).toEqual(['5 Jan']);
  });

  test('shows a skeleton while the read is pending', async () => {
    const { storage } = await renderHistory({ '7B': [JANUARY_5], '8C': [JANUARY_7] });
    jest.spyOn(storage, 'getMany').mockReturnValue(new Promise(() => undefined));

    await pressByRole('radio', '7B');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('"Try again" recovers from a failed read', async () => {
    const { storage } = await renderHistory({ '7B': [JANUARY_5], '8C': [JANUARY_7] });
    storage.failsReads = true;
    await pressByRole('radio', '7B');
    storage.failsReads = false;

    await pressButton('Try again');

    expect(getListedDates()).toEqual(['5 Jan']);
  });
});

describe('the class filter', () => {
  test('hides the lessons of other classes', async () => {
    await renderHistory({ '7B': [JANUARY_5], '8C': [JANUARY_7] });

    await pressByRole('radio', '7B');

    expect(getListedDates()).toEqual(['5 Jan']);
  });

  test('says when the class has no lessons', async () => {
    await renderHistory({ '7B': [JANUARY_5], '8C': [] });

    await pressByRole('radio', '8C');

    expect(screen.getByText('No lessons for this class yet')).toBeOnTheScreen();
  });

  test('returns to all classes when the selected class is deleted', async () => {
    await renderHistory({ '7B': [JANUARY_5], '8C': [JANUARY_7], '9D': [] });
    await pressByRole('radio', '7B');

    await deleteClass7B();

    expect(screen.getByRole('radio', { name: 'All classes' })).toBeChecked();
    expect(getListedDates()).toEqual(['7 Jan']);
  });
});

describe('deleting a lesson', () => {
  async function openDeleteDialog() {
    const services = await renderHistory({ '7B': [JANUARY_5, JANUARY_7] });
    await pressButton(/7 Jan, 11:05/);
    await pressButton('Delete lesson');
    return services;
  }

  test('Cancel keeps it', async () => {
    await openDeleteDialog();

    await pressButton('Cancel');
    await pressButton('Done');

    expect(getListedDates()).toEqual(['7 Jan', '5 Jan']);
  });

  test('confirming removes it from the list', async () => {
    await openDeleteDialog();

    await pressButton('Delete lesson');

    expect(getListedDates()).toEqual(['5 Jan']);
  });

  test('it stays deleted after a restart', async () => {
    const services = await openDeleteDialog();
    await pressButton('Delete lesson');

    await restartApp(services);
    await openTab('History');

    expect(getListedDates()).toEqual(['5 Jan']);
  });

  test('the previous month replaces a month that has become empty', async () => {
    await renderHistory({ '7B': [DECEMBER_15, JANUARY_7] });

    await pressButton(/7 Jan, 11:05/);
    await pressButton('Delete lesson');
    await pressButton('Delete lesson');

    expect(getListedDates()).toEqual(['15 Dec']);
  });
});

describe('the students', () => {
  test('a search hides the other students', async () => {
    await renderHistory({ '7B': [JANUARY_5] });

    await typeText('Find a student', 'leo');

    expect(screen.getByRole('button', { name: /^History of/ })).toHaveTextContent(/Leo Park/);
  });

  test('are in a pane of their own on a phone', async () => {
    setWindowSize(PHONE_SIZE);
    await renderHistory({ '7B': [JANUARY_5] });

    await pressByRole('radio', 'Students');

    expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
  });
});
