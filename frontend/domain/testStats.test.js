import { buildFinishedTest, buildProblems } from '../test/builders';
import { listWeekDays } from './calendar';
import { calculateStats, isPersonalBest } from './testStats';

const buildTest = (responseTimeMs, options) =>
  buildFinishedTest({ problems: buildProblems({ count: 10, responseTimeMs }), ...options });

test.each([
  ['a faster test', true, 2000, {}],
  ['an equally fast test', false, 3000, {}],
  ['a faster test with other settings', false, 2000, { settings: { maxOperand: 12 } }],
  ['a faster test with a fixed operand', false, 2000, { settings: { fixedOperand: 1 } }],
  ['a faster targeted practice', false, 2000, { testType: 'targeted' }],
])('isPersonalBest of %s is %s', (_, expectedResult, responseTimeMs, options) => {
  const stats = calculateStats([buildTest(3000)]);

  expect(isPersonalBest(stats, buildTest(responseTimeMs, options))).toBe(expectedResult);
});

test('marks only the practice days of the current week', () => {
  const tests = ['2027-01-02T12:00', '2027-01-03T12:00', '2027-01-07T23:30'].map((startedAt) =>
    buildFinishedTest({ startedAt }),
  );

  const days = listWeekDays(calculateStats(tests).practiceDays);

  expect(days.filter((day) => day.isPracticed).map((day) => day.name)).toEqual([
    'Sunday',
    'Thursday',
  ]);
});

describe('a test finished early after one fast answer', () => {
  const buildEarlyTest = () =>
    buildFinishedTest({
      problems: [{ a: 1, b: 1, given: 2, responseTimeMs: 1000 }, ...Array(9).fill({ a: 1, b: 2 })],
    });

  test('is no personal best', () => {
    expect(isPersonalBest(calculateStats([buildTest(3000)]), buildEarlyTest())).toBe(false);
  });

  test('does not block a later personal best', () => {
    const stats = calculateStats([buildTest(3000), buildEarlyTest()]);

    expect(isPersonalBest(stats, buildTest(2000))).toBe(true);
  });
});
