/**
 * The four operations. A fact is a pair of operands (`first`, `second`) from the settings' range;
 * subtraction and division show it inverted, so that every answer is a whole number >= 0.
 */
export const OPERATIONS = {
  add: { title: 'Addition', symbol: '+', spokenSymbol: 'plus' },
  sub: { title: 'Subtraction', symbol: '−', spokenSymbol: 'minus', isInverse: true },
  mul: { title: 'Multiplication', symbol: '×', spokenSymbol: 'times' },
  div: { title: 'Division', symbol: '÷', spokenSymbol: 'divided by', isInverse: true },
};

export const FREE_OPERATION = 'add';

const EQUATION_BUILDERS = {
  add: (first, second) => ({ a: first, b: second, answer: first + second }),
  sub: (first, second) => ({ a: first + second, b: second, answer: first }),
  mul: (first, second) => ({ a: first, b: second, answer: first * second }),
  div: (first, second) => ({ a: first * second, b: second, answer: first }),
};

/** Returns `{ a, b, op, answer }`, where `a` and `b` are the operands as displayed. */
export function createEquation(op, { first, second }) {
  return { ...EQUATION_BUILDERS[op](first, second), op };
}

const ANSWER_CALCULATORS = {
  add: (a, b) => a + b,
  sub: (a, b) => a - b,
  mul: (a, b) => a * b,
  div: (a, b) => a / b,
};

export function calculateAnswer({ a, b, op }) {
  return ANSWER_CALCULATORS[op](a, b);
}

/** The inverse of `createEquation`. */
export function getFact(equation) {
  const first = OPERATIONS[equation.op].isInverse ? calculateAnswer(equation) : equation.a;
  return { first, second: equation.b };
}

export function isOperationLocked(operation, fullVersion) {
  return operation !== FREE_OPERATION && !fullVersion;
}
