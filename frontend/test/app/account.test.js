import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/storage';
import { relaunchApp, setApiMode } from '../renderApp';
import { renderWithStudent } from '../scenarios';
import { openSettings, pressButton, signInWithCode, typeText } from '../userActions';

const NEW_PASSWORD = 'a much longer password';

let services;

beforeEach(async () => {
  services = await renderWithStudent({ isSignedIn: true });
  await openSettings();
  await pressButton('Account, parent@example.com');
});

async function submitPassword(password) {
  await typeText('New password', password);
  await pressButton('Save password');
}

test('sets a password', async () => {
  await submitPassword(NEW_PASSWORD);

  expect(services.fakeApi.state.password).toBe(NEW_PASSWORD);
});

test('refuses a password of 9 characters', async () => {
  await submitPassword('123456789');

  expect(screen.getByText('Use 10 to 128 characters')).toBeOnTheScreen();
});

test('sets the typed password after the new sign-in that the server demands', async () => {
  services.fakeApi.state.isSignInRecent = false;
  await submitPassword(NEW_PASSWORD);
  await pressButton('Sign in');
  await signInWithCode('parent@example.com');

  await pressButton('Save password');

  expect(services.fakeApi.state.password).toBe(NEW_PASSWORD);
});

test('revokes the token on sign-out', async () => {
  await pressButton('Sign out');

  expect(services.fakeApi.state.tokens.size).toBe(0);
});

test('erases the token on sign-out while offline', async () => {
  await setApiMode(services, 'offline');

  await pressButton('Sign out');

  expect(await services.tokenStore.readSession()).toBeNull();
});

test('signs out after the account is deleted', async () => {
  await pressButton('Delete account');
  await pressButton('Delete');

  expect(services.fakeApi.exchanges[0].request).toMatchObject({
    method: 'delete',
    path: '/auth/account',
  });
  expect(screen.getByText("You're signed out")).toBeOnTheScreen();
});

test('stays signed in when deleting the account fails', async () => {
  await setApiMode(services, 'offline');

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(screen.getByText(/^Couldn't reach SumTick/)).toBeOnTheScreen();
  expect(screen.getByText('parent@example.com')).toBeOnTheScreen();
});

test('discards a token that outlived a reinstall', async () => {
  await relaunchApp({ ...services, storage: createFakeStorage() });

  expect(await services.tokenStore.readSession()).toBeNull();
});
