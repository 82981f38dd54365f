import { type RedFlag, TreatmentNote } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import {
  Banner,
  Button,
  FailureBanner,
  Row,
  Sheet,
  Text,
  TextField,
} from '../../../components/index.ts';
import { newId, useLog, useLogStore, useSchemaForm, useToday } from '../../../hooks/index.ts';
import type { Receipts } from '../hooks/useReceipts.ts';
import { CallButton } from './CallButton.tsx';
import { DeliveryTag } from './ReportRow.tsx';

interface RedFlagSheetProps {
  flag: RedFlag;
  receipts: Receipts;
  onClose: () => void;
}

/** Stays open after the report is made, with the number to call and how far the report has got. */
export function RedFlagSheet({
  flag: { symptom, name, signs, call },
  receipts,
  onClose,
}: RedFlagSheetProps): ReactNode {
  const logs = useLogStore();
  const date = useToday();
  const [id] = useState(() => newId());
  const report = useLog('symptom', id);
  const form = useSchemaForm(z.object({ note: TreatmentNote }), { note: '' }, ({ note }) =>
    logs.save('symptom', id, { date, symptom, note: note || null }),
  );
  return (
    <Sheet
      title={name}
      caption={signs}
      onClose={onClose}
      isDirty={form.isDirty && !report}
      footer={
        report ? (
          <Button text="Done" look="grey" onPress={onClose} />
        ) : (
          <Button text="Tell my doctor" onPress={form.submit} />
        )
      }
    >
      <Banner tone="danger" title="Call now." text="Do not wait for a reply in the app." />
      <CallButton whom={call} />
      <FailureBanner message={form.error} />
      {report ? (
        <Row role="status">
          <Text weight="semibold" grow>
            Your report
          </Text>
          <DeliveryTag report={report} receipts={receipts} />
        </Row>
      ) : (
        <TextField label="Note for your doctor" optional {...form.field('note')} />
      )}
    </Sheet>
  );
}
