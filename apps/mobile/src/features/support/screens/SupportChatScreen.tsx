import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { SupportConversation } from '../components/SupportConversation.tsx';

export function SupportChatScreen(): ReactNode {
  const { memberId } = useParams<'SupportChat'>();
  return <SupportConversation memberId={memberId} onBack={useNavigator().goBack} />;
}
