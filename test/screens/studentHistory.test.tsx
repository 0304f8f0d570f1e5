import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/app';
import { corruptRecord, renderHistory } from '../support/history';

const SESSIONS = [
  { start: '2026-12-15T10:05', resultsByName: { 'Ana Ruiz': { mvpaMinutes: 10 } } },
  { start: '2027-01-05T10:05', resultsByName: { 'Ana Ruiz': { isAbsent: true } } },
  { start: '2027-01-07T10:05', resultsByName: { 'Ana Ruiz': { mvpaMinutes: 24 } } },
];

function openAna() {
  return pressButton('History of Ana Ruiz, 7B');
}

describe('a student with two lessons and an absence', () => {
  beforeEach(async () => {
    await renderHistory({ '7B': SESSIONS });
    await openAna();
  });

  test('the lessons are listed newest first', () => {
    const dates = screen.getAllByText(/^\d+ \w+ \d{4}$/).map(({ props }) => props.children);

    expect(dates).toEqual(['7 Jan 2027', '5 Jan 2027', '15 Dec 2026']);
  });

  test("a lesson shows the student's own MVPA minutes", () => {
    expect(screen.getByRole('button', { name: '7 Jan 2027' })).toHaveTextContent(/24\.0 min/);
  });

  test('an absence shows no minutes', () => {
    expect(screen.getByRole('button', { name: '5 Jan 2027' })).toHaveTextContent(
      '5 Jan 202710:05Absent',
    );
  });

  test('the average leaves out the absence', () => {
    expect(screen.getByText('17.0 min')).toBeOnTheScreen();
  });

  test('the total leaves out the absence', () => {
    expect(screen.getByText('34.0 min')).toBeOnTheScreen();
  });

  test('the chart is summarized for screen readers', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Chart of lessons. Reached 50%: 1, Below 50%: 1, Absent: 1',
    );
  });

  test('a lesson opens its summary', async () => {
    await pressButton('7 Jan 2027');

    expect(screen.getByText('7B lesson summary')).toBeOnTheScreen();
  });
});

test('a student without lessons has an empty state', async () => {
  await renderHistory({ '7B': [], '8C': SESSIONS });

  await openAna();

  expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
});

test('an unreadable lesson is reported above the other lessons', async () => {
  corruptRecord(await renderHistory({ '7B': SESSIONS }), { start: '2027-01-07T10:05' });

  await openAna();

  expect(screen.getByText("Couldn't read 1 lesson")).toBeOnTheScreen();
  expect(screen.getByText('15 Dec 2026')).toBeOnTheScreen();
});

test('a failed read shows the error state', async () => {
  const { storage } = await renderHistory({ '7B': SESSIONS });
  storage.failsReads = true;

  await openAna();

  expect(screen.getByText("Couldn't read your lessons")).toBeOnTheScreen();
});
