import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../../dev/stand-ins/api';
import { advanceTime, leaveAndReturn, relaunchApp, setApiMode } from '../renderApp';
import { renderSentEmail } from '../scenarios';
import {
  deleteLatestTest,
  getButton,
  openHomeLink,
  openSettings,
  pressButton,
  pressGatedButton,
  signInWithCode,
} from '../userActions';

const MINUTE_MS = 60_000;
const REQUEST_TIMEOUT_MS = 20_000;

const countSendRequests = ({ fakeApi }) =>
  fakeApi.exchanges.filter(({ request }) => request.path === '/email/send').length;

const readStoredMessages = ({ storage }) =>
  JSON.parse(storage.entries.get('sumtick:data:outbox')).messages;

test.each(['offline', '503'])(
  'retries after 1, 5, 30 and 30 minutes in %s mode',
  async (apiMode) => {
    const services = await renderSentEmail({ apiMode });
    const requestCounts = [];

    for (const delayMinutes of [1, 5, 30, 30, 600]) {
      await advanceTime(delayMinutes * MINUTE_MS - 1);
      requestCounts.push(countSendRequests(services));
      await advanceTime(1);
      requestCounts.push(countSendRequests(services));
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 5]);
  },
);

test('sends on Retry after the fifth attempt failed', async () => {
  const services = await renderSentEmail({ apiMode: 'offline' });
  await advanceTime(66 * MINUTE_MS);
  await setApiMode(services, 'normal');
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  await pressGatedButton('Retry');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('keeps the retry schedule across a relaunch', async () => {
  const services = await relaunchApp(await renderSentEmail({ apiMode: '503' }), { awayMs: 30_000 });
  expect(countSendRequests(services)).toBe(1);

  await advanceTime(30_000);

  expect(countSendRequests(services)).toBe(2);
});

test('sends a due message on return to the foreground', async () => {
  const services = await renderSentEmail({ apiMode: '503' });

  await leaveAndReturn({ awayMs: MINUTE_MS });

  expect(countSendRequests(services)).toBe(2);
});

test('uses no attempt on a repeated online event', async () => {
  const services = await renderSentEmail({ apiMode: '503' });

  await setApiMode(services, '503');

  expect(countSendRequests(services)).toBe(1);
});

test('shows Sending while the server is slow', async () => {
  await renderSentEmail({ apiMode: 'slow' });

  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

test('sends no duplicate after a timeout of an accepted request', async () => {
  const services = await renderSentEmail({ apiMode: 'timeout' });
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  await setApiMode(services, 'normal');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(services.fakeApi.listAcceptedEmails()).toHaveLength(1);
});

test('sends no duplicate after a kill during sending', async () => {
  const services = await relaunchApp(await renderSentEmail({ apiMode: 'slow' }));

  await advanceTime(SLOW_RESPONSE_MS);

  expect(readStoredMessages(services)).toMatchObject([{ status: 'sent' }]);
  expect(services.fakeApi.listAcceptedEmails()).toHaveLength(1);
});

test.each([
  ['400', /^SumTick's server couldn't accept this/],
  ['429', 'Daily email limit reached'],
])('fails with the reason and no retry on a %s', async (apiMode, expectedMessage) => {
  const services = await renderSentEmail({ apiMode });

  await advanceTime(120 * MINUTE_MS);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(countSendRequests(services)).toBe(1);
});

describe('on a 401', () => {
  test('opens sign-in and keeps the message queued without using an attempt', async () => {
    const services = await renderSentEmail({ apiMode: '401' });

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(readStoredMessages(services)).toMatchObject([{ status: 'queued', attempts: 0 }]);
  });

  test('sends once the same adult signs in', async () => {
    await setApiMode(await renderSentEmail({ apiMode: '401' }), 'normal');

    await signInWithCode('parent@example.com');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('does not send under another adult', async () => {
    const services = await renderSentEmail({ apiMode: '401' });
    await setApiMode(services, 'normal');

    await signInWithCode('other@example.com');

    expect(screen.getByText('It will send when parent@example.com signs in.')).toBeOnTheScreen();
    expect(services.fakeApi.listAcceptedEmails()).toEqual([]);
  });

  test('does not open sign-in over a student screen', async () => {
    const services = await renderSentEmail({ apiMode: 'offline' });
    await pressButton('Done');

    await setApiMode(services, '401');

    expect(getButton('Results email, Sign in to send')).toBeOnTheScreen();
  });
});

describe('an unsent message is removed', () => {
  let services;

  beforeEach(async () => {
    services = await relaunchApp(await renderSentEmail({ apiMode: 'offline' }));
  });

  test('from the Outbox', async () => {
    await openSettings();
    await pressButton('Outbox, 1 queued');

    await pressButton('Remove');
    await pressButton('Remove email');

    expect(readStoredMessages(services)).toEqual([]);
  });

  test('with its test', async () => {
    await openHomeLink('History');

    await deleteLatestTest();

    expect(readStoredMessages(services)).toEqual([]);
  });

  test('with its profile', async () => {
    await pressGatedButton('Manage');

    await pressButton('Delete Mia');
    await pressButton('Delete');

    expect(readStoredMessages(services)).toEqual([]);
  });
});
