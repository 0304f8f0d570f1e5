import { screen } from '@testing-library/react-native';
import { PHONE_SIZE, pressButton, restartApp, setWindowSize } from '../support/app';
import { ANA, createSegments, LEO } from '../support/seed';
import { renderSummary } from '../support/summary';

const UNMEASURED_STUDENT = { displayName: 'Zoe Adams' };

async function deleteSession() {
  await pressButton('Delete lesson');
  await pressButton('Delete lesson');
}

describe('results', () => {
  test('acceptance 6: 120 s observed in zone 3 is 2.0 MVPA minutes', async () => {
    await renderSummary();

    expect(screen.getByRole('button', { name: /^Leo Park/ })).toHaveAccessibleName(
      'Leo Park, 2.0 MVPA minutes, Rest 0.0, Easy 0.0, Steady 2.0, Push 0.0, Max 0.0, Observed',
    );
  });

  test('a phone shows the same minutes', async () => {
    await renderSummary();

    setWindowSize(PHONE_SIZE);

    expect(screen.getByRole('button', { name: /^Leo Park/ })).toHaveTextContent(
      ['Leo Park', 'Observed', '0.0', '0.0', '2.0', '0.0', '0.0', '2.0'].join(''),
    );
  });

  test('the class totals combine straps and observation', async () => {
    await renderSummary();

    expect(screen.getByLabelText(/^Whole class/)).toHaveAccessibleName(
      'Whole class, 4.0 MVPA minutes, Rest 0.0, Easy 0.0, Steady 2.0, Push 2.0, Max 0.0',
    );
  });

  test('a fully measured lesson gets a verdict', async () => {
    await renderSummary();

    expect(screen.getByText('50% guideline reached')).toBeOnTheScreen();
  });

  test('a lesson with one of three students measured has not enough data', async () => {
    await renderSummary({ students: [LEO, UNMEASURED_STUDENT, UNMEASURED_STUDENT] });

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('each segment shows its MVPA share', async () => {
    const restingAna = { ...ANA, strap: { id: 'strap', bpm: 80 } };

    await renderSummary({
      students: [restingAna, LEO],
      segments: createSegments({ 'Warm-up': 1, Relay: 5 }),
    });

    expect(screen.getByText(/Relay · 50%$/)).toBeOnTheScreen();
  });

  test('Done returns to the classes', async () => {
    await renderSummary();

    await pressButton('Done');

    expect(screen.getByText('Last lesson 8 Jan')).toBeOnTheScreen();
  });
});

describe("a student's row", () => {
  test('opens the heart-rate curve', async () => {
    await renderSummary();

    await pressButton(/^Ana Ruiz/);

    expect(screen.getByRole('img', { name: /^Heart rate from 150 to 150 bpm/ })).toBeOnTheScreen();
  });

  test('opens the observations of a student without a strap', async () => {
    await renderSummary();

    await pressButton(/^Leo Park/);

    expect(screen.getByRole('img', { name: /1 observation/ })).toBeOnTheScreen();
  });

  test('says so when nothing was recorded', async () => {
    await renderSummary({ students: [LEO, UNMEASURED_STUDENT] });

    await pressButton(/^Zoe Adams/);

    expect(screen.getByText('No effort was recorded in this lesson')).toBeOnTheScreen();
  });
});

describe('Delete lesson', () => {
  test('closes the summary and removes the lesson', async () => {
    await renderSummary();

    await deleteSession();

    expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
  });

  test('Cancel keeps the lesson', async () => {
    const services = await renderSummary();

    await pressButton('Delete lesson');
    await pressButton('Cancel');
    await restartApp(services);

    expect(screen.getByText('Last lesson 8 Jan')).toBeOnTheScreen();
  });
});
