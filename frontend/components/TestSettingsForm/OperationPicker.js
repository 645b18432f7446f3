import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { isOperationLocked, OPERATIONS } from '../../domain/operations';
import useLayout from '../../hooks/useLayout';
import { useEntitlementStore } from '../../stores';
import { createStylesHook, RADIUS, SPACING, useColors } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Grid from '../Grid';
import Icon from '../Icon';
import Numeral from '../Numeral';

// Below this width, "Multiplication" does not fit a quarter of the screen.
const SINGLE_ROW_MIN_WIDTH = 375;

/** Selects an operation. A locked one opens Unlock. */
export default function OperationPicker({ value, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const { width, fontScale } = useLayout();
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH;

  return (
    <Grid
      role="radiogroup"
      aria-label="Operation"
      columnCount={isSingleRow ? 4 : 2}
      gap={SPACING.sm}
    >
      {Object.entries(OPERATIONS).map(([operation, { title, symbol }]) => {
        const isLocked = isOperationLocked(operation, fullVersion);
        const isSelected = operation === value;
        const color = isSelected ? colors.onFill : colors.textSecondary;
        return (
          <Card
            key={operation}
            role="radio"
            label={isLocked ? `${title}, locked` : title}
            aria-checked={isSelected}
            onPress={() => (isLocked ? navigation.navigate('Unlock') : onChange(operation))}
            style={[
              styles.option,
              !isSingleRow && styles.flatOption,
              isSelected && styles.selectedOption,
            ]}
          >
            <Numeral fontSize={isSingleRow ? 42 : 28} color={color}>
              {symbol}
            </Numeral>
            <AppText variant="footnote" color={color} isCompact style={styles.title}>
              {title}
            </AppText>
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={15} tone="secondary" />
              </View>
            )}
          </Card>
        );
      })}
    </Grid>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.control,
  },
  flatOption: { paddingTop: 0, paddingBottom: SPACING.xs },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { fontSize: 12, letterSpacing: -0.2 },
  lock: { position: 'absolute', top: 6, right: 6 },
}));
