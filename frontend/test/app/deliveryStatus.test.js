import { screen } from '@testing-library/react-native';

import { DELIVERY_DELAY_MS } from '../../../dev/stand-ins/api';
import { advanceTime, leaveAndReturn, relaunchApp, setApiMode } from '../renderApp';
import { renderSentEmail } from '../scenarios';
import { getButton, openSettings, pressButton } from '../userActions';

const ADDRESSES = 'teacher@example.com refused@example.com';

test('keeps the socket open only while a delivery result is awaited', async () => {
  const { fakeApi } = await renderSentEmail();
  expect(fakeApi.sockets.size).toBe(1);

  await advanceTime(DELIVERY_DELAY_MS);

  expect(fakeApi.sockets.size).toBe(0);
});

test('names the address that the mail server refused', async () => {
  await renderSentEmail({ to: ADDRESSES });

  await advanceTime(DELIVERY_DELAY_MS);

  expect(
    screen.getByText("Couldn't deliver to refused@example.com. Everyone else got it."),
  ).toBeOnTheScreen();
});

test('sends a new email to the refused address only on Retry', async () => {
  const { fakeApi } = await renderSentEmail({ to: ADDRESSES });
  await advanceTime(DELIVERY_DELAY_MS);

  await pressButton('Retry');

  expect(fakeApi.listAcceptedEmails()[1].to).toEqual(['refused@example.com']);
});

test('fetches a result that arrived while the app was closed', async () => {
  const services = await renderSentEmail({ to: ADDRESSES });
  services.fakeApi.sockets.clear();
  services.fakeApi.deliverPendingEmails();

  await relaunchApp(services);
  await openSettings();

  expect(getButton('Outbox, 1 failed')).toBeOnTheScreen();
});

test('polls for a result whose socket event was lost', async () => {
  const { fakeApi } = await renderSentEmail({ to: ADDRESSES });
  fakeApi.sockets.clear();

  await advanceTime(60_000);

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

test('makes no request while no adult is signed in', async () => {
  const services = await renderSentEmail({ apiMode: '401' });
  const { exchanges, sockets } = services.fakeApi;
  exchanges.length = 0;

  await setApiMode(services, 'offline');
  await relaunchApp(services);
  await setApiMode(services, 'normal');
  await leaveAndReturn({ awayMs: 3_600_000 });

  expect(exchanges).toEqual([]);
  expect(sockets.size).toBe(0);
});
