const { expect } = require('@playwright/test');

const SPOKEN_PROBLEM_PATTERN = /^(\d+) (plus|minus|times|divided by) (\d+)$/;
const TEST_ROW_PATTERN = /^\d+\/\d+, /;

const SOLVERS = {
  plus: (a, b) => a + b,
  minus: (a, b) => a - b,
  times: (a, b) => a * b,
  'divided by': (a, b) => a / b,
};

const getButton = (page, name) => page.getByRole('button', { name, exact: true }).first();

async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

function typeText(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function readAnswer(page) {
  const label = await page.getByLabel(SPOKEN_PROBLEM_PATTERN).last().getAttribute('aria-label');
  const [, a, spokenSymbol, b] = label.match(SPOKEN_PROBLEM_PATTERN);
  return SOLVERS[spokenSymbol](Number(a), Number(b));
}

async function holdGateLock(page) {
  await getButton(page, 'Grown-up lock').hover();
  await page.mouse.down();
  await expect(page.getByText('Step 2 of 2')).toBeVisible();
  await page.mouse.up();
}

async function pressGatedButton(page, name) {
  await pressButtons(page, name);
  await holdGateLock(page);
  await pressButtons(page, ...String(await readAnswer(page)), 'Check');
}

/** Answers `count` problems of a test that has feedback on, the first `wrongCount` wrongly. */
async function answerProblems(page, { count, wrongCount = 0 }) {
  for (let index = 0; index < count; index += 1) {
    const given = (await readAnswer(page)) + (index < wrongCount ? 1 : 0);
    await pressButtons(page, ...String(given), 'Next');
    await expect(page.getByLabel(`Your answer: ${given}`)).toBeHidden();
  }
}

/** Opens Review for the newest test of the student whose name starts with `studentName`. */
function openLatestTest(page, studentName) {
  return pressButtons(page, new RegExp(`^${studentName}`), /^History/, TEST_ROW_PATTERN);
}

/** Opens Mia's Settings, then presses the named buttons in turn. */
async function openSettings(page, ...buttonNames) {
  await pressButtons(page, /^Mia,/);
  await pressGatedButton(page, /^Settings/);
  await pressButtons(page, ...buttonNames);
}

module.exports = {
  TEST_ROW_PATTERN,
  answerProblems,
  getButton,
  holdGateLock,
  openLatestTest,
  openSettings,
  pressButtons,
  pressGatedButton,
  readAnswer,
  typeText,
};
