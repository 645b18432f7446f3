import { useNavigation, useRoute } from '@react-navigation/native';

import useStudent from '../hooks/useStudent';
import EmptyState from './EmptyState';

/** The state of a screen that has no tests to show for the route's `profileId`. */
export default function NoTestsState({ title, message, isUnreadable }) {
  const navigation = useNavigation();
  const { profileId } = useRoute().params;
  const { interruptedTest } = useStudent(profileId);
  const backAction = { label: 'Go back', onPress: () => navigation.goBack() };
  const startAction = {
    label: 'Start Test',
    icon: 'play',
    onPress: () => navigation.replace('TestSetup', { profileId }),
  };

  if (isUnreadable) {
    return (
      <EmptyState
        title="These tests won't open"
        message="Restarting SumTick may bring them back."
        action={backAction}
      />
    );
  }
  return (
    <EmptyState
      title={title}
      message={message}
      action={interruptedTest ? backAction : startAction}
    />
  );
}
