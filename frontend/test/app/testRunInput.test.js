import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from '../renderApp';
import { renderRunningTest, renderWithStudent } from '../scenarios';
import { listKeys } from '../storageInspection';
import {
  answerCorrectly,
  openTestSetup,
  pressButton,
  pressKeys,
  pressTwiceInOneFrame,
  readProblem,
  submitAnswer,
} from '../userActions';

const getKeyboardInput = () =>
  screen.getByTestId('hardware-keyboard-input', { includeHiddenElements: true });

test.each([
  { keys: ['1', '2', '3', '4', '5'], expectedEntry: '1234' },
  { keys: ['0', '0'], expectedEntry: '0' },
  { keys: ['1', '2', 'Backspace'], expectedEntry: '1' },
])('shows $expectedEntry after the keys $keys', async ({ keys, expectedEntry }) => {
  await renderRunningTest();

  await pressKeys(...keys);

  expect(screen.getByLabelText(`Your answer: ${expectedEntry}`)).toBeOnTheScreen();
});

test('enters 12 when 2 is touched before 1 is released', async () => {
  await renderRunningTest();

  act(() => getByGestureTestId('key-1').handlers.onBegin());
  act(() => getByGestureTestId('key-2').handlers.onBegin());

  expect(screen.getByLabelText('Your answer: 12')).toBeOnTheScreen();
});

test("accepts a hardware keyboard's digits and Enter", async () => {
  await renderRunningTest();

  fireEvent.changeText(getKeyboardInput(), String(readProblem().answer));
  fireEvent(getKeyboardInput(), 'submitEditing');

  expect(screen.getByLabelText('Right')).toBeOnTheScreen();
});

test('counts 0 as an answer', async () => {
  await renderRunningTest({ settings: { maxOperand: 0 } });

  await submitAnswer(0);

  expect(screen.getByLabelText('Right')).toBeOnTheScreen();
});

test.each([
  { delayMs: 299, expectedCounter: '1/20' },
  { delayMs: 300, expectedCounter: '2/20' },
])(
  'shows $expectedCounter after an empty Next at $delayMs ms',
  async ({ delayMs, expectedCounter }) => {
    await renderRunningTest();
    await advanceTime(delayMs);

    await pressKeys('Next');

    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
  },
);

test('honors an immediate Skip', async () => {
  await renderRunningTest();

  await pressButton('Skip');

  expect(screen.getByText('2/20')).toBeOnTheScreen();
});

test('ignores input during feedback', async () => {
  await renderRunningTest();
  await submitAnswer(99);

  await submitAnswer(7);
  await pressButton('Skip');
  await advanceTime(600);

  expect(screen.getByText('2/20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer: blank')).toBeOnTheScreen();
});

test('advances at once, without color or sound, when feedback is off', async () => {
  const { audio } = await renderRunningTest({ settings: { instantFeedback: false } });

  await submitAnswer(99);

  expect(screen.getByText('2/20')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Not quite')).not.toBeOnTheScreen();
  expect(audio.playSound).not.toHaveBeenCalled();
});

test('accepts answers while a storage write and a sound never complete', async () => {
  const { audio, storage } = await renderRunningTest();
  storage.beforeWrite = () => new Promise(() => {});
  audio.playSound.mockReturnValue(new Promise(() => {}));

  await answerCorrectly(2);

  expect(screen.getByText('3/20')).toBeOnTheScreen();
});

test('creates one test on a double tap of Start', async () => {
  const { storage } = await renderWithStudent();
  await openTestSetup();

  await pressTwiceInOneFrame('Start');

  expect(listKeys(storage, ':test:')).toHaveLength(1);
  expect(screen.getByText('1/20')).toBeOnTheScreen();
});
