import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import format1Values from '../fixtures/formatVersion1.json';
import { recoverHistory } from '../storage/storageSupport';
import {
  advanceSeconds,
  flushUpdates,
  getAppStore,
  renderApp,
  renderLiveBoard,
} from '../support/app';

describe('a slow migration', () => {
  async function renderSlowMigration() {
    const storage = new MemoryStorage(format1Values);
    const setMany = storage.setMany.bind(storage);
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await new Promise<void>(resolve => setTimeout(resolve, 3000));
      await setMany(entries);
    });
    await renderApp(createFakeServices(storage));
  }

  test('shows no progress in its first second', async () => {
    await renderSlowMigration();

    await advanceSeconds(0.9);

    expect(screen.queryByLabelText('Updating your lessons')).not.toBeOnTheScreen();
  });

  test('shows its progress after a second', async () => {
    await renderSlowMigration();

    await advanceSeconds(1);

    expect(screen.getByRole('progressbar', { name: 'Updating your lessons' })).toBeOnTheScreen();
  });

  test('leaves the splash screen once it has finished', async () => {
    await renderSlowMigration();

    await advanceSeconds(3);

    expect(screen.queryByLabelText('Loading Rallybeat')).not.toBeOnTheScreen();
  });
});

describe('a programming error at start-up', () => {
  async function renderWithTypeError() {
    const services = createFakeServices();
    jest.spyOn(services.heartRateSource, 'addListener').mockImplementationOnce(() => {
      throw new TypeError('listener is not a function');
    });
    await renderApp(services);
  }

  test('is reported as a fault of the app', async () => {
    await renderWithTypeError();

    expect(screen.getByText(/^Rallybeat ran into a fault of its own/)).toBeOnTheScreen();
  });

  test('is logged with its type', async () => {
    await renderWithTypeError();

    expect(await getAppStore().getState().errorLog.readEntries()).toMatchObject([
      { operation: 'startup', errorTypes: ['TypeError'] },
    ]);
  });
});

describe('a session without a React root', () => {
  async function runWithoutRoot() {
    const services = await renderLiveBoard();
    screen.unmount();
    await advanceSeconds(60);
    return services;
  }

  test('keeps recording', async () => {
    const { storage } = await runWithoutRoot();

    getAppStore().getState().disposeStores();

    expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 60, mvpaSeconds: 59 }]);
  });

  test('is shown by the next root, without Resume', async () => {
    await runWithoutRoot();

    render(<App appStore={getAppStore()} />);
    await flushUpdates();

    expect(screen.getByText('Running for 1 min')).toBeOnTheScreen();
  });
});
