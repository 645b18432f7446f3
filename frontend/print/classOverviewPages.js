import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '../domain/calendar';
import { RECENT_TEST_COUNT, TREND_LABELS } from '../domain/classOverview';
import { formatCount, formatProblem, formatRate } from '../domain/formatting';
import { OPERATIONS } from '../domain/operations';
import { splitIntoChunks } from '../domain/range';
import { createPageFrame, FOOTER_BASELINE } from './pageFrame';
import {
  createHorizontalLine,
  createRectangle,
  createText,
  PAGE_COLORS,
  PAGE_WIDTH,
} from './shapes';

const ROWS_PER_PAGE = 30;
const TABLE_TOP = 74;
const ROW_HEIGHT = 20;
const FONT_SIZE = 9.5;
const NO_VALUE = '–';
const FOOTNOTE = `Score and speed average the last ${RECENT_TEST_COUNT} tests of the operation shown.`;

const COLUMNS = [
  { title: 'Student', x: 4, formatCell: (row) => row.profile.name },
  {
    title: 'Last practice',
    x: 136,
    formatCell: (row) => row.lastPracticeDay && formatDate(parseISO(row.lastPracticeDay)),
  },
  {
    title: 'Facts',
    x: 218,
    anchor: 'middle',
    formatCell: (row) => OPERATIONS[row.operation]?.symbol ?? ' ',
  },
  {
    title: 'Score',
    x: 268,
    anchor: 'end',
    formatCell: (row) => row.operation && `${row.scorePercent}%`,
  },
  {
    title: 'Per min',
    x: 314,
    anchor: 'end',
    formatCell: (row) => row.problemsPerMinute !== null && formatRate(row.problemsPerMinute),
  },
  { title: 'Trend', x: 330, formatCell: (row) => TREND_LABELS[row.trend] },
  {
    title: 'Trickiest facts',
    x: 394,
    formatCell: (row) => row.weakFacts.map(formatProblem).join(', '),
  },
];

function drawRow(row, index) {
  const y = TABLE_TOP + index * ROW_HEIGHT;
  const fill = index % 2 === 0 ? 'none' : PAGE_COLORS.background;
  return [
    createRectangle({ x: 0, y, width: PAGE_WIDTH, height: ROW_HEIGHT, fill }),
    ...COLUMNS.map(({ x, anchor, formatCell }) =>
      createText(formatCell(row) || NO_VALUE, { x, y: y + 13.5, fontSize: FONT_SIZE, anchor }),
    ),
  ];
}

export function createClassOverviewPages(rows, date) {
  return splitIntoChunks(rows, ROWS_PER_PAGE).map((pageRows) => [
    ...createPageFrame({
      title: 'Class Overview',
      subtitle: `${formatCount(rows.length, 'student')} · ${formatDate(date)}`,
    }),
    ...COLUMNS.map(({ title, x, anchor }) =>
      createText(title, { x, y: TABLE_TOP - 7, fontSize: FONT_SIZE, isBold: true, anchor }),
    ),
    createHorizontalLine({ x: 0, y: TABLE_TOP, width: PAGE_WIDTH }),
    ...pageRows.flatMap(drawRow),
    createText(FOOTNOTE, {
      x: 4,
      y: FOOTER_BASELINE,
      fontSize: 9,
      color: PAGE_COLORS.textSecondary,
    }),
  ]);
}
