import { generateProblems } from '../domain/problemGeneration';
import { summarizeTest } from '../domain/testLifecycle';
import { INITIAL_TEST_SETTINGS } from '../domain/testSettings';
import { calculateStats } from '../domain/testStats';
import { createStores } from '../stores/createStores';
import { buildProblems } from './builders';
import { createFakeStorage, throwDiskFullError } from './fakes/storage';
import { createFakeTokenStore } from './fakes/tokenStore';
import { createSeededRandom } from './seededRandom';
import { createSeededStorage } from './seedStorage';
import { listKeys, readStoredTests } from './storageInspection';

const STUDENTS = [
  { name: 'Mia', tests: [{ problems: buildProblems({ count: 5, wrongCount: 1 }) }] },
  { name: 'Noah', tests: [{}] },
];
const SETTINGS = {
  ...INITIAL_TEST_SETTINGS,
  problemCount: 5,
  timerSeconds: null,
  instantFeedback: false,
};
const INDEX_KEY_PATTERN = /(profileIndex|historyIndex|factLog:\w+)$/;

const settlePromises = () => jest.advanceTimersByTimeAsync(0);

async function launchStores(storage) {
  const stores = createStores({ storage, tokenStore: createFakeTokenStore() });
  await stores.lifecycleStore.getState().loadStores();
  await settlePromises();
  return stores;
}

function findStudent({ studentStore }, name) {
  return Object.values(studentStore.getState().students).find(
    ({ profile }) => profile.name === name,
  );
}

async function listSummaries(stores, name) {
  const { profile } = findStudent(stores, name);
  return (await stores.historyStore.getState().loadSummaries(profile.id, {})).summaries;
}

async function takeTest(stores, profileId = findStudent(stores, 'Mia').profile.id) {
  const testRun = stores.testRunStore.getState();
  const equations = generateProblems(SETTINGS, createSeededRandom(1));
  testRun.startTest({ profileId, settings: SETTINGS, equations });
  for (const { answer } of equations) {
    testRun.setEntry(String(answer));
    testRun.submitEntry();
    await settlePromises();
  }
}

async function correctLatestTest(stores) {
  const [{ id, profileId }] = await listSummaries(stores, 'Mia');
  await stores.historyStore
    .getState()
    .submitCorrection({ profileId, testId: id, problemIndex: 0, answer: 1 });
}

async function deleteStoredTest(stores) {
  const [summary] = await listSummaries(stores, 'Mia');
  await stores.historyStore.getState().deleteTest(summary);
}

async function deleteStudent(stores) {
  stores.studentStore.getState().deleteProfile(findStudent(stores, 'Mia').profile.id);
}

/** Yields the state after `action` for each of its writes, failing from that write on. */
async function* failEachWrite(action) {
  const seededStorage = await createSeededStorage({ students: STUDENTS });
  for (let allowedCount = 0; ; allowedCount += 1) {
    const storage = createFakeStorage(seededStorage.entries);
    const stores = await launchStores(storage);
    let writeCount = 0;
    storage.beforeWrite = () => {
      writeCount += 1;
      return writeCount > allowedCount && throwDiskFullError();
    };
    await action(stores);
    await settlePromises();
    if (writeCount <= allowedCount) {
      expect(writeCount).toBeGreaterThan(2);
      return;
    }
    storage.beforeWrite = null;
    yield { storage, stores };
  }
}

/** Checks that records, pages and indexes agree, and that no record is orphaned. */
async function expectConsistentStorage(storage, stores) {
  const students = Object.values(stores.studentStore.getState().students);
  const storedTests = await readStoredTests(storage);
  const ownedKeys = students.flatMap(({ profile }) => listKeys(storage, `:student:${profile.id}`));
  expect(new Set(listKeys(storage, ':student:'))).toEqual(new Set(ownedKeys));
  expect(listKeys(storage, 'journal')).toEqual([]);

  for (const { profile, historyIndex, interruptedTest } of students) {
    const summaries = (await listSummaries(stores, profile.name)).toReversed();
    const archivedTests = storedTests.filter(
      ({ id, profileId }) => profileId === profile.id && id !== interruptedTest?.id,
    );
    expect(summaries).toEqual(archivedTests.map(summarizeTest));
    expect(historyIndex.stats).toEqual(calculateStats(summaries));
  }
}

/** Returns [correctCount, correctedCount] of each stored test. */
async function listStoredScores(storage) {
  return (await readStoredTests(storage)).map(({ correctCount, correctedCount }) => [
    correctCount,
    correctedCount,
  ]);
}

describe.each([
  [
    'a test',
    takeTest,
    [
      [4, 0],
      [5, 0],
      [5, 0],
    ],
  ],
  [
    'a correction',
    correctLatestTest,
    [
      [4, 1],
      [5, 0],
    ],
  ],
  ['a test deletion', deleteStoredTest, [[5, 0]]],
  ['a profile deletion', deleteStudent, [[5, 0]]],
])('at every write of %s', (_, action, expectedScores) => {
  test('a kill leaves consistent data without orphans', async () => {
    for await (const { storage } of failEachWrite(action)) {
      await expectConsistentStorage(storage, await launchStores(storage));
    }
  });

  test('a failure followed by Retry loses nothing', async () => {
    for await (const { storage, stores } of failEachWrite(action)) {
      await stores.lifecycleStore.getState().retrySave();

      expect(await listStoredScores(storage)).toEqual(expectedScores);
    }
  });
});

test('every answer that was saved before a kill is shown after the relaunch', async () => {
  for await (const { storage } of failEachWrite(takeTest)) {
    const savedCount = (await readStoredTests(storage))[2]?.answeredCount ?? 0;

    const stores = await launchStores(storage);

    const newTest =
      findStudent(stores, 'Mia').interruptedTest ?? (await listSummaries(stores, 'Mia')).at(-2);
    expect(newTest?.answeredCount ?? 0).toBe(savedCount);
  }
});

describe.each(['{"truncated', '{}', 'null', '[null]'])(
  'with the value %s under any one key',
  (corruptValue) => {
    async function* corruptEachKey() {
      const seededStorage = await createSeededStorage({ students: STUDENTS });
      for (const key of seededStorage.entries.keys()) {
        const storage = createFakeStorage([...seededStorage.entries, [key, corruptValue]]);
        const stores = await launchStores(storage);
        for (const profileId of Object.keys(stores.studentStore.getState().students)) {
          await takeTest(stores, profileId);
        }
        yield { key, storage };
      }
    }

    test('both students can still take and keep a test', async () => {
      for await (const { storage } of corruptEachKey()) {
        const { students } = (await launchStores(storage)).studentStore.getState();

        expect(
          Object.values(students).map((student) => student.historyIndex.stats.testCount),
        ).toEqual([2, 2]);
      }
    });

    test('a record, unlike an index, is never overwritten', async () => {
      for await (const { key, storage } of corruptEachKey()) {
        expect(INDEX_KEY_PATTERN.test(key) || storage.entries.get(key) === corruptValue).toBe(true);
      }
    });
  },
);
