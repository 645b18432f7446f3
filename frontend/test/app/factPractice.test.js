import { screen } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';
import { renderRunningTest, renderWithStudent } from '../scenarios';
import {
  answerCorrectly,
  deleteLatestTest,
  getButton,
  openHome,
  openHomeLink,
  openLatestTest,
  openSettings,
  pressButton,
  pressControl,
  pressKeys,
} from '../userActions';

const PROBLEMS = [
  { a: 7, b: 8, given: 14 },
  { a: 1, b: 1, given: 2, responseTimeMs: 5000 },
  { a: 2, b: 2, given: 4, responseTimeMs: 2000 },
  { a: 1, b: 1, given: 2, responseTimeMs: 5000 },
  { a: 2, b: 2, given: 4, responseTimeMs: 2000 },
];
const TESTS = [{ problems: PROBLEMS, startedAt: '2027-01-04T09:00' }];

describe('the fact map', () => {
  test.each([
    '7 plus 8, Tricky',
    '2 plus 2, Fast',
    '1 plus 1, Getting there',
    '3 plus 4, Not seen',
  ])('has the cell "%s"', async (label) => {
    await renderWithStudent({ tests: TESTS });

    await openHomeLink('Progress');

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test("shows a fact's attempts on a tap", async () => {
    await renderWithStudent({ tests: TESTS });
    await openHomeLink('Progress');

    await pressButton('7 plus 8, Tricky');

    expect(screen.getByText('Not quite: 14')).toBeOnTheScreen();
  });

  test('uses the threshold that an adult sets', async () => {
    await renderWithStudent({ tests: TESTS });
    await openSettings();
    await pressControl('radio', '6 seconds');
    await pressButton('Back');

    await pressButton(/^Progress/);

    expect(screen.getByLabelText('1 plus 1, Fast')).toBeOnTheScreen();
  });

  test('pages to the facts above 10', async () => {
    await renderWithStudent({ tests: [{ problems: [...PROBLEMS, { a: 20, b: 20, given: 4 }] }] });
    await openHomeLink('Progress');

    await pressControl('radio', 'Down 11 to 20');
    await pressControl('radio', 'Across 11 to 20');

    expect(screen.getByLabelText('20 plus 20, Tricky')).toBeOnTheScreen();
  });

  test('switches to another practiced operation', async () => {
    const divisionTest = { settings: { operation: 'div' }, problems: [{ a: 56, b: 8, given: 6 }] };
    await renderWithStudent({ tests: [divisionTest, ...TESTS] });
    await openHomeLink('Progress');

    await pressControl('radio', 'Division');

    expect(screen.getByLabelText('56 divided by 8, Tricky')).toBeOnTheScreen();
  });
});

test('offers no targeted practice after the test with the weak fact is deleted', async () => {
  await renderWithStudent({ tests: TESTS });
  await openHomeLink('History');

  await deleteLatestTest();
  await pressButton('Back');

  expect(screen.queryByText('Practice tricky facts')).not.toBeOnTheScreen();
});

describe('a perfect targeted practice', () => {
  beforeEach(async () => {
    await renderWithStudent({ tests: TESTS });
    await openHome();
    await pressButton('Practice tricky facts, 7 + 8');
    await answerCorrectly(20);
    await advanceTime(1000);
    await pressButton('Done');
  });

  test('clears the weak fact', () => {
    expect(screen.queryByText('Practice tricky facts')).not.toBeOnTheScreen();
  });

  test('marks the day in the week strip', () => {
    expect(screen.getByLabelText('Practiced this week: Monday, Friday')).toBeOnTheScreen();
  });

  test('changes no score, achievement or last-used settings', () => {
    expect(getButton('Progress, 80% average')).toBeOnTheScreen();
    expect(getButton('Achievements, 1 of 8 unlocked')).toBeOnTheScreen();
    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  test('is not charted', async () => {
    await pressButton(/^Progress/);

    expect(screen.getByLabelText('Score on your one test: 80%')).toBeOnTheScreen();
  });

  test('is labeled in History', async () => {
    await pressButton(/^History/);

    expect(screen.getByText('Tricky facts · Addition')).toBeOnTheScreen();
  });
});

describe('the picture hint', () => {
  const queryHint = () => screen.queryByLabelText(/^Picture hint/);

  beforeEach(async () => {
    await renderWithStudent({ tests: TESTS });
    await openLatestTest();
    await pressButton(/^7 plus 8/);
  });

  test('is hidden at first', () => {
    expect(queryHint()).not.toBeOnTheScreen();
  });

  test('appears on request', async () => {
    await pressButton('Show a hint');

    expect(queryHint()).toBeOnTheScreen();
  });

  test('appears after a wrong try', async () => {
    await pressKeys('9', 'Check');

    expect(queryHint()).toBeOnTheScreen();
  });
});

test('announces a personal best on Results', async () => {
  await renderRunningTest({ settings: { problemCount: 5 }, tests: TESTS });

  await answerCorrectly(5, { responseTimeMs: 1000 });

  expect(screen.getByText('New personal best')).toBeOnTheScreen();
});
