import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.ts';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { entriesOf, type Options } from './Choices.tsx';

interface SegmentsProps<Value extends string> {
  label: string;
  options: Options<Value>;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

/** Scrolls sideways when the segments do not fit. */
export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const styles = useStyles();
  const [viewWidth, setViewWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollX, setScrollX] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const hasMore = scrollX + viewWidth < contentWidth - space.sm;
  // A link can open a screen on a segment that lies past the edge.
  const revealSegment = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - windowWidth) / 2),
      animated: false,
    });

  return (
    <View style={styles.track}>
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollX(nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label} style={styles.segments}>
          {entriesOf(options).map(([option, text]) => (
            <Touchable
              key={option}
              label={text}
              role="tab"
              aria-selected={option === value}
              onPress={() => onChange(option)}
              onLayout={option === value ? revealSegment : undefined}
              style={styles.grow}
            >
              <View style={[styles.segment, option === value && styles.thumb]}>
                <Text
                  variant="secondary"
                  weight={option === value ? 'semibold' : 'medium'}
                  color={option === value ? 'text' : 'muted'}
                  numberOfLines={1}
                >
                  {text}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      {hasMore && (
        <View style={styles.overflowCue}>
          <Icon icon={ChevronRight} color="muted" size={16} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.input, backgroundColor: colors.input, overflow: 'hidden' },
  segments: { flexDirection: 'row', flexGrow: 1 },
  overflowCue: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    backgroundColor: colors.input,
    pointerEvents: 'none',
  },
  grow: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.input - 2,
  },
  thumb: { backgroundColor: colors.thumb, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
