import type { Route, Sent } from '@stepwell/domain';
import { toast } from '../components/feedback/overlayStore.ts';
import { messageOf } from '../services/http.ts';
import { useWrite } from './useApi.ts';
import { useOnline } from './useSession.ts';

export interface WriteAction<R extends Route> {
  /** Resolves to whether the request succeeded. */
  send: (sent: Sent<R>, successText?: string) => Promise<boolean>;
  button: { busy: boolean; disabled: boolean };
}

/** A write without a form. A toast reports its result. */
export function useWriteAction<R extends Route>(route: R): WriteAction<R> {
  const { mutateAsync, isPending } = useWrite(route);
  return {
    button: { busy: isPending, disabled: !useOnline() },
    async send(sent, successText) {
      try {
        await mutateAsync(sent);
        if (successText) toast(successText);
        return true;
      } catch (error) {
        toast(messageOf(error), { tone: 'danger' });
        return false;
      }
    },
  };
}
