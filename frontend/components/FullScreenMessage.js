import { View } from 'react-native';

import { createStylesHook, SPACING } from '../theme';
import EmptyState from './EmptyState';

/** An EmptyState for use outside the navigator. */
export default function FullScreenMessage(emptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState {...emptyStateProps} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, padding: SPACING.lg, backgroundColor: colors.background },
}));
