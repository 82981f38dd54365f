import { useFocusEffect } from '@react-navigation/native';
import { adminRoutes, clinicRoutes, countOf, type Role, type StaffAccount } from '@stepwell/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Options } from '../../../components/index.ts';
import {
  type PagedList,
  type Read,
  useDebouncedText,
  usePagedList,
  useRead,
  useSession,
} from '../../../hooks/index.ts';
import { readQuery } from '../../../services/reads.ts';

// Workload counts change with time and with members' logs, which send administrators no event.
const REFETCH_INTERVAL_MS = 30_000;

export function useStaffList(): Read<typeof adminRoutes.listStaff> {
  return useQuery({
    ...readQuery(useSession(), adminRoutes.listStaff),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Refetches each time the screen gains focus, for data that no event announces. */
export function useRefetchOnFocus(): void {
  const session = useSession();
  useFocusEffect(useCallback(() => void session.refetch(adminRoutes.listStaff.topic), [session]));
}

export function useUnassignedCount(): number {
  return useStaffList().data?.unassigned.memberCount ?? 0;
}

export function useUnopenedFlagCount(): number {
  const { data } = useStaffList();
  const workloads = data ? [...data.items, data.unassigned] : [];
  return workloads.reduce((sum, { unopenedFlagCount }) => sum + unopenedFlagCount, 0);
}

export function useStaffNames(): Map<string | null, string> {
  return new Map(useStaffList().data?.items.map(({ id, displayName }) => [id, displayName]));
}

/** The active staff of one role, as the options of a `ChoiceField`. */
export function useStaffOptions(role: Role, excludedId?: string): Options<string> {
  const staff = useStaffList().data?.items ?? [];
  return Object.fromEntries(
    staff
      .filter(account => account.isActive && account.role === role && account.id !== excludedId)
      .map(({ id, displayName, memberCount }) => [
        id,
        `${displayName} · ${countOf(memberCount, 'member')}`,
      ]),
  );
}

export function useHasColleague({ role, id }: StaffAccount): boolean {
  return Object.keys(useStaffOptions(role, id)).length > 0;
}

export function useMemberAssignments(
  q: string,
  filter?: string,
): PagedList<typeof adminRoutes.listMembers> {
  const scope = filter === 'unassigned' ? { unassigned: 'true' } : { staffId: filter };
  return usePagedList(adminRoutes.listMembers, { q: useDebouncedText(q), ...scope });
}

export function useAuditEntries(filter: {
  actorId?: string;
  subjectId?: string;
}): PagedList<typeof adminRoutes.listAuditEntries> {
  return usePagedList(adminRoutes.listAuditEntries, filter);
}

export function useClinicQuery(): Read<typeof clinicRoutes.get> {
  return useRead(clinicRoutes.get);
}
