import { countOf } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { IconDisc, ListRow } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useOwnThreads, useUnreadCount } from '../hooks/useThreads.ts';
import { answererName } from '../words.ts';

export function TodayMessagesRow(): ReactNode {
  const navigator = useNavigator();
  const count = useUnreadCount();
  const threads = useOwnThreads().data?.items;
  const idleTitle = threads ? 'No unread messages' : 'Messages';
  const withNews = threads?.filter(({ unread }) => unread > 0) ?? [];
  const [first, second] = withNews;
  return (
    <ListRow
      start={<IconDisc icon={MessageCircle} />}
      title={count > 0 ? countOf(count, 'unread message') : idleTitle}
      detail={first ? `From ${withNews.map(answererName).join(', ')}` : 'Write to your care team'}
      onPress={() =>
        first && !second
          ? navigator.navigate('Chat', { kind: first.kind })
          : navigator.popTo('Tabs', { screen: 'Care' })
      }
    />
  );
}
