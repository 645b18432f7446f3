import { INITIAL_TEST_SETTINGS } from '../domain/testSettings';
import { renderApp, setApiMode } from './renderApp';
import { openLatestTest, pressButton, pressGatedButton, startTest, typeText } from './userActions';

/** Launches the app with one student, Mia, whose default test has the given `settings`. */
export function renderWithStudent({ settings, tests, activeTest, ...appOptions } = {}) {
  const profileFields = settings && { defaultSettings: { ...INITIAL_TEST_SETTINGS, ...settings } };
  return renderApp({
    students: [{ name: 'Mia', profileFields, tests, activeTest }],
    ...appOptions,
  });
}

export async function renderRunningTest(options) {
  const services = await renderWithStudent(options);
  await startTest();
  return services;
}

/** Opens Email Results for a finished test, signed in unless `options` say otherwise. */
export async function renderEmailResults(options) {
  const services = await renderWithStudent({ tests: [{}], isSignedIn: true, ...options });
  await openLatestTest();
  await pressGatedButton('Email');
  return services;
}

/** Taps Send while the fake API is in `apiMode`. */
export async function renderSentEmail({
  apiMode = 'normal',
  to = 'teacher@example.com',
  ...options
} = {}) {
  const services = await renderEmailResults(options);
  await setApiMode(services, apiMode);
  await typeText('To', to);
  await pressButton('Send');
  return services;
}
