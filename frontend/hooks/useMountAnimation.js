import { useEffect } from 'react';

import useAnimation from './useAnimation';

/** Returns a value that animates from 0 to 1 when the component mounts. */
export default function useMountAnimation(options) {
  const [progress, startAnimation] = useAnimation(options);

  useEffect(() => {
    startAnimation();
  }, [startAnimation]);

  return progress;
}
