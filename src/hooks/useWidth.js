import { useState } from 'react';

/** A view's width, and the `onLayout` that measures it. A hidden tab measures 0, and keeps its last width. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
