import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, tone = 'surface', disabled, onPress }) {
  const { fill, border } = useColors().tones[tone];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
