import { ScrollView, StyleSheet } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import { useConfirmationStore } from '../stores';
import { RADIUS, SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Overlay from './Overlay';

export default function ConfirmationDialog({ request }) {
  const resolveConfirmation = useConfirmationStore((state) => state.resolveConfirmation);
  const { icon, title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  const handleCancel = () => resolveConfirmation(false);
  useAnnouncement(title);

  return (
    <Overlay onClose={handleCancel} style={styles.overlay}>
      <Card role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={isDestructive ? 'wrong' : 'primary'} />
          <AppText role="heading" variant="heading" align="center" style={styles.text}>
            {title}
          </AppText>
          <AppText tone="neutral" align="center" style={styles.text}>
            {message}
          </AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={handleCancel} />
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: SPACING.xxl },
  card: {
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  content: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  text: { alignSelf: 'stretch' },
});
