import { FOOTER_BASELINE } from './pageFrame';
import { createPath, createText, PAGE_COLORS } from './shapes';

// Each mark is a list of polylines in a unit square. Marks and borders keep the states apart in
// black and white.
const CHECK_MARK = ['0,.55 .35,.9 1,.1'];
const CROSS = ['.1,.1 .9,.9', '.9,.1 .1,.9'];
const PENCIL = ['0,1 .08,.64 .72,0 1,.28 .36,.92 0,1'];

const { correct, wrong, corrected } = PAGE_COLORS.tones;
const WRONG_STYLE = { tone: wrong, mark: CROSS, border: { strokeWidth: 1.5 } };

export const STATE_STYLES = {
  correct: { tone: correct, mark: CHECK_MARK, border: { strokeWidth: 0 } },
  wrong: WRONG_STYLE,
  unanswered: WRONG_STYLE,
  corrected: { tone: corrected, mark: PENCIL, border: { strokeWidth: 1, strokeDasharray: '3 2' } },
};

const LEGEND_ENTRIES = [
  { state: 'correct', label: 'Right', x: 1 },
  { state: 'wrong', label: 'Wrong or blank', x: 56 },
  { state: 'corrected', label: 'Corrected', x: 156 },
];

export function createStateMark(state, { x, y, size }) {
  const { tone, mark } = STATE_STYLES[state];
  const scalePoint = (point) => {
    const [unitX, unitY] = point.split(',').map(Number);
    return `${x + unitX * size} ${y + unitY * size}`;
  };
  const pathData = mark.map((polyline) => `M${polyline.split(' ').map(scalePoint).join('L')}`);
  return createPath(pathData.join(''), { strokeWidth: size / 6, color: tone.text });
}

export function createLegend() {
  return LEGEND_ENTRIES.flatMap(({ state, label, x }) => [
    createStateMark(state, { x, y: FOOTER_BASELINE - 8, size: 8 }),
    createText(label, { x: x + 13, y: FOOTER_BASELINE, fontSize: 10 }),
  ]);
}
