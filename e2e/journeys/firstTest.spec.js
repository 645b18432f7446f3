const { expect, test } = require('@playwright/test');

const {
  answerProblems,
  getButton,
  pressButtons,
  pressGatedButton,
  readAnswer,
  typeText,
} = require('../support/userActions');

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressGatedButton(page, 'Add a student');
  await typeText(page, 'Name', 'Mia');
  await pressButtons(
    page,
    'Save',
    /^Mia,/,
    'Start Test',
    ...Array(3).fill('Decrease problems'),
    'Start',
  );
});

test('a new student takes a test and sees Results', async ({ page }) => {
  await answerProblems(page, { count: 5, wrongCount: 1 });

  await expect(page.getByLabel('4 of 5 right')).toBeVisible();
});

test('a reload offers to resume the test', async ({ page }) => {
  await answerProblems(page, { count: 2 });

  await page.reload();
  await pressButtons(page, "Resume Mia's test");

  await expect(page.getByLabel('Problem 3 of 5')).toBeVisible();
});

test("a hardware keyboard's digits, Backspace and Enter answer a problem", async ({ page }) => {
  await page.keyboard.type('9');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(String(await readAnswer(page)));
  await page.keyboard.press('Enter');
  await pressButtons(page, 'Finish', 'Finish test');

  await expect(page.getByLabel('1 of 5 right')).toBeVisible();
});

test('touching 2 before releasing 1 enters 12', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const touchPoints = [];

  for (const id of [1, 2]) {
    const { x, y } = await getButton(page, String(id)).boundingBox();
    touchPoints.push({ id, x: x + 20, y: y + 20 });
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByLabel('Your answer: 12', { exact: true })).toBeVisible();
});
