import { useCallback, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

/**
 * Returns a value and a function that animates it from 0 to 1. Under Reduce Motion the value
 * jumps to 1, so 1 must be the resting state.
 */
export default function useAnimation({ durationMs, useNativeDriver = true }) {
  const [progress] = useState(() => new Animated.Value(0));

  const startAnimation = useCallback(async () => {
    if (await AccessibilityInfo.isReduceMotionEnabled()) {
      progress.setValue(1);
      return;
    }
    progress.setValue(0);
    const easing = Easing.out(Easing.quad);
    Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing,
      useNativeDriver,
    }).start();
  }, [progress, durationMs, useNativeDriver]);

  return [progress, startAnimation];
}
