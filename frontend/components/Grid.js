import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange } from '../domain/range';
import { SPACING } from '../theme';

/** Lays out children in rows of `columnCount` cells of equal width. */
export default function Grid({ columnCount, gap = SPACING.md, children, ...viewProps }) {
  const cells = Children.toArray(children);
  const rowIndexes = createRange(0, Math.ceil(cells.length / columnCount) - 1);
  const columnIndexes = createRange(0, columnCount - 1);

  return (
    <View style={{ gap }} {...viewProps}>
      {rowIndexes.map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {columnIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
