import { useState } from 'react';
import { Animated, Easing, Pressable, View } from 'react-native';

import { GATE_HOLD_MS } from '../domain/adultGate';
import { createStylesHook, RADIUS, useColors } from '../theme';
import Icon from './Icon';
import { AnimatedProgressRing } from './ProgressRing';

// A screen reader's activation replaces the long press.
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Continue to the question' }];

export default function LongPressLock({ onComplete }) {
  const styles = useStyles();
  const { secondary } = useColors();
  const [progress] = useState(() => new Animated.Value(0));

  function handlePressIn() {
    Animated.timing(progress, {
      toValue: 1,
      duration: GATE_HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start(({ finished }) => {
      if (finished) {
        onComplete();
      }
    });
  }

  return (
    <Pressable
      role="button"
      aria-label="Grown-up lock"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onComplete}
      onAccessibilityTap={onComplete}
      onPressIn={handlePressIn}
      onPressOut={() => progress.setValue(0)}
    >
      <AnimatedProgressRing size={148} strokeWidth={10} progress={progress} color={secondary}>
        <View style={styles.circle}>
          <Icon name="lock-closed" size={48} tone="secondary" />
        </View>
      </AnimatedProgressRing>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 112,
    borderRadius: RADIUS.round,
    backgroundColor: colors.tones.secondary.fill,
  },
}));
