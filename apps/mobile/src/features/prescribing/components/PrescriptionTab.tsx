import { firstName, leadingVersion } from '@stepwell/domain';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { EmptyState, Loaded } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import {
  useMayPrescribe,
  usePrescribingFacts,
  usePrescriptionVersions,
} from '../hooks/usePrescribing.ts';
import { CurrentPrescription } from './CurrentPrescription.tsx';
import { HistoryCard } from './HistoryCard.tsx';
import { PlannedStepsCard } from './PlannedStepsCard.tsx';
import { PrescribeButton } from './PrescribeButton.tsx';
import { StepReview } from './StepReview.tsx';
import { VersionHistory } from './VersionHistory.tsx';

function DoctorsPart({ member }: OfMember): ReactNode {
  const { now } = useMoment();
  return (
    <Loaded query={usePrescribingFacts(member)} skeleton={[200, 120]}>
      {facts => {
        const current = leadingVersion(facts.versions, now);
        return (
          <>
            <StepReview key={member.userId} member={member} facts={facts} />
            {current?.status === 'active' && (
              <PlannedStepsCard steps={current.plannedSteps} currentMg={current.doseMg} />
            )}
            <HistoryCard member={member} />
            {current && <VersionHistory member={member} versions={facts.versions} />}
          </>
        );
      }}
    </Loaded>
  );
}

export function PrescriptionTab({ member }: OfMember): ReactNode {
  const { now } = useMoment();
  const mayPrescribe = useMayPrescribe();
  const name = firstName(member.displayName);
  return (
    <Loaded query={usePrescriptionVersions(member.userId)} skeleton={[160, 200, 120]}>
      {({ items: versions }) => {
        const current = leadingVersion(versions, now);
        return (
          <>
            {current ? (
              <CurrentPrescription
                member={member}
                current={current}
                latest={versions.at(-1) ?? current}
              />
            ) : (
              <EmptyState
                icon={Syringe}
                title="No prescription yet"
                text={
                  mayPrescribe
                    ? `${name}’s doses and reminders begin when you write one.`
                    : `It shows here once ${name}’s doctor writes one.`
                }
              >
                <PrescribeButton member={member} />
              </EmptyState>
            )}
            {mayPrescribe ? (
              <DoctorsPart member={member} />
            ) : (
              current && <VersionHistory member={member} versions={versions} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}
