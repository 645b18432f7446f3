import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/storage';
import schemaVersion1 from '../fixtures/schemaVersion1.json';
import { renderApp } from '../renderApp';
import {
  answerCorrectly,
  getButton,
  openHome,
  openHomeLink,
  openLatestTest,
  openSettings,
  pressButton,
} from '../userActions';

// The fixture has only the fields that schema version 1 requires. Never regenerate it.
beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-08T16:00:30'));
  const entries = Object.entries(schemaVersion1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return renderApp({ storage: createFakeStorage(entries) });
});

test('opens the finished test with its correction', async () => {
  await openLatestTest();

  expect(screen.getByLabelText('0 plus 7, answered 99, corrected to 7')).toBeOnTheScreen();
});

test('resumes the interrupted test and compares it with the finished one', async () => {
  await pressButton("Resume Mia's test");

  await answerCorrectly(3);

  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});

test('derives the fact map from the stored tests', async () => {
  await openHomeLink('Progress');

  expect(getButton('0 plus 7, Tricky')).toBeOnTheScreen();
});

test('derives the week strip from the stored tests', async () => {
  await openHome();

  expect(screen.getByLabelText('Practiced this week: Friday')).toBeOnTheScreen();
});

test('keeps the default test, the recipients and the outbox', async () => {
  await openSettings();

  expect(getButton(/^Mia's default test, Addition · 5 problems/)).toBeOnTheScreen();
  expect(getButton('Saved recipients, teacher@example.com')).toBeOnTheScreen();
  expect(getButton('Outbox, 1 queued')).toBeOnTheScreen();
});
