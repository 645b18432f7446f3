import { StyleSheet } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import { SPACING } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <Row gap={SPACING.xs}>
      <Icon name="alert-circle" size={18} tone="wrong" />
      <AppText variant="caption" tone="wrong" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
