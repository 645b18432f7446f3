import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { SPACING } from '../../../theme';

export default function LinkCard({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card label={`${title}, ${subtitle}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" tone="neutral">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, paddingVertical: SPACING.md, paddingRight: 0 },
});
