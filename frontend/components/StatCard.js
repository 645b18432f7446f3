import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import AppText from './AppText';
import Card from './Card';

export default function StatCard({ label, value, spokenValue = value }) {
  return (
    <Card accessible aria-label={`${label}: ${spokenValue}`} style={styles.card}>
      <AppText variant="number" isCompact>
        {value}
      </AppText>
      <AppText variant="label" tone="neutral" align="center" isCompact style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  label: { letterSpacing: 0.2 },
});
