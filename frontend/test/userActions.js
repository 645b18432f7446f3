import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAGIC_CODE } from '../../dev/stand-ins/api/routes';
import { advanceTime } from './renderApp';

const SPOKEN_PROBLEM_PATTERN = /^(\d+) (plus|minus|times|divided by) (\d+)$/;

// Independent of domain/, so that the tests check the app's arithmetic.
const SOLVERS = {
  plus: (a, b) => a + b,
  minus: (a, b) => a - b,
  times: (a, b) => a * b,
  'divided by': (a, b) => a / b,
};

export const getButton = (name) => screen.getByRole('button', { name });

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name, { pressCount = 1 } = {}) {
  const button = getButton(name);
  for (let count = 0; count < pressCount; count += 1) {
    fireEvent.press(button);
    await advanceTime();
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function pressKeys(...labels) {
  for (const label of labels) {
    await performAccessibilityAction(screen.getByLabelText(label), 'activate');
  }
}

/** Returns the problem on screen, with its answer. */
export function readProblem() {
  const label = screen.getByLabelText(SPOKEN_PROBLEM_PATTERN).props['aria-label'];
  const [, aText, spokenSymbol, bText] = label.match(SPOKEN_PROBLEM_PATTERN);
  const [a, b] = [Number(aText), Number(bText)];
  return { a, b, spokenSymbol, answer: SOLVERS[spokenSymbol](a, b) };
}

async function passAdultGate() {
  await performAccessibilityAction(getButton('Grown-up lock'), 'activate');
  await pressKeys(...String(readProblem().answer), 'Check');
}

export async function pressGatedButton(name) {
  await pressButton(name);
  await passAdultGate();
}

export function openHome(name = 'Mia') {
  return pressButton(new RegExp(`^${name}, `));
}

export async function openTestSetup() {
  await openHome();
  await pressButton('Start Test');
}

export async function startTest() {
  await openTestSetup();
  await pressButton('Start');
}

export function submitAnswer(answer) {
  return pressKeys(...String(answer), 'Next');
}

/** Answers `count` problems correctly, each after `responseTimeMs`, and waits out the feedback. */
export async function answerCorrectly(count, { responseTimeMs = 0 } = {}) {
  for (let index = 0; index < count; index += 1) {
    await advanceTime(responseTimeMs);
    await submitAnswer(readProblem().answer);
    await advanceTime(600);
  }
}

export async function finishEarly() {
  await pressButton('Finish');
  await pressButton('Finish test');
}

export function getTestRows() {
  return screen.getAllByRole('button', { name: /^(\d+\/\d+|Not finished), / });
}

export async function openHomeLink(title) {
  await openHome();
  await pressButton(new RegExp(`^${title}, `));
}

export async function openLatestTest() {
  await openHomeLink('History');
  fireEvent.press(getTestRows()[0]);
  await advanceTime();
}

export async function openSettings() {
  await openHomeLink('Settings');
  await passAdultGate();
}

export async function deleteLatestTest() {
  await performAccessibilityAction(getTestRows()[0], 'delete');
  await passAdultGate();
  await pressButton('Delete');
}

export async function submitCorrection(problemLabel, answer) {
  await pressButton(new RegExp(`^${problemLabel}, `));
  await pressKeys(...String(answer), 'Check');
}

export async function pressTwiceInOneFrame(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function requestMagicLink(email) {
  await typeText('Email address', email);
  await pressButton('Email me a link');
}

export async function signInWithCode(email, code = MAGIC_CODE) {
  await requestMagicLink(email);
  await typeText('8-digit code', code);
  await pressButton('Sign in');
}
