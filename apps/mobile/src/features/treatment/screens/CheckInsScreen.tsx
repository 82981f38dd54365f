import { sort } from 'd3-array';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { Button, EmptyState, ListScreen } from '../../../components/index.ts';
import { useLogs, useProfile } from '../../../hooks/index.ts';
import { CheckInSheet } from '../components/CheckInSheet.tsx';
import { OwnReportRow } from '../components/ReportRow.tsx';
import { useReceipts } from '../hooks/useReceipts.ts';

export function CheckInsScreen(): ReactNode {
  const reports = sort([...useLogs('symptom'), ...useLogs('supply')], ({ date }) => date).reverse();
  const receipts = useReceipts(useProfile().userId);
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  return (
    <>
      <ListScreen
        title="Check-ins"
        items={reports}
        keyOf={({ type, id }) => type + id}
        renderItem={report => <OwnReportRow report={report} receipts={receipts} />}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title="No check-ins yet"
            text="Tell your doctor about side effects and appetite at any time."
          />
        }
        footer={<Button text="Check in" onPress={() => setIsCheckingIn(true)} />}
      />
      {isCheckingIn && <CheckInSheet onClose={() => setIsCheckingIn(false)} />}
    </>
  );
}
