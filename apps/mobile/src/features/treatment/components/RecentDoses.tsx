import { doseTally, pastDoses, plusDays } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { LinkButton, RowCard, Section } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import type { DoseRequest } from '../hooks/useDoseForm.ts';
import { RECENT_DAYS, type Treatment } from '../hooks/useTreatment.ts';
import { OwnDoseRow } from './DoseRow.tsx';

const DOSES_SHOWN = 3;

export function RecentDoses({
  treatment,
  onOpen,
}: {
  treatment: Treatment;
  onOpen: (request: DoseRequest) => void;
}): ReactNode {
  const navigator = useNavigator();
  const { versions, moment } = treatment;
  const doses = pastDoses(treatment.doses, moment.now);
  if (doses.length === 0) return null;

  const from = plusDays(moment.today, -RECENT_DAYS);
  const { taken, outOf } = doseTally(doses.filter(({ dueDate }) => dueDate >= from));
  const span = versions.some(({ effectiveOn }) => effectiveOn < from)
    ? `Last ${RECENT_DAYS} days`
    : 'History';
  return (
    <Section
      title={outOf > 0 ? `${span} · ${taken} of ${outOf} taken` : 'History'}
      action={
        <LinkButton
          text="See all"
          label="See all doses"
          onPress={() => navigator.navigate('DoseHistory')}
        />
      }
    >
      <RowCard>
        {doses
          .slice(-DOSES_SHOWN)
          .reverse()
          .map(dose => (
            <OwnDoseRow
              key={dose.id}
              dose={dose}
              moment={moment}
              usualMedicine={treatment.current?.medicine}
              onOpen={onOpen}
            />
          ))}
      </RowCard>
    </Section>
  );
}
