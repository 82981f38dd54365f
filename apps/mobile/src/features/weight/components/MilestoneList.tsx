import { dayName, weightText } from '@stepwell/domain';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, RowCard, Section } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { useMilestones } from '../hooks/useMilestones.ts';

export function MilestoneList(): ReactNode {
  const units = useUnits();
  const today = useToday();
  const milestones = useMilestones();
  if (milestones.length === 0) return null;
  return (
    <Section title="Milestones">
      <RowCard>
        {milestones.toReversed().map(({ id, type, value, date, weightKg }) => (
          <ListRow
            key={id}
            start={<IconDisc icon={Award} size={32} />}
            title={
              type === 'percent_lost'
                ? `${value}% of your start weight`
                : `Goal of ${weightText(value, units)} reached`
            }
            detail={`${dayName(date, today)} · ${weightText(weightKg, units)}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}
