import { findNewUnlocks } from '../domain/achievements';
import { addTestToFactLog, FACT_LOG_TEST_COUNT } from '../domain/facts';
import { OPERATIONS } from '../domain/operations';
import { createProfile, PROFILE_COLORS } from '../domain/profile';
import { splitIntoChunks } from '../domain/range';
import { summarizeTest } from '../domain/testLifecycle';
import { addTestToStats, EMPTY_TEST_STATS } from '../domain/testStats';
import { createDatabase } from '../storage/database';
import {
  createAppSettingsRepository,
  createRecipientRepository,
} from '../storage/deviceRepositories';
import { createFactLogChange } from '../storage/factLog';
import { createHistoryIndexChange } from '../storage/historyIndex';
import { getUnlocksKey } from '../storage/keys';
import { createStudentRepository } from '../storage/studentRepository';
import { createPageChange, PAGE_SIZE } from '../storage/summaryPages';
import { createTestChange } from '../storage/testRecord';
import { createSetChange } from '../storage/writeQueue';
import { buildActiveTest, buildFinishedTest, createSequentialId } from './builders';
import { createFakeStorage } from './fakes/storage';

function replayTests(tests) {
  let stats = EMPTY_TEST_STATS;
  const unlocks = [];
  for (const test of tests) {
    stats = addTestToStats(stats, test);
    unlocks.push(...findNewUnlocks({ test, stats, unlocks, unlockedAt: test.finishedAt }));
  }
  return { stats, unlocks };
}

function buildFactLog(tests, operation) {
  return tests
    .filter(({ status, settings }) => status === 'finished' && settings.operation === operation)
    .slice(-FACT_LOG_TEST_COUNT)
    .reduce(addTestToFactLog, []);
}

/** Produces what archiving each test in turn would, but writes every page only once. */
function createHistoryChanges(profileId, student) {
  const tests = (student.tests ?? []).map((options, index) => ({
    ...buildFinishedTest({ ...options, profileId }),
    pageIndex: Math.floor(index / PAGE_SIZE),
  }));
  const activeTest = student.activeTest && buildActiveTest({ ...student.activeTest, profileId });
  const { stats, unlocks } = replayTests(tests);
  const pages = splitIntoChunks(tests.map(summarizeTest), PAGE_SIZE);

  return [
    ...[...tests, activeTest].filter(Boolean).map(createTestChange),
    ...pages.map((page, index) => createPageChange(profileId, index, page)),
    ...Object.keys(OPERATIONS).map((operation) =>
      createFactLogChange(profileId, operation, buildFactLog(tests, operation)),
    ),
    createSetChange(getUnlocksKey(profileId), unlocks),
    createHistoryIndexChange(profileId, {
      activeTestIds: activeTest ? [activeTest.id] : [],
      pageCount: pages.length,
      stats,
    }),
  ];
}

/**
 * Returns a fake storage that holds the given data.
 *
 * @param data.students `{ name, profileFields, tests, activeTest }` each, where `tests` (oldest
 *   first) and `activeTest` are builder options.
 * @param data.recipients `{ email, label }` each.
 */
export async function createSeededStorage({ students = [], recipients = [] }) {
  const storage = createFakeStorage();
  const database = createDatabase(storage);
  await database.open();

  const profiles = students.map(({ name, profileFields }, index) => {
    const color = PROFILE_COLORS[index % PROFILE_COLORS.length];
    return {
      ...createProfile({ id: createSequentialId(), name, color, nowMs: Date.now() }),
      ...profileFields,
    };
  });
  createStudentRepository(database).addStudents(profiles, []);
  createRecipientRepository(database).save(
    recipients.map((recipient) => ({ id: createSequentialId(), ...recipient })),
  );
  await database.flush();

  for (const [index, student] of students.entries()) {
    createHistoryChanges(profiles[index].id, student).forEach((change) =>
      database.commit([change]),
    );
    await database.flush();
  }
  return storage;
}

/** Stores what a completed sign-in leaves on the device. */
export async function seedSession({ storage, tokenStore }, session) {
  const database = createDatabase(storage);
  const repository = createAppSettingsRepository(database);
  repository.save({ ...(await repository.read()), adultUserId: session.adultUserId });
  await database.flush();
  await tokenStore.saveSession(session);
}
