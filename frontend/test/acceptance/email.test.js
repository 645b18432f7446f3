import { screen } from '@testing-library/react-native';

import { setApiMode } from '../renderApp';
import { renderEmailResults, renderSentEmail } from '../scenarios';
import { getButton, typeText } from '../userActions';

test('check 9: an email is queued while offline and sent after reconnecting', async () => {
  const services = await renderSentEmail({ apiMode: 'offline' });
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await setApiMode(services, 'normal');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('check 10: the recipient "abc" disables Send with an invalid-address message', async () => {
  await renderEmailResults();

  await typeText('To', 'abc');

  expect(getButton('Send')).toBeDisabled();
  expect(screen.getByText(/^Enter a valid email address/)).toBeOnTheScreen();
});
