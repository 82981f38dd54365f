import { firstName, type Thread } from '@stepwell/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { Avatar, Button, IconButton, Row } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { ConversationHeader } from '../../chat/components/conversation/ConversationHeader.tsx';
import { ConversationView } from '../../chat/components/conversation/ConversationView.tsx';
import { ThreadLoader } from '../../chat/components/conversation/ThreadLoader.tsx';
import { useMemberThread } from '../../chat/hooks/useThreads.ts';
import { useChatDetails } from '../hooks/useChatDetails.ts';
import { formatQueueState } from '../words.ts';
import { NotesSheet, PassToDoctorSheet, TransferSheet } from './ChatSheets.tsx';
import { NextStepButton } from './NextStepButton.tsx';

const SHEETS = { notes: NotesSheet, transfer: TransferSheet, passToDoctor: PassToDoctorSheet };

function ChatActions({ thread }: { thread: Thread }): ReactNode {
  const noteCount = useChatDetails(thread).data?.notes.length ?? 0;
  const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = openSheet && SHEETS[openSheet];
  return (
    <Row wrap>
      {thread.inQueue && <NextStepButton thread={thread} />}
      <Button
        text={noteCount > 0 ? `Notes · ${noteCount}` : 'Notes'}
        look="grey"
        small
        grow
        onPress={() => setOpenSheet('notes')}
      />
      {thread.inQueue && (
        <IconButton
          icon={ArrowRightLeft}
          label="Transfer"
          onPress={() => setOpenSheet('transfer')}
        />
      )}
      <Button
        text="Pass to the doctor"
        icon={Stethoscope}
        look="grey"
        small
        grow
        onPress={() => setOpenSheet('passToDoctor')}
      />
      {OpenSheet && <OpenSheet thread={thread} onClose={() => setOpenSheet(undefined)} />}
    </Row>
  );
}

export function SupportConversation({
  memberId,
  onBack,
}: {
  memberId: string;
  onBack?: () => void;
}): ReactNode {
  const { userId } = useSession().account;
  return (
    <ThreadLoader query={useMemberThread(memberId)} onBack={onBack}>
      {thread => (
        <ConversationView
          key={thread.id}
          thread={thread}
          emptyText={`Write to ${firstName(thread.memberName)} below.`}
          header={
            <>
              <ConversationHeader
                avatar={<Avatar name={thread.memberName} />}
                title={thread.memberName}
                caption={formatQueueState(thread, userId)}
                onBack={onBack}
              />
              <ChatActions thread={thread} />
            </>
          }
        />
      )}
    </ThreadLoader>
  );
}
