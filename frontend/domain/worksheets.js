import { generateProblems, listFacts } from './problemGeneration';

export const VERSION_COUNT_LIMITS = { min: 1, max: 30 };

// Bounds the search when the settings allow fewer distinct versions than were requested.
const MAX_DUPLICATE_COUNT = 500;

export function countPossibleVersions(settings) {
  const factCount = listFacts(settings).length;
  return Math.max(1, factCount * (factCount - 1) ** (settings.problemCount - 1));
}

/** Returns `versionCount` problem lists, all different as far as `settings` allow. */
export function generateVersions({ settings, versionCount, firstVersion }, random = Math.random) {
  const versions = [firstVersion];
  const versionKeys = new Set([JSON.stringify(firstVersion)]);
  let duplicateCount = 0;

  while (versions.length < versionCount) {
    const problems = generateProblems(settings, random);
    const key = JSON.stringify(problems);
    if (versionKeys.has(key) && duplicateCount < MAX_DUPLICATE_COUNT) {
      duplicateCount += 1;
    } else {
      versions.push(problems);
      versionKeys.add(key);
    }
  }
  return versions;
}
