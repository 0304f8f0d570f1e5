import { fireEvent, screen } from '@testing-library/react-native';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import {
  advanceSeconds,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../support/app';
import { corruptRecord, renderHistory, seedHistory, trackReadKeys } from '../support/history';

const HISTORY = {
  '7B': [
    { start: '2026-09-10T10:05' },
    { start: '2026-12-01T10:05', mvpaMinutes: 10 },
    { start: '2026-12-15T10:05' },
    { start: '2027-01-05T10:05', measuredMinutes: 30 },
  ],
  '8C': [{ start: '2027-01-07T10:05' }],
};

/** The student rows are a second read, after the class figures. */
async function openTermReport() {
  await pressButton('Term report');
  await advanceSeconds(0.01);
}

async function renderTermReport() {
  const services = await renderHistory(HISTORY);
  await openTermReport();
  return services;
}

describe('the figures', () => {
  test('cover all classes over the last 12 weeks by default', async () => {
    await renderTermReport();

    expect(screen.getByText('17 Oct 2026 – 8 Jan 2027 · All classes')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('state the lessons that lack data', async () => {
    await renderTermReport();

    expect(screen.getByText('1 left out: not enough data')).toBeOnTheScreen();
  });

  test('"By lesson" identifies the lesson that lacks data', async () => {
    await renderTermReport();

    await pressByRole('radio', 'By lesson');

    expect(screen.getByRole('button', { name: 'Not enough data' })).toHaveTextContent(/5 Jan/);
  });

  test("keep History's class filter", async () => {
    await renderHistory(HISTORY);

    await pressByRole('radio', '7B');
    await openTermReport();

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test("a student's row has their grade", async () => {
    await renderTermReport();

    expect(screen.getByRole('button', { name: 'Leo Park' })).toHaveTextContent(
      /Met target in 2 of 3 · 3 on a strap/,
    );
  });

  test("a student's page uses and names the chosen period", async () => {
    await renderTermReport();
    await pressByRole('radio', 'Last month');
    await advanceSeconds(0.01);

    await pressButton('Leo Park');

    expect(screen.getByText('1 Dec 2026 – 31 Dec 2026 · 7B')).toBeOnTheScreen();
    expect(screen.getByText(/^Leo reached .* in 1 of the 2 lessons/)).toBeOnTheScreen();
  });

  test('"By plan" has a row for the lessons without one', async () => {
    await renderTermReport();

    await pressByRole('radio', 'By plan');

    expect(screen.getByText('4 lessons · 2 of 3 reached 50%')).toBeOnTheScreen();
  });
});

describe('the period', () => {
  test('"Last month" has the lessons of December', async () => {
    await renderTermReport();

    await pressByRole('radio', 'Last month');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  async function openCustomPeriod() {
    const services = await renderTermReport();
    services.DatePicker = FakeDatePicker;
    await pressByRole('radio', 'Custom');
  }

  async function selectDate(label: string, isoDate: string) {
    await pressByRole('radio', new RegExp(`^${label},`));
    await typeText(label, isoDate);
  }

  test('an earlier first day includes its lessons', async () => {
    await openCustomPeriod();

    await selectDate('First day', '2026-09-01');
    await pressButton('Show report');

    expect(screen.getByText('3 of 4')).toBeOnTheScreen();
  });

  test('two days in the wrong order select the period between them', async () => {
    await openCustomPeriod();

    await selectDate('First day', '2026-10-20');
    await selectDate('Last day', '2026-10-05');
    await pressButton('Show report');

    expect(screen.getByText('5 Oct 2026 – 20 Oct 2026 · All classes')).toBeOnTheScreen();
  });

  test('a period without lessons has nothing to export', async () => {
    await renderHistory({ '7B': [{ start: '2026-09-10T10:05' }] });

    await openTermReport();

    expect(screen.getByText('No lessons in this period')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

describe('reading', () => {
  test("reads no samples, and only the first class's records of the period", async () => {
    const getReadKeys = trackReadKeys(await renderHistory(HISTORY));

    await openTermReport();

    expect(getReadKeys().filter(key => !key.startsWith('sessionIndex/'))).toEqual([
      expect.stringContaining('2026-12-01T10:05/record'),
      expect.stringContaining('2026-12-15T10:05/record'),
      expect.stringContaining('2027-01-05T10:05/record'),
    ]);
  });

  test('"Show more students" appends the next class', async () => {
    await renderTermReport();

    await pressButton('Show more students');

    expect(screen.getByRole('heading', { name: '8C' })).toBeOnTheScreen();
  });

  test('an unreadable lesson is reported, and stays in the class figures', async () => {
    corruptRecord(await renderHistory(HISTORY), { start: '2026-12-15T10:05' });

    await openTermReport();

    expect(screen.getByText("Couldn't read 1 lesson")).toBeOnTheScreen();
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('"Try again" recovers from a failed read', async () => {
    const { storage } = await renderHistory(HISTORY);
    storage.failsReads = true;
    await openTermReport();
    storage.failsReads = false;

    await pressButton('Try again');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });
});

describe('exporting', () => {
  test('the CSV is free', async () => {
    const { reportExporter } = await renderTermReport();

    await pressButton('Export CSV');

    expect(reportExporter.csvFiles[0]?.csv).toContain('7B,Ana Ruiz,3,0,');
  });

  test('the CSV has the selected table', async () => {
    const { reportExporter } = await renderTermReport();
    await pressByRole('radio', 'By lesson');

    await pressButton('Export CSV');

    expect(reportExporter.csvFiles[0]?.csv).toContain('Class,Lesson,');
  });

  test('the grades are free, and include the classes that the list has not loaded', async () => {
    const { reportExporter } = await renderTermReport();

    await pressButton('Grades CSV');

    expect(reportExporter.csvFiles[0]?.csv.match(/Ruiz.*/g)).toEqual([
      'Ruiz,Ana,3,2,66.7,3,7B',
      'Ruiz,Ana,1,1,100,1,8C',
    ]);
  });

  test.each(['Export PDF', "Parents' pages"])('"%s" needs Pro', async label => {
    const { reportExporter } = await renderTermReport();

    await pressButton(label);

    expect(reportExporter.pdfFiles).toEqual([]);
  });

  test('a PDF for a chosen class and period takes at most 5 taps from the History tab', async () => {
    const services = await seedHistory(HISTORY);
    await services.billing.purchasePro();
    await renderApp(services);
    await openTab('History');
    const press = jest.spyOn(fireEvent, 'press');

    await openTermReport();
    await pressByRole('radio', '7B');
    await pressByRole('radio', 'Last 12 months');
    await pressButton('Export PDF');

    expect(services.reportExporter.pdfFiles[0]?.baseName).toBe(
      'Rallybeat 7B term report 2026-01-09 to 2027-01-08',
    );
    expect(press.mock.calls.length).toBeLessThanOrEqual(5);
  });
});
