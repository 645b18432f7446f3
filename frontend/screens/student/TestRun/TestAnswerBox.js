import { StyleSheet, View } from 'react-native';

import AnswerBox from '../../../components/AnswerBox';
import Icon from '../../../components/Icon';
import useAnnouncement from '../../../hooks/useAnnouncement';
import { useTestRunStore } from '../../../stores';

const FEEDBACK_CONTENT = {
  correct: { icon: 'checkmark-circle', label: 'Right' },
  wrong: { icon: 'close-circle', label: 'Not quite' },
};

export default function TestAnswerBox({ fontSize }) {
  const entry = useTestRunStore((state) => state.entry);
  const feedback = useTestRunStore((state) => state.feedback);
  const setEntry = useTestRunStore((state) => state.setEntry);
  const submitEntry = useTestRunStore((state) => state.submitEntry);
  const feedbackContent = FEEDBACK_CONTENT[feedback];
  const iconSize = fontSize * 0.58;
  useAnnouncement(feedbackContent?.label);

  return (
    <View style={styles.container}>
      <AnswerBox
        entry={entry}
        feedback={feedback}
        fontSize={fontSize}
        align="right"
        onChangeEntry={setEntry}
        onSubmit={submitEntry}
      />
      {feedback && (
        <View
          accessible
          aria-label={feedbackContent.label}
          style={[styles.icon, { right: -1.15 * iconSize }]}
        >
          <Icon name={feedbackContent.icon} size={iconSize} tone={feedback} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute' },
});
