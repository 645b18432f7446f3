import { createHint } from './hints';
import { createEquation } from './operations';
import { listFacts } from './problemGeneration';

const listEveryProblem = (operation) =>
  listFacts({ operation, minOperand: 0, maxOperand: 20 }).map((fact) =>
    createEquation(operation, fact),
  );

const countCells = ({ cells }, ...kinds) => cells.filter((kind) => kinds.includes(kind)).length;

describe.each([
  ['add', (hint) => countCells(hint, 'first', 'second')],
  ['sub', (hint) => countCells(hint, 'first')],
  ['mul', (hint) => hint.rowCount * hint.columnCount],
  ['div', (hint) => hint.columnCount],
])('every %s hint', (operation, countAnswer) => {
  const problems = listEveryProblem(operation);

  test('pictures the answer', () => {
    expect(problems.map(createHint).map(countAnswer)).toEqual(
      problems.map((problem) => problem.answer),
    );
  });

  test('prints no number', () => {
    expect(problems.map((problem) => createHint(problem).caption).join()).not.toMatch(/\d/);
  });
});
