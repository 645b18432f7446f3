import { calculateTrend, createOverviewRow } from './classOverview';
import { EMPTY_TEST_STATS } from './testStats';

const buildSummary = (correctCount, operation = 'add') => ({
  correctCount,
  answeredCount: 20,
  elapsedSeconds: 60,
  settings: { operation, problemCount: 20 },
});

test.each([
  [[10], null],
  [[12, 10], 'up'],
  [[11, 10], 'flat'],
  [[8, 8, 10, 10], 'down'],
  [[0, 0], 'flat'],
])('the trend of the scores %j, newest first, is %s', (correctCounts, expectedTrend) => {
  expect(calculateTrend(correctCounts.map((count) => buildSummary(count)))).toBe(expectedTrend);
});

test("averages only the latest test's operation", () => {
  const summaries = [buildSummary(10, 'mul'), buildSummary(20, 'add'), buildSummary(14, 'mul')];

  const row = createOverviewRow({ stats: EMPTY_TEST_STATS, summaries, factsByOperation: {} });

  expect(row.scorePercent).toBe(60);
});
