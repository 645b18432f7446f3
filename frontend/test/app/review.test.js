import { screen } from '@testing-library/react-native';

import { buildProblems } from '../builders';
import { relaunchApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { getButton, openLatestTest, pressButton, submitCorrection } from '../userActions';

const PROBLEMS = [
  { a: 7, b: 8, given: 14 },
  { a: 9, b: 9, given: null },
  ...buildProblems({ count: 3 }),
];

let services;

beforeEach(async () => {
  services = await renderWithStudent({ tests: [{ problems: PROBLEMS }] });
  await openLatestTest();
});

test('keeps a problem red after a wrong correction', async () => {
  await submitCorrection('7 plus 8', 16);
  await pressButton('Close');

  expect(getButton('7 plus 8, answered 14, wrong')).toBeOnTheScreen();
});

test('does not show the right answer of a red problem', () => {
  expect(screen.queryByText('15')).not.toBeOnTheScreen();
});

test('makes a correction final', async () => {
  await submitCorrection('7 plus 8', 15);

  expect(screen.queryByRole('button', { name: /^7 plus 8/ })).not.toBeOnTheScreen();
});

test('announces the achievement when the last red problem is corrected', async () => {
  await submitCorrection('7 plus 8', 15);
  await submitCorrection('9 plus 9', 18);

  expect(screen.getByText('All Fixed')).toBeOnTheScreen();
});

test('shows the corrected badge on return to History', async () => {
  await submitCorrection('7 plus 8', 15);

  await pressButton('Back');

  expect(screen.getByText('1 of 2 corrected')).toBeOnTheScreen();
});

test('keeps a correction after a relaunch', async () => {
  await submitCorrection('9 plus 9', 18);

  await relaunchApp(services);
  await openLatestTest();

  expect(screen.getByLabelText('9 plus 9, no answer, corrected to 18')).toBeOnTheScreen();
});
