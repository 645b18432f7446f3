import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import Touchable from './Touchable';

/** A bordered container. With `onPress` it is a button, which also needs a `label`. */
export default function Card({ tone = 'surface', style, ...props }) {
  const { fill, border } = useColors().tones[tone];
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: fill, borderColor: border }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
