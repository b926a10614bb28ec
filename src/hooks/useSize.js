import { useState } from 'react';

/** A view's size, null until it has one, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState(null);
  function onLayout({ nativeEvent: { layout } }) {
    // A screen that is covered may measure as nothing.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return [size, onLayout];
}
