import { screen, userEvent } from '@testing-library/react-native';
import { advanceSeconds, pressButton, renderLiveBoard, restartApp } from '../support/app';
import { getTile } from '../support/liveBoard';
import { renderPulseCheck, typeDigits } from '../support/pulseCheck';
import { LEO } from '../support/seed';

describe('a bpm typed instead of a count', () => {
  test('is rejected, and leaves the next student blank', async () => {
    await renderPulseCheck();

    await typeDigits('140');

    expect(screen.getByRole('radio', { name: 'Leo Park, Check count' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Mia Chen, not entered' })).toBeOnTheScreen();
  });

  test('highlights Next after its first two digits', async () => {
    await renderPulseCheck();

    await typeDigits('14');

    expect(screen.getByLabelText('Next student after Leo Park')).toHaveStyle({
      backgroundColor: '#FFD700',
    });
  });
});

describe('"Too low?"', () => {
  test('shows on the selected row after two digits', async () => {
    await renderPulseCheck();

    await typeDigits('12');

    expect(screen.getByRole('radio', { name: 'Leo Park, 48 bpm · Too low?' })).toBeChecked();
  });

  test('shows on the selected row once a single digit has stayed for a second', async () => {
    await renderPulseCheck();

    await typeDigits('3');
    await advanceSeconds(1);

    expect(screen.getByRole('radio', { name: 'Leo Park, 12 bpm · Too low?' })).toBeChecked();
  });
});

describe('unsaved entries', () => {
  const BANNER_TITLE = 'Pulse Check not saved yet';

  test('survive a kill, and the resumed board leads back to them', async () => {
    const services = await renderPulseCheck();
    await typeDigits('30');

    await restartApp(services);
    await pressButton('Resume');
    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: 'Leo Park, 120 bpm · Steady' })).toBeOnTheScreen();
  });

  test('are not offered after Save', async () => {
    await renderPulseCheck();
    await typeDigits('30');

    await pressButton('Save');

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });

  test('are not offered after Discard', async () => {
    await renderPulseCheck();
    await typeDigits('30');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
  });
});

test('"Undo" after a class rating restores the Pulse Check that it replaced', async () => {
  await renderPulseCheck();
  await typeDigits('30');
  await pressButton('Save');
  await advanceSeconds(10);
  await pressButton('Rate all: zone 1, Rest');

  await pressButton('Undo');

  expect(getTile('Leo Park')).toHaveAccessibleName('Leo Park, 120 bpm, Steady, 4:50 left');
});

describe('"Undo" of an absence during a Pulse Check', () => {
  async function undoAbsenceAfterEntry() {
    await renderLiveBoard({ students: [LEO, { displayName: 'Mia Chen' }] });
    await pressButton(/^Leo Park,/);
    await userEvent.press(screen.getByRole('radio', { name: 'Absent' }));
    await pressButton('Pulse Check');
    await typeDigits('30');
    await pressButton('Undo');
  }

  test("adds the student's row", async () => {
    await undoAbsenceAfterEntry();

    expect(screen.getByRole('radio', { name: 'Leo Park, not entered' })).toBeOnTheScreen();
  });

  test('keeps each entry with its student', async () => {
    await undoAbsenceAfterEntry();

    expect(screen.getByRole('radio', { name: 'Mia Chen, 120 bpm · Steady' })).toBeOnTheScreen();
  });
});
