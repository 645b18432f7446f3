import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useTestRunStore } from '../../../stores';

const ICONS = { correct: 'checkmark-circle', wrong: 'close-circle' };
const LABELS = { correct: 'Right', wrong: 'Not quite' };

/** Sits just outside the right edge of its parent. */
export default function FeedbackIcon({ size }) {
  const feedback = useTestRunStore((state) => state.feedback);
  useAnnouncement(LABELS[feedback]);

  if (!feedback) {
    return null;
  }
  return (
    <View accessible aria-label={LABELS[feedback]} style={[styles.icon, { right: -1.15 * size }]}>
      <Icon name={ICONS[feedback]} size={size} tone={feedback} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
});
