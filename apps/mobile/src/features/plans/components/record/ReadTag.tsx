import { dateIn, planAcknowledgementId, type PlanVersion, shortDate } from '@stepwell/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Tag } from '../../../../components/index.ts';
import { useMemberLogs, useMoment } from '../../../../hooks/index.ts';

/** For staff: whether the member has acknowledged a version. */
export function ReadTag({ plan }: { plan: PlanVersion }): ReactNode {
  const { today, timeZone } = useMoment();
  const { data: receipts } = useMemberLogs(plan.userId, 'acknowledgement');
  if (!receipts) return null;
  const seenAt = receipts.find(({ id }) => id === planAcknowledgementId(plan))?.seenAt;
  if (!seenAt) return <Tag text="Not read yet" tone="warning" icon={Clock} />;
  return (
    <Tag
      text={`Read ${shortDate(dateIn(seenAt, timeZone), today)}`}
      tone="success"
      icon={CheckCheck}
    />
  );
}
