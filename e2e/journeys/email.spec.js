// Runs against the real API, worker and SMTP inbox.
const { randomUUID } = require('node:crypto');

const { expect, test } = require('@playwright/test');

const { E2E_PORTS, LOOPBACK_HOST } = require('../../dev/server/settings');
const testLogin = require('../../dev/server/test-login.json');
const {
  getButton,
  openLatestTest,
  openSettings,
  pressButtons,
  pressGatedButton,
  typeText,
} = require('../support/userActions');

const API_QUERY = `apiPort=${E2E_PORTS.api}`;

const createAddress = () => `${randomUUID()}@example.com`;

async function listEmails(address) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${E2E_PORTS.inbox}/api/email`);
  return (await response.json()).filter((email) => email.to[0].address === address);
}

async function waitForEmail(address) {
  await expect.poll(() => listEmails(address)).not.toEqual([]);
  return (await listEmails(address))[0];
}

async function openSignInFromDraft(page, recipient) {
  await openLatestTest(page, 'Mia');
  await pressGatedButton(page, 'Email');
  await typeText(page, 'To', recipient);
  await pressButtons(page, 'Sign in to send');
}

async function requestSignInEmail(page) {
  const address = createAddress();
  await typeText(page, 'Email address', address);
  await pressButtons(page, 'Email me a link');
  return waitForEmail(address);
}

async function openSignedInDraft(page, recipient) {
  await page.goto(`/?data=family&${API_QUERY}`);
  await openSignInFromDraft(page, recipient);
  await page.getByRole('radio', { name: 'Use a password' }).click();
  await typeText(page, 'Email address', testLogin.email);
  await page.getByLabel('Password', { exact: true }).fill(testLogin.password);
  await pressButtons(page, 'Sign in');
  await expect(getButton(page, 'Send')).toBeEnabled();
}

test('a new adult signs in with the emailed code', async ({ page }) => {
  await page.goto(`/?data=family&${API_QUERY}`);
  await openSignInFromDraft(page, createAddress());
  const { text } = await requestSignInEmail(page);

  await typeText(page, '8-digit code', text.match(/\b\d{4} ?\d{4}\b/)[0]);
  await pressButtons(page, 'Sign in');

  await expect(getButton(page, 'Send')).toBeEnabled();
});

test('a new adult signs in with the emailed link, which launches the app', async ({ page }) => {
  await page.goto(`/?${API_QUERY}`);
  await pressGatedButton(page, 'Add a student');
  await typeText(page, 'Name', 'Mia');
  await pressButtons(page, 'Save');
  await openSettings(page, /^Sign in/);
  const { text } = await requestSignInEmail(page);

  await page.goto(text.match(/http\S+/)[0]);
  const appLink = new URL(
    await page.getByRole('link', { name: 'Open SumTick' }).getAttribute('href'),
  );
  // The static preview serves only its root path, so the link's path goes in the fragment.
  await page.goto(`/?${API_QUERY}#${appLink.pathname}${appLink.search}`);

  await expect(page.getByText("You're signed in.")).toBeVisible();
});

test('an email queued offline arrives exactly once after reconnecting', async ({
  page,
  context,
}) => {
  const recipient = createAddress();
  await openSignedInDraft(page, recipient);
  await context.setOffline(true);
  await pressButtons(page, 'Send');
  await expect(page.getByText('Waiting in the Outbox')).toBeVisible();
  const deliveryEnd = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('close'));

  await context.setOffline(false);

  await deliveryEnd;
  await expect(page.getByText('On its way!')).toBeVisible();
  await expect.poll(() => listEmails(recipient)).toHaveLength(1);
});

test('the printable page arrives as an attachment', async ({ page }) => {
  const recipient = createAddress();
  await openSignedInDraft(page, recipient);
  await page.getByRole('switch', { name: 'Attach printable page' }).click();

  await pressButtons(page, 'Send');

  expect((await waitForEmail(recipient)).attachments).toMatchObject([
    { contentType: 'application/pdf' },
  ]);
});
