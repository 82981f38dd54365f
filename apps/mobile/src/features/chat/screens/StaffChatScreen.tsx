import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { StaffConversation } from '../components/StaffConversation.tsx';

export function StaffChatScreen(): ReactNode {
  const { memberId } = useParams<'StaffChat'>();
  return <StaffConversation memberId={memberId} onBack={useNavigator().goBack} />;
}
