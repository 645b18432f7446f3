import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../renderApp';
import { renderEmailResults, renderWithStudent } from '../scenarios';
import {
  getButton,
  pressButton,
  pressGatedButton,
  pressKeys,
  readProblem,
  typeText,
} from '../userActions';

const queryGate = () => screen.queryByText('Ask a grown-up');

async function holdLock(durationMs) {
  const lock = getButton('Grown-up lock');
  fireEvent(lock, 'pressIn');
  await advanceTime(durationMs);
  return lock;
}

test('asks the question after a 1.5-second hold', async () => {
  await renderApp();
  await pressButton('Add a student');

  await holdLock(1550);

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

test('ignores a shorter hold', async () => {
  await renderApp();
  await pressButton('Add a student');

  fireEvent(await holdLock(1400), 'pressOut');
  await advanceTime(2000);

  expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
});

test('asks a new question after a wrong answer', async () => {
  await renderApp();
  await pressButton('Add a student');
  await holdLock(1550);
  const firstQuestion = readProblem();

  await pressKeys('1', 'Check');

  expect(readProblem()).not.toEqual(firstQuestion);
});

test('opens nothing when it is closed', async () => {
  await renderWithStudent();
  await pressButton('Manage');

  await pressButton('Close');

  expect(screen.getByText("Who's practicing?")).toBeOnTheScreen();
});

test('asks again after a return to a student screen', async () => {
  await renderWithStudent();
  await pressGatedButton('Manage');
  await pressButton('Back');

  await pressButton('Manage');

  expect(queryGate()).toBeOnTheScreen();
});

test('asks again for a deletion 5 minutes after the pass', async () => {
  await renderWithStudent();
  await pressGatedButton('Manage');
  await advanceTime(5 * 60_000);

  await pressButton('Delete Mia');

  expect(queryGate()).toBeOnTheScreen();
});

test('asks again for Send 5 minutes after the pass', async () => {
  const { fakeApi } = await renderEmailResults();
  await typeText('To', 'teacher@example.com');
  await advanceTime(5 * 60_000);

  await pressButton('Send');

  expect(queryGate()).toBeOnTheScreen();
  expect(fakeApi.exchanges).toEqual([]);
});
