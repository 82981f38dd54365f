import { dayName, openSupplyProblem, TreatmentNote } from '@stepwell/domain';
import PackageX from 'lucide-react-native/icons/package-x';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import {
  Button,
  FailureBanner,
  IconDisc,
  LinkButton,
  ListRow,
  Row,
  Sheet,
  SyncMark,
} from '../../../components/index.ts';
import {
  newId,
  useLogs,
  useLogStore,
  useProfile,
  useSchemaForm,
  useToday,
} from '../../../hooks/index.ts';
import { useReceipts } from '../hooks/useReceipts.ts';
import { ReasonField } from './ReasonField.tsx';
import { DeliveryTag } from './ReportRow.tsx';

const TITLE = 'I can’t get my medicine';
const CAUSES = ['Out of stock', 'It costs too much', 'I need a new prescription'];

function SupplySheet({ onClose }: { onClose: () => void }): ReactNode {
  const logs = useLogStore();
  const date = useToday();
  const form = useSchemaForm(z.object({ note: TreatmentNote }), { note: '' }, ({ note }) => {
    logs.save('supply', newId(), { date, note: note || null });
    onClose();
  });
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button text="Tell my doctor" onPress={form.submit} />}
    >
      <FailureBanner message={form.error} />
      <ReasonField
        label="What is in the way?"
        optional
        suggestions={CAUSES}
        {...form.field('note')}
      />
    </Sheet>
  );
}

export function SupplyRow(): ReactNode {
  const logs = useLogStore();
  const today = useToday();
  const receipts = useReceipts(useProfile().userId);
  const problem = openSupplyProblem(useLogs('supply', { last: 1 })[0]);
  const [isOpen, setIsOpen] = useState(false);
  const start = <IconDisc icon={PackageX} color={problem ? 'warning' : 'brand'} />;

  return (
    <>
      {problem ? (
        <ListRow
          title={TITLE}
          detail={[dayName(problem.date, today), problem.note].filter(Boolean).join(' · ')}
          start={start}
          footer={<SyncMark entry={problem} />}
        >
          <Row wrap justify="space-between">
            <DeliveryTag report={problem} receipts={receipts} />
            <LinkButton
              text="I have it now"
              onPress={() => logs.save('supply', problem.id, { ...problem, solved: true })}
            />
          </Row>
        </ListRow>
      ) : (
        <ListRow
          title={TITLE}
          detail="Tell your doctor"
          start={start}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <SupplySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
