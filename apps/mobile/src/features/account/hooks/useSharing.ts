import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../../../components/index.ts';
import { usePorts, useSession } from '../../../hooks/index.ts';
import { messageOf } from '../../../services/http.ts';
import type { MakeFile } from '../service/recordFiles.ts';

export function useSharing(make: MakeFile): { share: () => void; busy: boolean } {
  const session = useSession();
  const { files } = usePorts();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server writes the file, so it should first have whatever it will take.
      await session.member?.sync.catchUp();
      await files.share(await make(session));
    },
    onError: error => toast(messageOf(error), { tone: 'danger' }),
  });
  return { share: () => isPending || mutate(), busy: isPending };
}

/** Sharing leaves a copy with the app. On a staff device it must not outlive the open record. */
export function useClearedFiles(): void {
  const { files } = usePorts();
  useEffect(() => () => void files.clear().catch(() => undefined), [files]);
}
