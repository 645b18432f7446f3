import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../theme';

/** A ring that is filled clockwise to `fraction` (0 to 1), around `children`. */
export default function ProgressRing({ size, strokeWidth, fraction, color, trackColor, children }) {
  const colors = useColors();
  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.ring}>
        <Circle {...circleProps} stroke={trackColor ?? colors.border} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={color ?? colors.primary}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

/** Fills to `fraction` as the Animated value `progress` (JavaScript driver) goes from 0 to 1. */
export function AnimatedProgressRing({ progress, fraction = 1, ...ringProps }) {
  const [progressValue, setProgressValue] = useState(0);

  useEffect(() => {
    const listenerId = progress.addListener(({ value }) => setProgressValue(value));
    return () => progress.removeListener(listenerId);
  }, [progress]);

  return <ProgressRing fraction={fraction * progressValue} {...ringProps} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
