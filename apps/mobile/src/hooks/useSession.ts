import { type Context, createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Ports } from '../config/portTypes.ts';
import type { Session } from '../services/session.ts';
import type { MemberData } from '../services/sync/memberData.ts';

export const PortsContext = createContext<Ports | undefined>(undefined);
export const SessionContext = createContext<Session | undefined>(undefined);

export function useProvided<T>(context: Context<T | undefined>): T {
  const value = useContext(context);
  if (value === undefined) throw new Error('This hook is used outside its provider.');
  return value;
}

export function usePorts(): Ports {
  return useProvided(PortsContext);
}

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useMemberData(): MemberData {
  const { member } = useSession();
  if (!member) throw new Error('Only a member has data on the device.');
  return member;
}

export function useOnline(): boolean {
  return useStore(useSession().connection.state, ({ online }) => online);
}
