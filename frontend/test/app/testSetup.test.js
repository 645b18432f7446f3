import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../fakes/billing';
import { advanceTime } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { readStoredTests } from '../storageInspection';
import { finishEarly, getButton, openTestSetup, pressButton, pressControl } from '../userActions';

let services;

beforeEach(async () => {
  services = await renderWithStudent({ billing: createFakeBilling({ isOwned: true }) });
  await openTestSetup();
  await pressButton('More options');
});

test('refuses division with a maximum of 0', async () => {
  await pressControl('radio', 'Division');

  await pressButton('Decrease maximum number', { pressCount: 10 });

  expect(screen.getByText('Division needs a maximum of at least 1')).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

test('refuses division by a fixed operand of 0', async () => {
  await pressControl('radio', 'Division');
  await pressControl('switch', 'Focus number');

  await pressButton('Decrease focus number', { pressCount: 5 });

  expect(screen.getByText(/^You can't divide by 0/)).toBeOnTheScreen();
  expect(getButton('Start')).toBeDisabled();
});

test('uses the fixed operand in every problem', async () => {
  await pressControl('switch', 'Focus number');
  await pressButton('Increase focus number', { pressCount: 4 });

  await pressButton('Start');

  const [{ problems }] = await readStoredTests(services.storage);
  expect(problems.map((problem) => problem.b)).toEqual(Array(20).fill(9));
});

test('still times a test whose clock is hidden', async () => {
  await pressControl('switch', 'Hide the clock');
  await pressButton('Start');
  expect(screen.queryByRole('timer')).not.toBeOnTheScreen();

  await advanceTime(120_000);

  expect(screen.getByText('Timed out')).toBeOnTheScreen();
});

test("shows the test's settings as last used on Home", async () => {
  await pressButton('Increase minutes');
  await pressButton('Start');
  await finishEarly();

  await pressButton('Done');

  expect(screen.getByText('3 min')).toBeOnTheScreen();
});
