import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton } from '../support/app';
import { renderSummary } from '../support/summary';

async function renderProSummary() {
  const services = await renderSummary();
  await pressButton('Export PDF');
  await pressButton(/^Subscribe/);
  return services;
}

describe('Export CSV', () => {
  test('acceptance 11: shares one row per student with zone minutes, MVPA and sources', async () => {
    const { reportExporter } = await renderSummary();

    await pressButton('Export CSV');

    expect(reportExporter.csvFiles[0]?.csv).toBe(
      '\uFEFFName,Rest (min),Easy (min),Steady (min),Push (min),Max (min),MVPA (min),Sources\r\n' +
        'Ana Ruiz,0.0,0.0,0.0,2.0,0.0,2.0,strap\r\n' +
        'Leo Park,0.0,0.0,2.0,0.0,0.0,2.0,observed\r\n',
    );
  });

  test('acceptance 10: the CSV header uses the zone name "Turbo"', async () => {
    const { reportExporter } = await renderSummary({
      zoneNames: ['Rest', 'Easy', 'Steady', 'Push', 'Turbo'],
    });

    await pressButton('Export CSV');

    expect(reportExporter.csvFiles[0]?.csv).toContain('Push (min),Turbo (min),MVPA (min)');
  });

  test('names the file after the class and the start time', async () => {
    const { reportExporter } = await renderSummary({ name: '7B/7C' });

    await pressButton('Export CSV');

    expect(reportExporter.csvFiles[0]?.baseName).toBe('Rallybeat 7B 7C 2027-01-08 1005');
  });

  test('a double tap exports once', async () => {
    const { reportExporter } = await renderSummary();

    await doublePressButton('Export CSV');

    expect(reportExporter.csvFiles).toHaveLength(1);
  });

  test('is busy while the share sheet is open', async () => {
    const { reportExporter } = await renderSummary();
    jest.spyOn(reportExporter, 'shareCsv').mockReturnValue(new Promise(() => {}));

    await pressButton('Export CSV');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeBusy();
  });
});

describe('Export PDF', () => {
  test('opens the paywall for a Free user', async () => {
    await renderSummary();

    await pressButton('Export PDF');

    expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });

  test('continues after the purchase', async () => {
    const { reportExporter } = await renderProSummary();

    expect(reportExporter.pdfFiles).toHaveLength(1);
  });

  test("shares a Pro user's report", async () => {
    const { reportExporter } = await renderProSummary();

    await pressButton('Export PDF');

    expect(reportExporter.pdfFiles[0]?.html).toContain('<h1>7B lesson summary</h1>');
  });

  test('uses Letter paper in the United States', async () => {
    const { locale, reportExporter } = await renderProSummary();
    locale.countryCode = 'US';

    await pressButton('Export PDF');

    expect(reportExporter.pdfFiles.at(-1)?.pageSize).toEqual({ width: 612, height: 792 });
  });
});

test.each(['Export CSV', 'Export PDF'])('a failure of %s shows "Export failed"', async label => {
  const { reportExporter } = await renderProSummary();
  reportExporter.failsExports = true;

  await pressButton(label);

  expect(screen.getByText('Export failed')).toBeOnTheScreen();
});

test.each(['Export CSV', 'Try again'])('a failed export can be repeated with "%s"', async label => {
  const { reportExporter } = await renderSummary();
  reportExporter.failsExports = true;
  await pressButton('Export CSV');
  reportExporter.failsExports = false;

  await pressButton(label);

  expect(reportExporter.csvFiles).toHaveLength(1);
});
