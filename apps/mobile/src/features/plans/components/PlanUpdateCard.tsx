import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button, toast } from '../../../components/index.ts';
import type { PlanUpdate } from '../hooks/usePlanUpdate.ts';
import { planNoun } from '../wording.ts';
import { ChangesCard } from './ChangesCard.tsx';

export function PlanUpdateCard({
  update: { plan, since, acknowledge },
  onToday,
}: {
  update: PlanUpdate;
  onToday?: boolean;
}): ReactNode {
  const noun = planNoun(plan.kind);
  const changed = onToday
    ? `Your ${noun} has changed`
    : `What changed since version ${since?.version}`;
  return (
    <ChangesCard
      title={since ? changed : `Your ${noun} is ready`}
      plan={plan}
      since={since}
      brief={onToday}
    >
      <Button
        text={since ? 'I’ve read this update' : 'I’ve read this plan'}
        icon={Check}
        small
        onPress={() => {
          acknowledge();
          toast('Your care team will see that you’ve read it.');
        }}
      />
    </ChangesCard>
  );
}
