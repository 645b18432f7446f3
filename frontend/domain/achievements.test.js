import { buildFinishedTest, buildProblems } from '../test/builders';
import { findNewUnlocks } from './achievements';
import { calculateStats } from './testStats';

/** Returns the codes that the last of the tests earns. */
function listEarnedCodes(testOptions, unlocks = []) {
  const tests = testOptions.map(buildFinishedTest);
  return findNewUnlocks({ test: tests.at(-1), stats: calculateStats(tests), unlocks }).map(
    (unlock) => unlock.code,
  );
}

const buildOneTest = (problemOptions) => [{ problems: buildProblems(problemOptions) }];
const buildTestsAt = (...times) => times.map((time) => ({ startedAt: `2027-01-${time}` }));
const WRONG_PROBLEM = { a: 1, b: 1, given: 3 };
const CORRECTED_PROBLEM = { ...WRONG_PROBLEM, isCorrected: true };

describe.each([
  ['first_test', [{}], [{ isAbandoned: true, problems: [{ a: 1, b: 1 }] }]],
  ['tests_10', Array(10).fill({}), [{ testType: 'targeted' }, ...Array(9).fill({})]],
  ['tests_50', Array(50).fill({}), Array(49).fill({})],
  ['tests_100', Array(100).fill({}), Array(99).fill({})],
  ['perfect_score', buildOneTest({ count: 20 }), buildOneTest({ count: 15 })],
  [
    'rate_30',
    buildOneTest({ count: 20, responseTimeMs: 2000 }),
    buildOneTest({ count: 20, responseTimeMs: 2050 }),
  ],
  [
    'all_corrected',
    [{ problems: [CORRECTED_PROBLEM] }],
    [{ problems: [CORRECTED_PROBLEM, WRONG_PROBLEM] }],
  ],
  [
    'days_5',
    buildTestsAt('01T12:00', '02T12:00', '03T12:00', '04T23:50', '05T00:10'),
    buildTestsAt('01T12:00', '02T12:00', '03T12:00', '04T00:10', '04T23:50'),
  ],
])('%s', (code, qualifyingTests, insufficientTests) => {
  test('unlocks at its threshold', () => {
    expect(listEarnedCodes(qualifyingTests)).toContain(code);
  });

  test('stays locked just below it', () => {
    expect(listEarnedCodes(insufficientTests)).not.toContain(code);
  });

  test('unlocks only once', () => {
    expect(listEarnedCodes(qualifyingTests, [{ code }])).not.toContain(code);
  });
});

test('all_corrected needs at least one wrong answer', () => {
  expect(listEarnedCodes([{}])).not.toContain('all_corrected');
});
