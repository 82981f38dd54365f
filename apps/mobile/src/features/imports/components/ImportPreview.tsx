import { countOf, formatDate, weightText } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, LatestRows, ListRow, Section, Text } from '../../../components/index.ts';
import { useUnits } from '../../../hooks/index.ts';
import type { Preview } from '../hooks/useWeightImport.ts';

export function ImportPreview({
  preview: { entries, added, skippedRows },
}: {
  preview: Preview;
}): ReactNode {
  const units = useUnits();
  const kept = entries.length - added.length;
  const [first, last] = [added[0], added.at(-1)];
  return (
    <>
      <Card tone="accent" gap="xs">
        <Text variant="heading">
          {first ? `${countOf(added.length, 'weight')} to add` : 'Nothing new to add'}
        </Text>
        {first && last && (
          <Text color="muted">{`From ${formatDate(first.date)} to ${formatDate(last.date)}.`}</Text>
        )}
        {kept > 0 && (
          <Text color="muted">{`Your own entry stays on ${countOf(kept, 'day')} that you have already logged.`}</Text>
        )}
      </Card>
      {first && (
        <Section title="To add">
          <LatestRows
            items={added}
            noun="weights"
            renderRow={({ date, weightKg }) => (
              <ListRow
                key={date}
                title={formatDate(date, 'EEE d MMM yyyy')}
                end={<Text>{weightText(weightKg, units)}</Text>}
              />
            )}
          />
        </Section>
      )}
      {skippedRows.length > 0 && (
        <Section title={`Skipped · ${skippedRows.length}`}>
          <LatestRows
            items={skippedRows}
            noun="rows"
            renderRow={({ row, cause }) => (
              <ListRow key={row} title={`Row ${row}`} detail={cause} />
            )}
          />
        </Section>
      )}
    </>
  );
}
