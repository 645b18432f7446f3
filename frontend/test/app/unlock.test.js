import { screen } from '@testing-library/react-native';

import { createUnavailableBilling } from '../../services/billing';
import { createFakeBilling } from '../fakes/billing';
import { relaunchApp } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import {
  answerCorrectly,
  finishEarly,
  openTestSetup,
  pressButton,
  pressControl,
  pressGatedButton,
} from '../userActions';

async function openUnlock(billing) {
  const services = await renderWithStudent({ billing });
  await openTestSetup();
  await pressControl('radio', 'Division, locked');
  return services;
}

const queryLockedDivision = () => screen.queryByLabelText('Division, locked');

test.each([
  ['Subtraction', 'minus'],
  ['Multiplication', 'times'],
  ['Division', 'divided by'],
])('runs a %s test after the purchase', async (operationTitle, spokenSymbol) => {
  await openUnlock(createFakeBilling());
  await pressGatedButton('Buy full version');
  await pressButton('Done');
  await pressControl('radio', operationTitle);
  await pressButton('Start');

  await answerCorrectly(2);
  await finishEarly();

  expect(screen.getAllByLabelText(new RegExp(` ${spokenSymbol} .*, right$`))).toHaveLength(2);
});

test.each([
  [/^Purchase cancelled/, 'Buy full version', createFakeBilling({ buyResult: 'cancelled' })],
  [/waiting for approval/, 'Buy full version', createFakeBilling({ buyResult: 'pending' })],
  [/^That didn't go through/, 'Buy full version', createFakeBilling({ isOffline: true })],
  [/^The store isn't available/, 'Buy full version', createUnavailableBilling()],
  [/^No purchase to restore/, 'Restore purchase', createFakeBilling()],
])('shows %s after "%s" and stays locked', async (expectedMessage, buttonName, billing) => {
  await openUnlock(billing);

  await pressGatedButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Get the full version')).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  const { billing } = await openUnlock(createFakeBilling());
  billing.isOwned = true;

  await pressGatedButton('Restore purchase');

  expect(screen.getByText('You have it all!')).toBeOnTheScreen();
});

test('uses the cached entitlement when verification fails', async () => {
  const services = await renderWithStudent({ billing: createFakeBilling({ isOwned: true }) });
  services.billing.isOffline = true;

  await relaunchApp(services);
  await openTestSetup();

  expect(queryLockedDivision()).not.toBeOnTheScreen();
});

test('falls back to addition when the entitlement is revoked', async () => {
  const services = await renderWithStudent({
    settings: { operation: 'div' },
    billing: createFakeBilling({ isOwned: true }),
  });
  services.billing.isOwned = false;

  await relaunchApp(services);
  await openTestSetup();

  expect(queryLockedDivision()).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Addition' })).toBeChecked();
});
