import { Animated, StyleSheet, View } from 'react-native';

import { createRange } from '../../../domain/range';
import useMountAnimation from '../../../hooks/useMountAnimation';
import { ACCENT_COLORS } from '../../../theme';

const { amber, blue, green, pink, violet } = ACCENT_COLORS;
const PARTICLE_COLORS = [amber, blue, green, pink, violet];
const PARTICLE_COUNT = 28;

const PARTICLES = createRange(0, PARTICLE_COUNT - 1).map((index) => ({
  left: `${(100 * index) / PARTICLE_COUNT}%`,
  backgroundColor: PARTICLE_COLORS[index % PARTICLE_COLORS.length],
  startY: -16 - 120 * Math.random(),
  endY: 90 + 110 * Math.random(),
  rotation: `${720 * (Math.random() - 0.5)}deg`,
}));

/** Particles that fall once through the parent view and fade out. */
export default function Confetti() {
  const progress = useMountAnimation({ durationMs: 2200 });
  const interpolate = (outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });
  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {PARTICLES.map(({ left, backgroundColor, startY, endY, rotation }) => {
        const transform = [
          { translateY: interpolate([startY, endY]) },
          { rotate: interpolate(['0deg', rotation]) },
        ];
        return (
          <Animated.View
            key={left}
            style={[styles.particle, { left, backgroundColor, opacity, transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 12, borderRadius: 2 },
});
