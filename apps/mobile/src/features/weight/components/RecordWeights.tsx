import type { ReactNode } from 'react';
import { LatestRows, Loaded, Section } from '../../../components/index.ts';
import { useMemberLogs } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { WeightRow } from './WeightRow.tsx';

export function RecordWeights({ member }: OfMember): ReactNode {
  return (
    <Section title="Weight">
      <Loaded query={useMemberLogs(member.userId, 'weight')}>
        {weights => (
          <LatestRows
            items={weights}
            noun="weights"
            renderRow={(entry, previous) => (
              <WeightRow key={entry.id} entry={entry} previous={previous} />
            )}
          />
        )}
      </Loaded>
    </Section>
  );
}
