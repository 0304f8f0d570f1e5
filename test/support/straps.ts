import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeStrap } from '../fakes/FakeHeartRateSource';
import { advanceSeconds, openTab, pressByRole, renderAppWithClass } from './app';
import type { ClassSeed } from './seed';

/** A strap that is in range, and has never been labelled or assigned. */
export const NEW_STRAP: FakeStrap = { id: 'strap-2', name: 'HRM 50001', bpm: 82 };

/** Opens the Straps tab, and waits until the straps in range are listed. */
export async function openStrapsTab() {
  await openTab('Straps');
  await advanceSeconds(1);
}

/** By default the class is 7B, where Ana wears Blue 07 and Leo has no strap. */
export async function renderStrapsTab(newStraps: FakeStrap[] = [], seed?: ClassSeed) {
  const services = await renderAppWithClass(seed);
  startStreams(services, newStraps);
  await openStrapsTab();
  return services;
}

export function startStreams(services: FakeServices, straps: FakeStrap[]) {
  straps.forEach(strap => services.heartRateSource.startStream(strap));
}

/** Straps named "HRM 60001", "HRM 60002" and so on. */
export function createNewStraps(count: number): FakeStrap[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `new-${index}`,
    name: `HRM ${60001 + index}`,
    bpm: 80,
  }));
}

/** Presses the strap or the student whose accessible name starts with `title`. */
export function pressOption(title: string) {
  return pressByRole('radio', new RegExp(`^${title},`));
}

export function getOption(title: string) {
  return screen.getByRole('radio', { name: new RegExp(`^${title},`) });
}

/** The titles of the strap rows, from top to bottom. */
export function getStrapTitles() {
  return screen
    .queryAllByRole('radio', { name: /bpm|No reading|Last seen|Out of range/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}
