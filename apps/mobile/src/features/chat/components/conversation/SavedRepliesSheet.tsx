import { chatRoutes, type SavedReply } from '@stepwell/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  confirm,
  IconButton,
  Loaded,
  Row,
  Sheet,
  Text,
  TextField,
} from '../../../../components/index.ts';
import { newId, useWriteAction } from '../../../../hooks/index.ts';
import { space } from '../../../../theme/index.ts';
import { useSavedReplies } from '../../hooks/useSavedReplies.ts';

interface SavedRepliesSheetProps {
  onPick: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({ onPick, onClose }: SavedRepliesSheetProps): ReactNode {
  const replies = useSavedReplies();
  const save = useWriteAction(chatRoutes.saveReply);
  const remove = useWriteAction(chatRoutes.deleteReply);
  const [newText, setNewText] = useState('');

  const saveReply = async (): Promise<void> => {
    if (await save.send({ params: { id: newId() }, body: { text: newText } })) setNewText('');
  };
  const deleteReply = async ({ id, text }: SavedReply): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this saved reply?',
      text: text.slice(0, 200),
      action: 'Delete',
      danger: true,
    });
    if (isConfirmed) await remove.send({ params: { id } });
  };

  return (
    <Sheet
      title="Saved replies"
      caption="Choose one to edit before you send it."
      onClose={onClose}
      isDirty={!!newText}
      footer={
        !!newText.trim() && (
          <Button text="Save reply" {...save.button} onPress={() => void saveReply()} />
        )
      }
    >
      <Loaded query={replies} skeleton={[120]}>
        {({ items }) =>
          items.map(reply => (
            <Row key={reply.id}>
              <Card onPress={() => onPick(reply.text)} style={styles.reply}>
                <Text numberOfLines={3}>{reply.text}</Text>
              </Card>
              <IconButton
                icon={Trash2}
                label={`Delete: ${reply.text.slice(0, 40)}`}
                onPress={() => void deleteReply(reply)}
              />
            </Row>
          ))
        }
      </Loaded>
      <TextField
        label="New saved reply"
        hint="Only you see your saved replies. Leave out members’ details."
        multiline
        value={newText}
        onChange={setNewText}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reply: { flex: 1, padding: space.md } });
