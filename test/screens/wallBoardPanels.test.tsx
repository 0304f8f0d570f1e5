import { screen } from '@testing-library/react-native';
import type { Segment } from '../../src/domain/plans/plan';
import type { FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, pressButton, renderLiveBoard } from '../support/app';
import { createSegments, STRAP_ID } from '../support/seed';
import { openTeacherControls, READING_DELAY_SECONDS, renderWallBoard } from '../support/wallBoard';

const ROUNDS: Segment = {
  id: 'rounds',
  name: 'Rounds',
  intervals: { goSeconds: 10, recoverSeconds: 5, roundCount: 4 },
  target: { minZone: 3, maxZone: 4 },
};
const reducedMotionSpy = jest.spyOn(
  jest.requireMock('react-native-reanimated'),
  'useReducedMotion',
);

beforeEach(() => reducedMotionSpy.mockReturnValue(false));

describe("the segment's panel", () => {
  test('names the target zones', async () => {
    await renderWallBoard({ segments: [ROUNDS] });

    expect(screen.getByText('Aim for Steady to Push')).toBeOnTheScreen();
  });

  test('changes from Go to Recover', async () => {
    await renderWallBoard({ segments: [ROUNDS] });
    expect(screen.getByText('Go')).toBeOnTheScreen();

    await advanceSeconds(10);

    expect(screen.getByText('Recover')).toBeOnTheScreen();
  });
});

describe('confetti', () => {
  test('falls when the class reaches its goal', async () => {
    await renderWallBoard({ mvpaGoalMinutes: 1 });

    await advanceSeconds(61);

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('does not fall with Reduce Motion', async () => {
    reducedMotionSpy.mockReturnValue(true);
    await renderWallBoard({ mvpaGoalMinutes: 1 });

    await advanceSeconds(61);

    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });

  test('does not fall on a board that opens after the goal', async () => {
    await renderLiveBoard({ mvpaGoalMinutes: 1 });
    await advanceSeconds(61);

    await pressButton('Wall board');

    expect(screen.queryByTestId('confetti')).not.toBeOnTheScreen();
  });
});

describe('the teacher controls', () => {
  test('close after 20 s without a touch', async () => {
    await renderWallBoard();
    await openTeacherControls();
    await advanceSeconds(19);
    expect(screen.getByText('Teacher controls')).toBeOnTheScreen();

    await advanceSeconds(1);

    expect(screen.queryByText('Teacher controls')).not.toBeOnTheScreen();
  });

  test('count the unrated students', async () => {
    await renderWallBoard();
    await advanceSeconds(READING_DELAY_SECONDS);

    await openTeacherControls();

    expect(screen.getByText('Rate the 1 student with no zone.')).toBeOnTheScreen();
  });

  test.each([
    ['nothing', () => undefined, 0],
    ['an alert', ({ heartRateSource }: FakeServices) => heartRateSource.stopStream(STRAP_ID), 1],
    ['a failed save', ({ storage }: FakeServices) => (storage.failsWrites = true), 1],
  ])(
    'mark "Show teacher board" only when something waits: %s',
    async (_, causeNotice, expectedCount) => {
      const services = await renderWallBoard();
      await advanceSeconds(READING_DELAY_SECONDS);
      causeNotice(services);
      await advanceSeconds(32);

      await openTeacherControls();

      expect(screen.queryAllByLabelText('Something is waiting')).toHaveLength(expectedCount);
    },
  );

  test.each([
    [['Pause timer'], 'Paused'],
    [['+1 minute'], '02:00'],
    [['Skip', 'Previous segment'], 'Go'],
    [['Skip', 'Skip', 'Undo skip', 'Undo skip'], 'Rounds'],
  ])('%j shows "%s"', async (labels, expectedText) => {
    await renderWallBoard({ segments: [ROUNDS, ...createSegments({ Relay: 10 })] });
    await openTeacherControls();

    for (const label of labels) {
      await pressButton(label);
    }

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
