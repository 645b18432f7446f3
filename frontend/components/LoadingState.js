import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING, useColors } from '../theme';

export default function LoadingState() {
  const { background, primary } = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={primary}
      style={[styles.indicator, { backgroundColor: background }]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxl },
});
