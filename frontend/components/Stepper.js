import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** Minus and plus buttons around `value`, or around `children` when given. */
export default function Stepper({ label, value, min, max, step = 1, onChange, children }) {
  const name = label.toLowerCase();
  return (
    <Row gap={SPACING.xs}>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        tone="neutral"
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      {children ?? (
        <AppText
          variant="heading"
          align="center"
          isCompact
          aria-label={`${label}: ${value}`}
          aria-live="polite"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        tone="neutral"
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40 },
});
