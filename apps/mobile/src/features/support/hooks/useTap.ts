import type { Route, Sent } from '@stepwell/domain';
import { toast } from '../../../components/index.ts';
import { useOnline, useWrite } from '../../../hooks/index.ts';
import { messageOf } from '../../../services/http.ts';

export interface Tap<R extends Route> {
  /** Resolves to whether it worked. */
  send: (sent: Sent<R>, doneText?: string) => Promise<boolean>;
  button: { busy: boolean; disabled: boolean };
}

/** A write that has no form, so a toast tells how it went. */
export function useTap<R extends Route>(route: R): Tap<R> {
  const { mutateAsync, isPending } = useWrite(route);
  return {
    button: { busy: isPending, disabled: !useOnline() },
    async send(sent, doneText) {
      try {
        await mutateAsync(sent);
        if (doneText) toast(doneText);
        return true;
      } catch (error) {
        toast(messageOf(error), { tone: 'danger' });
        return false;
      }
    },
  };
}
