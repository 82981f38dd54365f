import {
  type Consultation,
  consultationRoutes as routes,
  dateIn,
  OPEN_SLOTS_TOPIC,
  type Profile,
  type Sent,
  VISIT_MODE_NAMES,
} from '@stepwell/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Read, useRead, useSession } from '../../../hooks/index.ts';
import type { TimelineMark } from '../../../navigation/index.ts';
import { readQuery } from '../../../services/reads.ts';

export type ConsultationList = UseQueryResult<Consultation[]>;

/** One member's, by time. For a coach, who has no access to them, it never loads. */
export function useConsultationsOf(memberId: string): Read<typeof routes.ofMember> {
  const session = useSession();
  return useQuery({
    ...readQuery(session, routes.ofMember, { params: { id: memberId } }),
    enabled: session.account.role !== 'coach',
  });
}

export function useOwnConsultations(): Read<typeof routes.ofMember> {
  return useConsultationsOf(useSession().account.userId);
}

export function useConsultation(id: string): Read<typeof routes.get> {
  return useRead(routes.get, { params: { id } });
}

/** Every page of a list. It is not kept on the phone. */
export function useConsultationList(
  query: Sent<typeof routes.list>['query'],
  topic: string = routes.list.topic,
): ConsultationList {
  const { api } = useSession();
  return useQuery({
    queryKey: [topic, query],
    async queryFn() {
      let page = await api(routes.list, { query });
      const items = [...page.items];
      while (page.next) {
        page = await api(routes.list, { query: { ...query, cursor: page.next } });
        items.push(...page.items);
      }
      return items;
    },
  });
}

export function useOpenSlots(): ConsultationList {
  return useConsultationList({ status: 'offered' }, OPEN_SLOTS_TOPIC);
}

export function useOwnDoctor(): Read<typeof routes.doctor> {
  return useRead(routes.doctor);
}

export function useVisitMarks({ userId, timeZone }: Profile): TimelineMark[] {
  return (useConsultationsOf(userId).data?.items ?? [])
    .filter(({ status, outcome }) => status === 'confirmed' || outcome === 'attended')
    .map(({ slotStart, mode }) => ({
      kind: 'visit',
      date: dateIn(slotStart, timeZone),
      text: `${VISIT_MODE_NAMES[mode]} consultation`,
    }));
}
