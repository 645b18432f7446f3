export function isCorrectable(problem) {
  return problem.state === 'wrong' || problem.state === 'unanswered';
}

/**
 * Marks a wrong or blank problem as corrected; `given` and `correctCount` keep their values.
 * Returns `test` itself when `answer` is wrong or the problem is not correctable.
 */
export function correctProblem(test, { problemIndex, answer }) {
  const problem = test.problems[problemIndex];
  if (!isCorrectable(problem) || answer !== problem.answer) {
    return test;
  }
  return {
    ...test,
    correctedCount: test.correctedCount + 1,
    problems: test.problems.toSpliced(problemIndex, 1, { ...problem, state: 'corrected' }),
  };
}
