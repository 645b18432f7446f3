import { useCallback } from 'react';

import useHistoryQuery from './useHistoryQuery';

/** Returns the test with its problems: undefined while it loads, null when it is unreadable. */
export default function useTest({ profileId, testId }) {
  return useHistoryQuery(
    useCallback((history) => history.loadTest(profileId, testId), [profileId, testId]),
  );
}
