import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import useLayout from '../../../hooks/useLayout';
import { SPACING } from '../../../theme';

export default function LinkCard({ icon, tone, title, subtitle, onPress }) {
  const { isNarrow, isTablet, isLandscape } = useLayout();
  return (
    <Card
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        isTablet && !isLandscape && styles.tallCard,
      ]}
    >
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant={isTablet ? 'heading' : 'rowTitle'}>{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, paddingVertical: SPACING.md, paddingRight: 0 },
  narrowCard: { paddingLeft: 10 },
  tallCard: { gap: SPACING.lg, paddingVertical: 32, paddingLeft: SPACING.xxl },
});
