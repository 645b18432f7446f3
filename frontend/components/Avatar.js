import { StyleSheet, View } from 'react-native';

import { getInitial } from '../domain/profile';
import { AVATAR_COLORS, RADIUS, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const RING_WIDTH = 6;

export default function Avatar({ profile, size = 48, hasRing = false }) {
  const { onFill } = useColors();
  const backgroundColor = AVATAR_COLORS[profile.color];
  const initial = getInitial(profile.name);
  const initialStyle = { fontSize: size * 0.45, lineHeight: size * 0.62 };

  return (
    <View aria-hidden style={hasRing && styles.ringPadding}>
      {hasRing && <View style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor }]} />}
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        {initial ? (
          <AppText variant="title" color={onFill} allowFontScaling={false} style={initialStyle}>
            {initial}
          </AppText>
        ) : (
          <Icon name="person" size={size * 0.45} color={onFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ringPadding: { padding: RING_WIDTH },
  ring: { borderRadius: RADIUS.round, opacity: 0.16 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
