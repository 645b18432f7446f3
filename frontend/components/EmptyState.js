import { StyleSheet, View } from 'react-native';

import useLayout from '../hooks/useLayout';
import { SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';
import MascotIllustration from './MascotIllustration';

/** Fills a screen that has no content or has failed. `action` holds the props of its Button. */
export default function EmptyState({ title, message, action }) {
  const { isShort } = useLayout();
  return (
    <View style={styles.container}>
      <MascotIllustration size={isShort ? 120 : 160} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="neutral" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 340,
    paddingVertical: SPACING.xxl,
  },
  title: { marginTop: SPACING.lg },
  action: { minWidth: 220, marginTop: SPACING.lg },
});
