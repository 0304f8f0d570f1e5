import { screen } from '@testing-library/react-native';
import {
  advanceSeconds,
  fastForwardSeconds,
  pressButton,
  renderLiveBoard,
  restartApp,
} from '../support/app';
import { createSegments } from '../support/seed';
import { confirmEnd } from '../support/summary';

/** Ana streams in zone 4 from 1 s. The last save before the kill is at 120 s. */
async function killDuringSession(downtimeSeconds: number) {
  const services = await renderLiveBoard({ segments: createSegments({ Relay: 5, Games: 15 }) });
  await advanceSeconds(125);
  await restartApp(services, downtimeSeconds);
  return services;
}

test('Resume continues the plan on the wall clock', async () => {
  await killDuringSession(300);

  await pressButton('Resume');

  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
  expect(screen.getByText('12:55')).toBeOnTheScreen();
});

test('Resume keeps the saved time, and counts the gap as lost', async () => {
  await killDuringSession(300);

  await pressButton('Resume');

  expect(screen.getByText('2 / 30 min')).toBeOnTheScreen();
});

test('straps are read again after Resume', async () => {
  await killDuringSession(300);

  await pressButton('Resume');
  await advanceSeconds(2);

  expect(screen.getByLabelText('Ana Ruiz, 150 bpm, Push, Live')).toBeOnTheScreen();
});

test('End uses the last saved time', async () => {
  await killDuringSession(300);

  await confirmEnd();

  expect(screen.getByText(/10:05–10:07/)).toBeOnTheScreen();
});

test('a lesson that ran for hours before the kill can end at its planned time', async () => {
  const services = await renderLiveBoard({ segments: createSegments({ Games: 40 }) });
  await fastForwardSeconds(5 * 3600);
  await restartApp(services, 20 * 3600);

  await confirmEnd('End at the planned time');

  expect(screen.getByText(/10:05–10:45/)).toBeOnTheScreen();
});

test('only End is offered after 2 hours', async () => {
  await killDuringSession(2 * 3600);

  expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume' })).not.toBeOnTheScreen();
});

test('Resume is refused when the 2 hours pass with the dialog open', async () => {
  await killDuringSession(300);
  await fastForwardSeconds(2 * 3600);

  await pressButton('Resume');

  expect(screen.getByText('It stopped too long ago to resume.')).toBeOnTheScreen();
});

test('an ended lesson is not offered again', async () => {
  const services = await killDuringSession(300);
  await confirmEnd();

  await restartApp(services);

  expect(screen.queryByText('The 7B lesson was interrupted')).not.toBeOnTheScreen();
});
