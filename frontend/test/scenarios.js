import { INITIAL_TEST_SETTINGS } from '../domain/testSettings';
import { renderApp } from './renderApp';
import { startTest } from './userActions';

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
