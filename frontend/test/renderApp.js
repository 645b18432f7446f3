import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeApi } from '../../dev/stand-ins/api';
import App from '../App';
import { createFakeBilling } from './fakes/billing';
import { createFakePrinter } from './fakes/printer';
import { createFakeSignInLinks } from './fakes/signInLinks';
import { createFakeStorage } from './fakes/storage';
import { createFakeTokenStore } from './fakes/tokenStore';
import { createSeededStorage, seedSession } from './seedStorage';

/** Advances the fake clock and lets pending promises settle. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Launches the whole app and returns its services and `fakeApi`. `students` and `recipients` seed
 * the storage; any other option replaces the service of that name.
 */
export async function renderApp({
  students,
  recipients,
  isSignedIn = false,
  fakeApi = createFakeApi(),
  ...serviceOverrides
} = {}) {
  const services = {
    ...fakeApi.services,
    audio: { playSound: jest.fn() },
    billing: createFakeBilling(),
    printer: createFakePrinter(),
    signInLinks: createFakeSignInLinks(),
    storage: students ? await createSeededStorage({ students, recipients }) : createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    ...serviceOverrides,
  };
  if (isSignedIn) {
    await seedSession(services, fakeApi.createSession());
  }
  AppState.addEventListener.mockClear();
  render(<App services={services} />);
  await advanceTime();
  return { ...services, fakeApi };
}

/** Kills the app, so that only completed writes survive, and launches it `awayMs` later. */
export function relaunchApp(services, { awayMs = 0 } = {}) {
  const storage = createFakeStorage(services.storage.entries);
  const launchTimeMs = Date.now() + awayMs;
  screen.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  return renderApp({ ...services, storage });
}

async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

/** Sends the app to the background, where no timer runs, and returns to it `awayMs` later. */
export async function leaveAndReturn({ awayMs }) {
  await emitAppState('background');
  jest.setSystemTime(Date.now() + awayMs);
  await emitAppState('active');
}

export async function setApiMode({ fakeApi }, mode) {
  await act(async () => fakeApi.setMode(mode));
  await advanceTime();
}
