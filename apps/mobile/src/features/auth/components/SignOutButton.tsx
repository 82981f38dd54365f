import { countOf } from '@stepwell/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { Button, confirm } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { useAuth } from '../hooks/useAuth.ts';

export function SignOutButton(): ReactNode {
  const auth = useAuth();
  const { member } = useSession();
  const [syncing, setSyncing] = useState(false);

  const signOut = async (): Promise<void> => {
    setSyncing(true);
    if (member?.unsentCount()) await member.sync.catchUp();
    setSyncing(false);
    const unsent = member?.unsentCount() ?? 0;
    const text = `${countOf(unsent, 'change')} could not be sent to the clinic. This device keeps what is unsent until you sign in here again.`;
    if (unsent === 0 || (await confirm({ title: 'Sign out anyway?', text, action: 'Sign out' })))
      await auth.signOut();
  };

  return (
    <Button
      text="Sign out"
      look="grey"
      icon={LogOut}
      busy={syncing}
      onPress={() => void signOut()}
    />
  );
}
