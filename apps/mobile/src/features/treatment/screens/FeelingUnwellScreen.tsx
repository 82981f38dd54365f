import { isUrgentSymptom, plusDays, RED_FLAGS, type RedFlag } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import {
  Button,
  Column,
  ListRow,
  RowCard,
  Screen,
  Section,
  Text,
} from '../../../components/index.ts';
import { useLogs, useProfile, useToday } from '../../../hooks/index.ts';
import { CallButton } from '../components/CallButton.tsx';
import { CheckInSheet } from '../components/CheckInSheet.tsx';
import { RedFlagSheet } from '../components/RedFlagSheet.tsx';
import { OwnReportRow } from '../components/ReportRow.tsx';
import { useReceipts } from '../hooks/useReceipts.ts';

const REPORT_DAYS = 7;
const GROUPS = { emergency: 'Call emergency services for', clinic: 'Call the clinic at once for' };

export function FeelingUnwellScreen(): ReactNode {
  const receipts = useReceipts(useProfile().userId);
  const reports = useLogs('symptom', { from: plusDays(useToday(), -REPORT_DAYS) })
    .filter(isUrgentSymptom)
    .reverse();
  const [sheet, setSheet] = useState<RedFlag | 'checkIn'>();
  const close = (): void => setSheet(undefined);

  return (
    <Screen title="Feeling unwell?">
      <Column gap="xs">
        <Text variant="subtitle">Call. Do not wait for a reply.</Text>
        <Text color="muted">
          Any sign below needs a call now. If the clinic does not answer, call emergency services.
        </Text>
      </Column>
      <CallButton whom="emergency" />
      <CallButton whom="clinic" />
      {reports.length > 0 && (
        <Section title="Your reports">
          <RowCard>
            {reports.map(report => (
              <OwnReportRow key={report.id} report={report} receipts={receipts} />
            ))}
          </RowCard>
        </Section>
      )}
      {Object.entries(GROUPS).map(([whom, title]) => (
        <Section key={whom} title={title}>
          <RowCard>
            {RED_FLAGS.filter(({ call }) => call === whom).map(flag => (
              <ListRow
                key={flag.symptom}
                title={flag.name}
                detail={flag.signs}
                onPress={() => setSheet(flag)}
              />
            ))}
          </RowCard>
        </Section>
      ))}
      <Button text="Report another side effect" look="tinted" onPress={() => setSheet('checkIn')} />
      {sheet === 'checkIn' ? (
        <CheckInSheet onClose={close} />
      ) : (
        sheet && <RedFlagSheet flag={sheet} receipts={receipts} onClose={close} />
      )}
    </Screen>
  );
}
