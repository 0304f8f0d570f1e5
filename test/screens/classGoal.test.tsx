import { screen } from '@testing-library/react-native';
import { pressButton, restartApp, typeText } from '../support/app';
import { createStudentSeeds, openClassDetail, renderClassDetail } from '../support/classDetail';
import { createSegments } from '../support/seed';

describe('the goal', () => {
  async function enterGoal(text: string) {
    await pressButton('Edit goal');
    await typeText('Goal in minutes', text);
    await pressButton('Save');
  }

  test('one tap sets it to students × planned minutes ÷ 2', async () => {
    await renderClassDetail({
      students: createStudentSeeds(3),
      segments: createSegments({ Games: 50 }),
      mvpaGoalMinutes: 30,
    });

    await pressButton('Fit it to the class');

    expect(screen.getByText('75 min')).toBeOnTheScreen();
  });

  test('assumes 40 minutes without a plan', async () => {
    await renderClassDetail({ students: createStudentSeeds(3) });

    expect(screen.getByText('60 min')).toBeOnTheScreen();
  });

  test('can exceed 600 while it follows the roster', async () => {
    await renderClassDetail({
      students: createStudentSeeds(11),
      segments: createSegments({ Run: 60, Swim: 60 }),
    });

    expect(screen.getByText('660 min')).toBeOnTheScreen();
  });

  test('follows the minutes per student', async () => {
    await renderClassDetail();
    await pressButton('Edit goal');

    await typeText('Minutes per student', '25');
    await pressButton('Save');

    expect(screen.getByText('50 min')).toBeOnTheScreen();
  });

  test('a typed goal is kept after a restart', async () => {
    const services = await renderClassDetail();

    await enterGoal(' 250 ');
    await restartApp(services);
    await openClassDetail();

    expect(screen.getByText('250 min')).toBeOnTheScreen();
  });

  test.each(['0', '601', '12.5'])('"%s" is rejected with the range', async text => {
    await renderClassDetail();

    await enterGoal(text);

    expect(screen.getByText('The goal must be a whole number from 1 to 600')).toBeOnTheScreen();
  });
});
