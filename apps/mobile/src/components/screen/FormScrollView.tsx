import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSubmitCount } from '../../hooks/index.ts';
import { space } from '../../theme/index.ts';

const ScrollToFieldContext = createContext<((field: View) => void) | undefined>(undefined);

/** Returns a ref for a field's view, which is scrolled to when a submit leaves it with `error`. */
export function useScrollToError(error: string | undefined): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const submitCount = useSubmitCount();
  const handleSubmit = useEffectEvent(() => {
    if (error && fieldRef.current) scrollToField?.(fieldRef.current);
  });
  useEffect(() => handleSubmit(), [submitCount]);
  return fieldRef;
}

/** A `ScrollView` that brings the first invalid field into view after a submit. */
export function FormScrollView({ children, ...props }: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  const isScrollPending = useRef(false);

  const scrollToField = useCallback((field: View) => {
    // Fields' effects run from top to bottom, so the first call in a frame is the topmost field.
    if (isScrollPending.current) return;
    isScrollPending.current = true;
    requestAnimationFrame(() => {
      isScrollPending.current = false;
      originRef.current?.measureInWindow((_originX, originY) =>
        field.measureInWindow((_fieldX, fieldY) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, fieldY - originY - space.md) }),
        ),
      );
    });
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={originRef} collapsable={false} style={{ position: 'absolute', top: 0 }} />
      <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
    </ScrollView>
  );
}
