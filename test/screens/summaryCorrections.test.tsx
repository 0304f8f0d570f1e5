import { screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  killApp,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
  typeText,
} from '../support/app';
import { seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';

let services: FakeServices;

/** A session of 120 s: Ana's strap is in zone 4, and Leo is rated in zone 2. */
beforeEach(async () => {
  services = createFakeServices();
  const { classId } = await seedClass(services);
  await seedSession(services, classId, { observedZone: 2 });
});

async function openSummary() {
  await renderApp(services);
  await openTab('History');
  await pressButton(/8 Jan, 10:05/);
  await advanceSeconds(1);
}

async function changeAttendance(label: string) {
  await pressButton(/^Ana Ruiz,/);
  await pressByRole('radio', label);
  await pressButton('Close');
}

async function openCorrection(label: string) {
  await pressButton('Correct lesson');
  await pressButton(label);
}

async function changeLength(minutesText: string) {
  await openCorrection('Change end time');
  await typeText('Lesson length in minutes', minutesText);
  await pressButton('Save');
}

const getAnaRow = () => screen.getByRole('button', { name: /^Ana Ruiz,/ });

describe('attendance', () => {
  beforeEach(openSummary);

  test('an absent student has no minutes', async () => {
    await changeAttendance('Absent');

    expect(getAnaRow()).toHaveAccessibleName('Ana Ruiz, Absent');
  });

  test('Present restores the minutes', async () => {
    await changeAttendance('Absent');
    await changeAttendance('Present');

    expect(getAnaRow()).toHaveAccessibleName(/2\.0 MVPA minutes/);
  });

  test('a student can have sat out the whole lesson', async () => {
    await pressButton(/^Ana Ruiz,/);
    await pressByRole('radio', 'Sitting out');

    await pressButton('Save');

    expect(screen.getByText('Sitting out, and left out of every total')).toBeOnTheScreen();
  });

  test('a student whose strap stayed on keeps the minutes before the typed time', async () => {
    await pressButton(/^Ana Ruiz,/);
    await pressByRole('radio', 'Sitting out');
    await typeText('Minutes into the lesson', '1');
    await pressButton('Save');

    expect(screen.getByText(/^1\.0 min MVPA of 1\.0 min measured/)).toBeOnTheScreen();
  });

  test('the start of sitting out can be changed', async () => {
    await pressButton(/^Ana Ruiz,/);
    await pressByRole('radio', 'Sitting out');
    await pressButton('Save');

    await pressButton('Change: Sitting out for the whole lesson');
    await typeText('Minutes into the lesson', '1');
    await pressButton('Save');

    expect(screen.getByText('Sitting out from 10:06')).toBeOnTheScreen();
  });

  test('a failure is reported in the dialog', async () => {
    await pressButton(/^Ana Ruiz,/);
    services.storage.failsReads = true;

    await pressByRole('radio', 'Absent');

    expect(screen.getByText("Couldn't change attendance. Try again.")).toBeOnTheScreen();
  });
});

describe('the end time', () => {
  beforeEach(openSummary);

  test('recomputes the minutes', async () => {
    await changeLength('1');

    expect(getAnaRow()).toHaveAccessibleName(/1\.0 MVPA minutes/);
  });

  test('is restored by Undo', async () => {
    await changeLength('1');

    await pressButton('Undo: End time changed from 10:07 to 10:06');

    expect(getAnaRow()).toHaveAccessibleName(/2\.0 MVPA minutes/);
  });

  test('cannot be after the recording', async () => {
    await changeLength('3');

    expect(screen.getByText('Minutes must be a whole number from 1 to 2')).toBeOnTheScreen();
  });

  test('a failure is reported', async () => {
    services.storage.failsReads = true;

    await changeLength('1');

    expect(screen.getByText("Couldn't correct the lesson. Try again.")).toBeOnTheScreen();
  });
});

describe('strap readings', () => {
  beforeEach(openSummary);

  test('can be swapped with a student who had no strap', async () => {
    await openCorrection('Swap readings');
    await pressByRole('checkbox', /^Ana Ruiz/);
    await pressByRole('checkbox', /^Leo Park/);
    await pressButton('Swap');

    expect(
      screen.getByRole('button', { name: /^Leo Park, 2\.0 MVPA.*Readings swapped$/ }),
    ).toBeOnTheScreen();
  });

  describe("that are set aside in the student's dialog", () => {
    beforeEach(async () => {
      await pressButton(/^Ana Ruiz,/);
      await pressButton('Set readings aside');
      await pressButton('Set aside');
      await pressButton('Close');
    });

    test('leave no minutes', () => {
      expect(getAnaRow()).toHaveAccessibleName('Ana Ruiz, Readings set aside');
    });

    test('are restored by Undo after a restart', async () => {
      killApp();
      await openSummary();

      await pressButton('Undo: Readings set aside: Ana Ruiz');

      expect(getAnaRow()).toHaveAccessibleName(/2\.0 MVPA minutes/);
    });
  });
});

describe('with unreadable samples', () => {
  beforeEach(async () => {
    const { values } = services.storage;
    values.set(
      [...values.keys()].find(key => key.includes('/samples/'))!,
      '{',
    );
    await openSummary();
  });

  test('"Correct lesson" is disabled', () => {
    expect(screen.getByRole('button', { name: 'Correct lesson' })).toBeDisabled();
  });

  test('Sitting out keeps the stored minutes', async () => {
    await changeAttendance('Sitting out');

    expect(getAnaRow()).toHaveAccessibleName(/2\.0 MVPA minutes.*Strap, Sitting out$/);
  });
});
