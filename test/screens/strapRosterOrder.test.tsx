import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { doublePressButton, pressButton, pressByRole, renderApp } from '../support/app';
import { LEO, seedClass } from '../support/seed';
import {
  createNewStraps,
  getOption,
  getStrapTitles,
  NEW_STRAP,
  openStrapsTab,
  renderStrapsTab,
  startStreams,
} from '../support/straps';

describe('Assign in roster order', () => {
  test('gives a free strap to the student without one', async () => {
    await renderStrapsTab([NEW_STRAP]);

    await pressButton('Assign in roster order');

    expect(getOption('Leo Park')).toHaveAccessibleName('Leo Park, HRM 50001');
  });

  test('stores all assignments in one write', async () => {
    const seed = { students: [LEO, { displayName: 'Mia Chen' }] };
    const { storage } = await renderStrapsTab(createNewStraps(2), seed);
    const setMany = jest.spyOn(storage, 'setMany');

    await pressButton('Assign in roster order');

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test('Undo removes only the new assignments', async () => {
    await renderStrapsTab([NEW_STRAP]);
    await pressButton('Assign in roster order');

    await pressButton('Undo');

    expect(getOption('Leo Park')).toHaveAccessibleName('Leo Park, No strap');
    expect(getOption('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Blue 07');
  });

  test('Undo forgets the straps that the assignment stored', async () => {
    const { storage } = await renderStrapsTab([NEW_STRAP]);
    await pressButton('Assign in roster order');

    await pressButton('Undo');

    expect(storage.values.get('straps')).not.toContain(NEW_STRAP.id);
  });

  test('Undo moves no row', async () => {
    await renderStrapsTab(createNewStraps(2));
    await pressButton('Assign in roster order');

    await pressButton('Undo');

    expect(getStrapTitles()).toEqual(['Blue 07', 'HRM 60001', 'HRM 60002']);
  });

  test('a double tap keeps the toast of the first', async () => {
    await renderStrapsTab([NEW_STRAP]);

    await doublePressButton('Assign in roster order');

    expect(screen.getByText('Assigned 1 strap')).toBeOnTheScreen();
  });

  test('is disabled when no strap is free', async () => {
    await renderStrapsTab();

    expect(screen.getByRole('button', { name: 'Assign in roster order' })).toBeDisabled();
  });

  test('six classes with 20 straps take 12 taps', async () => {
    const services = createFakeServices();
    const students = Array.from({ length: 20 }, (_, index) => ({ displayName: `Pupil ${index}` }));
    const classNames = ['7A', '7B', '8A', '8B', '9A', '9B'];
    for (const name of classNames) {
      await seedClass(services, { name, students });
    }
    startStreams(services, createNewStraps(20));
    await renderApp(services);
    await openStrapsTab();

    for (const name of classNames) {
      await pressByRole('radio', name);
      await pressButton('Assign in roster order');
    }

    expect(JSON.parse(services.storage.values.get('assignments')!)).toHaveLength(120);
  });
});
