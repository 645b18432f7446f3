import { calculateAnswer, OPERATIONS } from '../domain/operations';
import {
  createHorizontalLine,
  createRectangle,
  createText,
  PAGE_COLORS,
  PAGE_WIDTH,
} from './shapes';
import { createStateMark, STATE_STYLES } from './stateMarks';

const GRID_TOP = 84;
const GRID_HEIGHT = 600;
const MAX_CELL_HEIGHT = 160;
const CELL_MARGIN = 2;
// Relative to the font size.
const DIGIT_WIDTH = 0.56;
const CELL_HEIGHT = 4.9;
const CELL_WIDTH = 4.2;

const COLUMN_COUNTS = [
  { maxProblemCount: 30, columnCount: 5 },
  { maxProblemCount: 35, columnCount: 7 },
  { maxProblemCount: 40, columnCount: 8 },
  { maxProblemCount: 45, columnCount: 9 },
  { maxProblemCount: 100, columnCount: 10 },
];

/** Returns a cell for each problem: its box, font size, right edge of digits and baselines. */
export function layOutCells(problems) {
  const { columnCount } = COLUMN_COUNTS.find((entry) => problems.length <= entry.maxProblemCount);
  const width = PAGE_WIDTH / columnCount;
  const height = Math.min(MAX_CELL_HEIGHT, GRID_HEIGHT / Math.ceil(problems.length / columnCount));
  const fontSize = Math.min(height / CELL_HEIGHT, width / CELL_WIDTH);

  return problems.map((problem, index) => {
    const x = (index % columnCount) * width;
    const y = GRID_TOP + Math.floor(index / columnCount) * height;
    const lineY = y + height / 2 + 0.55 * fontSize;
    const digitsX = x + width / 2 + 1.15 * fontSize;
    return {
      problem,
      x,
      y,
      width,
      height,
      fontSize,
      digitsX,
      lineY,
      answerY: lineY + 1.1 * fontSize,
    };
  });
}

export function drawProblem({ problem, fontSize, digitsX, lineY }) {
  const lineX = digitsX - 2.3 * fontSize;
  const secondOperandY = lineY - 0.32 * fontSize;
  const operandStyle = { x: digitsX, fontSize, anchor: 'end' };
  return [
    createText(problem.a, { ...operandStyle, y: secondOperandY - 1.1 * fontSize }),
    createText(OPERATIONS[problem.op].symbol, { x: lineX, y: secondOperandY, fontSize }),
    createText(problem.b, { ...operandStyle, y: secondOperandY }),
    createHorizontalLine({ x: lineX, y: lineY, width: 2.4 * fontSize, strokeWidth: fontSize / 15 }),
  ];
}

function drawAnswer({ fontSize, digitsX, answerY }, answer, color) {
  return createText(answer, {
    x: digitsX,
    y: answerY,
    fontSize,
    isBold: true,
    anchor: 'end',
    color,
  });
}

export function drawSolvedProblem(cell) {
  const color = PAGE_COLORS.tones.primary.text;
  return [...drawProblem(cell), drawAnswer(cell, calculateAnswer(cell.problem), color)];
}

/** Draws the struck-through first answer to the left of the corrected one. */
function drawFirstAnswer({ problem, x, fontSize, digitsX, answerY }, color) {
  const right = digitsX - (String(calculateAnswer(problem)).length * DIGIT_WIDTH + 0.2) * fontSize;
  const relativeWidth = String(problem.given).length * DIGIT_WIDTH;
  const size = Math.min(0.65 * fontSize, (right - x - 2 * CELL_MARGIN) / relativeWidth);
  const width = relativeWidth * size;
  return [
    createText(problem.given, { x: right, y: answerY, fontSize: size, anchor: 'end', color }),
    createHorizontalLine({ x: right - width, y: answerY - 0.35 * size, width, color }),
  ];
}

export function drawGradedProblem(cell) {
  const { problem, x, y, width, height, fontSize } = cell;
  const { tone, border } = STATE_STYLES[problem.state];
  const isCorrected = problem.state === 'corrected';
  const markOffset = CELL_MARGIN + 0.3 * fontSize;
  return [
    createRectangle({
      x: x + CELL_MARGIN,
      y: y + CELL_MARGIN,
      width: width - 2 * CELL_MARGIN,
      height: height - 2 * CELL_MARGIN,
      rx: 0.4 * fontSize,
      fill: tone.fill,
      stroke: tone.text,
      ...border,
    }),
    createStateMark(problem.state, { x: x + markOffset, y: y + markOffset, size: 0.55 * fontSize }),
    ...drawProblem(cell),
    drawAnswer(cell, isCorrected ? calculateAnswer(problem) : (problem.given ?? ''), tone.text),
    ...(isCorrected && problem.given !== null ? drawFirstAnswer(cell, tone.text) : []),
  ];
}
