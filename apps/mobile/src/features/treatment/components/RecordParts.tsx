import { pastDoses } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { LatestRows, Loaded, Section } from '../../../components/index.ts';
import { useMemberLogs, useMoment } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useDoses } from '../hooks/useDoses.ts';
import { useLatestReports } from '../hooks/useLatestReports.ts';
import { useMembersMoment } from '../hooks/useMembersMoment.ts';
import { useReceipts } from '../hooks/useReceipts.ts';
import { DoseRow } from './DoseRow.tsx';
import { StaffReportRow } from './ReportRow.tsx';

export function RecordDoses({ member }: OfMember): ReactNode {
  const { userId, timeZone } = member;
  const viewer = useMoment();
  const moment = useMembersMoment(member);
  return (
    <Section title={timeZone === viewer.timeZone ? 'Doses' : `Doses · times in ${timeZone}`}>
      <Loaded query={useDoses(userId)}>
        {doses => (
          <LatestRows
            items={pastDoses(doses, moment.now)}
            noun="doses"
            renderRow={dose => <DoseRow key={dose.id} dose={dose} moment={moment} />}
          />
        )}
      </Loaded>
    </Section>
  );
}

export function RecordCheckIns({ member: { userId } }: OfMember): ReactNode {
  const receipts = useReceipts(userId);
  return (
    <Section title="Check-ins">
      <Loaded query={useMemberLogs(userId, 'symptom')}>
        {reports => (
          <LatestRows
            items={reports}
            noun="check-ins"
            renderRow={report => (
              <StaffReportRow key={report.id} report={report} receipts={receipts} />
            )}
          />
        )}
      </Loaded>
    </Section>
  );
}

export function RecordReports({ member }: OfMember): ReactNode {
  const { reports, receipts } = useLatestReports(member.userId);
  return reports.map(report => (
    <StaffReportRow key={report.type + report.id} report={report} receipts={receipts} />
  ));
}
