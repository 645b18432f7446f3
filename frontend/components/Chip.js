import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Chip({ label, icon, tone = 'neutral' }) {
  const { fill } = useColors().tones[tone];
  return (
    <Row gap={SPACING.xs} style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="footnote" tone={tone} isCompact style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
