import { StyleSheet, View } from 'react-native';

import { ACCENT_COLORS, RADIUS, useColors } from '../theme';
import AppText from './AppText';
import Mascot from './Mascot';

const SYMBOL_STYLES = [
  { top: '4%', left: '6%', color: ACCENT_COLORS.blue, transform: [{ rotate: '-12deg' }] },
  { top: '-2%', right: '6%', color: ACCENT_COLORS.violet, transform: [{ rotate: '14deg' }] },
  { bottom: '18%', left: 0, color: ACCENT_COLORS.amber, transform: [{ rotate: '-10deg' }] },
  { bottom: '12%', right: '1%', color: ACCENT_COLORS.green, transform: [{ rotate: '10deg' }] },
];

/** The mascot on a circle of diameter `size`, among four `symbols`. */
export default function MascotIllustration({
  size,
  symbols = ['+', '7', '3', '='],
  tone = 'primary',
}) {
  const backgroundColor = useColors().tones[tone].fill;
  const symbolSize = { fontSize: size * 0.19, lineHeight: size * 0.24 };

  return (
    <View aria-hidden style={{ paddingHorizontal: size * 0.2 }}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Mascot size={size * 0.7} />
      </View>
      {symbols.map((symbol, index) => (
        <AppText
          key={symbol}
          variant="title"
          allowFontScaling={false}
          style={[styles.symbol, symbolSize, SYMBOL_STYLES[index]]}
        >
          {symbol}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  symbol: { position: 'absolute' },
});
