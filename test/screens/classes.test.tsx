import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  doublePressButton,
  pressButton,
  renderApp,
  renderAppWithClass,
  restartApp,
  typeText,
} from '../support/app';
import { seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';

async function enterFirstClass(name: string) {
  const services = await renderApp();
  await pressButton('Create your first class');
  await typeText('Class name', name);
  return services;
}

async function openDeleteDialog() {
  await pressButton('More for 7B');
  await pressButton('Delete');
}

describe('creating a class', () => {
  test('the class is listed after a restart', async () => {
    const services = await enterFirstClass('  7B ');

    await pressButton('Create class');
    await restartApp(services);

    expect(screen.getByText('7B · 0 students')).toBeOnTheScreen();
  });

  test('a double tap creates one class', async () => {
    const services = await enterFirstClass('7B');

    await doublePressButton('Create class');
    await restartApp(services);

    expect(screen.getAllByText('7B · 0 students')).toHaveLength(1);
  });

  test('a blank name is rejected beside the field', async () => {
    await enterFirstClass('   ');

    await pressButton('Create class');

    expect(screen.getByText("Class name can't be blank")).toBeOnTheScreen();
  });

  test('"Keep editing" after Cancel restores the typed name', async () => {
    await enterFirstClass('7B');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('7B');
  });
});

describe('renaming a class', () => {
  async function renameClass(name: string) {
    await pressButton('More for 7B');
    await pressButton('Rename');
    await typeText('Class name', name);
    await pressButton('Save');
  }

  test('the card shows the new name', async () => {
    await renderAppWithClass();

    await renameClass('8B');

    expect(screen.getByText('8B · 2 students')).toBeOnTheScreen();
  });

  test("another class's name is rejected in any letter case", async () => {
    const services = createFakeServices();
    await seedClass(services);
    await seedClass(services, { name: '8A' });
    await renderApp(services);

    await renameClass('8a');

    expect(screen.getByText('Another class has this name')).toBeOnTheScreen();
  });
});

describe('deleting a class', () => {
  test('the button is disabled until the confirmation is typed', async () => {
    await renderAppWithClass();

    await openDeleteDialog();

    expect(screen.getByRole('button', { name: 'Delete class' })).toBeDisabled();
  });

  test('no stored value refers to the class or its students afterwards', async () => {
    const services = createFakeServices();
    const { classId, students } = await seedClass(services);
    await seedSession(services, classId);
    await renderApp(services);

    await openDeleteDialog();
    await typeText('Type DELETE to confirm', 'delete ');
    await pressButton('Delete class');

    const storedText = JSON.stringify([...services.storage.values]);
    const removedTexts = [classId, 'Ana Ruiz', ...students.map(student => student.id)];
    expect(removedTexts.filter(text => storedText.includes(text))).toEqual([]);
  });
});

describe('a class card', () => {
  test('offers no lesson without students', async () => {
    await renderAppWithClass({ students: [] });

    expect(screen.queryByRole('button', { name: /Start lesson/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add students to 7B' })).toBeOnTheScreen();
  });

  test("shows the last lesson's date, MVPA share and coverage", async () => {
    const services = createFakeServices();
    const { classId } = await seedClass(services);
    await seedSession(services, classId, { seconds: 600, observedZone: 2 });

    await renderApp(services);

    expect(screen.getByText('Last lesson 8 Jan')).toBeOnTheScreen();
    expect(screen.getByText('66%')).toBeOnTheScreen();
    expect(screen.getByText('MVPA · 1 of 2 students measured')).toBeOnTheScreen();
  });
});
