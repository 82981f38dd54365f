import type { ReactNode } from 'react';
import { Card, Deferred, Loaded, Text } from '../../../components/index.ts';
import { joinReads, useMemberLogs } from '../../../hooks/index.ts';
import { type OfMember, Slot } from '../../../navigation/index.ts';
import { useDoses } from '../../treatment/hooks/useDoses.ts';
import { ProgressInsights } from '../../weight/components/ProgressInsights.tsx';
import { TreatmentTimeline } from '../../weight/components/TreatmentTimeline.tsx';
import { AboutMember } from './AboutMember.tsx';
import { RecordRows } from './RecordActions.tsx';
import { RecordFigures } from './RecordFigures.tsx';

interface RecordOverviewProps extends OfMember {
  /** The actions column is showing, and holds the rows. */
  besideColumn: boolean;
}

export function RecordOverview({ member, besideColumn }: RecordOverviewProps): ReactNode {
  const weights = useMemberLogs(member.userId, 'weight');
  // A chart whose doses or symptoms had failed to load would read as if there were none.
  const charted = joinReads(
    [weights, useDoses(member.userId), useMemberLogs(member.userId, 'symptom')],
    (...parts) => parts,
  );
  return (
    <>
      {!weights.isLoadingError && (
        <RecordFigures member={member} weights={weights.data} roomy={besideColumn} />
      )}
      <Slot name="recordNotices" member={member} />
      <Card>
        <Text variant="heading" role="heading" aria-level={2}>
          Treatment timeline
        </Text>
        <Loaded query={charted} skeleton={[44, 260]}>
          {() => <TreatmentTimeline member={member} />}
        </Loaded>
      </Card>
      {!besideColumn && <RecordRows member={member} />}
      <Slot name="recordCards" member={member} />
      {weights.data && (
        <Deferred>
          <ProgressInsights member={member} />
        </Deferred>
      )}
      <AboutMember member={member} />
    </>
  );
}
