import { countOf, type Workload } from '@stepwell/domain';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Row, Tag } from '../../../components/index.ts';

export function WorkloadTags({ workload }: { workload: Workload }): ReactNode {
  const { urgentFlagCount, unopenedFlagCount, overdueReplyCount } = workload;
  if (urgentFlagCount + overdueReplyCount === 0) return null;
  const unopenedSuffix = unopenedFlagCount > 0 ? `, ${unopenedFlagCount} unopened` : '';
  return (
    <Row wrap gap="xs">
      {urgentFlagCount > 0 && (
        <Tag
          text={countOf(urgentFlagCount, 'urgent flag') + unopenedSuffix}
          tone="danger"
          icon={TriangleAlert}
        />
      )}
      {overdueReplyCount > 0 && (
        <Tag
          text={countOf(overdueReplyCount, 'overdue reply', 'overdue replies')}
          tone="warning"
          icon={Clock}
        />
      )}
    </Row>
  );
}
