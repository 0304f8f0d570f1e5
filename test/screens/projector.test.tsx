import * as ZoneDonutModule from '../../src/components/session/WallBoard/ZoneDonut';
import { advanceSeconds, pressButton, pressByRole } from '../support/app';
import { renderBothBoards, renderBothRoots } from '../support/projector';

async function endSession() {
  await pressButton('End lesson');
  await pressButton('End lesson');
}

test('"Start on wall board" leaves the teacher board on the tablet', async () => {
  const { tablet } = await renderBothRoots();

  await pressButton('More for 7B');
  await pressButton('Start on wall board');

  expect(tablet.getByText('Ana Ruiz')).toBeOnTheScreen();
});

test('"Projecting" can hide one student from the wall', async () => {
  const { projector } = await renderBothBoards();

  await pressButton('Projecting');
  await pressByRole('checkbox', 'Ana Ruiz, Shown as AR');

  expect(projector.queryByText('AR')).not.toBeOnTheScreen();
  expect(projector.getByText('LP')).toBeOnTheScreen();
});

describe('after a lesson', () => {
  test('the logo replaces the total after 3 minutes', async () => {
    const { projector } = await renderBothBoards();
    await endSession();
    expect(projector.getByText('Lesson finished')).toBeOnTheScreen();

    await advanceSeconds(180);

    expect(projector.getByText('Rallybeat')).toBeOnTheScreen();
  });

  test('a discarded lesson has no total', async () => {
    const { projector } = await renderBothBoards();

    await pressButton('End lesson');
    await pressButton('Discard this lesson');

    expect(projector.getByText('Rallybeat')).toBeOnTheScreen();
  });
});

describe('a render error on the projector', () => {
  async function renderWithError() {
    const roots = await renderBothBoards();
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const donutSpy = jest.spyOn(ZoneDonutModule, 'ZoneDonut').mockImplementation(() => {
      throw new Error('ZoneDonut failed');
    });
    await advanceSeconds(1);
    donutSpy.mockRestore();
    consoleSpy.mockRestore();
    return roots;
  }

  test('shows the logo there, and leaves the tablet on the live board', async () => {
    const { projector, tablet } = await renderWithError();

    expect(projector.getByText('Rallybeat')).toBeOnTheScreen();
    expect(tablet.getByText('Ana Ruiz')).toBeOnTheScreen();
  });

  test('is retried after 5 s', async () => {
    const { projector } = await renderWithError();

    await advanceSeconds(5);

    expect(projector.getByLabelText('AR, Push')).toBeOnTheScreen();
  });
});
