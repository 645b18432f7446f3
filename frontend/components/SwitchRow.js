import { View } from 'react-native';

import { createStylesHook, RADIUS } from '../theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** A ListRow whose whole area toggles `value`. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps}>
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 52, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.round, backgroundColor: colors.onFill },
}));
