import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '../domain/calendar';
import { formatRange, formatScore, formatTimer, formatTimeUsed } from '../domain/formatting';
import { OPERATIONS } from '../domain/operations';
import { calculateScorePercent } from '../domain/scoring';
import { createPageFrame } from './pageFrame';
import { drawGradedProblem, drawProblem, drawSolvedProblem, layOutCells } from './problemCells';
import { createHorizontalLine, createText } from './shapes';
import { createLegend } from './stateMarks';

const FIELD_BASELINE = 68;

const FIELDS = [
  { key: 'name', label: 'Name', x: 0, lineX: 34, lineWidth: 246 },
  { key: 'date', label: 'Date', x: 292, lineX: 320, lineWidth: 94 },
  { key: 'score', label: 'Score', x: 426, lineX: 461, lineWidth: 78, anchor: 'end' },
];

function drawFields(values) {
  return FIELDS.flatMap(({ key, label, x, lineX, lineWidth, anchor }) => {
    const valueX = anchor === 'end' ? lineX + lineWidth - 4 : lineX + 4;
    return [
      createText(label, { x, y: FIELD_BASELINE, fontSize: 11, isBold: true }),
      createText(values[key] ?? '', { x: valueX, y: FIELD_BASELINE, fontSize: 12, anchor }),
      createHorizontalLine({ x: lineX, y: FIELD_BASELINE + 4, width: lineWidth }),
    ];
  });
}

function drawFrame(settings, { timeText = formatTimer(settings), cornerLabel }) {
  return createPageFrame({
    title: `${OPERATIONS[settings.operation].title} Facts`,
    subtitle: `${settings.problemCount} problems · ${formatRange(settings)} · ${timeText}`,
    cornerLabel,
  });
}

/** @param summary The result of `createResultSummary`. */
export function createGradedPage(summary, name = summary.firstName) {
  return [
    ...drawFrame(summary.settings, {
      timeText: `Time ${formatTimeUsed(summary)}`,
      cornerLabel: `${calculateScorePercent(summary)}% right`,
    }),
    ...drawFields({
      name,
      date: formatDate(parseISO(summary.testDate)),
      score: formatScore(summary),
    }),
    ...layOutCells(summary.problems).flatMap(drawGradedProblem),
    ...createLegend(),
  ];
}

export function createBlankPage({ settings, problems, cornerLabel }) {
  return [
    ...drawFrame(settings, { cornerLabel }),
    ...drawFields({ score: `/ ${settings.problemCount}` }),
    ...layOutCells(problems).flatMap(drawProblem),
  ];
}

function createAnswerKeyPage({ settings, problems, cornerLabel }) {
  return [
    ...drawFrame(settings, { cornerLabel }),
    createText('Answer key', { x: 0, y: FIELD_BASELINE, fontSize: 14, isBold: true }),
    ...layOutCells(problems).flatMap(drawSolvedProblem),
  ];
}

/** Returns a numbered blank page for each of `versions`, followed by their answer keys. */
export function createWorksheetPages({ settings, versions, hasAnswerKeys = false }) {
  const worksheets = versions.map((problems, index) => ({
    settings,
    problems,
    cornerLabel: `Version ${index + 1}`,
  }));
  return [
    ...worksheets.map(createBlankPage),
    ...(hasAnswerKeys ? worksheets.map(createAnswerKeyPage) : []),
  ];
}
