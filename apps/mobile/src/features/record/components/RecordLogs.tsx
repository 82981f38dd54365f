import type { ReactNode } from 'react';
import { type OfMember, Slot } from '../../../navigation/index.ts';

export function RecordLogs({ member }: OfMember): ReactNode {
  return <Slot name="recordLogs" member={member} />;
}
