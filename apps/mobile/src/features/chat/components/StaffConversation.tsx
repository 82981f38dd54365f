import {
  chatRoutes,
  dayAndTimeInSentence,
  type Instant,
  replyDueAt,
  type Thread,
} from '@stepwell/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { IconButton, LinkButton, Row } from '../../../components/index.ts';
import { useClinic, useMoment, useWriteAction } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { space } from '../../../theme/index.ts';
import { PassedQuestions } from './PassedQuestions.tsx';
import { StaffThreadView } from './StaffThreadView.tsx';
import { WaitTag } from './WaitTag.tsx';

function WaitingBar({
  thread,
  waitingSince,
}: {
  thread: Thread;
  waitingSince: Instant;
}): ReactNode {
  const { send } = useWriteAction(chatRoutes.noReplyNeeded);
  const markNoReplyNeeded = (): void =>
    void send(
      { params: { id: thread.id }, body: { upToSeq: thread.lastMessage?.seq } },
      'Marked as needing no reply',
    );
  return (
    <Row wrap justify="space-between" style={{ marginVertical: -space.sm }}>
      <WaitTag waitingSince={waitingSince} />
      <LinkButton text="No reply needed" onPress={markNoReplyNeeded} />
    </Row>
  );
}

/** A doctor's or coach's side of a member's thread. */
export function StaffConversation({
  memberId,
  onBack,
}: {
  memberId: string;
  onBack?: () => void;
}): ReactNode {
  const navigator = useNavigator();
  const moment = useMoment();
  const clinic = useClinic();
  const formatCaption = ({ waitingSince }: Thread): string | undefined => {
    if (!waitingSince) return 'Not waiting for a reply';
    return (
      clinic &&
      `Reply promised by ${dayAndTimeInSentence(replyDueAt(clinic, waitingSince), moment)}`
    );
  };

  return (
    <StaffThreadView
      memberId={memberId}
      onBack={onBack}
      formatCaption={formatCaption}
      actions={
        <IconButton
          icon={ClipboardList}
          label="Open record"
          onPress={() => navigator.navigate('MemberRecord', { memberId }, { pop: true })}
        />
      }
      renderToolbar={thread => (
        <>
          {!!thread.waitingSince && (
            <WaitingBar thread={thread} waitingSince={thread.waitingSince} />
          )}
          <PassedQuestions memberId={memberId} />
        </>
      )}
    />
  );
}
