import { screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../../dev/stand-ins/api';
import { createFakeStorage, throwDiskFullError } from '../fakes/storage';
import { advanceTime, relaunchApp, setApiMode } from '../renderApp';
import { renderEmailResults, renderSentEmail } from '../scenarios';
import { deleteLatestTest, pressButton, pressControl, typeText } from '../userActions';

async function sendWithAttachment() {
  await typeText('To', 'teacher@example.com');
  await pressControl('switch', 'Attach printable page');
  await pressButton('Send');
}

test('sends at launch when the device reconnected while the app was closed', async () => {
  const services = await renderSentEmail({ apiMode: 'offline' });
  const storage = createFakeStorage(services.storage.entries);
  await relaunchApp({ storage: createFakeStorage() });
  services.fakeApi.setMode('normal');

  await relaunchApp({ ...services, storage });

  expect(services.fakeApi.listAcceptedEmails()).toHaveLength(1);
});

test('retries at once when the device reconnected during a failing attempt', async () => {
  const services = await renderSentEmail({ apiMode: 'timeout' });
  await setApiMode(services, 'offline');
  await setApiMode(services, 'normal');

  await advanceTime(20_000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('does not send results whose test is deleted during the upload', async () => {
  const services = await renderEmailResults();
  await setApiMode(services, 'slow');
  await sendWithAttachment();
  await pressButton('Done');
  await pressButton('Back');

  await deleteLatestTest();
  await advanceTime(2 * SLOW_RESPONSE_MS);

  expect(services.fakeApi.listAcceptedEmails()).toEqual([]);
});

test('offers to send without the page when its PDF never finishes', async () => {
  const { printer } = await renderEmailResults();
  printer.createPdfFile.mockReturnValue(new Promise(() => {}));
  await sendWithAttachment();
  await advanceTime(30_000);

  await pressButton('Send without the page');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('sends only once the message is stored', async () => {
  const { fakeApi, storage } = await renderEmailResults();
  storage.beforeWrite = throwDiskFullError;
  await sendWithAttachment();
  expect(fakeApi.exchanges).toEqual([]);
  storage.beforeWrite = null;

  await pressButton('Retry');

  expect(fakeApi.listAcceptedEmails()).toHaveLength(1);
});
