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
  await pressByRole('radio', 'Absent');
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
  await pressByRole('radio', 'Present');
  await advanceSeconds(65);

  expect(screen.getByText('1 / 30 min')).toBeOnTheScreen();
});

test('a tick in the attendance list means present', async () => {
  await renderWithAbsentAna();

  await pressButton('Attendance');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Leo Park, Present');
});

test("a new student's tile comes last, whatever their name", async () => {
  await renderLiveBoard();
  await pressButton('Attendance');
  await pressButton('Add student');

  await typeText('Name', 'Abe Cole');
  await pressButton('Add student');

  expect(screen.getAllByRole('button', { name: /^(Abe|Ana|Leo) \w+,/ }).at(-1)).toBe(
    getTile('Abe Cole'),
  );
});

describe("Leo's rating is restored by", () => {
  const RATED_TILE_LABEL = 'Leo Park, Steady, 4:50 left';

  beforeEach(async () => {
    await renderLiveBoard();
    await pressButton('Rate all: zone 3, Steady');
    await advanceSeconds(10);
  });

  test.each(['Absent', 'Sitting out'])('"Undo" after "%s" in his dialog', async attendance => {
    await pressButton(/^Leo Park,/);
    await pressByRole('radio', attendance);

    await pressButton('Undo');

    expect(getTile('Leo Park')).toHaveAccessibleName(RATED_TILE_LABEL);
  });

  test('"Undo" after the attendance list closes', async () => {
    await pressButton('Attendance');
    await pressByRole('checkbox', /^Leo Park/);
    await pressButton('Done');

    await pressButton('Undo');

    expect(getTile('Leo Park')).toHaveAccessibleName(RATED_TILE_LABEL);
  });

  test('a second tap in the attendance list', async () => {
    await pressButton('Attendance');
    await pressByRole('checkbox', /^Leo Park/);

    await pressByRole('checkbox', /^Leo Park/);

    expect(getTile('Leo Park')).toHaveAccessibleName(RATED_TILE_LABEL);
  });
});
