import { pressButton, renderApp, renderAppWithClass, typeText } from './app';
import type { ClassSeed, StudentSeed } from './seed';

export function openClassDetail() {
  return pressButton(/^7B · \d+ student/);
}

/** Opens a stored class. By default it is 7B, with Ana and Leo. */
export async function renderClassDetail(seed?: ClassSeed) {
  const services = await renderAppWithClass(seed);
  await openClassDetail();
  return services;
}

/** Creates 7B on a fresh install, which opens its detail screen. */
export async function createFirstClass() {
  await renderApp();
  await pressButton('Create your first class');
  await typeText('Class name', '7B');
  await pressButton('Create class');
}

export function createStudentSeeds(studentCount: number): StudentSeed[] {
  return Array.from({ length: studentCount }, (_, index) => ({
    displayName: `Pupil ${index + 1}`,
  }));
}
