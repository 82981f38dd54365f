import type { Role, StaffStatus } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { useClinic } from '../../../hooks/index.ts';

export function SetupWarnings({ staff }: { staff: StaffStatus[] }): ReactNode {
  const clinic = useClinic();
  const active = staff.filter(({ isActive }) => isActive);
  const hasOpenCaseload = (role: Role): boolean =>
    active.some(account => account.role === role && account.takesNewMembers);
  return (
    <>
      {!hasOpenCaseload('doctor') && (
        <Banner title="No doctor takes new members." text="They will wait under Unassigned." />
      )}
      {!hasOpenCaseload('coach') && (
        <Banner title="No diet coach takes new members." text="They will have no coach." />
      )}
      {!active.some(({ role }) => role === 'support') && (
        <Banner
          title="There is no support agent."
          text="Nobody sees support chats or call backs."
        />
      )}
      {clinic && !(clinic.phone && clinic.emergencyPhone) && (
        <Banner
          title="A number for urgent help is missing."
          text="Enter the clinic’s and the emergency number under Clinic."
        />
      )}
    </>
  );
}
