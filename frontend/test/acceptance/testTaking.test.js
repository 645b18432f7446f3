import { fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../theme/colors';
import { advanceTime, relaunchApp } from '../renderApp';
import { renderRunningTest, renderWithStudent } from '../scenarios';
import { readStoredTests } from '../storageInspection';
import {
  answerCorrectly,
  getButton,
  openTestSetup,
  pressButton,
  pressControl,
  readProblem,
  submitAnswer,
} from '../userActions';

const RED_STYLE = { backgroundColor: LIGHT_COLORS.tones.wrong.fill };

test('check 2: a test of 100 problems from 3 to 8 has only operands in that range', async () => {
  const { storage } = await renderWithStudent();
  await openTestSetup();
  fireEvent(screen.getByLabelText('Problems: 20'), 'valueChange', 100);
  await pressButton('Increase minimum number', { pressCount: 3 });
  await pressButton('Decrease maximum number', { pressCount: 2 });

  await pressButton('Start');

  const [{ problems }] = await readStoredTests(storage);
  const operands = new Set(problems.flatMap(({ a, b }) => [a, b]));
  expect(screen.getByText('1/100')).toBeOnTheScreen();
  expect(operands).toEqual(new Set([3, 4, 5, 6, 7, 8]));
});

test('check 3: a minimum of 9 and a maximum of 4 disable Start with the range message', async () => {
  await renderWithStudent();
  await openTestSetup();

  await pressButton('Increase minimum number', { pressCount: 9 });
  await pressButton('Decrease maximum number', { pressCount: 6 });

  expect(getButton('Start')).toBeDisabled();
  expect(screen.getByText('Minimum must not exceed maximum')).toBeOnTheScreen();
});

describe('check 4: with instant feedback on, a wrong sum', () => {
  async function submitWrongSum() {
    const services = await renderWithStudent({ settings: { instantFeedback: false } });
    await openTestSetup();
    await pressControl('switch', 'Instant feedback');
    await pressButton('Start');
    await submitAnswer(99);
    return services;
  }

  test('turns the answer box red', async () => {
    await submitWrongSum();

    expect(screen.getByLabelText('Your answer: 99')).toHaveStyle(RED_STYLE);
  });

  test('plays a sound', async () => {
    const { audio } = await submitWrongSum();

    expect(audio.playSound.mock.calls).toEqual([['wrong']]);
  });

  test('advances the run after 600 ms', async () => {
    await submitWrongSum();

    await advanceTime(599);
    expect(screen.getByText('1/20')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });
});

test('check 5: an untouched 1-minute test ends as timed out with every problem red', async () => {
  await renderWithStudent();
  await openTestSetup();
  await pressButton('Decrease minutes');
  await pressButton('Start');

  await advanceTime(60_000);

  const tiles = screen.getAllByLabelText(/, no answer$/);
  expect(screen.getByText('Timed out')).toBeOnTheScreen();
  expect(tiles).toHaveLength(20);
  tiles.forEach((tile) => expect(tile).toHaveStyle(RED_STYLE));
});

test('check 12: after a kill, Resume continues from the same problem', async () => {
  const services = await renderRunningTest();
  await answerCorrectly(3);
  const expectedProblem = readProblem();
  await relaunchApp(services, { awayMs: 10_000 });

  await pressButton("Resume Mia's test");

  expect(screen.getByText('4/20')).toBeOnTheScreen();
  expect(readProblem()).toEqual(expectedProblem);
});
