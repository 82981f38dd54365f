import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon, Text, Touchable } from '../../../components/index.ts';
import { radius, space, themedStyles, useIsTextLarge } from '../../../theme/index.ts';

interface OptionGridProps<Value> {
  label: string;
  options: { value: Value; text: string; icon?: Glyph }[];
  columns: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one among equal tiles. */
export function OptionGrid<Value extends string>(grid: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  const columnCount = useIsTextLarge() ? Math.max(1, grid.columns - 1) : grid.columns;
  return (
    <View role="radiogroup" aria-label={grid.label} style={styles.grid}>
      {grid.options.map(({ value, text, icon }) => {
        const isChosen = value === grid.value;
        const ink = isChosen ? 'accent' : 'text';
        return (
          <View key={value} style={{ width: `${100 / columnCount}%`, padding: space.xs }}>
            <Touchable
              label={text}
              role="radio"
              aria-checked={isChosen}
              onPress={() => grid.onChange(value)}
              style={[styles.tile, isChosen && styles.chosen]}
            >
              {icon && <Icon icon={icon} color={ink} size={18} />}
              <Text weight="semibold" color={ink} align="center">
                {text}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
