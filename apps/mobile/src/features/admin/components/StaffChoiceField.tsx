import { type Role, ROLE_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Banner, ChoiceField, type FieldProps } from '../../../components/index.ts';
import { useStaffOptions } from '../hooks/useAdminData.ts';

interface StaffChoiceFieldProps extends FieldProps {
  role: Role;
  excludedId?: string;
  value: string | null;
  onChange: (staffId: string) => void;
}

export function StaffChoiceField({ role, excludedId, ...field }: StaffChoiceFieldProps): ReactNode {
  const options = useStaffOptions(role, excludedId);
  if (Object.keys(options).length === 0)
    return (
      <Banner
        text={`There is no ${ROLE_NAMES[role].toLowerCase()} to choose. Add one under Staff first.`}
      />
    );
  return <ChoiceField options={options} {...field} />;
}
