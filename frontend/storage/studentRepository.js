import { OPERATIONS } from '../domain/operations';
import { createProfile, PROFILE_COLORS } from '../domain/profile';
import { createFactLogChange } from './factLog';
import { createHistoryIndexChange, EMPTY_HISTORY_INDEX, readHistoryIndex } from './historyIndex';
import { getProfileKey, getStudentPrefix, PROFILE_INDEX_KEY, STUDENTS_PREFIX } from './keys';
import { readTest } from './testRecord';
import { readUnlocks } from './unlocks';
import { createRemovePrefixChange, createSetChange } from './writeQueue';

const isProfile = ({ name, color }) => typeof name === 'string' && PROFILE_COLORS.includes(color);
const isIdList = (value) => value.every((id) => typeof id === 'string');

export const createProfileChange = (profile) => createSetChange(getProfileKey(profile.id), profile);

function createEmptyIndexChanges(profileId) {
  return [
    createHistoryIndexChange(profileId, EMPTY_HISTORY_INDEX),
    ...Object.keys(OPERATIONS).map((operation) => createFactLogChange(profileId, operation, [])),
  ];
}

/** Keeps a student's tests reachable when the profile record is unreadable. */
function createFallbackProfile(id) {
  return createProfile({ id, name: 'Student', color: PROFILE_COLORS[0], nowMs: Date.now() });
}

/** A student is `{ profile, unlocks, historyIndex, interruptedTest }`, which is bounded in size. */
export function createStudentRepository(database) {
  async function readStudent(profileId) {
    const [profile, unlocks, historyIndex] = await Promise.all([
      database.readRecord(getProfileKey(profileId), isProfile),
      readUnlocks(database, profileId),
      readHistoryIndex(database, profileId),
    ]);
    const activeTests = await Promise.all(
      historyIndex.activeTestIds.map((testId) => readTest(database, profileId, testId)),
    );
    return {
      profile: profile ?? createFallbackProfile(profileId),
      unlocks: unlocks ?? [],
      historyIndex,
      interruptedTest: activeTests.findLast(Boolean) ?? null,
    };
  }

  return {
    async readStudents() {
      const profileIds =
        (await database.readIndex(PROFILE_INDEX_KEY, isIdList)) ??
        (await database.listKeySegments(STUDENTS_PREFIX));
      return Promise.all(profileIds.map(readStudent));
    },

    /** Returns the new students. */
    addStudents(profiles, existingProfileIds) {
      const profileIds = profiles.map((profile) => profile.id);
      database.commit([
        ...profiles.map(createProfileChange),
        ...profileIds.flatMap(createEmptyIndexChanges),
        createSetChange(PROFILE_INDEX_KEY, [...existingProfileIds, ...profileIds]),
      ]);
      return profiles.map((profile) => ({
        profile,
        unlocks: [],
        historyIndex: EMPTY_HISTORY_INDEX,
        interruptedTest: null,
      }));
    },

    saveProfiles(profiles) {
      database.commit(profiles.map(createProfileChange));
    },

    deleteStudent(profileId, remainingProfileIds) {
      database.commit([
        createSetChange(PROFILE_INDEX_KEY, remainingProfileIds),
        createRemovePrefixChange(getStudentPrefix(profileId)),
      ]);
    },
  };
}
