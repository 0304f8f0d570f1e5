// `npm run bench` also reports these tests.
import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import * as AppPressableModule from '../../src/components/ui/AppPressable';
import { createAppStore } from '../../src/store/appStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, flushUpdates, pressButton } from '../support/app';
import { seedClass } from '../support/seed';

const STUDENTS = Array.from({ length: 60 }, (_, index) => ({
  displayName: `Pupil ${index}`,
  strap: { id: `strap-${index}`, bpm: 130 },
}));

/** Each render of a tile renders its `AppPressable`. */
const pressableSpy = jest.spyOn(AppPressableModule, 'AppPressable');

/** Runs one second in which the first `changedCount` straps report a new bpm. */
async function renderSecond(changedCount: number) {
  const services = createFakeServices();
  const onCommit = jest.fn();
  await seedClass(services, { students: STUDENTS });
  render(
    <Profiler id="app" onRender={onCommit}>
      <App appStore={createAppStore(services)} />
    </Profiler>,
  );
  await flushUpdates();
  await pressButton('Start lesson for 7B');
  await advanceSeconds(2);
  onCommit.mockClear();
  pressableSpy.mockClear();

  // One `act` per reading, because `act` would batch the commits of several.
  for (const { strap } of STUDENTS.slice(0, changedCount)) {
    services.heartRateSource.stopStream(strap.id);
    act(() => services.heartRateSource.emitEvent({ type: 'reading', strapId: strap.id, bpm: 150 }));
  }
  await advanceSeconds(1);

  const labels = pressableSpy.mock.calls.map(([props]) => props['aria-label']);
  return { onCommit, tileLabels: labels.filter(label => label?.startsWith('Pupil')) };
}

test('a second in which all 60 tiles change is one React commit', async () => {
  const { onCommit } = await renderSecond(60);

  expect(onCommit).toHaveBeenCalledTimes(1);
});

test('a second in which 1 of 60 tiles changes renders only that tile', async () => {
  const { tileLabels } = await renderSecond(1);

  expect(tileLabels).toEqual(['Pupil 0, 150 bpm, Push, Live']);
});
