const {
  answerProblems,
  holdGateLock,
  pressButtons,
  pressGatedButton,
  typeText,
} = require('../support/userActions');

const resumeTest = (page) => pressButtons(page, "Resume Mia's test");

async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
}

/** Submits `digits` with timers paused, so that the feedback stays on screen. */
async function showFeedback(page, digits) {
  await resumeTest(page);
  await page.keyboard.type(digits);
  await pauseClock(page);
  await page.keyboard.press('Enter');
}

module.exports = {
  'first-launch': { query: 'data=empty' },
  'launch-error': { query: 'data=empty&storage=unreadable' },
  'launch-update-needed': { query: 'data=empty&storage=newer' },
  profiles: { query: 'data=family' },
  'profiles-class': { query: 'data=class' },
  'profiles-resume': { query: 'data=interrupted' },
  'profiles-unreadable-record': { query: 'data=interrupted&storage=corrupt' },
  'gate-lock': { query: 'data=family', open: (page) => pressButtons(page, 'Manage') },
  'gate-holding': {
    query: 'data=family',
    async open(page) {
      await pressButtons(page, 'Manage');
      await page.getByLabel('Grown-up lock').hover();
      await pauseClock(page);
      await page.mouse.down();
      await page.clock.runFor(1000);
    },
  },
  'gate-wrong-answer': {
    query: 'data=family',
    async open(page) {
      await pressButtons(page, 'Manage');
      await holdGateLock(page);
      await pressButtons(page, '1', 'Check');
    },
  },
  'editor-new': { query: 'data=empty', open: (page) => pressGatedButton(page, 'Add a student') },
  'editor-invalid-name': {
    query: 'data=family',
    async open(page) {
      await pressGatedButton(page, 'Manage');
      await typeText(page, 'Name', 'Amara Okonkwo-Richardson');
    },
  },
  'editor-delete': {
    query: 'data=class',
    async open(page) {
      await pressGatedButton(page, 'Manage');
      await pressButtons(page, /^Delete Alex/);
    },
  },
  home: { query: 'data=family', open: (page) => pressButtons(page, /^Mia,/) },
  'home-new-student': { query: 'data=family', open: (page) => pressButtons(page, /^Sofia,/) },
  'home-long-name': {
    query: 'data=class&billing=owned',
    open: (page) => pressButtons(page, /^Alex/),
  },
  'home-resume': { query: 'data=interrupted', open: (page) => pressButtons(page, /^Mia,/) },
  setup: { query: 'data=family', open: (page) => pressButtons(page, /^Mia,/, 'Start Test') },
  'setup-invalid-range': {
    query: 'data=family&billing=owned',
    open: (page) =>
      pressButtons(page, /^Mia,/, 'Start Test', ...Array(11).fill('Increase minimum number')),
  },
  'setup-more-options': {
    query: 'data=class&billing=owned',
    async open(page) {
      await pressButtons(page, /^Alex/, 'Start Test', 'More options');
      await page.getByRole('switch', { name: 'Focus number' }).click();
      await pressButtons(page, ...Array(5).fill('Decrease focus number'));
      await page.getByText('Use default test').scrollIntoViewIfNeeded();
    },
  },
  run: { query: 'data=interrupted', open: (page) => pressButtons(page, "Resume Mia's test", '1') },
  'run-hidden-clock': {
    query: 'data=family',
    async open(page) {
      await pressButtons(page, /^Mia,/, 'Start Test', 'More options');
      await page.getByRole('switch', { name: 'Hide the clock' }).click();
      await pressButtons(page, 'Start');
    },
  },
  'practice-run': {
    query: 'data=family',
    open: (page) => pressButtons(page, /^Mia,/, /^Practice/),
  },
  'practice-in-history': {
    query: 'data=family',
    async open(page) {
      await pressButtons(page, /^Mia,/, /^Practice/);
      await answerProblems(page, { count: 4 });
      await pressButtons(page, 'Finish', 'Finish test', 'Done', /^History/);
    },
  },
  'run-wrong': { query: 'data=interrupted', open: (page) => showFeedback(page, '14') },
  'run-right': { query: 'data=interrupted', open: (page) => showFeedback(page, '15') },
  'run-last-seconds': {
    query: 'data=class&billing=owned',
    async open(page) {
      await pressButtons(page, /^Alex/, 'Start Test', 'Start', ...'8888');
      await page.clock.fastForward('09:50');
    },
  },
  'run-finish': {
    query: 'data=interrupted',
    open: (page) => pressButtons(page, "Resume Mia's test", 'Finish'),
  },
  'run-save-failure': {
    query: 'data=family&storage=full',
    open: (page) => pressButtons(page, /^Mia,/, 'Start Test', 'Start'),
  },
  results: {
    query: 'data=interrupted',
    async open(page) {
      await resumeTest(page);
      await answerProblems(page, { count: 9, wrongCount: 1 });
    },
  },
  'results-perfect': {
    query: 'data=family',
    async open(page) {
      await page.emulateMedia({ reducedMotion: 'no-preference' });
      await pressButtons(
        page,
        /^Sofia,/,
        'Start Test',
        ...Array(3).fill('Decrease problems'),
        'Start',
      );
      await answerProblems(page, { count: 5 });
    },
  },
  'results-timeout': {
    query: 'data=class&billing=owned',
    async open(page) {
      await pressButtons(page, /^Alex/, 'Start Test', 'Start');
      await answerProblems(page, { count: 3 });
      await page.clock.fastForward('10:00');
    },
  },
};
