import { countMissed, countUncorrected, isPerfectScore } from '../../../domain/scoring';

/** Returns the Chip props of the most notable fact about a test, or null. */
export function getTestBadge(summary) {
  if (summary.status === 'abandoned') {
    return null;
  }
  if (summary.correctedCount > 0) {
    const countText =
      countUncorrected(summary) === 0
        ? 'All'
        : `${summary.correctedCount} of ${countMissed(summary)}`;
    return { tone: 'corrected', icon: 'pencil', label: `${countText} corrected` };
  }
  if (isPerfectScore(summary)) {
    return { tone: 'correct', icon: 'star', label: 'Perfect' };
  }
  if (summary.endedBy === 'timeout') {
    return { tone: 'neutral', icon: 'timer', label: 'Timed out' };
  }
  return null;
}
