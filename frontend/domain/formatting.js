import { calculateAnswer, OPERATIONS } from './operations';
import { calculateScorePercent } from './scoring';
import { hasFixedOperand } from './testSettings';

const joinWithoutBreak = (...words) => words.join('\u00A0');

/** "1 test", "2 tests" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "1:08" */
export function formatDuration(totalSeconds) {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** "1 minute 8 seconds" */
export function formatSpokenDuration(totalSeconds) {
  const minutes = Math.floor(totalSeconds / 60);
  const secondsText = formatCount(totalSeconds % 60, 'second');
  return minutes === 0 ? secondsText : `${formatCount(minutes, 'minute')} ${secondsText}`;
}

/** "18/20" */
export function formatScore({ correctCount, settings }) {
  return `${correctCount}/${settings.problemCount}`;
}

/** "16.2" */
export function formatRate(perMinute) {
  return perMinute.toFixed(1);
}

/** "12 − 5" */
export function formatProblem({ a, b, op }) {
  return joinWithoutBreak(a, OPERATIONS[op].symbol, b);
}

/** "12 minus 5" */
export function formatSpokenProblem({ a, b, op }) {
  return `${a} ${OPERATIONS[op].spokenSymbol} ${b}`;
}

/** "0 to 10" or, with a fixed operand, "0 to 10, + 9" */
export function formatRange(settings) {
  const { operation, minOperand, maxOperand, fixedOperand } = settings;
  const rangeText = `${minOperand} to ${maxOperand}`;
  return hasFixedOperand(settings)
    ? `${rangeText}, ${OPERATIONS[operation].symbol} ${fixedOperand}`
    : rangeText;
}

/** "2 min" */
export function formatTimer({ timerSeconds }) {
  return timerSeconds === null ? 'No timer' : joinWithoutBreak(timerSeconds / 60, 'min');
}

/** "Addition · 0 to 10 · 2 min" */
export function formatSettings(settings) {
  const { title } = OPERATIONS[settings.operation];
  return [title, formatRange(settings), formatTimer(settings)].join(' · ');
}

/** "7 plus 8, answered 14, wrong" */
export function formatSpokenResult(problem) {
  const answerText = problem.given === null ? 'no answer' : `answered ${problem.given}`;
  const resultTexts = {
    correct: `${answerText}, right`,
    wrong: `${answerText}, wrong`,
    unanswered: answerText,
    corrected: `${answerText}, corrected to ${calculateAnswer(problem)}`,
  };
  return `${formatSpokenProblem(problem)}, ${resultTexts[problem.state]}`;
}

/** "Addition · 20 problems" and, on a second line, "0 to 10 · 2 min" */
export function formatFullSettings(settings) {
  const { title } = OPERATIONS[settings.operation];
  return [
    `${title} · ${settings.problemCount} problems`,
    `${formatRange(settings)} · ${formatTimer(settings)}`,
  ].join('\n');
}

/** "1:14 of 2:00", or "1:14" for an untimed test */
export function formatTimeUsed({ elapsedSeconds, settings: { timerSeconds } }) {
  const elapsedText = formatDuration(elapsedSeconds);
  return timerSeconds === null ? elapsedText : `${elapsedText} of ${formatDuration(timerSeconds)}`;
}

/** "7 + 8, 9 + 6 and 4 more" */
export function formatShortList(items) {
  const text = items.slice(0, 2).join(', ');
  return items.length > 2 ? `${text} and ${items.length - 2} more` : text;
}

/** "Mia scored 18/20 (90%)" */
export function formatResultTitle(summary) {
  return `${summary.firstName} scored ${formatScore(summary)} (${calculateScorePercent(summary)}%)`;
}
