import { type PlanVersion, weightText } from '@stepwell/domain';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { Icon, LatestRows, ListRow, Section, Tag, Text } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { daysInForce } from '../wording.ts';

function VersionRow({ plan, next }: { plan: PlanVersion; next?: PlanVersion }): ReactNode {
  const navigator = useNavigator();
  const { userId: memberId, kind, version, reason, weightKg } = plan;
  return (
    <ListRow
      start={<Icon icon={History} color="muted" />}
      title={`Version ${version}`}
      detail={`${daysInForce(plan, next, useToday())} · at ${weightText(weightKg, useUnits())}`}
      end={!next && <Tag text="Current" tone="plan" />}
      onPress={() => navigator.navigate('PlanVersion', { memberId, kind, version })}
    >
      {!!reason && (
        <Text variant="secondary" numberOfLines={3}>
          {reason}
        </Text>
      )}
    </ListRow>
  );
}

export function PlanHistory({ versions }: { versions: PlanVersion[] }): ReactNode {
  if (versions.length === 0) return null;
  return (
    <Section title="History">
      <LatestRows
        items={versions}
        noun="versions"
        renderRow={plan => <VersionRow key={plan.id} plan={plan} next={versions[plan.version]} />}
      />
    </Section>
  );
}
