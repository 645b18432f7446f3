import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeStorage, throwDiskFullError } from '../fakes/storage';
import { relaunchApp, renderApp } from '../renderApp';
import { renderRunningTest } from '../scenarios';
import { createSeededStorage } from '../seedStorage';
import { listKeys } from '../storageInspection';
import {
  answerCorrectly,
  getButton,
  openHomeLink,
  openLatestTest,
  pressButton,
  pressGatedButton,
} from '../userActions';

async function finishTestWithFullStorage() {
  const services = await renderRunningTest({ settings: { problemCount: 5 } });
  services.storage.beforeWrite = throwDiskFullError;
  await answerCorrectly(5);
  return services;
}

async function renderWithCorruptKey(keyFragment) {
  const storage = await createSeededStorage({ students: [{ name: 'Mia', tests: [{}] }] });
  storage.entries.set(listKeys(storage, keyFragment)[0], '{');
  return renderApp({ storage });
}

test('shows Results with "Couldn\'t save test" when the storage is full', async () => {
  await finishTestWithFullStorage();

  expect(screen.getByText("Couldn't save test")).toBeOnTheScreen();
  expect(screen.getByText('5/5')).toBeOnTheScreen();
});

test('keeps the message when Retry fails', async () => {
  await finishTestWithFullStorage();

  await pressButton('Retry');

  expect(screen.getByText("Couldn't save test")).toBeOnTheScreen();
});

test('saves the whole test when Retry succeeds', async () => {
  const services = await finishTestWithFullStorage();
  services.storage.beforeWrite = null;

  await pressButton('Retry');

  expect(screen.queryByText("Couldn't save test")).not.toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.getByText('Last score 5/5')).toBeOnTheScreen();
});

test('says that a corrupt test will not open', async () => {
  await renderWithCorruptKey(':test:');

  await openLatestTest();

  expect(screen.getByText("This test won't open")).toBeOnTheScreen();
});

test('does not present a corrupt history page as an empty history', async () => {
  await renderWithCorruptKey(':page:');

  await openHomeLink('History');

  expect(screen.getByText("These tests won't open")).toBeOnTheScreen();
});

test('removes a corrupt record once an adult confirms', async () => {
  const { storage } = await renderWithCorruptKey('recipients');

  await pressGatedButton('Remove it');
  await pressButton('Remove');

  expect(listKeys(storage, 'recipients')).toEqual([]);
  expect(screen.queryByText("Some saved data won't open")).not.toBeOnTheScreen();
});

test('opens the data on Try again after every read failed', async () => {
  const storage = await createSeededStorage({ students: [{ name: 'Mia' }] });
  storage.beforeRead = () => Promise.reject(new Error('I/O error'));
  await renderApp({ storage });
  storage.beforeRead = null;

  await pressButton('Try again');

  expect(screen.getByText('Mia')).toBeOnTheScreen();
});

test('leaves data of a newer schema version untouched', async () => {
  const entries = [['sumtick:schemaVersion', '99']];

  const { storage } = await renderApp({ storage: createFakeStorage(entries) });

  expect(screen.getByText('Please update SumTick')).toBeOnTheScreen();
  expect([...storage.entries]).toEqual(entries);
});

test('offers a way back, with the test resumable, after a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await useKeepAwake.withImplementation(
    () => {
      throw new Error('Render failed');
    },
    () => renderRunningTest(),
  );

  await pressButton('Back to start');

  expect(getButton("Resume Mia's test")).toBeOnTheScreen();
  consoleError.mockRestore();
});
