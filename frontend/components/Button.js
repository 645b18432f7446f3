import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { EDGE_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export function getButtonColors(colors, variant) {
  const { primary, danger, border, onFill } = colors;
  return {
    primary: { fill: primary, border: primary, edge: colors.primaryEdge, text: onFill },
    danger: { fill: danger, border: danger, edge: colors.dangerEdge, text: onFill },
    secondary: { fill: colors.surface, border, edge: colors.borderStrong, text: colors.text },
    disabled: { fill: border, border, edge: colors.borderStrong, text: colors.textSecondary },
  }[variant];
}

/** @param {'primary' | 'secondary' | 'danger'} variant */
export default function Button({
  label,
  accessibleLabel = label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const { fill, border, edge, text } = getButtonColors(
    useColors(),
    disabled ? 'disabled' : variant,
  );
  const faceStyle = [
    styles.face,
    isSmall && styles.smallFace,
    { backgroundColor: fill, borderColor: border },
  ];

  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <View style={[faceStyle, pressed && styles.pressedFace]}>
            {isBusy && <ActivityIndicator color={text} />}
            {icon && !isBusy && <Icon name={icon} color={text} />}
            <AppText
              variant="rowTitle"
              color={text}
              align="center"
              isCompact
              style={isSmall ? styles.smallLabel : styles.label}
            >
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: EDGE_HEIGHT },
  edge: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADIUS.control,
  },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 56 - EDGE_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  smallFace: { minHeight: MIN_TOUCH_SIZE - EDGE_HEIGHT, paddingHorizontal: SPACING.md },
  pressedFace: { transform: [{ translateY: EDGE_HEIGHT }] },
  label: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
  smallLabel: { flexShrink: 1, fontSize: 16 },
});
