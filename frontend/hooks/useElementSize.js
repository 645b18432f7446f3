import { useState } from 'react';

/** Returns `{ width, height }` of a view (`initialSize` before layout) and its `onLayout` prop. */
export default function useElementSize(initialSize) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return [size, handleLayout];
}
