import {
  doseSteps,
  formatDate,
  leadingVersion,
  noEarlierThan,
  type PrescribingFacts,
  PRESCRIPTION_STATUS_NAMES,
  shortDate,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  ChoiceField,
  Column,
  DateField,
  Row,
  Screen,
  Text,
  useLeaveGuard,
} from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useIsWide } from '../../../theme/index.ts';
import { useMembersMoment } from '../../treatment/hooks/useMembersMoment.ts';
import { useOrderForm } from '../hooks/useOrderForm.ts';
import { typedRegimen } from '../service/orderFields.ts';
import { HistoryCard } from './HistoryCard.tsx';
import { OrderWarnings, ReadBackCard } from './OrderChecks.tsx';
import { OrderDetails, StartField } from './OrderDetails.tsx';
import { OrderFooter } from './OrderFooter.tsx';
import { PlannedStepsField } from './PlannedStepsField.tsx';
import { RegimenFields } from './RegimenFields.tsx';

type Props = OfMember & { facts: PrescribingFacts };

function Patient({ member, facts: { versions } }: Props): ReactNode {
  const { now, today } = useMembersMoment(member);
  const step = doseSteps(versions, noEarlierThan(versions, now)).at(-1);
  const onStep =
    step?.until === null ? ` · on ${step.doseMg} mg since ${shortDate(step.from, today)}` : '';
  return (
    <Row gap="md">
      <Avatar name={member.displayName} />
      <Column grow>
        <Text weight="semibold">{member.displayName}</Text>
        <Text variant="secondary" color="muted">{`Born ${formatDate(member.dob)}${onStep}`}</Text>
      </Column>
    </Row>
  );
}

export function PrescriptionEditor({
  member,
  facts,
  isSwitch,
}: Props & { isSwitch: boolean }): ReactNode {
  const isWide = useIsWide();
  const current = leadingVersion(facts.versions, useMembersMoment(member).now);
  const form = useOrderForm({
    member,
    facts,
    preset: isSwitch
      ? typedRegimen(undefined)
      : { status: current?.status === 'paused' ? 'paused' : 'active' },
    tickReadBack: true,
    onSaved: () => leave(),
  });
  const leave: () => void = useLeaveGuard(form.isDirty);
  const isActive = form.values.status === 'active';

  return (
    <Screen
      title={current ? 'Change prescription' : 'New prescription'}
      footer={<OrderFooter form={form} action="Confirm prescription" />}
    >
      <Column gap="lg" style={isWide && styles.sideBySide}>
        <Column gap="md" style={isWide && styles.aside}>
          <Patient member={member} facts={facts} />
          <HistoryCard member={member} />
        </Column>
        <Column gap="lg" style={isWide && styles.main}>
          {current && (
            <ChoiceField
              label="Status"
              options={PRESCRIPTION_STATUS_NAMES}
              {...form.field('status')}
            />
          )}
          {isActive && <RegimenFields form={form} />}
          <StartField form={form} />
          {isActive && current?.status === 'active' && current.frequencyDays > 1 && (
            <DateField
              label="Move the next dose to"
              optional
              hint="Without a date, the dose day stays."
              min={form.values.startDate}
              {...form.field('firstDoseOn')}
            />
          )}
          {isActive && <PlannedStepsField form={form} />}
          <OrderDetails form={form} />
          <OrderWarnings form={form} />
          <ReadBackCard form={form} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  aside: { flex: 2 },
  main: { flex: 3 },
});
