import { View } from 'react-native';

import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** @param {{ value: *, label: string, spokenLabel?: string }[]} options */
export default function SegmentedControl({
  label,
  options,
  value,
  textVariant = 'body',
  onChange,
}) {
  const styles = useStyles();
  const colors = useColors();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant={textVariant}
              color={isSelected ? colors.onFill : colors.textSecondary}
              align="center"
              isCompact
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
