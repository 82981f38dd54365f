import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useMemberData, usePorts } from '../../../hooks/index.ts';
import type { NotifierPermission } from '../service/notifier.types.ts';

const ASKED = 'askedToNotify';

export type ReminderPermission = NotifierPermission | 'unasked';

interface PermissionControls {
  permission: ReminderPermission | undefined;
  /** The system asks only once. After that, this opens its settings. */
  change: () => Promise<void>;
}

/** Like every read, it is refreshed when the app returns to the front. */
export function useReminderPermission(): PermissionControls {
  const { notifier } = usePorts();
  const { cache } = useMemberData().storage;
  const { data: permission, refetch } = useQuery({
    queryKey: ['notifier'],
    async queryFn(): Promise<ReminderPermission> {
      const given = await notifier.permission();
      return given === 'denied' && !cache.read(ASKED) ? 'unasked' : given;
    },
  });

  const change = useCallback(async () => {
    if (permission !== 'unasked') return notifier.openSettings();
    await notifier.requestPermission();
    cache.write(ASKED, true);
    await refetch();
  }, [cache, notifier, permission, refetch]);

  return { permission, change };
}
