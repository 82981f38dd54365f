import type { ReactNode } from 'react';
import { dial, LinkButton } from '../../../components/index.ts';

/** The action of a banner that tells the member to call. */
export function CallLink({ phone }: { phone?: string | null }): ReactNode {
  return (
    !!phone && <LinkButton text="Call" label={`Call ${phone}`} onPress={() => void dial(phone)} />
  );
}
