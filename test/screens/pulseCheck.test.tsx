import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  flushUpdates,
  pressButton,
  pressByRole,
  renderLiveBoard,
} from '../support/app';
import { renderPulseCheck, typeDigits } from '../support/pulseCheck';
import { ANA, LEO } from '../support/seed';
import { recordTextRenders } from '../support/textRenders';

const REJECTION_MESSAGE = 'Check count (max 60 in 15 s)';

/** The samples of the running session that have reached storage. */
async function readStoredSamples({ storage }: FakeServices) {
  const { repository } = await loadAppStores(createFakeServices(storage));
  const { samples } = await repository.readRecording((await repository.readRunningRef())!);
  return Object.values(samples).flat();
}

function getSelectedRow() {
  return screen.getByRole('radio', { checked: true });
}

async function markLeoAbsent() {
  await pressButton(/^Leo Park/);
  await pressByRole('radio', 'Absent');
}

describe('entering', () => {
  test('a row shows its bpm and zone from the first digit', async () => {
    await renderPulseCheck();

    await typeDigits('3');

    expect(getSelectedRow()).toHaveAccessibleName('Leo Park, 12 bpm · Rest');
  });

  test('the second digit moves to the next student', async () => {
    await renderPulseCheck();

    await typeDigits('30');

    expect(getSelectedRow()).toHaveAccessibleName('Mia Chen, not entered');
  });

  test("a count's zone follows the student's max HR", async () => {
    await renderPulseCheck({ students: [{ ...LEO, maxHrOverride: 140 }] });

    await typeDigits('30');

    expect(getSelectedRow()).toHaveAccessibleName('Leo Park, 120 bpm · Max');
  });

  test('tapping a row directs the keypad to that student', async () => {
    await renderPulseCheck();

    await pressByRole('radio', /^Mia Chen/);
    await typeDigits('40');

    expect(screen.getByLabelText('Mia Chen, 160 bpm · Push')).toBeOnTheScreen();
  });

  test('a key press does not render the other rows', async () => {
    await renderPulseCheck();

    const texts = await recordTextRenders(() => typeDigits('3'));

    expect(texts).toContain('Leo Park');
    expect(texts).not.toContain('Mia Chen');
  });

  test('an absent student has no row', async () => {
    await renderLiveBoard();
    await markLeoAbsent();

    await pressButton('Pulse Check');

    expect(screen.getByRole('radio')).toHaveAccessibleName('Ana Ruiz, not entered');
  });

  test('explains an empty list when every student is absent', async () => {
    await renderLiveBoard({ students: [LEO] });
    await markLeoAbsent();

    await pressButton('Pulse Check');

    expect(screen.getByText('Everyone is absent or sitting out')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('acceptance 7: a count of 30 stores a 120 bpm sample', async () => {
    const services = await renderPulseCheck();

    await typeDigits('30');
    await pressButton('Save');

    expect(await readStoredSamples(services)).toEqual([
      { t: 0, source: 'pulseCheck', zone: 3, bpm: 120 },
    ]);
  });

  test("acceptance 7: the student's tile shows the saved bpm", async () => {
    await renderPulseCheck();

    await typeDigits('30');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Leo Park, 120 bpm, Steady/ })).toBeOnTheScreen();
  });

  test('a signalled zone stores no bpm', async () => {
    const services = await renderPulseCheck();

    await pressButton('Signalled by Leo Park: zone 4, Push');
    await pressButton('Save');

    expect(await readStoredSamples(services)).toEqual([{ t: 0, source: 'pulseCheck', zone: 4 }]);
  });

  test('the hold starts at Save, not when the count is typed', async () => {
    const services = await renderPulseCheck();
    await typeDigits('30');

    await advanceSeconds(20);
    await pressButton('Save');

    expect(await readStoredSamples(services)).toMatchObject([{ t: 20_000 }]);
  });

  test('a count replaces the reading of a live strap', async () => {
    await renderPulseCheck({ students: [ANA] });
    await advanceSeconds(1);

    await typeDigits('30');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Ana Ruiz, 120 bpm/ })).toBeOnTheScreen();
  });

  test('a double tap records once', async () => {
    const services = await renderPulseCheck();
    await typeDigits('30');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    // One `act`, so that the screen does not close between the presses.
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(await readStoredSamples(services)).toHaveLength(1);
  });

  test('Save is disabled while every row is blank', async () => {
    await renderPulseCheck();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a count above 60', () => {
  test('acceptance 7: a count of 70 shows the rejection message', async () => {
    await renderPulseCheck();

    await typeDigits('70');

    expect(screen.getByText(REJECTION_MESSAGE)).toBeOnTheScreen();
  });

  test('blocks Save from another row', async () => {
    const services = await renderPulseCheck();
    await typeDigits('70');
    await pressButton(/^Next student/);
    await typeDigits('30');

    await pressButton('Save');

    expect(await readStoredSamples(services)).toEqual([]);
  });

  test('is selected again by Save', async () => {
    await renderPulseCheck();
    await typeDigits('70');
    await pressButton(/^Next student/);

    await pressButton('Save');

    expect(getSelectedRow()).toHaveAccessibleName('Leo Park, Check count');
  });

  test('keeps the other entries until it is corrected', async () => {
    const services = await renderPulseCheck();
    await typeDigits('30');
    await typeDigits('70');

    await pressButton('Delete for Mia Chen');
    await typeDigits('40');
    await pressButton('Save');

    expect(await readStoredSamples(services)).toMatchObject([{ bpm: 120 }, { bpm: 160 }]);
  });
});

describe('leaving', () => {
  test('Back returns to the board at once without entries', async () => {
    await renderPulseCheck();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  });

  test('"Keep editing" after Back keeps the entries', async () => {
    await renderPulseCheck();
    await typeDigits('30');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByText('120 bpm · Steady')).toBeOnTheScreen();
  });

  test('"Discard" after Back stores nothing', async () => {
    const services = await renderPulseCheck();
    await typeDigits('30');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await readStoredSamples(services)).toEqual([]);
  });
});

test('a count of 3 is marked as too low', async () => {
  await renderPulseCheck();

  await typeDigits('3');
  await pressButton(/^Next student/);

  expect(screen.getByRole('radio', { name: 'Leo Park, 12 bpm · Too low?' })).toBeOnTheScreen();
});
