import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  PHONE_SIZE,
  pressButton,
  pressByRole,
  renderApp,
  renderLiveBoard,
  setWindowSize,
  typeText,
} from '../support/app';
import { openClassDetail, renderClassDetail } from '../support/classDetail';
import { seedClass } from '../support/seed';

describe('the roster', () => {
  test('a row has the name, initials, age and strap label', async () => {
    await renderClassDetail();

    expect(screen.getByRole('button', { name: 'Ana Ruiz, AR, Age 12, Blue 07' })).toBeOnTheScreen();
  });

  test('a student without a strap is "Observed"', async () => {
    await renderClassDetail();

    expect(screen.getByRole('button', { name: /^Leo Park/ })).toHaveTextContent(/Observed$/);
  });

  test('the subtitle counts strapped and observed students', async () => {
    await renderClassDetail();

    expect(screen.getByText('2 students · 1 with a strap · 1 observed')).toBeOnTheScreen();
  });

  test('only the students whose initials still collide are marked', async () => {
    const names = ['Bailey', 'Bella', 'Ben', 'Bo'];
    await renderClassDetail({ students: names.map(displayName => ({ displayName })) });

    const markedRows = screen.getAllByRole('button', { name: /Shared initials/ });

    expect(markedRows).toHaveLength(2);
    expect(markedRows[0]).toHaveAccessibleName(/^Ben, B,/);
    expect(markedRows[1]).toHaveAccessibleName(/^Bo, B,/);
  });

  test('an empty roster says so', async () => {
    await renderClassDetail({ students: [] });

    expect(screen.getByText('No students yet')).toBeOnTheScreen();
  });

  test('on a phone, the set-up replaces the roster', async () => {
    setWindowSize(PHONE_SIZE);
    await renderClassDetail();

    await pressByRole('radio', 'Plan, goal and zones');

    expect(screen.getByText('Class MVPA goal')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Ruiz')).not.toBeOnTheScreen();
  });
});

describe('starting a lesson', () => {
  test.each(['Start lesson', 'Start on wall board'])(
    '"%s" is disabled without students',
    async name => {
      await renderClassDetail({ students: [] });

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('"Start lesson" opens the live board', async () => {
    await renderClassDetail();

    await pressButton('Start lesson');

    expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  });

  test('"Start on wall board" shows initials and leaves no name mounted', async () => {
    await renderClassDetail();

    await pressButton('Start on wall board');

    expect(screen.getByText('AR')).toBeOnTheScreen();
    expect(screen.queryByText('Ana Ruiz', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('"Open lesson" returns to the running lesson', async () => {
    await renderLiveBoard();
    await pressButton('Back to classes');
    await openClassDetail();

    await pressButton('Open lesson');

    expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  });

  test("is refused with a reason during another class's lesson", async () => {
    const services = createFakeServices();
    await seedClass(services);
    await seedClass(services, { name: '8A' });
    await renderApp(services);
    await pressButton('Start lesson for 8A');
    await pressButton('Back to classes');
    await openClassDetail();

    await pressButton('Start lesson');

    expect(screen.getByText('End the running lesson before you start another')).toBeOnTheScreen();
  });
});

describe('zone names', () => {
  async function renameTopZone(name: string) {
    await renderClassDetail();
    await pressButton('Edit zone names');
    await typeText('Zone 5 name', name);
    await pressButton('Save');
  }

  test('the card shows a new name', async () => {
    await renameTopZone('Turbo');

    expect(screen.getByText('Turbo')).toBeOnTheScreen();
  });

  test.each([
    [' push ', 'Another zone has this name'],
    ['  ', "Zone name can't be blank"],
    ['Supersonic 13', 'Zone name can have up to 12 characters'],
  ])('"%s" is rejected with "%s"', async (name, expectedMessage) => {
    await renameTopZone(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('"Use the standard names" restores the defaults', async () => {
    await renameTopZone('Turbo');

    await pressButton('Edit zone names');
    await pressButton('Use the standard names');
    await pressButton('Save');

    expect(screen.getByText('Max')).toBeOnTheScreen();
  });
});

test('the error of a duplicate zone name clears when the other zone is renamed', async () => {
  await renderClassDetail();
  await pressButton(/zone names/i);
  await typeText('Zone 1 name', 'Easy');
  await pressButton('Save');

  await typeText('Zone 1 name', 'Calm');

  expect(screen.queryByText('Another zone has this name')).not.toBeOnTheScreen();
});
