import {
  type PrescribingFacts,
  PRESCRIPTION_CHANGE_NAMES,
  type StepChoice,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Sheet } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useOrderForm } from '../hooks/useOrderForm.ts';
import { OrderWarnings, ReadBackCard } from './OrderChecks.tsx';
import { OrderDetails, StartField } from './OrderDetails.tsx';
import { OrderFooter } from './OrderFooter.tsx';
import { LabelSteps } from './RegimenFields.tsx';

interface StepSheetProps extends OfMember {
  facts: PrescribingFacts;
  choice: StepChoice;
  onClose: () => void;
}

/** The read-back comes first, since the order is complete as it opens. */
export function StepSheet({ member, facts, choice, onClose }: StepSheetProps): ReactNode {
  const { change, doseMg, status, reviewOn = '' } = choice;
  const form = useOrderForm({
    member,
    facts,
    preset: { doseMg: String(doseMg), status, reviewOn },
    onSaved: onClose,
  });
  const name = PRESCRIPTION_CHANGE_NAMES[change];
  return (
    <Sheet
      title={name}
      caption={member.displayName}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<OrderFooter form={form} action={`Confirm ${name.toLowerCase()}`} />}
    >
      {change === 'restart' && <LabelSteps form={form} />}
      <ReadBackCard form={form} />
      <OrderWarnings form={form} />
      <StartField form={form} />
      <OrderDetails form={form} />
    </Sheet>
  );
}
