import { countOf, type StaffStatus } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner, FormSheet, Text } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';
import { useHasColleague, useStaffList } from '../hooks/useAdminData.ts';
import { useTransferForm } from '../hooks/useAdminForms.ts';
import { StaffChoiceField } from './StaffChoiceField.tsx';

interface TransferSheetProps {
  staff: StaffStatus;
  onClose: () => void;
}

function SuccessorField({ staff, ...field }: Bound<string> & { staff: StaffStatus }): ReactNode {
  const bookingsHint =
    'Each booking moves with its member. If that time is not free, it is cancelled and the member is told.';
  return (
    <StaffChoiceField
      label={`Who takes over ${countOf(staff.memberCount, 'member')}?`}
      role={staff.role}
      excludedId={staff.id}
      hint={staff.role === 'doctor' ? bookingsHint : undefined}
      {...field}
    />
  );
}

export function TransferCaseloadSheet({ staff, onClose }: TransferSheetProps): ReactNode {
  const form = useTransferForm(staff, 'transferCaseload', onClose);
  return (
    <FormSheet
      title="Reassign all members"
      caption={staff.displayName}
      action="Reassign members"
      form={form}
      onClose={onClose}
    >
      <SuccessorField staff={staff} {...form.field('toId')} />
    </FormSheet>
  );
}

export function DeactivateSheet({ staff, onClose }: TransferSheetProps): ReactNode {
  const form = useTransferForm(staff, 'deactivate', onClose);
  const hasColleague = useHasColleague(staff);
  const coveredDoctors = useStaffList().data?.items.filter(
    ({ cover }) => cover?.coverId === staff.id,
  );
  return (
    <FormSheet
      title="Deactivate account"
      caption={staff.displayName}
      action="Deactivate now"
      danger
      form={form}
      onClose={onClose}
    >
      <Text color="muted">
        They are signed out everywhere at once. What they wrote stays in members’ records.
      </Text>
      {coveredDoctors?.map(({ id, displayName }) => (
        <Banner key={id} text={`${displayName} will be left without cover.`} />
      ))}
      {staff.memberCount > 0 && !hasColleague && (
        <Banner
          text={`Nobody can take over, so ${countOf(staff.memberCount, 'member')} will be unassigned. To avoid that, add a colleague first.`}
        />
      )}
      {staff.memberCount > 0 && hasColleague && (
        <SuccessorField staff={staff} {...form.field('toId')} />
      )}
    </FormSheet>
  );
}
