import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A back button and a title, followed by `children`. */
export default function Header({ title, subtitle, titleVariant = 'heading', children }) {
  const navigation = useNavigation();
  return (
    <Row>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.text}>
        {title && (
          <AppText role="heading" variant={titleVariant} numberOfLines={subtitle ? 1 : 2} isCompact>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" tone="neutral" numberOfLines={1} isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
