import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

/** A status message that screen readers announce. `action` holds the props of its Button. */
export default function Banner({ tone = 'primary', icon, title, message, action, children }) {
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <Card tone={tone} style={styles.card}>
      <Row>
        {icon && <Icon name={icon} size={24} tone={tone} />}
        <View style={styles.text}>
          {title && (
            <AppText variant="rowTitle" tone={tone} isCompact>
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="caption" tone={tone} isCompact>
              {message}
            </AppText>
          )}
        </View>
        {action && <Button variant="secondary" isSmall {...action} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  text: { flex: 1 },
});
