import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Figure, Row, Text } from '../../../components/index.ts';
import { type ColorName, radius, space, useColors, useIsTextLarge } from '../../../theme/index.ts';

export interface GridFigure {
  name: string;
  value: string;
  unit?: string;
  color: ColorName;
}

export function FigureGrid({ figures }: { figures: GridFigure[] }): ReactNode {
  const colors = useColors();
  const minWidth = useIsTextLarge() ? 150 : 104;
  return (
    <View style={styles.grid}>
      {figures.map(({ name, value, unit, color }) => (
        <Column key={name} accessible style={[styles.cell, { minWidth }]}>
          <Row gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text variant="secondary" color="muted">
              {name}
            </Text>
          </Row>
          <Figure variant="subtitle" value={value} unit={unit} />
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: '33.3%' },
  dot: { width: 8, height: 8, marginRight: space.xxs, borderRadius: radius.round },
});
