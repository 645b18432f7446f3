import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme';

export default function Row({
  gap = SPACING.md,
  justify,
  isWrapping = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, { gap, justifyContent: justify }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
