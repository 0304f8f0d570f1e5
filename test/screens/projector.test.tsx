import { advanceSeconds, fastForwardSeconds, pressButton, pressByRole } from '../support/app';
import { renderBothBoards, renderBothRoots } from '../support/projector';
import { ANA, LEO } from '../support/seed';
import { confirmEnd } from '../support/summary';
import { failWallBoardRender } from '../support/wallBoard';

async function endSession() {
  await pressButton('End lesson');
  await confirmEnd();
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

test('the time limit can interrupt a lesson while the options are open', async () => {
  const { tablet } = await renderBothBoards();
  await pressButton('Projecting');

  await fastForwardSeconds(8 * 3600);

  expect(tablet.getByText('The 7B lesson was interrupted')).toBeOnTheScreen();
});

test('a student who is shown again keeps her typed initials', async () => {
  const { projector } = await renderBothBoards({ students: [{ ...ANA, initials: 'XY' }] });
  await pressButton('Projecting');

  await pressByRole('checkbox', 'Ana Ruiz, Shown as XY');
  await pressByRole('checkbox', 'Ana Ruiz, Hidden');

  expect(projector.getByText('XY')).toBeOnTheScreen();
});

describe('after a lesson', () => {
  test('the total follows a correction on the summary', async () => {
    const { projector } = await renderBothBoards();
    await pressButton('Rate all: zone 3, Steady');
    await advanceSeconds(62);
    await endSession();
    expect(projector.getByText('2')).toBeOnTheScreen();

    await pressButton(/^Leo Park/);
    await pressByRole('radio', 'Absent');

    expect(projector.getByText('1')).toBeOnTheScreen();
  });

  test('an unmeasured class is not shown 0 minutes', async () => {
    const { projector } = await renderBothBoards({ students: [LEO] });

    await endSession();

    expect(projector.getByText('Rallybeat')).toBeOnTheScreen();
  });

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
    await failWallBoardRender();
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
