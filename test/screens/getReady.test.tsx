import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressAndroidBack } from '../support/androidBack';
import {
  advanceSeconds,
  pressButton,
  pressByRole,
  renderApp,
  renderAppWithClass,
  renderLiveBoard,
} from '../support/app';
import { HANDOUT_CLASS } from '../support/handout';
import { getTile } from '../support/liveBoard';
import { ANA, LEO, runWithStores, seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { pressOption } from '../support/straps';
import { recordTextRenders } from '../support/textRenders';
import { openTeacherControls } from '../support/wallBoard';

async function renderGetReady() {
  const services = await renderAppWithClass(HANDOUT_CLASS);
  await pressButton('Get ready for 7B');
  return services;
}

async function markBenAbsent() {
  await pressButton(/^Ben Okafor,/);
  await pressByRole('radio', 'Absent');
}

describe('the Get ready button', () => {
  test('is missing for a class without straps', async () => {
    await renderAppWithClass({ students: [LEO] });

    expect(screen.queryByText('Get ready')).not.toBeOnTheScreen();
  });

  test('is missing during a session', async () => {
    await renderLiveBoard();

    await pressButton('Back to classes');

    expect(screen.queryByText('Get ready')).not.toBeOnTheScreen();
  });

  test('is on Class detail too', async () => {
    await renderAppWithClass(HANDOUT_CLASS);
    await pressButton(/7B · 4 students/);

    await pressButton('Get ready');

    expect(screen.getByText('7B: get ready')).toBeOnTheScreen();
  });
});

describe('a tile', () => {
  test('says "Not found yet" before its strap is detected', async () => {
    await renderGetReady();

    expect(getTile('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Blue 01, Not found yet');
  });

  test('says "On, no pulse yet" for a strap that sends 0 bpm', async () => {
    const { heartRateSource } = await renderGetReady();

    heartRateSource.startStream({ id: 's1', bpm: 0 });
    await advanceSeconds(2);

    expect(getTile('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Blue 01, On, no pulse yet');
  });

  test('says "Ready" for a strap that sends a pulse', async () => {
    await renderGetReady();

    await advanceSeconds(2);

    expect(getTile('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Blue 01, Ready');
  });

  test('says "Needs Bluetooth" as soon as Bluetooth is off', async () => {
    const { heartRateSource } = await renderGetReady();
    await advanceSeconds(2);

    act(() => heartRateSource.setBluetoothState('off'));

    expect(getTile('Ana Ruiz')).toHaveAccessibleName('Ana Ruiz, Blue 01, Needs Bluetooth');
  });
});

test('the subtitle counts the straps that send a pulse', async () => {
  const { heartRateSource } = await renderGetReady();

  heartRateSource.stopStream('s2');
  await advanceSeconds(2);

  expect(
    screen.getByText('1 of 2 straps is sending a pulse · the clock has not started'),
  ).toBeOnTheScreen();
});

test('a new heart rate renders no text', async () => {
  const { heartRateSource } = await renderGetReady();
  await advanceSeconds(2);

  heartRateSource.startStream({ id: 's1', bpm: 151 });

  expect(await recordTextRenders(() => advanceSeconds(2))).toEqual([]);
});

test('Undo makes an absent student present again', async () => {
  await renderGetReady();
  await markBenAbsent();

  await pressButton('Undo');

  expect(getTile('Ben Okafor')).toHaveAccessibleName('Ben Okafor, Blue 02, Not found yet');
});

test('attendance reaches a session that is started after going back', async () => {
  await renderGetReady();
  await markBenAbsent();
  await pressButton('Back');

  await pressButton('Start lesson for 7B');

  expect(getTile('Ben Okafor')).toHaveAccessibleName(/Absent/);
});

test("an absent student's strap can be lent", async () => {
  await renderGetReady();
  await markBenAbsent();
  await pressButton(/^Ben Okafor,/);
  await pressButton('Lend for today');

  await pressOption('Mia Chen');

  expect(getTile('Mia Chen')).toHaveAccessibleName('Mia Chen, Blue 02, Not found yet');
});

test('Next group passes over the wearers of a stored session', async () => {
  const services = createFakeServices();
  const { classId, students } = await seedClass(services, {
    students: [ANA, LEO, { displayName: 'Mia Chen' }],
  });
  await seedSession(services, classId, { seconds: 10 });
  await runWithStores(services, ({ strapStore }) =>
    strapStore.getState().assignPairs([{ strap: ANA.strap!, student: students[1]! }]),
  );
  await renderApp(services);
  await pressButton('Get ready for 7B');

  await pressButton('Next group');

  expect(getTile('Mia Chen')).toHaveAccessibleName('Mia Chen, Blue 07, Not found yet');
});

test('Next group says so when the stored sessions cannot be read', async () => {
  const services = createFakeServices();
  const { classId } = await seedClass(services);
  await seedSession(services, classId, { seconds: 2 });
  await renderApp(services);
  jest.spyOn(services.storage, 'getMany').mockRejectedValue(new Error('read failed'));
  await pressButton('Get ready for 7B');

  await pressButton('Next group');

  expect(screen.getByText("Couldn't read who wore a strap last")).toBeOnTheScreen();
});

describe('the mirrored strap list', () => {
  async function renderMirroredList() {
    await renderGetReady();
    await pressButton('Show on wall');
  }

  test('shows initials, the label and a tick', async () => {
    await renderMirroredList();

    await advanceSeconds(2);

    expect(screen.getByLabelText('AR, Blue 01, ready')).toBeOnTheScreen();
  });

  test('leaves no name mounted, not even in a toast', async () => {
    await renderGetReady();
    await markBenAbsent();

    await pressButton('Show on wall');

    expect(screen.queryAllByText(/Ana|Ben|Leo|Mia/, { includeHiddenElements: true })).toEqual([]);
  });

  test('ignores Android Back', async () => {
    await renderMirroredList();

    await pressAndroidBack();

    expect(screen.getByText('Find your strap')).toBeOnTheScreen();
  });

  test('warns before it shows names', async () => {
    await renderMirroredList();

    await openTeacherControls();

    expect(screen.getByText(/^Names .*will appear/)).toBeOnTheScreen();
  });

  test('closes its controls after 20 s', async () => {
    await renderMirroredList();
    await openTeacherControls();

    await advanceSeconds(21);

    expect(screen.queryByText('Teacher controls')).not.toBeOnTheScreen();
  });

  test('returns to Get ready with "Show names"', async () => {
    await renderMirroredList();
    await openTeacherControls();

    await pressButton('Show names');

    expect(screen.getByText('7B: get ready')).toBeOnTheScreen();
  });

  test('starts the session on the wall board', async () => {
    await renderMirroredList();
    await openTeacherControls();

    await pressButton('Start on wall board');
    await advanceSeconds(2);

    expect(screen.getByLabelText('AR, Push')).toBeOnTheScreen();
  });
});
