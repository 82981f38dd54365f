import { acknowledgementId, type PrescriptionNews, prescriptionNews } from '@stepwell/domain';
import { useStore } from 'zustand';
import { useLogStore } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import type { LocalRecord } from '../service/localDoses.ts';
import { useLocalRecord } from './useLocalRecord.ts';

const versionsOf = ({ versions }: LocalRecord): LocalRecord['versions'] => versions;

export function usePrescriptionNews():
  (PrescriptionNews & { acknowledge: () => void }) | undefined {
  const logs = useLogStore();
  const versions = useLocalRecord(versionsOf).data ?? [];
  const idOf = (version: number): string => acknowledgementId('prescription', version);
  const lastSeen = useStore(logs.versions, () =>
    versions.findLast(({ version }) => logs.get('acknowledgement', idOf(version))),
  );
  const news = prescriptionNews(versions, lastSeen?.version ?? 0);
  if (!news) return undefined;
  return {
    ...news,
    acknowledge: () =>
      logs.save('acknowledgement', idOf(news.after.version), { seenAt: present().now }),
  };
}
