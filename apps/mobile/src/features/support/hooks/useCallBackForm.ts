import { CallBackRequest, callBackRoutes, phonePrefixOf } from '@stepwell/domain';
import type { z } from 'zod';
import { toast, useLeaveGuard } from '../../../components/index.ts';
import { type SchemaForm, useClinic, useSchemaForm, useWrite } from '../../../hooks/index.ts';
import { useCallBacks } from './useCallBacks.ts';

export function useCallBackForm(): SchemaForm<z.input<typeof CallBackRequest>> {
  const request = useWrite(callBackRoutes.request);
  const [latest] = useCallBacks().data ?? [];
  const prefix = phonePrefixOf(useClinic()?.supportPhone ?? '');
  const form = useSchemaForm(
    CallBackRequest,
    { phone: latest?.phone ?? prefix, note: '', windowStart: '' },
    async body => {
      await request.mutateAsync({ body });
      toast('Call back requested');
      leave();
    },
  );
  const leave: () => void = useLeaveGuard(form.isDirty);
  return form;
}
