import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  pressButton,
  pressByRole,
  renderApp,
  renderLiveBoard,
} from '../support/app';
import { HANDOUT_CLASS } from '../support/handout';
import { getTile } from '../support/liveBoard';
import { runWithStores, seedClass } from '../support/seed';
import { getOption, pressOption } from '../support/straps';

const SPARE_STRAP = { id: 'spare', label: 'Red 01' };

/** Opens the dialog from the roster of 7B, where Ana wears Blue 07 and Leo has no strap. */
async function openDialogFor(displayName: string, freeStraps = [SPARE_STRAP]) {
  const services = createFakeServices();
  await seedClass(services);
  await runWithStores(services, ({ strapStore }) => strapStore.getState().labelStraps(freeStraps));
  await renderApp(services);
  await pressButton(/7B · 2 students/);
  await pressButton(new RegExp(`^${displayName},`));
  await pressButton('Change strap');
  return services;
}

function getRosterRow(displayName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${displayName},`) });
}

test('free straps come before those that classmates wear', async () => {
  await openDialogFor('Leo Park');

  expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual([
    'No strap, Rate effort by observation',
    'Red 01, Free',
    'Blue 07, Worn by Ana Ruiz',
  ]);
});

test("the student's own strap is selected", async () => {
  await openDialogFor('Ana Ruiz');

  expect(getOption('Blue 07')).toBeChecked();
});

test('a free strap replaces the current one', async () => {
  await openDialogFor('Ana Ruiz');

  await pressOption('Red 01');

  expect(getRosterRow('Ana Ruiz')).toHaveTextContent(/Red 01/);
});

test("taking a classmate's strap leaves the classmate observed", async () => {
  await openDialogFor('Leo Park');

  await pressOption('Blue 07');

  expect(getRosterRow('Ana Ruiz')).toHaveTextContent(/Observed/);
});

test('Undo gives a classmate their strap back', async () => {
  await openDialogFor('Leo Park');
  await pressOption('Blue 07');

  await pressButton('Undo');

  expect(getRosterRow('Ana Ruiz')).toHaveTextContent(/Blue 07/);
});

test('a strap that is only for today is on the roster', async () => {
  await openDialogFor('Leo Park');
  await pressByRole('checkbox', 'Only for today');

  await pressOption('Red 01');

  expect(getRosterRow('Leo Park')).toHaveTextContent(/Red 01/);
});

test('a strap that is only for today is not assigned', async () => {
  const { storage } = await openDialogFor('Leo Park');
  await pressByRole('checkbox', 'Only for today');

  await pressOption('Red 01');

  expect(storage.values.get('assignments')).not.toContain(SPARE_STRAP.id);
});

test('an own strap is offered to a classmate for today only', async () => {
  await openDialogFor('Ana Ruiz');
  await pressButton('Mark as own strap');

  await pressButton(/^Leo Park,/);
  await pressButton('Change strap');

  expect(getOption('Blue 07')).toHaveAccessibleName('Blue 07, Today only · worn by Ana Ruiz');
});

test('a student with an own strap only borrows another, by default', async () => {
  await openDialogFor('Ana Ruiz');
  await pressButton('Mark as own strap');

  await pressButton(/^Ana Ruiz,/);
  await pressButton('Change strap');

  expect(screen.getByRole('checkbox', { name: 'Only for today' })).toBeChecked();
});

test("two students who wore each other's straps are swapped from the live board", async () => {
  await renderLiveBoard(HANDOUT_CLASS);
  await advanceSeconds(2);
  await pressButton(/^Ana Ruiz,/);
  await pressButton('Change strap');
  await pressButton("Wore each other's straps");

  await pressOption('Ben Okafor');

  expect(getTile('Ben Okafor')).toHaveAccessibleName(/150 bpm/);
});

test('"No strap" leaves the student observed', async () => {
  await openDialogFor('Ana Ruiz');

  await pressOption('No strap');

  expect(getRosterRow('Ana Ruiz')).toHaveTextContent(/Observed/);
});

test('a strap with a low battery says so', async () => {
  const { heartRateSource } = await openDialogFor('Leo Park');

  act(() => heartRateSource.emitEvent({ type: 'battery', strapId: SPARE_STRAP.id, isLow: true }));

  expect(getOption('Red 01')).toHaveTextContent(/Low battery/);
});

test('without a free strap, the dialog says how to add one', async () => {
  await openDialogFor('Leo Park', []);

  expect(screen.getByText(/label it on the Straps tab/)).toBeOnTheScreen();
});
