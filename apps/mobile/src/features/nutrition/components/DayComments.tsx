import { firstName, type PlainDate } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/index.ts';
import { useDiaryComments } from '../hooks/useDiaryComments.ts';

export function DayComments({ memberId, date }: { memberId: string; date: PlainDate }): ReactNode {
  return useDiaryComments(memberId, date).map(({ id, authorName, text }) => (
    <Banner
      key={id}
      tone="success"
      icon={MessageCircle}
      title={`${firstName(authorName)}:`}
      text={text}
    />
  ));
}
