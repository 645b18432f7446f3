const {
  openLatestTest,
  openSettings,
  pressButtons,
  pressGatedButton,
  typeText,
} = require('../support/userActions');

const SIGNED_IN_QUERY = 'data=family&signedIn=1';

async function openDraft(page, addresses = 'dad@example.com') {
  await openLatestTest(page, 'Mia');
  await pressGatedButton(page, 'Email');
  await page.getByRole('checkbox').first().click();
  await typeText(page, 'Note (optional)', 'Faster every day this week!');
  await typeText(page, 'To', addresses);
}

function createSendState(apiMode, { addresses, continueOpening } = {}) {
  return {
    query: `${SIGNED_IN_QUERY}&api=${apiMode}`,
    async open(page) {
      await openDraft(page, addresses);
      await pressButtons(page, 'Send');
      await continueOpening?.(page);
    },
  };
}

async function openOutboxAfterSend(page) {
  await pressButtons(page, 'Done');
  await pressGatedButton(page, /^Results email/);
}

async function requestLink(page) {
  await openSettings(page, /^Sign in/);
  await typeText(page, 'Email address', 'parent@example.com');
  await pressButtons(page, 'Email me a link');
}

module.exports = {
  'email-offline': { query: `${SIGNED_IN_QUERY}&api=offline`, open: (page) => openDraft(page, '') },
  'email-invalid-address': { query: 'data=class', open: (page) => openDraft(page, 'abc') },
  'email-preview': {
    query: SIGNED_IN_QUERY,
    async open(page) {
      await openDraft(page);
      await page.getByText('Only this summary').scrollIntoViewIfNeeded();
    },
  },
  'email-sending': createSendState('timeout'),
  'email-sent': createSendState('normal'),
  'email-queued': createSendState('offline'),
  'email-daily-limit': createSendState('429'),
  'email-session-expired': createSendState('401'),
  'email-refused': createSendState('normal', {
    addresses: 'refused@example.com',
    continueOpening: (page) => page.getByText("Couldn't deliver").waitFor(),
  }),
  'email-status-on-test': createSendState('offline', {
    continueOpening: (page) => pressButtons(page, 'Done'),
  }),
  outbox: createSendState('400', { continueOpening: openOutboxAfterSend }),
  'outbox-empty': { query: SIGNED_IN_QUERY, open: (page) => openSettings(page, /^Outbox/) },
  'sign-in': { query: 'data=family', open: (page) => openSettings(page, /^Sign in/) },
  'sign-in-offline': { query: 'data=family&api=offline', open: requestLink },
  'sign-in-throttled': { query: 'data=family&api=429', open: requestLink },
  'sign-in-code': { query: 'data=family', open: requestLink },
  'sign-in-wrong-code': {
    query: 'data=family',
    async open(page) {
      await requestLink(page);
      await typeText(page, '8-digit code', '4071 9926');
      await pressButtons(page, 'Sign in');
    },
  },
  'sign-in-wrong-password': {
    query: 'data=family',
    async open(page) {
      await openSettings(page, /^Sign in/);
      await page.getByRole('radio', { name: 'Use a password' }).click();
      await typeText(page, 'Email address', 'parent@example.com');
      await typeText(page, 'Password', 'incorrect');
      await pressButtons(page, 'Sign in');
    },
  },
  'account-signed-out': {
    query: SIGNED_IN_QUERY,
    open: (page) => openSettings(page, /^Account/, 'Sign out'),
  },
  account: { query: SIGNED_IN_QUERY, open: (page) => openSettings(page, /^Account/) },
};
