import type { ReactNode } from 'react';
import { Avatar, ListRow, RowCard } from '../../../components/index.ts';

export function IdentityCard({
  displayName,
  email,
}: {
  displayName: string;
  email: string;
}): ReactNode {
  return (
    <RowCard>
      <ListRow start={<Avatar name={displayName} />} title={displayName} detail={email} />
    </RowCard>
  );
}
