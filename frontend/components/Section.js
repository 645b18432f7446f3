import { Children } from 'react';
import { View } from 'react-native';

import { createStylesHook, SPACING } from '../theme';
import AppText from './AppText';
import Card from './Card';

/** A card of rows with dividers between them, under an optional `title`. */
export default function Section({ title, tone, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" tone="neutral" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card tone={tone} style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={[styles.row, index > 0 && !tone && styles.dividedRow]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.xs },
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: { paddingVertical: SPACING.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
