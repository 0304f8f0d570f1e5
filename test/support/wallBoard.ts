import { fireEvent, screen } from '@testing-library/react-native';
import * as ZoneDonutModule from '../../src/components/session/WallBoard/ZoneDonut';
import { advanceSeconds, flushUpdates, pressButton, renderLiveBoard } from './app';
import type { ClassSeed } from './seed';

/** A strap sends a reading within 1 s, and the next tick publishes it. */
export const READING_DELAY_SECONDS = 2;

export async function renderWallBoard(seed?: ClassSeed) {
  const services = await renderLiveBoard(seed);
  await pressButton('Wall board');
  return services;
}

export function getLongPressHint() {
  return screen.getByRole('button', { name: /^Press and hold/ });
}

export async function openTeacherControls() {
  fireEvent(getLongPressHint(), 'longPress');
  await flushUpdates();
}

/** Runs one second in which the wall board throws. */
export async function failWallBoardRender() {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const donutSpy = jest.spyOn(ZoneDonutModule, 'ZoneDonut').mockImplementation(() => {
    throw new Error('ZoneDonut failed');
  });
  await advanceSeconds(1);
  donutSpy.mockRestore();
  consoleSpy.mockRestore();
}
