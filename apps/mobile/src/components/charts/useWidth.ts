import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and its `onLayout`. A hidden tab measures zero, which is ignored. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
