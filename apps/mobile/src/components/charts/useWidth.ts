import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface MeasureProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A view's width, and the props that measure it. */
export function useWidth(): [number, MeasureProps] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // A hidden tab measures zero.
  const updateWidth = (measured = 0): void => {
    if (measured > 0) setWidth(Math.round(measured));
  };
  // `onLayout` comes a frame later, which would show a chart empty first.
  useLayoutEffect(() => updateWidth(ref.current?.offsetWidth), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => updateWidth(nativeEvent.layout.width) }];
}
