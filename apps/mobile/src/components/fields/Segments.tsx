import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles } from '../../theme/index.ts';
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
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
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
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: { borderRadius: radius.input, backgroundColor: colors.input, overflow: 'hidden' },
  segments: { flexDirection: 'row', flexGrow: 1 },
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
