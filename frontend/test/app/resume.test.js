import { screen } from '@testing-library/react-native';

import { advanceTime, relaunchApp } from '../renderApp';
import { renderRunningTest } from '../scenarios';
import {
  answerCorrectly,
  finishEarly,
  getButton,
  openHome,
  openHomeLink,
  pressButton,
} from '../userActions';

const RESUME_LABEL = "Resume Mia's test";

test("offers Resume on the student's Home", async () => {
  await relaunchApp(await renderRunningTest());

  await openHome();

  expect(getButton(RESUME_LABEL)).toBeOnTheScreen();
});

test('subtracts the time away from a resumed timed test', async () => {
  await relaunchApp(await renderRunningTest(), { awayMs: 30_000 });

  await pressButton(RESUME_LABEL);

  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('offers Resume for an untimed test a week later', async () => {
  const services = await renderRunningTest({ settings: { timerSeconds: null } });

  await relaunchApp(services, { awayMs: 7 * 24 * 3_600_000 });

  expect(getButton(RESUME_LABEL)).toBeOnTheScreen();
});

test('saves a test as timed out when its limit passed while the app was closed', async () => {
  const services = await renderRunningTest();
  await answerCorrectly(2);
  await relaunchApp(services, { awayMs: 3_600_000 });

  await openHomeLink('History');

  expect(getButton('2/20, Timed out, Addition · 0 to 10 · 2 min, 4:02 PM')).toBeOnTheScreen();
});

test('withdraws Resume when the limit passes while it is offered', async () => {
  await relaunchApp(await renderRunningTest(), { awayMs: 115_000 });

  await advanceTime(5000);

  expect(screen.queryByLabelText(RESUME_LABEL)).not.toBeOnTheScreen();
  expect(screen.getByText('Last score 0/20')).toBeOnTheScreen();
});

test("returns to the student's Home after a test resumed from Profiles", async () => {
  await relaunchApp(await renderRunningTest());
  await pressButton(RESUME_LABEL);
  await finishEarly();

  await pressButton('Done');

  expect(getButton('History, 1 test')).toBeOnTheScreen();
});

describe('after Start over', () => {
  beforeEach(async () => {
    await relaunchApp(await renderRunningTest());
    await pressButton('Start over');
    await pressButton('Start over');
    await pressButton('Back');
  });

  test('History lists the test as not finished', async () => {
    await pressButton(/^History/);

    expect(screen.getByText('Not finished')).toBeOnTheScreen();
  });

  test('the test counts toward no score or achievement', () => {
    expect(getButton('Progress, No scores yet')).toBeOnTheScreen();
    expect(getButton('Achievements, 0 of 8 unlocked')).toBeOnTheScreen();
  });
});

test('gives no time back when the clock is set back while Resume is offered', async () => {
  const services = await relaunchApp(await renderRunningTest(), { awayMs: 100_000 });

  await relaunchApp(services, { awayMs: -90_000 });

  expect(screen.getByText('Problem 1 of 20 · 0:20 left')).toBeOnTheScreen();
});
