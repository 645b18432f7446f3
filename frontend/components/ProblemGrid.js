import { isCorrectable } from '../domain/corrections';
import { formatProblem } from '../domain/formatting';
import useLayout from '../hooks/useLayout';
import { COMPACT_MAX_FONT_SCALE, FORM_MAX_WIDTH, SPACING } from '../theme';
import Grid from './Grid';
import ProblemTile from './ProblemTile';

const MAX_COLUMN_COUNT = 10;
const LARGE_COLUMN_WIDTH = 85;
const SMALL_COLUMN_WIDTH = 62;
const SMALL_CHARACTER_WIDTH = 9;
// The padding of the screen and of a card, on both sides.
const HORIZONTAL_PADDING = 4 * SPACING.lg;

function getColumnWidth(problems, isLarge) {
  if (isLarge) {
    return LARGE_COLUMN_WIDTH;
  }
  const maxLength = Math.max(...problems.map((problem) => formatProblem(problem).length));
  return Math.max(SMALL_COLUMN_WIDTH, maxLength * SMALL_CHARACTER_WIDTH);
}

/** Every problem in the color of its state. With `onCorrect`, the red ones are buttons. */
export default function ProblemGrid({
  problems,
  isLarge = false,
  screenMaxWidth = FORM_MAX_WIDTH,
  onCorrect,
}) {
  const { width, fontScale } = useLayout();
  const gridWidth = Math.min(width, screenMaxWidth) - HORIZONTAL_PADDING;
  const textScale = Math.min(Math.max(fontScale, 1), COMPACT_MAX_FONT_SCALE);
  const columnCount = Math.floor(gridWidth / (getColumnWidth(problems, isLarge) * textScale));

  return (
    <Grid
      columnCount={Math.min(MAX_COLUMN_COUNT, Math.max(1, columnCount))}
      gap={isLarge ? SPACING.sm : 6}
    >
      {problems.map((problem, index) => (
        <ProblemTile
          key={index}
          problem={problem}
          isLarge={isLarge}
          onPress={isCorrectable(problem) ? onCorrect : undefined}
        />
      ))}
    </Grid>
  );
}
