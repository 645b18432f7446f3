import { createEquation, OPERATIONS } from '../../frontend/domain/operations';
import { simulateTests } from './simulateTests';

const CLASS_NAMES = `Alexandria-Josephine,Amara,Ben,Camila,Daniel,Elena,Farid,Grace,Hiro,Isla,Jamal,
Kai,Leo,Lucía,Mateo,Mia,Nadia,Noah,Olivia,Priya,Quinn,Rosa,Sofia,Theo,Uma,Victor,
Wolfgang Maximiliano,Ximena,Yusuf,Zoë`.split(',');

const RECIPIENTS = [
  { label: 'Teacher', email: 'ms.rivera@school.example' },
  { label: 'Grandma', email: 'grandma@example.com' },
];

const LARGEST_SETTINGS = { operation: 'div', problemCount: 100, maxOperand: 20, timerSeconds: 600 };

function createStudent(name, simulation) {
  const tests = simulateTests(simulation);
  return { name, tests, profileFields: { lastUsedSettings: tests.at(-1)?.settings ?? null } };
}

function createFamily() {
  const students = [
    createStudent('Mia', { testCount: 24, seed: 11, intervalHours: 48 }),
    createStudent('Noah', {
      testCount: 30,
      seed: 2,
      settingsFields: { problemCount: 50, timerSeconds: 180 },
    }),
    createStudent('Amara', { testCount: 2, seed: 3, finalSkill: 1 }),
    createStudent('Leo', { testCount: 1, seed: 4, finalSkill: 0.6 }),
    createStudent('Sofia', { testCount: 0, seed: 5 }),
  ];
  return { students, recipients: RECIPIENTS };
}

function createFamilyWithInterruptedTest() {
  const family = createFamily();
  const [{ problems }] = simulateTests({ testCount: 1, seed: 6 });
  family.students[0].activeTest = {
    startedAt: Date.now() - 50_000,
    problems: [
      ...problems.slice(0, 11),
      { a: 7, b: 8 },
      ...problems.slice(12).map(({ a, b }) => ({ a, b })),
    ],
  };
  return family;
}

/** 30 students, of whom the first has the longest name and the largest tests. */
function createClass() {
  const students = CLASS_NAMES.map((name, index) =>
    createStudent(name, {
      testCount: (12 + 5 * index) % 17,
      seed: index + 1,
      finalSkill: 0.7 + (index % 7) * 0.05,
      settingsFields: index === 0 ? LARGEST_SETTINGS : {},
    }),
  );
  const recipients = CLASS_NAMES.map((name, index) => ({
    label: `${name.trim()}'s family`,
    email: `family${index + 1}@example.com`,
  }));
  return { students, recipients };
}

/** One skipped test per operation, with the smallest and the largest facts. */
function createExtremeFacts() {
  const tests = Object.keys(OPERATIONS).map((operation) => {
    const minSecond = operation === 'div' ? 1 : 0;
    const facts = [
      [0, minSecond],
      [7, minSecond],
      [0, 7],
      [7, 8],
      [20, 20],
    ];
    const problems = facts.map(([first, second]) => ({
      ...createEquation(operation, { first, second }),
      given: null,
    }));
    return { settings: { operation, maxOperand: 20 }, problems };
  });
  return { students: [{ name: 'Mia', tests }] };
}

function createClassHistory(testCount) {
  return {
    students: CLASS_NAMES.map((name, index) => createStudent(name, { testCount, seed: index + 1 })),
  };
}

export const DATA_SETS = {
  empty: () => ({}),
  family: createFamily,
  interrupted: createFamilyWithInterruptedTest,
  extremes: createExtremeFacts,
  class: createClass,
  year: () => createClassHistory(180),
  decade: () => createClassHistory(1800),
};
