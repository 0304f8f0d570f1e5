import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, View, type AppStateStatus } from 'react-native';
import { App } from '../../App';
import { createAppStore, type AppStore } from '../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { seedClass, type ClassSeed } from './seed';
import { stallTimers } from './timers';

export const TABLET_SIZE = { width: 1180, height: 820 };
export const PHONE_SIZE = { width: 390, height: 844 };

/** An update can start a read whose result starts another. This many rounds cover every screen. */
const UPDATE_ROUND_COUNT = 3;

let appStore: AppStore | undefined;

// Jest has no layout engine, so every view measures as large as the window.
Object.assign(View.prototype, { getBoundingClientRect: () => Dimensions.get('window') });

beforeEach(() => setWindowSize(TABLET_SIZE));

afterEach(() => act(() => appStore?.getState().disposeStores()));

/** The store of the latest `renderApp`. */
export function getAppStore() {
  return appStore!;
}

export function setWindowSize(size: { width: number; height: number }) {
  act(() => Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }));
}

/** Lets pending promises and zero-delay timers run, without advancing the fake clock. */
export async function flushUpdates() {
  for (let round = 0; round < UPDATE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceSeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await flushUpdates();
}

/** Like `advanceSeconds`, but runs the timers of the last second only, which is much faster. */
export async function fastForwardSeconds(seconds: number) {
  stallTimers(seconds - 1);
  await advanceSeconds(1);
}

export async function renderApp(services = createFakeServices()) {
  appStore = createAppStore(services);
  render(<App appStore={appStore} />);
  await flushUpdates();
  return services;
}

/** Renders the app with one stored class. By default it is 7B, with Ana and Leo. */
export async function renderAppWithClass(seed?: ClassSeed) {
  const services = createFakeServices();
  await seedClass(services, seed);
  return renderApp(services);
}

/** Starts a session. No time has passed, so no strap has sent a reading yet. */
export async function renderLiveBoard(seed?: ClassSeed) {
  const services = await renderAppWithClass(seed);
  await pressButton(/^Start lesson/);
  return services;
}

/** Stops the app without letting it save. */
export function killApp() {
  screen.unmount();
  getAppStore().getState().disposeStores();
}

/** Kills the app, waits `downtimeSeconds` and launches it again. */
export async function restartApp(services: FakeServices, downtimeSeconds = 0) {
  killApp();
  jest.setSystemTime(Date.now() + downtimeSeconds * 1000);
  await renderApp(services);
}

export async function setAppState(state: AppStateStatus) {
  const { appState } = getAppStore().getState().services as FakeServices;
  act(() => appState.setState(state));
  await flushUpdates();
}

export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(getTopmostByRole(role, name));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Two presses with no render and no asynchronous work between them. */
export async function doublePressButton(name: string | RegExp) {
  const button = getTopmostByRole('button', name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

export function openTab(name: string) {
  return pressByRole('tab', name);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** A dialog is rendered last, and its button can repeat the name of the one that opened it. */
function getTopmostByRole(role: string, name: string | RegExp) {
  return screen.getAllByRole(role, { name }).at(-1)!;
}
