import {
  type Consultation,
  countOf,
  dateIn,
  type Dose,
  doseTally,
  doseText,
  isUrgentSymptom,
  lastVisitBefore,
  type PlainDate,
  shortDate,
  symptomsAtWorst,
  symptomText,
  weightChangeSince,
  weightChangeText,
  weightText,
} from '@stepwell/domain';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import {
  IconDisc,
  ListRow,
  Loaded,
  Row,
  RowCard,
  Section,
  Tag,
} from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { type RecordSince, useRecordSince } from '../hooks/useRecordSince.ts';

function WeightChange({ since, weights }: RecordSince & { since: PlainDate }): ReactNode {
  const today = useToday();
  const latest = weights.at(-1);
  const change = weightChangeSince(since, weights);
  return (
    <ListRow
      start={<IconDisc icon={Weight} color="weight" />}
      title={
        latest
          ? `${weightText(latest.weightKg, 'metric')} on ${shortDate(latest.date, today)}`
          : 'No weight logged'
      }
      detail={
        change
          ? `${weightChangeText(change.changeKg, 'metric')} since ${shortDate(change.from.date, today)}`
          : latest && 'No newer weight'
      }
    />
  );
}

function DoseSummary({ doses }: RecordSince): ReactNode {
  const today = useToday();
  const { taken, outOf } = doseTally(doses);
  const those = (status: Dose['status']): Dose[] => doses.filter(dose => dose.status === status);
  const [missed, skipped, [next]] = [those('missed'), those('skipped'), those('due')];
  return (
    <ListRow
      start={<IconDisc icon={Syringe} />}
      title={outOf > 0 ? `${taken} of ${countOf(outOf, 'dose')} taken` : 'No doses taken'}
      detail={next ? `Next: ${doseText(next)} on ${shortDate(next.dueDate, today)}` : 'None is due'}
    >
      <Row wrap gap="xs">
        {missed.length > 0 && <Tag tone="danger" text={`${missed.length} missed`} />}
        {skipped.length > 0 && <Tag tone="warning" text={`${skipped.length} skipped`} />}
      </Row>
    </ListRow>
  );
}

function Symptoms({ reports }: RecordSince): ReactNode {
  const today = useToday();
  const symptoms = symptomsAtWorst(reports);
  if (symptoms.length === 0)
    return (
      <ListRow start={<IconDisc icon={HeartPulse} color="faint" />} title="No symptoms reported" />
    );
  return symptoms.map(({ worst, count, lastOn }) => (
    <ListRow
      key={worst.symptom}
      start={<IconDisc icon={HeartPulse} color={isUrgentSymptom(worst) ? 'danger' : 'warning'} />}
      title={symptomText(worst)}
      detail={`${count > 1 ? `The worst of ${count} reports, the last on` : 'Reported on'} ${shortDate(lastOn, today)}`}
    />
  ));
}

interface SinceLastVisitProps extends OfMember {
  visit: Consultation;
  /** The member's consultations. */
  all: Consultation[];
}

export function SinceLastVisit({ member, visit, all }: SinceLastVisitProps): ReactNode {
  const last = lastVisitBefore(visit, all);
  const since = last ? dateIn(last.slotStart, member.timeZone) : member.joinedOn;
  return (
    <Section
      title={`Since ${last ? 'the last visit' : 'joining'} · ${shortDate(since, useToday())}`}
    >
      <Loaded query={useRecordSince(member.userId, since)} skeleton={[200]}>
        {record => (
          <RowCard>
            <WeightChange {...record} since={since} />
            <DoseSummary {...record} />
            <Symptoms {...record} />
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
