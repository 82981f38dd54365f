import { MessageText, type Thread } from '@stepwell/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FailureBanner, IconButton, Row, TextField } from '../../../../components/index.ts';
import { useSession } from '../../../../hooks/index.ts';
import { space } from '../../../../theme/index.ts';
import { useIsChatConnected } from '../../hooks/useChatClient.ts';
import { EMPTY_DRAFT, useMessageDraft } from '../../hooks/useMessageDraft.ts';
import type { MessageContent } from '../../store/messageOutbox.ts';
import { CardPickerSheet } from './CardPickerSheet.tsx';
import { ReferenceCard } from './ReferenceCard.tsx';
import { SavedRepliesSheet } from './SavedRepliesSheet.tsx';

const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  thread: Thread;
  onSend: (content: MessageContent) => void;
}

export function Composer({ thread, onSend }: ComposerProps): ReactNode {
  const isStaff = useSession().account.role !== 'member';
  const isConnected = useIsChatConnected();
  const [draft, setDraft] = useMessageDraft(thread.id);
  const [openSheet, setOpenSheet] = useState<'cards' | 'replies'>();
  const parsedText = MessageText.safeParse(draft.text);

  const closeSheet = (): void => setOpenSheet(undefined);
  const applyPick = (change: Partial<MessageContent>): void => {
    setDraft({ ...draft, ...change });
    closeSheet();
  };
  const sendDraft = (): void => {
    onSend({ ...draft, text: draft.text.trim() });
    setDraft(EMPTY_DRAFT);
  };

  return (
    <>
      {!!draft.text.trim() && <FailureBanner message={parsedText.error?.issues[0]?.message} />}
      {draft.card && (
        <Row>
          <ReferenceCard card={draft.card} memberId={thread.memberId} />
          <IconButton
            icon={X}
            label="Remove the link"
            onPress={() => setDraft({ ...draft, card: null })}
          />
        </Row>
      )}
      <Row align="flex-end" gap="xs">
        {thread.kind !== 'support' && (
          <IconButton
            icon={Paperclip}
            look="plain"
            label="Link a plan, prescription or consultation"
            disabled={!isConnected}
            onPress={() => setOpenSheet('cards')}
          />
        )}
        {isStaff && (
          <IconButton
            icon={MessageSquareText}
            look="plain"
            label="Saved replies"
            disabled={!isConnected}
            onPress={() => setOpenSheet('replies')}
          />
        )}
        <TextField
          label="Message"
          hideLabel
          grow
          compact
          multiline
          placeholder={isConnected ? 'Write a message' : 'You’re offline'}
          readOnly={!isConnected}
          value={draft.text}
          onChange={text => setDraft({ ...draft, text })}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          look="filled"
          label="Send"
          disabled={!isConnected || !parsedText.success}
          onPress={sendDraft}
        />
      </Row>
      {openSheet === 'cards' && (
        <CardPickerSheet
          memberId={thread.memberId}
          onPick={card => applyPick({ card })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'replies' && (
        <SavedRepliesSheet
          onPick={text => applyPick({ text: `${draft.text} ${text}`.trim() })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 0, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: space.sm },
});
