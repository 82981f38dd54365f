import {
  adminRoutes,
  type Clinic,
  clinicRoutes,
  CoverRequest,
  MemberAssignment,
  NewStaff,
  plusDays,
  type StaffAccount,
  type StaffStatus,
  TypedClinic,
} from '@stepwell/domain';
import { z } from 'zod';
import { confirm, toast } from '../../../components/index.ts';
import { type SchemaForm, useSchemaForm, useToday, useWrite } from '../../../hooks/index.ts';
import { useHasColleague } from './useAdminData.ts';

function confirmNewEmail({ email, displayName }: NewStaff): Promise<boolean> {
  return confirm({
    title: 'Change the sign-in address?',
    text: `${displayName} is signed out now, and can sign in again only with a code sent to ${email}.`,
    action: 'Change it',
    danger: true,
  });
}

/** Creates an account, or edits `staff` if it is given. */
export function useStaffForm(
  staff: StaffAccount | undefined,
  onSaved: () => void,
): SchemaForm<z.input<typeof NewStaff>> {
  const create = useWrite(adminRoutes.createStaff);
  const update = useWrite(adminRoutes.updateStaff);
  const {
    role,
    email = '',
    displayName = '',
    qualifications,
    takesNewMembers = true,
  } = staff ?? {};
  return useSchemaForm(
    NewStaff,
    { role, email, displayName, qualifications: qualifications ?? '', takesNewMembers },
    async body => {
      if (staff && staff.email !== body.email && !(await confirmNewEmail(body))) return;
      await (staff
        ? update.mutateAsync({ params: { id: staff.id }, body })
        : create.mutateAsync({ body }));
      toast(staff ? 'Changes saved' : `${body.displayName} can now sign in`);
      onSaved();
    },
  );
}

export function useCoverForm(doctorId: string, onSaved: () => void): SchemaForm<CoverRequest> {
  const { mutateAsync } = useWrite(adminRoutes.setCover);
  const today = useToday();
  return useSchemaForm(CoverRequest, { coverId: '', from: today, to: plusDays(today, 6) }, body =>
    mutateAsync({ params: { id: doctorId }, body }).then(onSaved),
  );
}

const SuccessorChoice = z.object({ toId: z.string() });

export function useTransferForm(
  staff: StaffStatus,
  action: 'transferCaseload' | 'deactivate',
  onSaved: () => void,
): SchemaForm<{ toId: string }> {
  const transfer = useWrite(adminRoutes.transferCaseload);
  const deactivate = useWrite(adminRoutes.deactivate);
  const hasColleague = useHasColleague(staff);
  const needsSuccessor = action === 'transferCaseload' || (staff.memberCount > 0 && hasColleague);
  const schema = SuccessorChoice.refine(({ toId }) => toId || !needsSuccessor, {
    path: ['toId'],
    error: 'Choose who takes over.',
  });
  return useSchemaForm(schema, { toId: '' }, async ({ toId }) => {
    const params = { id: staff.id };
    if (action === 'deactivate')
      await deactivate.mutateAsync({ params, body: { toId: toId || null } });
    else await transfer.mutateAsync({ params, body: { toId } });
    onSaved();
  });
}

const CareTeamChoice = MemberAssignment.pick({ doctorId: true, coachId: true });

export function useCareTeamForm(
  member: MemberAssignment,
  onSaved: () => void,
): SchemaForm<z.input<typeof CareTeamChoice>> {
  const { mutateAsync } = useWrite(adminRoutes.reassign);
  const { doctorId, coachId } = member;
  return useSchemaForm(CareTeamChoice, { doctorId, coachId }, async chosen => {
    for (const toId of Object.values(chosen)) {
      if (toId && toId !== doctorId && toId !== coachId)
        await mutateAsync({ body: { memberIds: [member.id], toId } });
    }
    onSaved();
  });
}

export function useClinicForm(clinic: Clinic): SchemaForm<z.input<typeof TypedClinic>> {
  const { mutateAsync } = useWrite(clinicRoutes.update);
  const initialValues = {
    ...clinic,
    openDays: clinic.openDays.map(String),
    replyHours: String(clinic.replyHours),
    phone: clinic.phone ?? '',
    supportPhone: clinic.supportPhone ?? '',
    emergencyPhone: clinic.emergencyPhone ?? '',
  };
  return useSchemaForm(TypedClinic, initialValues, async body => {
    await mutateAsync({ body });
    toast('Clinic details saved');
  });
}
