import { screen } from '@testing-library/react-native';

import { throwDiskFullError } from '../fakes/storage';
import { relaunchApp, renderApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { createSeededStorage } from '../seedStorage';
import { listKeys } from '../storageInspection';
import {
  deleteLatestTest,
  finishEarly,
  getButton,
  getTestRows,
  openHome,
  openHomeLink,
  pressButton,
  pressGatedButton,
  startTest,
} from '../userActions';

/** Launches the app with reads failing for the keys that contain `keyFragment`. */
async function renderWithFailingReads(keyFragment, student) {
  const storage = await createSeededStorage({ students: [{ name: 'Mia', ...student }] });
  storage.beforeRead = (key) => key.includes(keyFragment) && Promise.reject(new Error('I/O error'));
  return renderApp({ storage });
}

async function removeUnreadableData() {
  await pressGatedButton('Remove it');
  await pressButton('Remove');
}

test('keeps a record that has become readable when the adult removes unreadable data', async () => {
  const { storage } = await renderWithFailingReads(':unlocks', { tests: [{}] });
  storage.beforeRead = null;

  await removeUnreadableData();

  await openHome();
  expect(getButton('Achievements, 1 of 8 unlocked')).toBeOnTheScreen();
});

test("restores a removed page from its tests' records", async () => {
  const { storage } = await renderWithStudent({ tests: [{}, {}, {}] });
  storage.entries.set(listKeys(storage, ':page:')[0], '{');
  await openHomeLink('History');

  await removeUnreadableData();

  await openHomeLink('History');
  expect(getTestRows()).toHaveLength(3);
});

test('ends adult access when removing data returns to Profiles', async () => {
  await renderWithFailingReads(':unlocks');
  await removeUnreadableData();

  await pressButton('Manage');

  expect(screen.getByText('Ask a grown-up')).toBeOnTheScreen();
});

test('unlocks no achievement twice after a failed read at launch', async () => {
  const { storage } = await renderWithFailingReads(':unlocks', { tests: [{}] });
  storage.beforeRead = null;
  await startTest();

  await finishEarly();

  expect(screen.queryByText('First Test')).not.toBeOnTheScreen();
});

test('offers a test that was unreadable while another was taken', async () => {
  const activeTest = {
    settings: { timerSeconds: null },
    problems: [
      { a: 1, b: 1, given: 2 },
      { a: 2, b: 2 },
    ],
  };
  const services = await renderWithFailingReads(':test:', { activeTest });
  await startTest();
  await finishEarly();

  await relaunchApp(services);

  expect(screen.getByText('Problem 2 of 2')).toBeOnTheScreen();
});

test('corrects totals that were calculated while a page was unreadable', async () => {
  const services = await renderWithFailingReads(':page:0', { tests: Array(35).fill({}) });
  await openHomeLink('History');
  await deleteLatestTest();

  await relaunchApp(services);

  await openHome();
  expect(getButton('History, 34 tests')).toBeOnTheScreen();
});

test('brings nothing back when all data is deleted during a half-written commit', async () => {
  const services = await renderWithStudent();
  services.storage.beforeWrite = (key) => key.includes(':test:') && throwDiskFullError();
  await startTest();
  await finishEarly();
  await pressButton('Done');
  await pressGatedButton(/^Settings/);
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  services.storage.beforeWrite = null;

  await pressButton('Retry');

  expect(listKeys(services.storage, ':data:')).toEqual([]);
});
