import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  advanceSeconds,
  openTab,
  pressButton,
  renderApp,
  renderAppWithClass,
  renderLiveBoard,
  restartApp,
  typeText,
} from '../support/app';
import { renderProApp } from '../support/billing';
import { runWithStores, seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';

async function openEraseDialog() {
  await openTab('Settings');
  await pressButton('Erase all data');
}

async function eraseAllData() {
  await openEraseDialog();
  await typeText('Type ERASE to confirm', 'erase');
  await pressButton('Erase');
}

async function renameClass(name: string) {
  await openTab('Classes');
  await pressButton('More for 7B');
  await pressButton('Rename');
  await typeText('Class name', name);
  await pressButton('Save');
}

describe('the confirmation', () => {
  beforeEach(async () => {
    await renderApp();
    await openEraseDialog();
  });

  test('must be typed', () => {
    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  test('says that the subscription is not cancelled', () => {
    expect(screen.getByText(/does not cancel a Pro subscription/)).toBeOnTheScreen();
  });
});

test('the confirmation says that it ends a running lesson', async () => {
  await renderLiveBoard();
  await pressButton('Back to classes');

  await openEraseDialog();

  expect(screen.getByText(/^This ends the running lesson/)).toBeOnTheScreen();
});

test('after a backup, the confirmation says that it erases the recovery code', async () => {
  const services = createFakeServices();
  await runWithStores(services, async ({ backupStore }) =>
    backupStore.getState().updateStatus({ lastBackupAt: new Date().toISOString() }),
  );
  await renderApp(services);

  await openEraseDialog();

  expect(screen.getByText(/So is the recovery code/)).toBeOnTheScreen();
});

describe('Erase all data', () => {
  test('removes every stored key', async () => {
    const services = createFakeServices();
    const { classId } = await seedClass(services);
    await seedSession(services, classId);
    await renderApp(services);

    await eraseAllData();

    expect([...services.storage.values.keys()]).toEqual([]);
  });

  test('removes cached exports', async () => {
    const { reportExporter } = await renderAppWithClass();
    const pageSize = { width: 595, height: 842 };
    await reportExporter.shareCsv({ baseName: '7B lesson', csv: 'Ana Ruiz' });
    await reportExporter.sharePdf({ baseName: '7B lesson', html: 'Ana Ruiz', pageSize });

    await eraseAllData();

    expect([...reportExporter.csvFiles, ...reportExporter.pdfFiles]).toEqual([]);
  });

  test('returns to a first launch that saves again', async () => {
    const services = await renderAppWithClass();
    await eraseAllData();

    await pressButton('Create your first class');
    await typeText('Class name', '8A');
    await pressButton('Create class');
    await restartApp(services);

    expect(screen.getByText('8A · 0 students')).toBeOnTheScreen();
  });

  test('discards a failed write instead of retrying it', async () => {
    const { storage } = await renderAppWithClass();
    storage.failsWrites = true;
    await renameClass('8B');
    storage.failsWrites = false;

    await eraseAllData();
    await advanceSeconds(30);

    expect([...storage.values.keys()]).toEqual([]);
  });

  test('keeps Pro for a subscriber', async () => {
    await renderProApp();

    await eraseAllData();
    await openTab('Settings');

    expect(screen.getByText('Pro plan')).toBeOnTheScreen();
  });
});

describe('Erase all data during a lesson', () => {
  async function eraseDuringSession() {
    const services = await renderLiveBoard();
    await advanceSeconds(15);
    await pressButton('Back to classes');
    await eraseAllData();
    return services;
  }

  test('saves nothing more of the lesson', async () => {
    const { storage } = await eraseDuringSession();

    await advanceSeconds(30);

    expect([...storage.values.keys()]).toEqual([]);
  });

  test('stops reading the straps', async () => {
    const { heartRateSource } = await eraseDuringSession();

    expect(heartRateSource.target).toEqual({ mode: 'idle' });
  });

  test('disables keep-awake', async () => {
    const { keepAwake } = await eraseDuringSession();

    expect(keepAwake.isEnabled).toBe(false);
  });
});

describe.each(['storage', 'exports'])('a failure to erase %s', target => {
  async function eraseWithFailure() {
    const services = await renderAppWithClass();
    const clearSpy =
      target === 'storage'
        ? jest.spyOn(services.storage, 'clear')
        : jest.spyOn(services.reportExporter, 'clearCache');
    clearSpy.mockRejectedValueOnce(new Error(`Simulated failure to clear ${target}`));
    await eraseAllData();
    return services;
  }

  test('is reported', async () => {
    await eraseWithFailure();

    expect(screen.getByText("Couldn't erase your data. Try again.")).toBeOnTheScreen();
  });

  test('leaves the data in an app that still saves', async () => {
    const services = await eraseWithFailure();

    await renameClass('8B');
    await restartApp(services);

    expect(screen.getByText('8B · 2 students')).toBeOnTheScreen();
  });
});
