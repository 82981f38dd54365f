import type { Thread } from '@stepwell/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { Button, IconButton, Row } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { StaffThreadView } from '../../chat/components/StaffThreadView.tsx';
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
    <StaffThreadView
      memberId={memberId}
      onBack={onBack}
      formatCaption={thread => formatQueueState(thread, userId)}
      renderToolbar={thread => <ChatActions thread={thread} />}
    />
  );
}
