import { fireEvent, screen } from '@testing-library/react-native';

import { buildProblems } from '../builders';
import { renderWithStudent } from '../scenarios';
import { openHomeLink } from '../userActions';

const buildTestOptions = (wrongCount) => ({ problems: buildProblems({ count: 10, wrongCount }) });

test('invites a student without tests to take one', async () => {
  await renderWithStudent();

  await openHomeLink('Progress');

  expect(screen.getByText('Your chart starts here')).toBeOnTheScreen();
});

test.each([
  { wrongCounts: [2], expectedLabel: 'Score on your one test: 80%' },
  { wrongCounts: [5, 0, 1], expectedLabel: 'Score over 3 tests: from 50% to 90%, best 100%' },
  {
    wrongCounts: [0, ...Array(30).fill(3)],
    expectedLabel: 'Score over 30 tests: from 70% to 70%, best 70%',
  },
])('speaks "$expectedLabel"', async ({ wrongCounts, expectedLabel }) => {
  await renderWithStudent({ tests: wrongCounts.map(buildTestOptions) });

  await openHomeLink('Progress');

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("shows a test's values when its point is tapped", async () => {
  await renderWithStudent({ tests: [4, 0, 1].map(buildTestOptions) });
  await openHomeLink('Progress');

  fireEvent(screen.getAllByTestId('line-chart')[0], 'responderRelease', {
    nativeEvent: { locationX: 50 },
  });

  expect(screen.getByText('6/10 on Jan 8, 3:00 PM')).toBeOnTheScreen();
});

test("shows a locked achievement's condition and progress", async () => {
  await renderWithStudent({ tests: [{}, {}, {}] });

  await openHomeLink('Achievements');

  expect(screen.getByLabelText('10 Tests, locked, Finish 10 tests, 3 of 10')).toBeOnTheScreen();
});
