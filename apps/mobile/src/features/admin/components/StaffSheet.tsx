import { hasCaseload, ROLE_NAMES, type StaffAccount, StaffRole } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  FormSheet,
  type Options,
  SwitchField,
  TextField,
} from '../../../components/index.ts';
import { useStaffForm } from '../hooks/useAdminForms.ts';

export function StaffSheet({
  staff,
  onClose,
}: {
  staff?: StaffAccount;
  onClose: () => void;
}): ReactNode {
  const form = useStaffForm(staff, onClose);
  const roleOptions: Options<StaffRole> = Object.fromEntries(
    StaffRole.options.map(role => [role, ROLE_NAMES[role]]),
  );
  return (
    <FormSheet
      title={staff ? 'Edit details' : 'Add staff'}
      action={staff ? 'Save changes' : 'Create account'}
      form={form}
      onClose={onClose}
    >
      {!staff && <ChoiceField label="Role" options={roleOptions} {...form.field('role')} />}
      <TextField
        label="Name"
        hint="As members will see it."
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <TextField
        label="E-mail address"
        hint="Their sign-in codes go here."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      {hasCaseload(form.values.role) && (
        <>
          <TextField
            label="Qualifications"
            optional
            {...form.field('qualifications')}
            value={form.values.qualifications ?? ''}
          />
          <SwitchField
            label="Takes new members"
            detail="Each new member goes to whoever has the fewest."
            {...form.field('takesNewMembers')}
            value={!!form.values.takesNewMembers}
          />
        </>
      )}
    </FormSheet>
  );
}
