import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createRange } from '../../../domain/range';
import { ACCENT_COLORS, useColors } from '../../../theme';

const MAX_CELL_SIZE = 26;
// A gap follows every fifth row and column, so that a child can count by fives.
const GROUP_SIZE = 5;
const GROUP_GAP = 0.4;
const EMPTY_ROW_LENGTH = 5;

/** Coordinates are in cells. */
const getOffset = (index) => index + Math.floor(index / GROUP_SIZE) * GROUP_GAP;
const getLength = (count) => getOffset(count - 1) + 1;

export default function DotArray({ rowCount, columnCount, maxSize }) {
  const colors = useColors();
  const width = getLength(columnCount || EMPTY_ROW_LENGTH);
  const height = getLength(rowCount || 1);
  const cellSize = Math.min(MAX_CELL_SIZE, maxSize / Math.max(width, height));
  // One path draws a whole row: a very short segment with round caps is a dot.
  const rowPath = createRange(0, columnCount - 1)
    .map((index) => `M${getOffset(index) + 0.5} 0.5h0.001`)
    .join('');

  return (
    <Svg
      width={width * cellSize}
      height={height * cellSize}
      viewBox={`0 0 ${width} ${height}`}
      style={styles.array}
    >
      {rowCount === 0 && (
        <Rect
          x={0.05}
          y={0.05}
          width={width - 0.1}
          height={0.9}
          rx={0.45}
          fill="none"
          stroke={colors.outline}
          strokeWidth={0.06}
          strokeDasharray="0.2 0.2"
        />
      )}
      {createRange(0, rowCount - 1).map((index) => (
        <G key={index} transform={`translate(0 ${getOffset(index)})`}>
          <Rect y={0.04} width={width} height={0.92} rx={0.46} fill={colors.border} />
          <Path
            d={rowPath}
            stroke={index === 0 ? ACCENT_COLORS.orange : colors.primary}
            strokeWidth={0.68}
            strokeLinecap="round"
          />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  array: { flexShrink: 0, alignSelf: 'center' },
});
