import { createContext } from 'react';
import { useProvided } from '../../../hooks/index.ts';
import type { Auth } from '../service/auth.ts';

export const AuthContext = createContext<Auth | undefined>(undefined);

export function useAuth(): Auth {
  return useProvided(AuthContext);
}
