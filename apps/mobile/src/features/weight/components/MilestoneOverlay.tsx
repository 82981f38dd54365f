import {
  findMilestones,
  firstName,
  formatDate,
  type Milestone,
  MILESTONE_STEP_PERCENT,
  WEIGHT_UNIT,
  weightAtPercentLost,
  weightFigure,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Column,
  Figure,
  Row,
  Sheet,
  Text,
  useFrontIsFree,
} from '../../../components/index.ts';
import { useLogs, useLogStore, useProfile } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import { useMilestones } from '../hooks/useMilestones.ts';
import { RECENT_WEIGHTS } from '../service/withdrawnMilestones.ts';
import { Medal } from './Medal.tsx';

function Celebration({
  milestone,
  onClose,
}: {
  milestone: Milestone;
  onClose: () => void;
}): ReactNode {
  const { displayName, startWeightKg, joinedOn, units } = useProfile();
  const { type, value, date, weightKg } = milestone;
  const isGoal = type === 'goal_reached';
  const next = value + MILESTONE_STEP_PERCENT;
  const percentLost = value === MILESTONE_STEP_PERCENT ? `Your first ${value}%` : `${value}% down`;
  const figures = {
    Start: startWeightKg,
    Reached: weightKg,
    ...(isGoal
      ? { Goal: value }
      : { [`Next, ${next}%`]: weightAtPercentLost(startWeightKg, next) }),
  };
  if (!useFrontIsFree()) return null;

  return (
    <Sheet
      title="Milestone"
      caption={formatDate(date, 'd MMMM')}
      onClose={onClose}
      footer={<Button text="Keep going" onPress={onClose} />}
    >
      <Medal text={isGoal ? 'Goal' : `${value}%`} />
      <Column gap="xs">
        <Text
          variant="title"
          align="center"
        >{`${isGoal ? 'Goal reached' : percentLost}, ${firstName(displayName)}`}</Text>
        <Text variant="body" color="muted" align="center">
          {weightKg < startWeightKg
            ? `You are ${weightText(startWeightKg - weightKg, units)} lighter than when you started on ${formatDate(joinedOn, 'd MMMM')}.`
            : 'You have reached the goal that you set.'}
        </Text>
      </Column>
      <Card tone="muted">
        <Row justify="space-around" wrap>
          {Object.entries(figures).map(([name, kg]) => (
            <Column key={name} align="center">
              <Text variant="caption" color="muted">
                {name}
              </Text>
              <Figure variant="heading" value={weightFigure(kg, units)} unit={WEIGHT_UNIT[units]} />
            </Column>
          ))}
        </Row>
      </Card>
    </Sheet>
  );
}

function UnseenMilestones({
  isUnseen,
}: {
  isUnseen: (milestone: Milestone) => boolean;
}): ReactNode {
  const logs = useLogStore();
  const unseen = useMilestones().filter(isUnseen);
  const biggest = unseen.findLast(({ type }) => type === 'goal_reached') ?? unseen.at(-1);

  const acknowledge = (): void =>
    logs.saveAll(
      'acknowledgement',
      unseen.map(({ id }) => ({ id, seenAt: present().now })),
    );
  return biggest && <Celebration milestone={biggest} onClose={acknowledge} />;
}

/** One card for all that is unseen. Seeing it is a log, so it shows once per account, offline too. */
export function MilestoneOverlay(): ReactNode {
  const seenIds = new Set(useLogs('acknowledgement').map(({ id }) => id));
  const isUnseen = ({ id }: Milestone): boolean => !seenIds.has(id);
  // This runs at each launch and save, so the whole history is read only if a recent weight qualifies.
  const recent = findMilestones(useProfile(), useLogs('weight', RECENT_WEIGHTS));
  return recent.some(isUnseen) && <UnseenMilestones isUnseen={isUnseen} />;
}
