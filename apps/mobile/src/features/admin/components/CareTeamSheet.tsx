import type { MemberAssignment } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { FormSheet, LinkButton } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useCareTeamForm } from '../hooks/useAdminForms.ts';
import { StaffChoiceField } from './StaffChoiceField.tsx';

export function CareTeamSheet({
  member,
  onClose,
}: {
  member: MemberAssignment;
  onClose: () => void;
}): ReactNode {
  const navigator = useNavigator();
  const form = useCareTeamForm(member, onClose);
  const openAuditLog = (): void => {
    onClose();
    navigator.popTo('Tabs', { screen: 'Audit', params: { subjectId: member.id } });
  };
  return (
    <FormSheet
      title={member.displayName}
      caption={member.email}
      action="Save care team"
      form={form}
      onClose={onClose}
    >
      <StaffChoiceField
        label="Doctor"
        role="doctor"
        hint="Messages and bookings move to the new doctor, who must confirm each booking again."
        {...form.field('doctorId')}
      />
      <StaffChoiceField label="Diet coach" role="coach" {...form.field('coachId')} />
      <LinkButton text="Who opened this record?" onPress={openAuditLog} />
    </FormSheet>
  );
}
