import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../theme/colors';
import { buildProblems } from '../builders';
import { advanceTime } from '../renderApp';
import { renderRunningTest, renderWithStudent } from '../scenarios';
import { listKeys } from '../storageInspection';
import {
  answerCorrectly,
  openLatestTest,
  openTestSetup,
  pressButton,
  pressControl,
  submitCorrection,
} from '../userActions';

test('check 6: correcting one of 3 red problems turns it yellow and keeps the score', async () => {
  await renderWithStudent({ tests: [{ problems: buildProblems({ count: 10, wrongCount: 3 }) }] });
  await openLatestTest();

  await submitCorrection('2 plus 1', 3);

  expect(screen.getByLabelText('2 plus 1, answered 99, corrected to 3')).toHaveStyle({
    backgroundColor: LIGHT_COLORS.tones.corrected.fill,
  });
  expect(screen.getByText('1 corrected')).toBeOnTheScreen();
  expect(screen.getByText('7/10')).toBeOnTheScreen();
});

describe("check 7: after a profile's first finished test", () => {
  beforeEach(async () => {
    await renderRunningTest({ settings: { problemCount: 5 } });
    await answerCorrectly(5, { responseTimeMs: 3000 });
    await advanceTime(1000);
  });

  test('Results shows the first-test achievement', () => {
    expect(screen.getByText('New achievement!')).toBeOnTheScreen();
    expect(screen.getByText('First Test')).toBeOnTheScreen();
  });

  test("Achievements lists it with today's date", async () => {
    await pressButton('Done');

    await pressButton(/^Achievements/);

    expect(screen.getByLabelText('First Test, unlocked, Jan 8, 2027')).toBeOnTheScreen();
  });
});

test('check 8: a locked operation opens Unlock and starts no test', async () => {
  const { storage } = await renderWithStudent();
  await openTestSetup();

  await pressControl('radio', 'Multiplication, locked');

  expect(screen.getByText('Get the full version')).toBeOnTheScreen();
  expect(listKeys(storage, ':test:')).toEqual([]);
});
