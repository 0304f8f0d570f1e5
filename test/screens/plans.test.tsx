import { screen } from '@testing-library/react-native';
import type { Segment } from '../../src/domain/plans/plan';
import { createFakeServices } from '../fakes/createFakeServices';
import { doublePressButton, pressButton, renderApp, restartApp, typeText } from '../support/app';
import { openClassDetail } from '../support/classDetail';
import { createSegments, seedClass } from '../support/seed';

const SEGMENTS = createSegments({ 'Warm-up': 8, Games: 20, Stretch: 5 });

/** Opens the plan of 7B. A second class, 8A, has `otherSegments`. */
async function renderPlans(segments: Segment[], otherSegments: Segment[] = []) {
  const services = createFakeServices();
  await seedClass(services, { segments, students: [] });
  await seedClass(services, { name: '8A', segments: otherSegments, students: [] });
  await renderApp(services);
  await openClassDetail();
  await pressButton('Edit lesson plan');
  return services;
}

async function enterSegment(name: string, minutes: string) {
  await pressButton('Add segment');
  await typeText('Segment name', name);
  await typeText('Minutes', minutes);
}

function getSegmentLabels() {
  return screen
    .getAllByRole('button', { name: /^Edit / })
    .map(row => row.props.accessibilityLabel.replace('Edit ', ''));
}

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
    expect(screen.getByText('Full: 12 segments is the most')).toBeOnTheScreen();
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

describe('copying from another class', () => {
  const OTHER_SEGMENTS = createSegments({ Circuit: 30 });

  async function selectOtherPlan() {
    await pressButton('Copy from a class');
    await pressButton('8A plan · 1 segment, 30 min');
  }

  test('is not offered when no other class has a plan', async () => {
    await renderPlans(SEGMENTS);

    expect(screen.queryByText('Copy from a class')).not.toBeOnTheScreen();
  });

  test('fills an empty plan at once', async () => {
    await renderPlans([], OTHER_SEGMENTS);

    await selectOtherPlan();

    expect(getSegmentLabels()).toEqual(['Circuit, 30 min']);
  });

  test('replaces a plan after a confirmation', async () => {
    await renderPlans(SEGMENTS, OTHER_SEGMENTS);

    await selectOtherPlan();
    await pressButton('Replace plan');

    expect(getSegmentLabels()).toEqual(['Circuit, 30 min']);
  });

  test('keeps the plan when the confirmation is cancelled', async () => {
    await renderPlans(SEGMENTS, OTHER_SEGMENTS);

    await selectOtherPlan();
    await pressButton('Cancel');

    expect(getSegmentLabels()).toEqual(['Warm-up, 8 min', 'Games, 20 min', 'Stretch, 5 min']);
  });
});
