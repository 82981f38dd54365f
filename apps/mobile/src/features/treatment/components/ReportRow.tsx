import {
  APPETITE_NAMES,
  dayName,
  hasSymptom,
  isUrgentSymptom,
  symptomText,
} from '@stepwell/domain';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PackageX from 'lucide-react-native/icons/package-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  confirm,
  IconButton,
  IconDisc,
  LinkButton,
  ListRow,
  Row,
  SyncMark,
  Tag,
  Text,
} from '../../../components/index.ts';
import { type Entry, useLogStore, useToday } from '../../../hooks/index.ts';
import type { Tone } from '../../../theme/index.ts';
import type { Receipts } from '../hooks/useReceipts.ts';

interface ReportProps {
  report: Entry<'symptom'> | Entry<'supply'>;
  receipts: Receipts;
}

export function DeliveryTag({ report, receipts }: ReportProps): ReactNode {
  if (report.unsent) return <Tag text="Not sent" tone="warning" icon={Clock} />;
  if (receipts.isSeen(report))
    return <Tag text="Seen by your doctor" tone="success" icon={CheckCheck} />;
  return <Tag text="Sent" icon={Check} />;
}

function titleOf(report: ReportProps['report']): string {
  return report.type === 'supply' ? 'Cannot get the medicine' : symptomText(report);
}

function toneOf(report: ReportProps['report']): Tone {
  if (report.type === 'supply') return 'warning';
  if (isUrgentSymptom(report)) return 'danger';
  return hasSymptom(report) ? 'warning' : 'success';
}

function ReportRow({
  report,
  end,
  children,
}: Pick<ReportProps, 'report'> & { end?: ReactNode; children?: ReactNode }): ReactNode {
  const day = dayName(report.date, useToday());
  const appetite = report.type === 'symptom' && report.appetite;
  return (
    <ListRow
      title={titleOf(report)}
      detail={appetite ? `${day} · ${APPETITE_NAMES[appetite]} appetite` : day}
      start={
        <IconDisc icon={report.type === 'supply' ? PackageX : HeartPulse} color={toneOf(report)} />
      }
      end={end}
      footer={!!report.unsent?.refusal && <SyncMark entry={report} />}
    >
      {!!report.note && <Text variant="secondary">{`“${report.note}”`}</Text>}
      {children}
    </ListRow>
  );
}

export function OwnReportRow({ report, receipts }: ReportProps): ReactNode {
  const logs = useLogStore();
  const remove = async (): Promise<void> => {
    const staysFlagged = toneOf(report) === 'danger' && !report.unsent;
    const text = `${titleOf(report)}.${staysFlagged ? ' Your doctor keeps the alert that it raised.' : ''}`;
    if (await confirm({ title: 'Delete this report?', text, action: 'Delete', danger: true }))
      logs.remove(report.type, report.id);
  };
  return (
    <ReportRow
      report={report}
      end={
        <IconButton
          icon={Trash}
          look="plain"
          label={`Delete ${titleOf(report)}`}
          onPress={() => void remove()}
        />
      }
    >
      <Row>
        <DeliveryTag report={report} receipts={receipts} />
      </Row>
      {report.unsent && !report.unsent.refusal && (
        <Text variant="caption" color="muted">
          It goes out when you are back online.
        </Text>
      )}
    </ReportRow>
  );
}

export function StaffReportRow({ report, receipts: { isSeen, markSeen } }: ReportProps): ReactNode {
  const offer = markSeen && !isSeen(report) && (
    <LinkButton
      text="Mark seen"
      label={`Mark seen: ${titleOf(report)}`}
      onPress={() => markSeen([report])}
    />
  );
  return <ReportRow report={report}>{offer && <Row>{offer}</Row>}</ReportRow>;
}
