import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A rounded square that holds an `icon` or a text `symbol`. `fill` makes it a solid color. */
export default function IconTile({ icon, symbol, tone = 'primary', fill }) {
  const colors = useColors();
  const color = fill ? colors.onFill : colors.tones[tone].text;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: fill ?? colors.tones[tone].fill }]}>
      {icon ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <AppText variant="number" color={color} allowFontScaling={false}>
          {symbol}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', width: 44, height: 44, borderRadius: 14 },
});
