import { calculateTrend, createOverviewRow, sortOverviewRows } from './classOverview';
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

test('reports the last practice day, the speed and the trend', () => {
  const stats = { practiceDays: ['2027-01-05', '2027-01-07'] };

  const row = createOverviewRow({
    stats,
    summaries: [buildSummary(18), buildSummary(10)],
    factsByOperation: {},
  });

  expect(row).toMatchObject({ lastPracticeDay: '2027-01-07', problemsPerMinute: 20, trend: 'up' });
});

test.each([
  ['name', ['Ana', 'Ben', 'Cy']],
  ['lastPractice', ['Ana', 'Cy', 'Ben']],
  ['score', ['Ben', 'Cy', 'Ana']],
  ['speed', ['Cy', 'Ben', 'Ana']],
  ['trend', ['Cy', 'Ben', 'Ana']],
])('sorts by %s', (sortKey, expectedNames) => {
  const rows = [
    {
      profile: { name: 'Cy' },
      lastPracticeDay: '2027-01-05',
      scorePercent: 90,
      problemsPerMinute: 10,
      trend: 'down',
    },
    { profile: { name: 'Ana' } },
    {
      profile: { name: 'Ben' },
      lastPracticeDay: '2027-01-08',
      scorePercent: 60,
      problemsPerMinute: 20,
      trend: 'up',
    },
  ];

  expect(sortOverviewRows(rows, sortKey).map((row) => row.profile.name)).toEqual(expectedNames);
});
