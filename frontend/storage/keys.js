export const SCHEMA_VERSION_KEY = 'sumtick:schemaVersion';
export const JOURNAL_KEY = 'sumtick:journal';

export const DATA_PREFIX = 'sumtick:data:';
export const APP_SETTINGS_KEY = `${DATA_PREFIX}appSettings`;
export const ENTITLEMENT_KEY = `${DATA_PREFIX}entitlement`;
export const RECIPIENTS_KEY = `${DATA_PREFIX}recipients`;
export const OUTBOX_KEY = `${DATA_PREFIX}outbox`;
export const PROFILE_INDEX_KEY = `${DATA_PREFIX}profileIndex`;
export const STUDENTS_PREFIX = `${DATA_PREFIX}student:`;

// All of a profile's keys share a prefix, so one prefix removal is the whole deletion cascade.
export const getStudentPrefix = (profileId) => `${STUDENTS_PREFIX}${profileId}:`;
export const getProfileKey = (profileId) => `${getStudentPrefix(profileId)}profile`;
export const getUnlocksKey = (profileId) => `${getStudentPrefix(profileId)}unlocks`;
export const getHistoryIndexKey = (profileId) => `${getStudentPrefix(profileId)}historyIndex`;
export const getPagePrefix = (profileId) => `${getStudentPrefix(profileId)}page:`;
export const getPageKey = (profileId, pageIndex) => `${getPagePrefix(profileId)}${pageIndex}`;
export const getTestPrefix = (profileId) => `${getStudentPrefix(profileId)}test:`;
export const getTestKey = (profileId, testId) => `${getTestPrefix(profileId)}${testId}`;
export const getFactLogKey = (profileId, operation) =>
  `${getStudentPrefix(profileId)}factLog:${operation}`;

export const isTestKey = (key) => key.includes(':test:');

/** Returns the keys of the indexes that must be rebuilt when the record of `key` is removed. */
export function listDependentKeys(key) {
  const [profileId] = key.slice(STUDENTS_PREFIX.length).split(':');
  return key.startsWith(STUDENTS_PREFIX) ? [getHistoryIndexKey(profileId)] : [];
}
