import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  doublePressButton,
  pressButton,
  pressByRole,
  renderApp,
  renderLiveBoard,
  restartApp,
} from '../support/app';
import { renderProApp, submitNewClass } from '../support/billing';
import { createStudentSeeds, openClassDetail } from '../support/classDetail';
import { ANA, LEO, seedClass, type StudentSeed } from '../support/seed';
import { seedSession } from '../support/seedSession';

async function renderTwoClasses(destinationSeeds: StudentSeed[] = []) {
  const services = createFakeServices();
  const { classId } = await seedClass(services, {
    students: [{ ...ANA, externalId: '0071' }, LEO],
  });
  await seedClass(services, { name: '8A', students: destinationSeeds });
  await seedSession(services, classId, { seconds: 5 });
  await renderApp(services);
  return services;
}

async function chooseMenuItem(label: string) {
  await pressButton('More for 7B');
  await pressButton(label);
}

async function selectAna(destinationSeeds?: StudentSeed[]) {
  await renderTwoClasses(destinationSeeds);
  await chooseMenuItem('Move students');
  await pressByRole('checkbox', 'Ana Ruiz');
}

describe('moving students', () => {
  test('one student moves from her own form', async () => {
    await renderTwoClasses();
    await openClassDetail();
    await pressButton(/^Ana Ruiz/);
    await pressButton('Move to another class');

    await doublePressButton('Move');
    await pressButton('Back');

    expect(screen.getByText('8A · 1 student')).toBeOnTheScreen();
  });

  test('a whole class can become a year older', async () => {
    await selectAna();
    await pressButton('Select all');
    await pressByRole('switch', 'Add a year to their ages');

    await doublePressButton('Move 2 students');
    await pressButton(/^8A · 2 students/);

    expect(screen.getByText('Age 13')).toBeOnTheScreen();
  });

  test('a part of the class is not offered another year', async () => {
    await selectAna();

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test.each([
    ['a full class', createStudentSeeds(60), /^8A is full/],
    [
      'a repeated ID',
      [{ displayName: 'Mia Chen', externalId: '71' }],
      /^Mia Chen in 8A also has student ID 71/,
    ],
  ])('%s blocks the move with its cause', async (_title, seeds, expectedMessage) => {
    await selectAna(seeds);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move 1 student' })).toBeDisabled();
  });

  test.each([/^Ana Ruiz will be Ana Ruiz 2/, /^Ana Ruiz will need another strap/])(
    'a collision is announced before the move: %s',
    async expectedMessage => {
      await selectAna([ANA]);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test('deleting the old class says who loses its lessons', async () => {
    await selectAna();
    await pressButton('Move 1 student');

    await chooseMenuItem('Delete');

    expect(
      await screen.findByText(/Ana Ruiz, who moved to another class, loses those lessons too/),
    ).toBeOnTheScreen();
  });

  test("deleting the new class says that the old class's lessons lose the name", async () => {
    await selectAna();
    await pressButton('Move 1 student');

    await pressButton('More for 8A');
    await pressButton('Delete');

    expect(await screen.findByText(/“Removed student” in the lessons of 7B\./)).toBeOnTheScreen();
  });
});

describe('an archived class', () => {
  test('is not on Classes after a restart', async () => {
    const services = await renderTwoClasses();

    await chooseMenuItem('Archive');
    await restartApp(services);

    expect(screen.queryByText(/^7B/)).not.toBeOnTheScreen();
  });

  test('comes back with its students', async () => {
    await renderTwoClasses();
    await chooseMenuItem('Archive');

    await pressButton('Archived classes (1)');
    await pressButton('Bring back 7B');

    expect(screen.getByText('7B · 2 students')).toBeOnTheScreen();
  });

  test('does not prevent a new class of its name', async () => {
    await renderProApp();
    await chooseMenuItem('Archive');

    await submitNewClass('7B');

    expect(screen.getByRole('button', { name: 'Paste list' })).toBeOnTheScreen();
  });
});

test.each(['Move students', 'Archive'])('"%s" is disabled during the lesson', async name => {
  await renderLiveBoard();
  await pressButton('Back to classes');

  await pressButton('More for 7B');

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('a class that is created during a move becomes its destination', async () => {
  await renderProApp();
  await chooseMenuItem('Move students');
  await pressButton('Select all');

  await submitNewClass('8B');
  await pressButton('Move 2 students');

  expect(screen.getByText('8B · 2 students')).toBeOnTheScreen();
});
