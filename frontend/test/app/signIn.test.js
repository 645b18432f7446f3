import { act, screen } from '@testing-library/react-native';

import testLogin from '../../../dev/server/test-login.json';
import { MAGIC_TOKEN } from '../../../dev/stand-ins/api/routes';
import { createFakeSignInLinks } from '../fakes/signInLinks';
import { advanceTime, relaunchApp, setApiMode } from '../renderApp';
import { renderEmailResults } from '../scenarios';
import {
  getButton,
  pressButton,
  pressControl,
  pressGatedButton,
  requestMagicLink,
  signInWithCode,
  startTest,
  typeText,
} from '../userActions';

let services;

beforeEach(async () => {
  services = await renderEmailResults({ isSignedIn: false });
  await typeText('To', 'teacher@example.com');
  await typeText('Note (optional)', 'Well done!');
  await pressButton('Sign in to send');
});

async function signInWithPassword(password) {
  await pressControl('radio', 'Use a password');
  await typeText('Email address', ` ${testLogin.email.toUpperCase()} `);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function openLink(token) {
  await act(async () => services.signInLinks.openLink(token));
  await advanceTime();
}

const launchFromLink = (token) =>
  relaunchApp({ ...services, signInLinks: createFakeSignInLinks(token) });

function expectSendableDraft() {
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Well done!');
  expect(getButton('Send')).toBeEnabled();
}

test('returns to the intact draft after a password sign-in', async () => {
  await signInWithPassword(testLogin.password);

  expectSendableDraft();
});

test('accepts a code typed with a space', async () => {
  await signInWithCode('new@example.com', '1234 5678');

  expectSendableDraft();
});

test('signs in from a link while the app is open', async () => {
  await requestMagicLink('new@example.com');

  await openLink(MAGIC_TOKEN);

  expectSendableDraft();
});

test('reopens the draft, behind the adult gate, after a link launches the app', async () => {
  await requestMagicLink('new@example.com');
  await launchFromLink(MAGIC_TOKEN);

  await pressGatedButton('Open draft');

  expectSendableDraft();
});

test('signs in from a link without interrupting a running test', async () => {
  await requestMagicLink('new@example.com');
  await relaunchApp(services);
  await startTest();

  await openLink(MAGIC_TOKEN);

  expect(await services.tokenStore.readSession()).toMatchObject({ email: 'new@example.com' });
  expect(screen.getByLabelText('Problem 1 of 20')).toBeOnTheScreen();
  expect(screen.queryByText("You're signed in.")).not.toBeOnTheScreen();
});

test('ignores a link that this device did not request', async () => {
  await openLink(MAGIC_TOKEN);

  expect(services.fakeApi.exchanges).toEqual([]);
});

test('explains a wrong password', async () => {
  await signInWithPassword('incorrect password');

  expect(screen.getByText(/^That email and password don't match/)).toBeOnTheScreen();
});

test('explains a wrong code', async () => {
  await signInWithCode('new@example.com', '00000000');

  expect(screen.getByText(/^That code isn't right/)).toBeOnTheScreen();
});

test('explains an expired link', async () => {
  await requestMagicLink('new@example.com');

  await openLink('expired-token');

  expect(screen.getByText(/^That sign-in link has expired/)).toBeOnTheScreen();
});

test.each([
  ['429', /^Too many tries/],
  ['503', /^SumTick is having trouble/],
  ['offline', /^Couldn't reach SumTick/],
])('explains a failure in %s mode', async (apiMode, expectedMessage) => {
  await setApiMode(services, apiMode);

  await requestMagicLink('new@example.com');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('requests a second email on resend', async () => {
  await requestMagicLink('new@example.com');

  await pressButton('Send a new email');

  const requestBodies = services.fakeApi.exchanges.map(({ request }) => request.body);
  expect(requestBodies).toEqual([{ email: 'new@example.com' }, { email: 'new@example.com' }]);
});
