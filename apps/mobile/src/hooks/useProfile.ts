import { type Profile, profileRoutes, type Units } from '@stepwell/domain';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { type Read, useRead } from './useApi.ts';
import { useMemberData, useSession } from './useSession.ts';

/** The member's own. Their screens show only once there is one. */
export function useProfile(): Profile {
  return useStore(useMemberData().profile.state, ({ profile }) => profile as Profile);
}

/** For staff. */
export function useMemberProfile(memberId: string): Read<typeof profileRoutes.ofMember> {
  return useRead(profileRoutes.ofMember, { params: { id: memberId } });
}

const neverChanges = () => (): void => undefined;

/** The viewer's units. Staff read metric. */
export function useUnits(): Units {
  const state = useSession().member?.profile.state;
  return useSyncExternalStore(
    state?.subscribe ?? neverChanges,
    () => state?.getState().profile?.units ?? 'metric',
  );
}
