import { MINUTE_MS } from '@stepwell/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { toast } from '../../../components/index.ts';
import { useMemberData, usePorts, useSession } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import { type HealthLink, readHealth, setHealthConnected } from '../service/readHealth.ts';

const TOPIC = 'health-store';

/** Like every read, this one runs again when the app returns to the front. */
export function useHealthLink(): HealthLink | undefined {
  const { healthStore } = usePorts();
  const member = useMemberData();
  return useQuery({
    queryKey: [TOPIC],
    queryFn: () => readHealth(healthStore, member, present()),
    staleTime: 0,
    refetchInterval: 5 * MINUTE_MS,
  }).data;
}

export function useHealthSwitch(onTurned: () => void): {
  turn: (on: boolean) => void;
  busy: boolean;
} {
  const { healthStore } = usePorts();
  const session = useSession();
  const member = useMemberData();
  const { mutate, isPending } = useMutation({
    async mutationFn(on: boolean) {
      if (on) await healthStore.requestAccess();
      setHealthConnected(member, on);
      await session.refetch(TOPIC);
    },
    onSuccess: onTurned,
    onError: () => toast(`${healthStore.name} did not answer. Try again.`, { tone: 'danger' }),
  });
  return { turn: mutate, busy: isPending };
}
