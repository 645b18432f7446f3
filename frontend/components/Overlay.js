import { useEffect, useLayoutEffect } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';

import useMountAnimation from '../hooks/useMountAnimation';
import { createStylesHook } from '../theme';

/**
 * A modal layer that the scrim, the system Back and the escape gesture close. It is an ordinary
 * view, because a native Modal on iOS conflicts with screen transitions and the print dialog.
 */
export default function Overlay({ isAnimated = true, onClose, style, children }) {
  const styles = useStyles();
  const opacity = useMountAnimation({ durationMs: 150 });

  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, isAnimated && { opacity }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
}));
