import type { CallBack } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { LinkButton, RowCard, Section } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { CallBackRow } from './CallBackRow.tsx';

/** More calls that are not yet due would push the chats off the screen. */
const SHOWN_AT_FIRST = 3;

interface CallBackListProps {
  callBacks: CallBack[];
  onOpenChat: (memberId: string) => void;
}

export function CallBackList({ callBacks, onOpenChat }: CallBackListProps): ReactNode {
  const { now } = useMoment();
  const [showAll, setShowAll] = useState(false);
  const shown = callBacks.filter(
    ({ windowStart }, index) => showAll || index < SHOWN_AT_FIRST || windowStart <= now,
  );
  if (callBacks.length === 0) return null;
  return (
    <Section
      title={`Call backs · ${callBacks.length}`}
      action={
        shown.length < callBacks.length && (
          <LinkButton
            text="Show all"
            label="Show all call backs"
            onPress={() => setShowAll(true)}
          />
        )
      }
    >
      <RowCard>
        {shown.map(callBack => (
          <CallBackRow
            key={callBack.id}
            callBack={callBack}
            onOpenChat={() => onOpenChat(callBack.memberId)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
