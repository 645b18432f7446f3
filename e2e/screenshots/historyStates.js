const { getButton, pressButtons, TEST_ROW_PATTERN } = require('../support/userActions');

const RED_PROBLEM_PATTERN = /, (wrong|no answer)$/;

/** Returns a state that presses the named buttons in turn. */
const createState = (query, ...buttonNames) => ({
  query,
  open: (page) => pressButtons(page, ...buttonNames),
});

const HINT_PROBLEMS = [
  '7 plus 8',
  '20 plus 20',
  '40 minus 20',
  '0 times 0',
  '7 times 0',
  '7 times 8',
  '400 divided by 20',
];

function createHintState(label) {
  const titles = {
    plus: 'Addition',
    minus: 'Subtraction',
    times: 'Multiplication',
    divided: 'Division',
  };
  const testRowPattern = new RegExp(titles[label.split(' ')[1]]);
  return createState(
    'data=extremes',
    /^Mia,/,
    /^History/,
    testRowPattern,
    new RegExp(`^${label},`),
    'Show a hint',
  );
}

module.exports = {
  history: createState('data=family', /^Mia,/, /^History/),
  'history-empty': createState('data=family', /^Sofia,/, /^History/),
  'history-abandoned': {
    query: 'data=interrupted',
    open: (page) => pressButtons(page, 'Start over', 'Start over', 'Back', /^History/),
  },
  'history-swipe': {
    query: 'data=family',
    async open(page) {
      await pressButtons(page, /^Noah,/, /^History/);
      const { x, y } = await getButton(page, TEST_ROW_PATTERN).boundingBox();
      await page.mouse.move(x + 250, y + 8);
      await page.mouse.down();
      await page.mouse.move(x + 100, y + 8, { steps: 10 });
    },
  },
  review: createState('data=family', /^Leo,/, /^History/, TEST_ROW_PATTERN),
  'review-largest': createState('data=class', /^Alex/, /^History/, TEST_ROW_PATTERN),
  'review-unreadable': createState(
    'data=family&storage=corrupt',
    /^Leo,/,
    /^History/,
    TEST_ROW_PATTERN,
  ),
  correction: createState(
    'data=family',
    /^Leo,/,
    /^History/,
    TEST_ROW_PATTERN,
    RED_PROBLEM_PATTERN,
  ),
  'correction-wrong': createState(
    'data=family',
    /^Leo,/,
    /^History/,
    TEST_ROW_PATTERN,
    RED_PROBLEM_PATTERN,
    ...'99',
    'Check',
  ),
  'correction-division': createState(
    'data=class',
    /^Alex/,
    /^History/,
    TEST_ROW_PATTERN,
    RED_PROBLEM_PATTERN,
    ...'99',
    'Check',
  ),
  ...Object.fromEntries(
    HINT_PROBLEMS.map((label) => [`hint-${label.replaceAll(' ', '-')}`, createHintState(label)]),
  ),
  'fact-attempts': createState('data=family', /^Mia,/, /^Progress/, /, Tricky$/),
  'fact-map-largest': {
    query: 'data=class',
    async open(page) {
      await pressButtons(page, /^Alex/, /^Progress/);
      await page.getByRole('radio', { name: 'Across 11 to 20' }).click();
      await page.getByText('Tap a fact').scrollIntoViewIfNeeded();
    },
  },
  achievements: createState('data=family', /^Mia,/, /^Achievements/),
  'achievements-locked': createState('data=family', /^Sofia,/, /^Achievements/),
  progress: createState('data=family', /^Mia,/, /^Progress/),
  'progress-0-tests': createState('data=family', /^Sofia,/, /^Progress/),
  'progress-1-test': createState('data=family', /^Leo,/, /^Progress/),
  'progress-2-tests': createState('data=family', /^Amara,/, /^Progress/),
  'progress-30-tests': createState(
    'data=family',
    /^Noah,/,
    /^Progress/,
    'Earlier test',
    'Earlier test',
  ),
};
