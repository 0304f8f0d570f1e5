import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressByRole, renderApp, restartApp, typeText } from '../support/app';
import { seedHistory } from '../support/history';

async function openTermReport() {
  await openTab('History');
  await pressButton('Term report');
}

/** Saves December as the term "Autumn". */
async function renderWithTerm() {
  const services = await seedHistory({ '7B': [{ start: '2026-12-15T10:05' }] });
  await services.billing.purchasePro();
  await renderApp(services);
  await openTermReport();
  await pressByRole('radio', 'Last month');
  await saveTerm('Autumn');
  return services;
}

async function saveTerm(name: string) {
  await pressByRole('radio', 'Custom');
  await typeText('Term name (optional)', name);
  await pressButton('Show report');
}

test('a saved term is one tap away after a restart', async () => {
  await restartApp(await renderWithTerm());
  await openTermReport();

  await pressByRole('radio', 'Autumn');

  expect(screen.getByText('Autumn, 1 Dec 2026 – 31 Dec 2026 · All classes')).toBeOnTheScreen();
});

test('two terms cannot share a name', async () => {
  await renderWithTerm();

  await saveTerm(' autumn ');

  expect(screen.getByText('Another term has this name')).toBeOnTheScreen();
});

test('a renamed term replaces the old one', async () => {
  await renderWithTerm();

  await pressButton('Edit Autumn');
  await typeText('Term name', 'Winter');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: /Autumn|Winter/ })).toHaveTextContent('Winter');
});

test("the report follows a term that was edited on a student's page", async () => {
  await renderWithTerm();
  await screen.findByText('Ana Ruiz');
  await pressButton(/^Ana Ruiz/);
  await pressButton('Edit Autumn');
  await typeText('Term name', 'Winter');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByText(/^Winter, .* All classes$/)).toBeOnTheScreen();
});

test('deleting the chosen term returns to the default period', async () => {
  await renderWithTerm();

  await pressButton('Edit Autumn');
  await pressButton('Delete term');

  expect(screen.getByRole('radio', { name: 'Last 12 weeks' })).toBeChecked();
});

test('Undo restores a deleted term', async () => {
  await renderWithTerm();
  await pressButton('Edit Autumn');
  await pressButton('Delete term');

  await pressButton('Undo');

  expect(screen.getByRole('radio', { name: 'Autumn' })).toBeOnTheScreen();
});

test('the PDF names the term, the school and the teacher', async () => {
  const { reportExporter } = await renderWithTerm();
  await pressButton('School and teacher');
  await typeText('School (optional)', 'Hillside');
  await typeText('Teacher (optional)', 'Ms Berg');
  await pressButton('Save');

  await pressButton('Export PDF');

  expect(reportExporter.pdfFiles[0]?.html).toContain(
    'Autumn, 1 Dec 2026 – 31 Dec 2026 · 1 lesson · Hillside · Ms Berg',
  );
});
