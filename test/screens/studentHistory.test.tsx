import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../support/app';
import { corruptRecord, renderHistory, seedHistory } from '../support/history';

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

  test('the result leaves out the absence', () => {
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('the chart is summarized for screen readers', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Chart of lessons. On target: 1, Below target: 1, Absent: 1',
    );
  });

  test("a lesson opens the student's own result", async () => {
    await pressButton('7 Jan 2027');

    expect(
      screen.getByText('24.0 active minutes of 40.0 measured. The target was 20.'),
    ).toBeOnTheScreen();
  });

  test('an opened lesson shows no classmate', async () => {
    await pressButton('7 Jan 2027');

    expect(screen.queryByText(/Leo/)).toBeNull();
  });
});

test('a lesson with a flat strap does not halve the average', async () => {
  await renderHistory({
    '7B': [
      { start: '2027-01-05T10:05', mvpaMinutes: 24 },
      { start: '2027-01-07T10:05', measuredMinutes: 0, mvpaMinutes: 0 },
    ],
  });

  await openAna();

  // The average, and the measured lesson.
  expect(screen.getAllByText(/^[\d.]+ min$/).map(({ children }) => children.join(''))).toEqual([
    '24.0 min',
    '24.0 min',
  ]);
});

test("the PDF has this student's page only", async () => {
  const services = await seedHistory({ '7B': SESSIONS });
  await services.billing.purchasePro();
  await renderApp(services);
  await openTab('History');
  await openAna();

  await pressButton('Export PDF');

  expect(services.reportExporter.pdfFiles[0]?.html.match(/<h1>.*?</g)).toEqual(['<h1>Ana Ruiz<']);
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
