import type { ReactNode } from 'react';
import { Avatar, ListRow, RowCard } from '../../../components/index.ts';

interface IdentityCardProps {
  displayName: string;
  email: string;
  /** More `ListRow`s for the same card. */
  children: ReactNode;
}

export function IdentityCard({ displayName, email, children }: IdentityCardProps): ReactNode {
  return (
    <RowCard>
      <ListRow start={<Avatar name={displayName} />} title={displayName} detail={email} />
      {children}
    </RowCard>
  );
}
