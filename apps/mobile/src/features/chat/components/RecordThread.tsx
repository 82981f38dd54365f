import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Button, IconDisc, ListRow, Row } from '../../../components/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { useMemberThread } from '../hooks/useThreads.ts';
import { ThreadPreview } from './ThreadPreview.tsx';
import { WaitTag } from './WaitTag.tsx';

export function RecordThreadRow({ member: { userId: memberId } }: OfMember): ReactNode {
  const navigator = useNavigator();
  const thread = useMemberThread(memberId).data;
  return (
    <ListRow
      start={<IconDisc icon={MessageCircle} />}
      title="Messages"
      onPress={() => navigator.navigate('StaffChat', { memberId })}
    >
      {thread && <ThreadPreview thread={thread} empty="No messages yet" />}
      {!!thread?.waitingSince && (
        <Row>
          <WaitTag waitingSince={thread.waitingSince} />
        </Row>
      )}
    </ListRow>
  );
}

export function RecordMessageButton({ member: { userId: memberId } }: OfMember): ReactNode {
  const navigator = useNavigator();
  return (
    <Button
      text="Message"
      icon={MessageCircle}
      look="grey"
      small
      onPress={() => navigator.navigate('StaffChat', { memberId })}
    />
  );
}
