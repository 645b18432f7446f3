import { calculateAnswer, OPERATIONS } from '../domain/operations';
import { getTestKey } from './keys';
import { createSetChange } from './writeQueue';

// A problem is stored as an array without its derivable fields, at about 40% of the object's size.
function encodeProblem({ id, a, b, given, state, answeredAtMs, responseTimeMs }) {
  return [id, a, b, given, state, answeredAtMs, responseTimeMs];
}

function decodeProblem([id, a, b, given, state, answeredAtMs, responseTimeMs], index, test) {
  const op = test.settings.operation;
  const equation = { a, b, op, answer: calculateAnswer({ a, b, op }) };
  return { id, testId: test.id, index, ...equation, given, state, answeredAtMs, responseTimeMs };
}

export function isTestSummary(value) {
  return value.settings.operation in OPERATIONS && !Number.isNaN(Date.parse(value.startedAt));
}

function isTestRecord(value) {
  return (
    isTestSummary(value) &&
    value.problems.length === value.settings.problemCount &&
    value.problems.every(Array.isArray)
  );
}

export function createTestChange(test) {
  const record = { ...test, problems: test.problems.map(encodeProblem) };
  return createSetChange(getTestKey(test.profileId, test.id), record);
}

/** Returns the test with its problems, or null when it is missing or unreadable. */
export async function readTest(database, profileId, testId) {
  const record = await database.readRecord(getTestKey(profileId, testId), isTestRecord);
  if (!record) {
    return null;
  }
  const problems = record.problems.map((fields, index) => decodeProblem(fields, index, record));
  return { ...record, problems };
}
