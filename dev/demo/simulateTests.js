import { generateProblems } from '../../frontend/domain/problemGeneration';
import { pickElement } from '../../frontend/domain/random';
import { createRange } from '../../frontend/domain/range';
import { INITIAL_TEST_SETTINGS } from '../../frontend/domain/testSettings';
import { createSeededRandom } from '../../frontend/test/seededRandom';

const HOUR_MS = 60 * 60 * 1000;

/** @param skill From 0 to 1. Larger operands and lower skill give slower and more wrong answers. */
function simulateAnswer({ a, b, answer }, { settings, skill, random }) {
  const difficulty = Math.min(a, b) / settings.maxOperand;
  const isWrong = random() < difficulty * (1 - skill) * 1.6;
  return {
    a,
    b,
    given: isWrong ? answer + pickElement(answer > 1 ? [-2, -1, 1] : [1], random) : answer,
    responseTimeMs: Math.round((1800 + 5200 * difficulty * random()) * (2 - skill)),
    isCorrected: isWrong && random() < 0.65,
  };
}

/** Returns builder options for the tests of a student who improves, oldest first. */
export function simulateTests({
  testCount,
  seed,
  finalSkill = 0.85,
  intervalHours = 24,
  settingsFields,
}) {
  const random = createSeededRandom(seed);
  const settings = { ...INITIAL_TEST_SETTINGS, ...settingsFields };

  return createRange(1, testCount).map((testNumber) => {
    const skill = finalSkill - 0.45 * (1 - testNumber / testCount);
    return {
      settings,
      startedAt: Date.now() - ((testCount - testNumber) * intervalHours + 0.3 + random()) * HOUR_MS,
      problems: generateProblems(settings, random).map((equation) =>
        simulateAnswer(equation, { settings, skill, random }),
      ),
    };
  });
}
