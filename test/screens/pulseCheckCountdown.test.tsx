import { screen } from '@testing-library/react-native';
import { advanceSeconds, pressButton } from '../support/app';
import { renderPulseCheck, typeDigits } from '../support/pulseCheck';
import { recordTextRenders } from '../support/textRenders';
import { stallTimers } from '../support/timers';

async function startCountdown() {
  const services = await renderPulseCheck();
  await pressButton('Start');
  return services;
}

test('waits at 15 s for Start', async () => {
  await renderPulseCheck();

  await advanceSeconds(5);

  expect(screen.getByRole('timer')).toHaveTextContent('15');
});

test('has played only the start tone after 14.9 s', async () => {
  const { tonePlayer } = await startCountdown();

  await advanceSeconds(14.9);

  expect(tonePlayer.playedTones).toEqual(['start']);
});

test('plays the stop tone at 15 s', async () => {
  const { tonePlayer } = await startCountdown();

  await advanceSeconds(15);

  expect(tonePlayer.playedTones).toEqual(['start', 'stop']);
});

test('stays at 0 with "Stop counting"', async () => {
  await startCountdown();

  await advanceSeconds(20);

  expect(screen.getByRole('timer')).toHaveTextContent('0');
  expect(screen.getByText('Stop counting')).toBeOnTheScreen();
});

test('follows the clock when timers stall', async () => {
  await startCountdown();

  stallTimers(9);
  await advanceSeconds(1);

  expect(screen.getByRole('timer')).toHaveTextContent('5');
});

test('continues when the wall clock moves back', async () => {
  await startCountdown();
  await advanceSeconds(5);

  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceSeconds(2);

  expect(screen.getByRole('timer')).toHaveTextContent('8');
});

test('Restart returns to 15 s', async () => {
  await startCountdown();
  await advanceSeconds(10);

  await pressButton('Restart');

  expect(screen.getByRole('timer')).toHaveTextContent('15');
});

test('Restart cancels the first stop tone', async () => {
  const { tonePlayer } = await startCountdown();
  await advanceSeconds(10);

  await pressButton('Restart');
  await advanceSeconds(20);

  expect(tonePlayer.playedTones).toEqual(['start', 'start', 'stop']);
});

test('leaving the screen cancels the stop tone', async () => {
  const { tonePlayer } = await startCountdown();

  await pressButton('Back');
  await advanceSeconds(20);

  expect(tonePlayer.playedTones).toEqual(['start']);
});

test('a count can be typed while it runs', async () => {
  await startCountdown();

  await typeDigits('30');

  expect(screen.getByText('120 bpm · Steady')).toBeOnTheScreen();
});

test('a tick renders no student row', async () => {
  await startCountdown();

  const texts = await recordTextRenders(() => advanceSeconds(1));

  expect(texts).toContain('14');
  expect(texts).not.toContain('Leo Park');
});
