import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import { useColors } from '../../../theme';
import { FACT_LEVELS } from './factLevels';

export default function FactLevelMark({ level, iconScale = 1, style }) {
  const { border, primary, onFill, tones } = useColors();
  const { icon, iconSize } = FACT_LEVELS[level];
  const { fill, text } = {
    fluent: { fill: primary, text: onFill },
    developing: tones.primary,
    weak: tones.warning,
    unseen: { fill: border },
  }[level];

  return (
    <View style={[styles.mark, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={iconSize * iconScale} color={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});
