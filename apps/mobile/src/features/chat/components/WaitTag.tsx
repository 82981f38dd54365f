import { type Instant, replyDueAt, waitText } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Tag } from '../../../components/index.ts';
import { useClinic, useMoment } from '../../../hooks/index.ts';

export function WaitTag({ waitingSince }: { waitingSince: Instant }): ReactNode {
  const { now } = useMoment();
  const clinic = useClinic();
  const isOverdue = !!clinic && replyDueAt(clinic, waitingSince) <= now;
  const duration = waitText(waitingSince, now);
  return (
    <Tag
      text={isOverdue ? `Overdue · ${duration}` : duration}
      tone={isOverdue ? 'danger' : 'warning'}
      icon={Clock}
    />
  );
}
