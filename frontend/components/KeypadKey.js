import { useEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { EDGE_HEIGHT, RADIUS, useColors } from '../theme';
import AppText from './AppText';
import { getButtonColors } from './Button';
import Icon from './Icon';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * A key that fires on touch down. It uses a gesture handler because Pressable follows one touch at
 * a time, which drops a key pressed before the previous one is released.
 */
export default function KeypadKey({ label, icon, variant = 'secondary', height, onPress }) {
  const { fill, border, edge, text } = getButtonColors(useColors(), variant);
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    // Hands the value to the native driver, after which setValue moves the key without a render.
    Animated.timing(translateY, { toValue: 0, duration: 0, useNativeDriver: true }).start();
  }, [translateY]);

  const tapGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .withTestId(`key-${label}`)
        .onBegin(() => {
          translateY.setValue(EDGE_HEIGHT);
          onPress(label);
        })
        .onFinalize(() => translateY.setValue(0)),
    [label, onPress, translateY],
  );

  const faceStyle = { backgroundColor: fill, borderColor: border, transform: [{ translateY }] };

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onPress(label)}
        onAccessibilityTap={() => onPress(label)}
        style={[styles.key, { height }]}
      >
        <View style={[styles.edge, { backgroundColor: edge }]} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.face, faceStyle]}>
          {icon ? (
            <Icon name={icon} size={28} tone="neutral" />
          ) : (
            <AppText
              variant={variant === 'primary' ? 'heading' : 'key'}
              color={text}
              selectable={false}
              allowFontScaling={false}
            >
              {label}
            </AppText>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  key: { paddingTop: EDGE_HEIGHT },
  edge: { flex: 1, borderRadius: RADIUS.control },
  face: {
    bottom: EDGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
