import { getUnlocksKey } from './keys';
import { createSetChange } from './writeQueue';

const isUnlockList = (value) => value.every(({ code, unlockedAt }) => code && unlockedAt);

/** Returns the profile's AchievementUnlock records, or null when they are unreadable. */
export function readUnlocks(database, profileId) {
  return database.readList(getUnlocksKey(profileId), isUnlockList);
}

export function createUnlocksChange(profileId, unlocks) {
  return createSetChange(getUnlocksKey(profileId), unlocks);
}
