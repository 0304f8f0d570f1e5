import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, pressButton, renderLiveBoard } from './app';
import { LEO, type ClassSeed } from './seed';

/** By default the students are Leo Park and Mia Chen, with max HR 200 and without straps. */
export async function renderPulseCheck(seed?: ClassSeed) {
  const services = await renderLiveBoard({ students: [LEO, { displayName: 'Mia Chen' }], ...seed });
  await pressButton('Pulse Check');
  return services;
}

export async function typeDigits(digits: string) {
  for (const digit of digits) {
    // By label, because the zone buttons show the digits 1 to 5 as text too.
    fireEvent.press(screen.getByLabelText(digit));
  }
  await flushUpdates();
}
