import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../theme';

export default function RecipientChip({ label, isSelected, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const color = isSelected ? colors.onFill : colors.textSecondary;

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {!isSelected && <Icon name="add" size={18} color={color} />}
      <AppText color={color} numberOfLines={1} isCompact style={styles.label}>
        {label}
      </AppText>
      {isSelected && <Icon name="close" size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.background,
  },
  selectedChip: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
