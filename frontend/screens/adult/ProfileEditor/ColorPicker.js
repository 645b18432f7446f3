import { StyleSheet } from 'react-native';

import Grid from '../../../components/Grid';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { PROFILE_COLORS } from '../../../domain/profile';
import useLayout from '../../../hooks/useLayout';
import { AVATAR_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../theme';

export default function ColorPicker({ value, onChange }) {
  const { onFill } = useColors();
  const { isTablet } = useLayout();

  return (
    <Grid role="radiogroup" aria-label="Color" columnCount={isTablet ? 8 : 4} gap={SPACING.sm}>
      {PROFILE_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          label={color}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: AVATAR_COLORS[color] }]}
        >
          {color === value && <Icon name="checkmark-circle" size={28} color={onFill} />}
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.control,
  },
});
