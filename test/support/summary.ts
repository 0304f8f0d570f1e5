import { advanceSeconds, pressButton, renderLiveBoard } from './app';
import type { ClassSeed } from './seed';

/** Ends a 120 s session in which Leo is observed in zone 3, and opens its summary. */
export async function renderSummary(seed?: ClassSeed) {
  const services = await renderLiveBoard(seed);
  await pressButton(/^Leo Park/);
  await pressButton(/^Rate Leo Park: zone 3/);
  await advanceSeconds(120);
  await pressButton('End lesson');
  await confirmEnd();
  return services;
}

/** Presses the button that ends the session, and waits until the summary has read it. */
export async function confirmEnd(buttonName = 'End lesson') {
  await pressButton(buttonName);
  await advanceSeconds(1);
}
