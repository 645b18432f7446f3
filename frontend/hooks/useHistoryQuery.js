import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

import { StoresContext, useHistoryStore } from '../stores';

/**
 * Returns what `query(historyStoreState)` resolves to, or undefined until it first resolves. The
 * query runs again when the screen regains focus or the history changes. `query` must be memoized.
 */
export default function useHistoryQuery(query) {
  const { historyStore } = useContext(StoresContext);
  const revision = useHistoryStore((state) => state.revision);
  const isFocused = useIsFocused();
  const [result, setResult] = useState();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let isStale = false;
    query(historyStore.getState()).then((value) => {
      if (!isStale) {
        setResult(value);
      }
    });
    return () => {
      isStale = true;
    };
  }, [query, historyStore, revision, isFocused]);

  return result;
}
