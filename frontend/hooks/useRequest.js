import { useRef, useState } from 'react';

/** Tracks a form's server requests. `runRequest` resolves to whether the request succeeded. */
export default function useRequest() {
  const [state, setState] = useState({ isPending: false, errorCode: null });
  const isPendingRef = useRef(false);

  async function runRequest(sendRequest) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setState({ isPending: true, errorCode: null });
    try {
      await sendRequest();
      setState({ isPending: false, errorCode: null });
      return true;
    } catch (error) {
      setState({ isPending: false, errorCode: error.code ?? 'internal_error' });
      return false;
    } finally {
      isPendingRef.current = false;
    }
  }

  return { ...state, runRequest, clearError: () => setState({ ...state, errorCode: null }) };
}
