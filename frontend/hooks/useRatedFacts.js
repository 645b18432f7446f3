import { useCallback } from 'react';

import useHistoryQuery from './useHistoryQuery';

/** Returns the student's rated facts by operation, or undefined while they load. */
export default function useRatedFacts(profileId) {
  return useHistoryQuery(useCallback((history) => history.loadRatedFacts(profileId), [profileId]));
}
