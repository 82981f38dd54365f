import { supportRoutes, type Thread } from '@stepwell/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import {
  Avatar,
  FormSheet,
  IconDisc,
  ListRow,
  Loaded,
  RowCard,
  Sheet,
  Text,
  TextField,
  toast,
} from '../../../components/index.ts';
import { useWriteAction } from '../../../hooks/index.ts';
import { useChatDetails, useNoteForm } from '../hooks/useChatDetails.ts';
import { ChatBackground } from './ChatBackground.tsx';

export interface ChatSheetProps {
  thread: Thread;
  onClose: () => void;
}

export function NotesSheet({ thread, onClose }: ChatSheetProps): ReactNode {
  const form = useNoteForm('addNote', thread, () => {
    toast('Note saved');
    onClose();
  });
  return (
    <FormSheet
      title="Notes"
      caption={thread.memberName}
      onClose={onClose}
      form={form}
      action="Save note"
    >
      <TextField
        label="New note"
        hint="Only support agents see it."
        multiline
        {...form.field('text')}
      />
      <ChatBackground thread={thread} />
    </FormSheet>
  );
}

export function PassToDoctorSheet({ thread, onClose }: ChatSheetProps): ReactNode {
  const doctor = useChatDetails(thread).data?.doctorName ?? 'the doctor';
  const form = useNoteForm('passToDoctor', thread, () => {
    toast(`Passed to ${doctor}`);
    onClose();
  });
  return (
    <FormSheet
      title="Pass to the doctor"
      caption={thread.memberName}
      onClose={onClose}
      form={form}
      action={`Send to ${doctor}`}
    >
      <TextField
        label="What is the member asking?"
        hint="The doctor sees this note as a flag, and cannot read this chat."
        multiline
        {...form.field('text')}
      />
      <Text color="muted">
        The member is told that you passed it on. If it sounds urgent, ask them to open “Feeling
        unwell?” now.
      </Text>
    </FormSheet>
  );
}

export function TransferSheet({ thread, onClose }: ChatSheetProps): ReactNode {
  const { send } = useWriteAction(supportRoutes.transfer);
  const handTo = async (agentId: string | null, name: string): Promise<void> => {
    if (await send({ params: { id: thread.id }, body: { agentId } }, `Transferred to ${name}`))
      onClose();
  };
  return (
    <Sheet title="Transfer this chat" caption={thread.memberName} onClose={onClose}>
      <Loaded query={useChatDetails(thread)}>
        {({ agents }) => (
          <RowCard>
            {agents
              .filter(({ id }) => id !== thread.staffId)
              .map(({ id, displayName }) => (
                <ListRow
                  key={id}
                  title={displayName}
                  start={<Avatar name={displayName} size={42} />}
                  onPress={() => void handTo(id, displayName)}
                />
              ))}
            {!!thread.staffId && (
              <ListRow
                title="Back to the queue"
                detail="For any agent to claim"
                start={<IconDisc icon={Inbox} />}
                onPress={() => void handTo(null, 'the queue')}
              />
            )}
          </RowCard>
        )}
      </Loaded>
    </Sheet>
  );
}
