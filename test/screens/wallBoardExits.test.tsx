import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import { fastForwardSeconds, pressButton, restartApp } from '../support/app';
import { createSegments } from '../support/seed';
import { recordTextRenders } from '../support/textRenders';
import { failWallBoardRender, openTeacherControls, renderWallBoard } from '../support/wallBoard';

const WARNING = 'Names and heart rates will appear.';

async function endFromPanel(confirmLabel = 'End lesson') {
  await openTeacherControls();
  await pressButton('End lesson');
  await pressButton(confirmLabel);
}

async function endAfterKill(services: FakeServices) {
  await restartApp(services, 60);
  await pressButton('End lesson');
}

async function endAtTimeLimit() {
  await fastForwardSeconds(8 * 3600 + 1);
  await pressButton('End lesson');
}

async function retryAfterRenderError() {
  await failWallBoardRender();
  await pressButton('Try again');
}

test.each([
  ['End lesson in the panel', () => endFromPanel()],
  ['Discard in the panel', () => endFromPanel('Discard this lesson')],
  ['End lesson after a kill', endAfterKill],
  ['End lesson at the time limit', endAtTimeLimit],
  ['Try again after a render error', retryAfterRenderError],
])('%s warns before any name is rendered', async (_, leaveWallBoard) => {
  const services = await renderWallBoard({
    name: "Leo's group",
    segments: createSegments({ "Ana's warm-up": 5 }),
  });

  const texts = await recordTextRenders(() => leaveWallBoard(services));

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(texts.join()).not.toMatch(/Ana|Leo/);
});

test('"Show summary" opens the summary', async () => {
  await renderWallBoard();
  await endFromPanel();

  await pressButton('Show summary');

  expect(screen.getByText('7B lesson summary')).toBeOnTheScreen();
});

test('a lesson that returned to the teacher board ends without a warning', async () => {
  const services = await renderWallBoard();
  await openTeacherControls();
  await pressButton('Show teacher board');

  await endAfterKill(services);

  expect(screen.getByText('7B lesson summary')).toBeOnTheScreen();
});
