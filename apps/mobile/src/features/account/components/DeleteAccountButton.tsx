import { DELETION_WORD } from '@stepwell/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Button, confirm, type Question } from '../../../components/index.ts';
import { useOnline } from '../../../hooks/index.ts';
import { useDeletion } from '../hooks/useDeletion.ts';

const QUESTION: Question = {
  title: 'Delete your account?',
  text: 'Your logs, prescriptions, plans and messages are erased from the clinic and from your devices. Bookings and reminders are cancelled. This cannot be undone, so export your data first if you want a copy.',
  action: 'Delete',
  danger: true,
  typeToConfirm: DELETION_WORD,
};

export function DeleteAccountButton(): ReactNode {
  const online = useOnline();
  const { erase, busy } = useDeletion();
  return (
    <Button
      text="Delete account"
      look="danger"
      icon={Trash}
      disabled={!online}
      busy={busy}
      onPress={() => void confirm(QUESTION).then(sure => sure && erase())}
    />
  );
}
