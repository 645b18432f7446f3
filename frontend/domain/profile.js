import { INITIAL_TEST_SETTINGS, restrictToEntitlement } from './testSettings';
import { collapseWhitespace, countCodePoints, hasControlCharacter } from './text';

export const MAX_NAME_LENGTH = 20;

// The theme maps each of these to a color value.
export const PROFILE_COLORS = ['pink', 'blue', 'purple', 'orange', 'teal', 'green', 'navy', 'gold'];

const ZERO_WIDTH_ONLY_PATTERN = /^[\s\u200B-\u200F\u2060]*$/;

const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function normalizeName(text) {
  return collapseWhitespace(text).normalize('NFC');
}

/** Returns the message that explains why `text` is not a valid name, or null. */
export function getNameError(text) {
  const name = normalizeName(text);
  if (ZERO_WIDTH_ONLY_PATTERN.test(name)) {
    return 'Enter a name';
  }
  if (countCodePoints(name) > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer`;
  }
  if (hasControlCharacter(name)) {
    return 'This name has a hidden character. Please type it again.';
  }
  return null;
}

export function getFirstName(name) {
  return name.split(' ')[0];
}

export function getInitial(name) {
  return [...name.toUpperCase()][0];
}

export function compareNames(firstProfile, secondProfile) {
  return nameCollator.compare(firstProfile.name, secondProfile.name);
}

/** Returns the color that the fewest of `profiles` have. */
export function suggestProfileColor(profiles) {
  const useCounts = PROFILE_COLORS.map(
    (color) => profiles.filter((profile) => profile.color === color).length,
  );
  return PROFILE_COLORS[useCounts.indexOf(Math.min(...useCounts))];
}

export function createProfile({ id, name, color, nowMs }) {
  return {
    id,
    name: normalizeName(name),
    color,
    createdAt: new Date(nowMs).toISOString(),
    defaultSettingsId: null,
    defaultSettings: null,
    lastUsedSettings: null,
    lastRecipients: [],
  };
}

/** Returns the profile fields that make `settings` the default and the next test's settings. */
export function createDefaultSettingsFields(settings, id) {
  return { defaultSettingsId: id, defaultSettings: { ...settings, id }, lastUsedSettings: null };
}

export function getDefaultSettings(profile, fullVersion) {
  return restrictToEntitlement(profile.defaultSettings ?? INITIAL_TEST_SETTINGS, fullVersion);
}

/** Returns the settings that Home shows and that Setup starts from. */
export function getNextTestSettings(profile, fullVersion) {
  if (profile.lastUsedSettings) {
    return restrictToEntitlement(profile.lastUsedSettings, fullVersion);
  }
  return getDefaultSettings(profile, fullVersion);
}
