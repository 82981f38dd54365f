import { dayName, formatSigned, WEIGHT_UNIT, weightFigure } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Figure, ListRow, Row, SyncMark, Text } from '../../../components/index.ts';
import { type Entry, useToday, useUnits } from '../../../hooks/index.ts';

interface WeightRowProps {
  entry: Entry<'weight'>;
  previous: Entry<'weight'> | undefined;
  onPress?: () => void;
}

export function WeightRow({ entry, previous, onPress }: WeightRowProps): ReactNode {
  const units = useUnits();
  const day = dayName(entry.date, useToday());
  const figure = weightFigure(entry.weightKg, units);
  return (
    <ListRow
      title={day}
      detail={entry.note}

      onPress={onPress}
      footer={<SyncMark entry={entry} />}
      end={
        <Row gap="md">
          {previous && (
            <Text variant="secondary" color="muted">
              {formatSigned(Number(figure) - Number(weightFigure(previous.weightKg, units)))}
            </Text>
          )}
          <Figure variant="row" value={figure} unit={WEIGHT_UNIT[units]} />
        </Row>
      }
    />
  );
}
