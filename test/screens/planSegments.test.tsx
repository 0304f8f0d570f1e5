import { screen } from '@testing-library/react-native';
import { doublePressButton, pressButton, pressByRole, restartApp, typeText } from '../support/app';
import { openClassDetail } from '../support/classDetail';
import { enterSegment, getSegmentLabels, renderPlans } from '../support/plans';
import { createSegments } from '../support/seed';

const SEGMENTS = createSegments({ 'Warm-up': 8, Games: 20, Stretch: 5 });

describe('adding a segment', () => {
  test('it becomes the last one', async () => {
    await renderPlans(createSegments({ Games: 20 }));

    await enterSegment(' Cool-down ', '5');
    await pressButton('Add segment');

    expect(getSegmentLabels()).toEqual(['Games, 20 min', 'Cool-down, 5 min']);
  });

  test('the class shows the new total after a restart', async () => {
    const services = await renderPlans(SEGMENTS);

    await enterSegment('Relay', '7');
    await pressButton('Add segment');
    await restartApp(services);
    await openClassDetail();

    expect(screen.getByText('Lesson plan · 40 min')).toBeOnTheScreen();
  });

  test('a double tap adds one', async () => {
    await renderPlans([]);

    await enterSegment('Relay', '7');
    await doublePressButton('Add segment');

    expect(getSegmentLabels()).toEqual(['Relay, 7 min']);
  });

  test.each([
    ['', '5', "Segment name can't be blank"],
    ['a'.repeat(31), '5', 'Segment name can have up to 30 characters'],
    ['Relay', '61', 'Minutes must be a whole number from 1 to 60'],
  ])('"%s" with %s minutes is rejected with its cause', async (name, minutes, expectedMessage) => {
    await renderPlans([]);

    await enterSegment(name, minutes);
    await pressButton('Add segment');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a 13th is refused with the limit', async () => {
    const segments = Array.from({ length: 12 }, (_, index) => ({
      id: String(index),
      name: 'Station',
      minutes: 3,
    }));

    await renderPlans(segments);

    expect(screen.getByRole('button', { name: 'Add segment' })).toBeDisabled();
    expect(screen.getByText('A plan can have up to 12 segments.')).toBeOnTheScreen();
  });
});

describe('a segment', () => {
  test('keeps its index when edited', async () => {
    await renderPlans(SEGMENTS);

    await pressButton(/^Edit Games/);
    await typeText('Minutes', '25');
    await pressButton('Save');

    expect(getSegmentLabels()).toEqual(['Warm-up, 8 min', 'Games, 25 min', 'Stretch, 5 min']);
  });

  test('moves up', async () => {
    await renderPlans(SEGMENTS);

    await pressButton('Move Stretch up');

    expect(getSegmentLabels()).toEqual(['Warm-up, 8 min', 'Stretch, 5 min', 'Games, 20 min']);
  });

  test('moves down', async () => {
    await renderPlans(SEGMENTS);

    await pressButton('Move Warm-up down');

    expect(getSegmentLabels()).toEqual(['Games, 20 min', 'Warm-up, 8 min', 'Stretch, 5 min']);
  });

  test.each(['Move Warm-up up', 'Move Stretch down'])(
    'cannot leave the list with "%s"',
    async name => {
      await renderPlans(SEGMENTS);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  test('is deleted after a confirmation', async () => {
    await renderPlans(SEGMENTS);

    await pressButton('Delete Games');
    await pressButton('Delete segment');

    expect(getSegmentLabels()).toEqual(['Warm-up, 8 min', 'Stretch, 5 min']);
  });

  test('is marked as free of low-effort alerts only if its whole name is "Rest"', async () => {
    await renderPlans(createSegments({ REST: 3, Wrestling: 9 }));

    expect(getSegmentLabels()).toEqual(['REST, 3 min · No low-effort alerts', 'Wrestling, 9 min']);
  });
});

describe('intervals', () => {
  test('are one segment, by default 8 rounds of 30 s and 30 s', async () => {
    await renderPlans();

    await pressButton('Add intervals');
    await pressButton('Add intervals');

    expect(getSegmentLabels()).toEqual(['Intervals, 8 rounds of 30 s go, 30 s recover']);
  });

  test.each([
    ['Go seconds', '4', 'Go must be a whole number from 5 to 600'],
    ['Rounds', '31', 'Rounds must be a whole number from 1 to 30'],
    ['Recover seconds', '600', 'Up to 5 of these rounds fit in 60 minutes'],
  ])(
    'with %s of %s are rejected beside the field, which keeps its text',
    async (label, text, message) => {
      await renderPlans();
      await pressButton('Add intervals');
      await typeText(label, text);

      await pressButton('Add intervals');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    },
  );

  test('lose the error on Rounds once a shorter phase makes them fit', async () => {
    await renderPlans();
    await pressButton('Add intervals');
    await typeText('Go seconds', '600');
    await pressButton('Add intervals');

    await typeText('Go seconds', '20');

    expect(screen.queryByText(/fit in 60 minutes/)).not.toBeOnTheScreen();
  });
});

test('two tapped zones make a target of the range between them', async () => {
  await renderPlans();
  await enterSegment('Relay', '7');

  await pressByRole('checkbox', 'Aim for zone 2, Easy');
  await pressByRole('checkbox', 'Aim for zone 4, Push');
  await pressButton('Add segment');

  expect(getSegmentLabels()).toEqual(['Relay, 7 min, aim for Easy or Steady or Push']);
});
