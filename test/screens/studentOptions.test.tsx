import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, typeText } from '../support/app';
import { renderClassDetail } from '../support/classDetail';
import { ANA, LEO, type ClassSeed } from '../support/seed';

async function openMoreFields(seed?: ClassSeed) {
  await renderClassDetail(seed);
  await pressButton(/^Ana Ruiz/);
  await pressButton('More');
}

test('a student ID keeps its leading zeros', async () => {
  await openMoreFields();
  await typeText('Student ID', ' 0071');

  await pressButton('Save');
  await pressButton(/^Ana Ruiz/);
  await pressButton('More');

  expect(screen.getByLabelText('Student ID')).toHaveDisplayValue('0071');
});

test("a classmate's student ID is rejected", async () => {
  await openMoreFields({ students: [ANA, { ...LEO, externalId: 'S72' }] });
  await typeText('Student ID', 's72');

  await pressButton('Save');

  expect(screen.getByText('Leo Park has this ID')).toBeOnTheScreen();
});

test('the roster shows an own target and a hidden tile', async () => {
  await openMoreFields();
  await typeText('Own target', '12');
  await pressByRole('switch', 'Hide on the wall board');

  await pressButton('Save');

  expect(screen.getByText('Own target 12 min · Not on the wall board')).toBeOnTheScreen();
});

test('saving with "More" collapsed keeps its values', async () => {
  await renderClassDetail({ students: [{ ...ANA, targetMinutes: 12 }] });
  await pressButton(/^Ana Ruiz/);

  await pressButton('Save');

  expect(screen.getByText('Own target 12 min')).toBeOnTheScreen();
});

test('typed initials that are the whole name are rejected', async () => {
  await renderClassDetail({ students: [{ displayName: 'Ben' }] });
  await pressButton(/^Ben/);
  await typeText('Initials', 'BEN');

  await pressButton('Save');

  expect(screen.getByText("Initials can't be the whole name")).toBeOnTheScreen();
});

test('a second tap on "Add student" shows no error', async () => {
  await renderClassDetail();
  await pressButton('Add student');
  await typeText('Name', 'Mia Chen');

  await pressButton('Add student');
  await pressButton('Add student');

  expect(screen.queryByText("Name can't be blank")).not.toBeOnTheScreen();
});

test('the roster sorts by last name', async () => {
  await renderClassDetail();

  await pressButton('Sort by last name');

  expect(screen.getAllByRole('button', { name: /^(Ana|Leo)/ })[0]).toHaveTextContent(/Leo Park/);
});
