import { Swipeable } from 'react-native-gesture-handler';

import { createStylesHook, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Reveals a Delete button on a left swipe. For screen readers, `children` must offer an action. */
export default function SwipeToDelete({ onDelete, children }) {
  const styles = useStyles();
  const { onFill } = useColors();

  function renderDeleteButton(progress, dragX, swipeable) {
    function handlePress() {
      swipeable.close();
      onDelete();
    }
    return (
      <Touchable aria-hidden label="Delete" onPress={handlePress} style={styles.button}>
        <Icon name="trash" size={24} color={onFill} />
        <AppText color={onFill} isCompact>
          Delete
        </AppText>
      </Touchable>
    );
  }

  // The replacement of this deprecated component needs Reanimated, which nothing else uses.
  return (
    <Swipeable overshootRight={false} renderRightActions={renderDeleteButton}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
