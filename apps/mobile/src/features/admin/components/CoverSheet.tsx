import type { StaffStatus } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { DateField, FormSheet } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { useCoverForm } from '../hooks/useAdminForms.ts';
import { StaffChoiceField } from './StaffChoiceField.tsx';

export function CoverSheet({
  staff,
  onClose,
}: {
  staff: StaffStatus;
  onClose: () => void;
}): ReactNode {
  const form = useCoverForm(staff.id, onClose);
  const today = useToday();
  return (
    <FormSheet
      title="Arrange cover"
      caption={`While ${staff.displayName} is away`}
      action="Save cover"
      form={form}
      onClose={onClose}
    >
      <StaffChoiceField
        label="Covering doctor"
        role="doctor"
        excludedId={staff.id}
        hint="They see these members’ records, flags and messages on these days only."
        {...form.field('coverId')}
      />
      <DateField label="First day" min={today} {...form.field('from')} />
      <DateField label="Last day" min={today} {...form.field('to')} />
    </FormSheet>
  );
}
