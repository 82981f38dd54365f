import {
  type Consultation,
  consultationRoutes as routes,
  type DateRange,
  instantAt,
  plusDays,
} from '@stepwell/domain';
import { type Read, useMoment, useRead, useWrite, type Write } from '../../../hooks/index.ts';
import { type ConsultationList, useConsultationList } from './useConsultations.ts';

export function useWaitingRequests(): ConsultationList {
  return useConsultationList({ status: 'requested' });
}

export function useWaitingCount(): number {
  return useWaitingRequests().data?.length ?? 0;
}

export function useUnsignedVisits(): Consultation[] {
  const { now } = useMoment();
  const { data = [] } = useConsultationList({ status: 'confirmed' });
  return data.filter(({ slotEnd }) => slotEnd <= now);
}

export function useDiary({ from, to }: DateRange): ConsultationList {
  const { timeZone } = useMoment();
  return useConsultationList({
    from: instantAt(from, '00:00', timeZone),
    before: instantAt(plusDays(to, 1), '00:00', timeZone),
  });
}

export function useHours(): Read<typeof routes.hours> {
  return useRead(routes.hours);
}

export function useSetHours(): Write<typeof routes.setHours> {
  return useWrite(routes.setHours);
}

export function useOfferSlot(): Write<typeof routes.offer> {
  return useWrite(routes.offer);
}
