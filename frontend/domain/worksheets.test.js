import { createSeededRandom } from '../test/seededRandom';
import { generateProblems } from './problemGeneration';
import { INITIAL_TEST_SETTINGS } from './testSettings';
import { generateVersions } from './worksheets';

function generateThirtyVersions(settingsFields) {
  const settings = { ...INITIAL_TEST_SETTINGS, problemCount: 5, ...settingsFields };
  const random = createSeededRandom(1);
  return generateVersions(
    { settings, versionCount: 30, firstVersion: generateProblems(settings, random) },
    random,
  );
}

test('makes every version different, also in a narrow range', () => {
  const versions = generateThirtyVersions({ minOperand: 1, maxOperand: 2 });

  expect(new Set(versions.map((problems) => JSON.stringify(problems))).size).toBe(30);
});

test('repeats the only possible version', () => {
  expect(generateThirtyVersions({ minOperand: 5, maxOperand: 5 })).toHaveLength(30);
});
