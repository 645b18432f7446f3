import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Card from './Card';
import Row from './Row';
import Stepper from './Stepper';

export default function SliderCard({ label, value, min, max, step = 1, onChange }) {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="title" tone="primary" isCompact>
          {value}
        </AppText>
      </Row>
      <Stepper label={label} value={value} min={min} max={max} step={step} onChange={onChange}>
        <Slider
          accessibilityLabel={`${label}: ${value}`}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={onChange}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          style={styles.slider}
        />
      </Stepper>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, marginHorizontal: SPACING.sm },
});
