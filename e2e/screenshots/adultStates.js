const {
  openLatestTest,
  openSettings,
  pressButtons,
  pressGatedButton,
  typeText,
} = require('../support/userActions');

async function openUnlock(page) {
  await pressButtons(page, /^Mia,/, 'Start Test');
  await page.getByRole('radio', { name: 'Division' }).click();
}

function createPurchaseState(billingMode, buttonName) {
  return {
    query: `data=family&billing=${billingMode}`,
    async open(page) {
      await openUnlock(page);
      await pressGatedButton(page, buttonName);
    },
  };
}

function createPrintState(studentName, pageName) {
  return {
    query: 'data=class',
    async open(page) {
      await openLatestTest(page, studentName);
      await pressGatedButton(page, 'Print');
      await page.getByRole('radio', { name: pageName }).click();
    },
  };
}

module.exports = {
  'print-graded': createPrintState('Isla', 'Graded page'),
  'print-blank': createPrintState('Isla', 'Blank page'),
  'print-largest': createPrintState('Alex', 'Graded page'),
  settings: { query: 'data=family', open: (page) => openSettings(page) },
  'settings-delete-all': {
    query: 'data=family',
    open: (page) => openSettings(page, 'Delete all data'),
  },
  'default-test': { query: 'data=family', open: (page) => openSettings(page, /default test/) },
  recipients: { query: 'data=class', open: (page) => openSettings(page, /^Saved recipients/) },
  'recipients-empty': {
    query: 'data=family',
    async open(page) {
      await openSettings(page, /^Saved recipients/);
      await pressButtons(page, /^Teacher/, 'Remove recipient', 'Remove');
      await pressButtons(page, /^Grandma/, 'Remove recipient', 'Remove');
    },
  },
  'recipient-invalid': {
    query: 'data=family',
    async open(page) {
      await openSettings(page, /^Saved recipients/, /^Teacher/);
      await typeText(page, 'Email address', 'ms.rivera');
      await pressButtons(page, 'Save');
    },
  },
  unlock: { query: 'data=family', open: openUnlock },
  'unlock-purchased': createPurchaseState('normal', 'Buy full version'),
  'unlock-cancelled': createPurchaseState('cancelled', 'Buy full version'),
  'unlock-pending': createPurchaseState('pending', 'Buy full version'),
  'unlock-failed': createPurchaseState('offline', 'Buy full version'),
  'unlock-unavailable': createPurchaseState('unavailable', 'Buy full version'),
  'unlock-nothing-to-restore': createPurchaseState('normal', 'Restore purchase'),
};
