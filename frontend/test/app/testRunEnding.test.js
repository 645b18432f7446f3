import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { advanceTime, leaveAndReturn } from '../renderApp';
import { renderRunningTest } from '../scenarios';
import {
  answerCorrectly,
  finishEarly,
  pressButton,
  readProblem,
  submitAnswer,
} from '../userActions';

test('keeps the display awake during a test', async () => {
  await renderRunningTest();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('shows the score, time and rate of a completed test', async () => {
  await renderRunningTest({ settings: { problemCount: 5 } });
  await answerCorrectly(4, { responseTimeMs: 2400 });

  await pressButton('Skip');

  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.getByText('4/5')).toBeOnTheScreen();
  expect(screen.getByText('80%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time used: 12 seconds')).toBeOnTheScreen();
  expect(screen.getByLabelText('Per minute: 20.0')).toBeOnTheScreen();
});

test('ends as finished early when Finish is confirmed', async () => {
  await renderRunningTest();

  await finishEarly();

  expect(screen.getByText('Finished early')).toBeOnTheScreen();
});

test('keeps the timer running behind the Finish dialog', async () => {
  await renderRunningTest();
  await pressButton('Finish');
  await advanceTime(5000);

  await pressButton('Keep going');

  expect(screen.getByText('1:55')).toBeOnTheScreen();
});

test('closes the Finish dialog on timeout', async () => {
  await renderRunningTest();
  await pressButton('Finish');

  await advanceTime(120_000);

  expect(screen.queryByText('Finish now?')).not.toBeOnTheScreen();
  expect(screen.getByText('Timed out')).toBeOnTheScreen();
});

test('asks for confirmation on system Back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderRunningTest();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Finish now?')).toBeOnTheScreen();
});

test('counts an answer whose feedback is showing when time runs out', async () => {
  await renderRunningTest();

  await answerCorrectly(1, { responseTimeMs: 119_800 });

  expect(screen.getByLabelText('1 of 20 right')).toBeOnTheScreen();
});

test('does not count an answer after the deadline', async () => {
  await renderRunningTest();
  jest.setSystemTime(Date.now() + 120_001);

  await submitAnswer(readProblem().answer);

  expect(screen.getByLabelText('0 of 20 right')).toBeOnTheScreen();
});

test('times out on return when the limit passed in the background', async () => {
  await renderRunningTest();

  await leaveAndReturn({ awayMs: 3_600_000 });

  expect(screen.getByText('Timed out')).toBeOnTheScreen();
  expect(screen.getByText('2:00')).toBeOnTheScreen();
});

test('excludes time in the background from an untimed test', async () => {
  await renderRunningTest({ settings: { timerSeconds: null } });
  await advanceTime(7000);
  await leaveAndReturn({ awayMs: 3_600_000 });
  await advanceTime(3000);

  await finishEarly();

  expect(screen.getByLabelText('Time used: 10 seconds')).toBeOnTheScreen();
});

test('starts a second test after Done', async () => {
  await renderRunningTest();
  await finishEarly();
  await pressButton('Done');

  await pressButton('Start Test');
  await pressButton('Start');

  expect(screen.getByLabelText('Problem 1 of 20')).toBeOnTheScreen();
});

test('ignores a tap on Done right after a timeout', async () => {
  await renderRunningTest();
  await advanceTime(120_000);

  await pressButton('Done');

  expect(screen.getByText('Timed out')).toBeOnTheScreen();
});
