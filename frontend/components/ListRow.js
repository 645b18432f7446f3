import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';
import Row from './Row';

/** A title and subtitle, after an `icon` tile or a `leading` element and before `children`. */
export default function ListRow({ icon, iconTone, leading, title, titleTone, subtitle, children }) {
  return (
    <Row style={styles.row}>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={titleTone}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="neutral">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
});
