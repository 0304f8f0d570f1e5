import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  pressButton,
  pressByRole,
  renderLiveBoard,
  typeText,
} from '../support/app';
import { getTile } from '../support/liveBoard';
import { ANA, LEO } from '../support/seed';

async function renderWithAbsentAna() {
  await renderLiveBoard({ students: [ANA, LEO] });
  await pressButton(/^Ana Ruiz,/);
  await pressButton('Mark absent');
}

test("an absent student's strap earns no time", async () => {
  await renderWithAbsentAna();

  await advanceSeconds(120);

  expect(screen.getByText('0 / 30 min')).toBeOnTheScreen();
});

test('"Rate all" leaves an absent student out', async () => {
  await renderWithAbsentAna();

  await pressButton('Rate all: zone 3, Steady');

  expect(getTile('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Absent, Not counted');
});

test('the attendance list marks a student absent in one tap', async () => {
  await renderLiveBoard();
  await pressButton('Attendance');

  await pressByRole('checkbox', 'Leo Park, Present');

  expect(getTile('Leo Park')).toHaveAccessibleName('Leo Park, Absent, Not counted');
});

test('a new student joins the running lesson', async () => {
  await renderLiveBoard();

  await pressButton('Attendance');
  await pressButton('Add student');
  await typeText('Name', 'Mia Chen');
  await pressButton('Add student');
  await pressButton('Done');

  expect(getTile('Mia Chen')).toHaveAccessibleName('Mia Chen, Tap to rate, Observed');
});

test('a late student earns time from their arrival', async () => {
  await renderWithAbsentAna();
  await advanceSeconds(300);

  await pressButton(/^Ana Ruiz,/);
  await pressButton('Mark present');
  await advanceSeconds(65);

  expect(screen.getByText('1 / 30 min')).toBeOnTheScreen();
});
