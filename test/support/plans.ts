import { screen } from '@testing-library/react-native';
import type { Segment } from '../../src/domain/plans/plan';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, typeText } from './app';
import { openClassDetail } from './classDetail';
import { seedClass } from './seed';

/** Opens the plan of 7B. A second class, 8A, has `otherSegments`. */
export async function renderPlans(segments?: Segment[], otherSegments?: Segment[]) {
  const services = createFakeServices();
  await seedClass(services, { segments, students: [] });
  await seedClass(services, { name: '8A', segments: otherSegments, students: [] });
  await renderApp(services);
  await openClassDetail();
  await pressButton('Edit lesson plan');
  return services;
}

export async function enterSegment(name: string, minutes: string) {
  await pressButton('Add segment');
  await typeText('Segment name', name);
  await typeText('Minutes', minutes);
}

export function getSegmentLabels() {
  return screen
    .getAllByRole('button', { name: /^Edit / })
    .map(row => row.props.accessibilityLabel.replace('Edit ', ''));
}
