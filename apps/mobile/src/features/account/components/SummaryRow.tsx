import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useSession } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useClearedFiles } from '../hooks/useSharing.ts';
import { summaryFile } from '../service/recordFiles.ts';
import { FileRow } from './FileRow.tsx';

export function SummaryRow({ member }: OfMember): ReactNode {
  return (
    <FileRow
      title="Treatment summary"
      detail="A PDF for another clinician"
      icon={FileText}
      color="brand"
      make={session => summaryFile(session, member.userId)}
    />
  );
}

/** In Member detail. The summary holds the medical history, so a coach has none. */
export function RecordSummaryRow({ member }: OfMember): ReactNode {
  useClearedFiles();
  return useSession().account.role === 'doctor' && <SummaryRow member={member} />;
}
