import { accountRoutes, DELETION_WORD } from '@stepwell/domain';
import { useMutation } from '@tanstack/react-query';
import { toast } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { messageOf } from '../../../services/http.ts';
import { useAuth } from '../../auth/hooks/useAuth.ts';

/** The device is wiped only once the server has erased the account. */
export function useDeletion(): { erase: () => void; busy: boolean } {
  const { api } = useSession();
  const auth = useAuth();
  const { mutate, isPending } = useMutation({
    mutationFn: () => api(accountRoutes.remove, { body: { confirm: DELETION_WORD } }),
    onSuccess: () => auth.accountDeleted(),
    onError: error => toast(messageOf(error), { tone: 'danger' }),
  });
  return { erase: mutate, busy: isPending };
}
