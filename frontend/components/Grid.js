import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRange, splitIntoChunks } from '../domain/range';
import { SPACING } from '../theme';

/** Lays out children in rows of `columnCount` cells of equal width. */
export default function Grid({ columnCount, gap = SPACING.md, children, ...viewProps }) {
  const rows = splitIntoChunks(Children.toArray(children), columnCount);
  const columnIndexes = createRange(0, columnCount - 1);

  return (
    <View style={{ gap }} {...viewProps}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {columnIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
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
