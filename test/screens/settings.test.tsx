import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { openTab, pressButton, pressByRole, renderApp, restartApp, typeText } from '../support/app';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp();
  await openTab('Settings');
});

describe('choices', () => {
  test.each(['220 − age', '4', 'Dark'])('"%s" is still selected after a restart', async name => {
    await pressByRole('radio', name);

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test('the example max HR follows the formula', async () => {
    await pressByRole('radio', '220 − age');

    expect(screen.getByText('208 bpm at age 12')).toBeOnTheScreen();
  });

  test('the dark theme applies at once', async () => {
    await pressByRole('radio', 'Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#FFFFFF' });
  });
});

describe('the default max HR', () => {
  async function saveDefaultMaxHr(text: string) {
    await pressButton(/^Default max HR/);
    await typeText('Max HR in bpm', text);
    await pressButton('Save');
  }

  test.each([
    ['140', '140 bpm'],
    [' 230 ', '230 bpm'],
    ['１９０', '190 bpm'],
  ])('accepts "%s"', async (text, expectedText) => {
    await saveDefaultMaxHr(text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each(['139', '231', '190.5', ''])('rejects "%s" beside the field', async text => {
    await saveDefaultMaxHr(text);

    expect(screen.getByText('Max HR must be a whole number from 140 to 230')).toBeOnTheScreen();
  });
});

describe('the thresholds', () => {
  beforeEach(() => pressButton(/^Zone thresholds/));

  test('update the bpm example as they are typed', async () => {
    await typeText('Zone 5 (%)', '90');

    expect(screen.getByText('140–179')).toBeOnTheScreen();
    expect(screen.getByText('180+')).toBeOnTheScreen();
  });

  test('are kept after a restart', async () => {
    await typeText('Zone 2 (%)', '45');
    await pressButton('Save');

    await restartApp(services);
    await openTab('Settings');

    expect(screen.getByText('45 / 60 / 70 / 85% of max HR')).toBeOnTheScreen();
  });

  test.each(['0', '100', '', '55.5'])('reject "%s" beside the field', async text => {
    await typeText('Zone 2 (%)', text);

    await pressButton('Save');

    expect(screen.getByText('The threshold must be a whole number from 1 to 99')).toBeOnTheScreen();
  });

  test('must increase strictly', async () => {
    await typeText('Zone 2 (%)', '60');

    await pressButton('Save');

    expect(screen.getByText('Must be above 60%')).toBeOnTheScreen();
  });

  test('clear an order error when the neighbouring field is corrected', async () => {
    await typeText('Zone 2 (%)', '60');
    await pressButton('Save');

    await typeText('Zone 2 (%)', '55');

    expect(screen.queryByText(/^Must be above/)).not.toBeOnTheScreen();
  });

  test('return to the defaults in one tap', async () => {
    await typeText('Zone 3 (%)', '64');

    await pressButton('Use the defaults');

    expect(screen.getByLabelText('Zone 3 (%)')).toHaveDisplayValue('60');
  });
});

describe('About', () => {
  test('states that the app is not a medical device', () => {
    expect(screen.getByText(/It is not a medical device/)).toBeOnTheScreen();
  });

  test('shows the version', () => {
    expect(screen.getByText(/^\d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  test.each([
    ['Privacy policy', 'Where it stays'],
    ['Terms of use', 'Renewal and cancellation'],
  ])('opens %s', async (title, expectedHeading) => {
    await pressButton(title);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});
