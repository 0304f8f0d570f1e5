import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  renderLiveBoard,
  restartApp,
} from '../support/app';
import { setDisplayConnected } from '../support/projector';
import { openTeacherControls, renderWallBoard } from '../support/wallBoard';

const OFFER_TITLE = 'Use this display for the wall board?';

async function renderOffer() {
  const services = await renderApp();
  await setDisplayConnected(services, true);
  return services;
}

test('a display mirrors until the offer is answered', async () => {
  const { externalDisplay } = await renderOffer();

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  expect(externalDisplay.getStatus()).toBe('mirroring');
});

test.each([
  ['Show wall board', 'projecting'],
  ['Keep mirroring', 'mirroring'],
])('"%s" is remembered across a restart', async (answer, expectedStatus) => {
  const services = await renderOffer();
  await pressButton(answer);

  await restartApp(services);

  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  expect(services.externalDisplay.getStatus()).toBe(expectedStatus);
});

test('unplugging closes the offer', async () => {
  const services = await renderOffer();

  await setDisplayConnected(services, false);

  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

test('the offer waits until the teacher leaves the mirrored wall board', async () => {
  await setDisplayConnected(await renderWallBoard(), true);
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();

  await openTeacherControls();
  await pressButton('Show teacher board');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('the offer follows Resume', async () => {
  const services = await renderLiveBoard();
  await setDisplayConnected(services, true);
  await restartApp(services);

  await pressButton('Resume');

  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

test('the setting returns to mirroring', async () => {
  const { externalDisplay } = await renderOffer();
  await pressButton('Show wall board');

  await openTab('Settings');
  await pressByRole('switch', 'Wall board on the projector');

  expect(externalDisplay.getStatus()).toBe('mirroring');
});
