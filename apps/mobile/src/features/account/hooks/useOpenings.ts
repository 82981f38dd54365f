import { accountRoutes } from '@stepwell/domain';
import { useQuery } from '@tanstack/react-query';
import { type Read, useSession } from '../../../hooks/index.ts';
import { readQuery } from '../../../services/reads.ts';

/** Always read afresh, because no event announces that someone has looked. */
export function useOpenings(): Read<typeof accountRoutes.openings> {
  return useQuery({ ...readQuery(useSession(), accountRoutes.openings), staleTime: 0 });
}
