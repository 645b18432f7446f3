import { useNavigation, useRoute } from '@react-navigation/native';

import useStudent from '../hooks/useStudent';
import useTest from '../hooks/useTest';
import EmptyState from './EmptyState';
import Header from './Header';
import LoadingState from './LoadingState';
import Screen from './Screen';

/**
 * Loads the test of the route's `profileId` and `testId`, then renders `component` with the props
 * `test` and `profile`.
 */
export default function TestLoader({ title, component: Component }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { profile } = useStudent(params.profileId);
  const test = useTest(params);

  if (test) {
    return <Component test={test} profile={profile} />;
  }
  return (
    <Screen header={<Header title={title} />}>
      {test === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          title="This test won't open"
          message="Its problems couldn't be read. Your other tests are fine."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
