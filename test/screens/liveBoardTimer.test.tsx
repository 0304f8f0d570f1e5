import { screen } from '@testing-library/react-native';
import type { Segment } from '../../src/domain/plans/plan';
import {
  advanceSeconds,
  fastForwardSeconds,
  PHONE_SIZE,
  pressButton,
  renderLiveBoard,
  setWindowSize,
  TABLET_SIZE,
} from '../support/app';
import { createSegments } from '../support/seed';

const segments = createSegments({ 'Warm-up': 5, Relay: 10, Games: 15 });

const CIRCUITS: Segment = {
  id: 'circuits',
  name: 'Circuits',
  target: { minZone: 4, maxZone: 4 },
  intervals: { goSeconds: 30, recoverSeconds: 30, roundCount: 8 },
};

async function chooseTimerOption(name: string) {
  await pressButton('Timer options');
  await pressButton(name);
}

describe("the countdown's menu", () => {
  test('"Pause timer" stops the countdown, while measuring continues', async () => {
    await renderLiveBoard({ segments });

    await chooseTimerOption('Pause timer');
    await advanceSeconds(65);

    expect(screen.getByLabelText('Timer options')).toHaveTextContent('05:00Paused');
    expect(screen.getByText('1 / 30 min')).toBeOnTheScreen();
  });

  test('"Resume timer" continues from the paused time', async () => {
    await renderLiveBoard({ segments });
    await chooseTimerOption('Pause timer');
    await fastForwardSeconds(65);

    await chooseTimerOption('Resume timer');
    await advanceSeconds(3);

    expect(screen.getByText('04:57')).toBeOnTheScreen();
  });

  test('"+1 minute" lengthens the countdown', async () => {
    await renderLiveBoard({ segments });

    await chooseTimerOption('+1 minute');

    expect(screen.getByText('06:00')).toBeOnTheScreen();
  });

  test('"Previous segment" in extra time starts the last segment again', async () => {
    await renderLiveBoard({ segments });
    await fastForwardSeconds(31 * 60);

    await chooseTimerOption('Previous segment');

    expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test('"Undo skip" works after the toast has gone', async () => {
    await renderLiveBoard({ segments });
    await pressButton('Skip');
    await advanceSeconds(10);

    await chooseTimerOption('Undo skip');

    expect(screen.getByText('04:50')).toBeOnTheScreen();
  });
});

test('"Undo" goes back through every skip', async () => {
  await renderLiveBoard({ segments });

  for (const name of ['Skip', 'Skip', 'Skip', 'Undo', 'Undo', 'Undo']) {
    await pressButton(name);
  }

  expect(screen.getByRole('heading', { name: 'Warm-up' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

describe.each([
  ['tablet', TABLET_SIZE],
  ['phone', PHONE_SIZE],
])('on a %s, the header', (_device, size) => {
  beforeEach(() => setWindowSize(size));

  test('shows the round and the phase of an interval segment', async () => {
    await renderLiveBoard({ segments: [CIRCUITS] });

    await fastForwardSeconds(157);

    expect(screen.getByText(/Round 3 of 8/)).toBeOnTheScreen();
    expect(screen.getByText('Recover 0:23')).toBeOnTheScreen();
  });

  test('shows the target zone, besides its rating button', async () => {
    await renderLiveBoard({ segments: [CIRCUITS] });

    expect(screen.getAllByText('Push')).toHaveLength(2);
  });
});
