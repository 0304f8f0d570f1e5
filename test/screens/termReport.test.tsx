import { fireEvent, screen } from '@testing-library/react-native';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { openTab, pressButton, pressByRole, renderApp, typeText } from '../support/app';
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

async function renderTermReport() {
  const services = await renderHistory(HISTORY);
  await pressButton('Term report');
  return services;
}

describe('the figures', () => {
  test('cover all classes over the last 12 weeks by default', async () => {
    await renderTermReport();

    expect(screen.getByText('17 Oct 2026 – 8 Jan 2027 · All classes')).toBeOnTheScreen();
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });

  test('state the lessons that lack data', async () => {
    await renderTermReport();

    expect(screen.getByText('1 with not enough data')).toBeOnTheScreen();
  });

  test('"By lesson" identifies the lesson that lacks data', async () => {
    await renderTermReport();

    await pressByRole('radio', 'By lesson');

    expect(screen.getByRole('button', { name: 'Not enough data' })).toHaveTextContent(/5 Jan/);
  });

  test("keep History's class filter", async () => {
    await renderHistory(HISTORY);

    await pressByRole('radio', '7B');
    await pressButton('Term report');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test("a student's row opens their history", async () => {
    await renderTermReport();

    await pressButton('Leo Park');

    expect(screen.getByRole('heading', { name: 'Leo Park' })).toBeOnTheScreen();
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

    expect(screen.getByText('3 of 5')).toBeOnTheScreen();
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

    await pressButton('Term report');

    expect(screen.getByText('No lessons in this period')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

describe('reading', () => {
  test('reads no samples and no month outside the period', async () => {
    const getReadKeys = trackReadKeys(await renderHistory(HISTORY));

    await pressButton('Term report');

    expect(getReadKeys().filter(key => !key.endsWith('/record'))).toEqual([
      'sessionIndex/2027-01',
      'sessionIndex/2026-12',
    ]);
  });

  test('an unreadable lesson is reported, and stays in the class figures', async () => {
    corruptRecord(await renderHistory(HISTORY), { start: '2026-12-15T10:05' });

    await pressButton('Term report');

    expect(screen.getByText("Couldn't read 1 lesson")).toBeOnTheScreen();
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
  });

  test('"Try again" recovers from a failed read', async () => {
    const { storage } = await renderHistory(HISTORY);
    storage.failsReads = true;
    await pressButton('Term report');
    storage.failsReads = false;

    await pressButton('Try again');

    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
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

  test('the PDF needs Pro', async () => {
    const { reportExporter } = await renderTermReport();

    await pressButton('Export PDF');

    expect(reportExporter.pdfFiles).toEqual([]);
  });

  test('a PDF for a chosen class and period takes at most 5 taps from the History tab', async () => {
    const services = await seedHistory(HISTORY);
    await services.billing.purchasePro();
    await renderApp(services);
    await openTab('History');
    const press = jest.spyOn(fireEvent, 'press');

    await pressButton('Term report');
    await pressByRole('radio', '7B');
    await pressByRole('radio', 'Last 12 months');
    await pressButton('Export PDF');

    expect(services.reportExporter.pdfFiles[0]?.baseName).toBe(
      'Rallybeat 7B term report 2026-01-09 to 2027-01-08',
    );
    expect(press.mock.calls.length).toBeLessThanOrEqual(5);
  });
});
