// A caption contains no number, because for some operands any number would be the answer.
const FRAME_SIZE = 10;

function createTenFrames(countsByKind, caption) {
  const counters = Object.entries(countsByKind).flatMap(([kind, count]) => Array(count).fill(kind));
  const frameCount = Math.max(1, Math.ceil(counters.length / FRAME_SIZE));
  const emptyCells = Array(frameCount * FRAME_SIZE - counters.length).fill('empty');
  return { type: 'tenFrames', cells: [...counters, ...emptyCells], caption };
}

function getAdditionCaption({ a, b }) {
  if (a + b === 0) {
    return 'The frame is empty. How many in all?';
  }
  return a + b > FRAME_SIZE ? 'Count the full frames first. Then count on.' : 'How many in all?';
}

function getMultiplicationCaption({ a, b }) {
  if (a === 0) {
    return 'There are no rows. How many dots?';
  }
  return b === 0
    ? 'Every row is empty. How many dots?'
    : 'Every row is the same. How many dots in all?';
}

const HINT_BUILDERS = {
  add: ({ a, b }) => createTenFrames({ first: a, second: b }, getAdditionCaption({ a, b })),
  sub: ({ a, b }) =>
    createTenFrames(
      { first: a - b, removed: b },
      b === 0
        ? 'Nothing is taken away. How many are left?'
        : 'Take away the crossed ones. How many are left?',
    ),
  mul: ({ a, b }) => ({
    type: 'array',
    rowCount: a,
    columnCount: b,
    caption: getMultiplicationCaption({ a, b }),
  }),
  div: ({ a, b }) => ({
    type: 'array',
    rowCount: b,
    columnCount: a / b,
    caption:
      a === 0
        ? 'There are no dots to share. How many in each row?'
        : 'The dots are shared fairly. How many in each row?',
  }),
};

/** Returns the picture hint for a problem: ten frames with their `cells`, or an array of dots. */
export function createHint(problem) {
  return HINT_BUILDERS[problem.op](problem);
}
