import {
  ACTIVITY_LEVEL_NAMES,
  ageOn,
  bmiText,
  estimatedEnergyNeed,
  FOOD_PREF_NAMES,
  formatDate,
  formatWhole,
  type PlanKind,
  planStanding,
  type PlanVersion,
  type Profile,
  type ProgressFacts,
  SEX_NAMES,
  weightChangeText,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Loaded, Row, Text } from '../../../../components/index.ts';
import { useToday } from '../../../../hooks/index.ts';
import { useFontScale, useIsTextLarge } from '../../../../theme/index.ts';
import { useProgressFacts } from '../../hooks/usePlanProgress.ts';
import { usePlanVersions } from '../../hooks/usePlanVersions.ts';
import { usePeriodFigures } from '../../hooks/useReviews.ts';
import { Byline } from '../Byline.tsx';
import { PeriodCard } from '../PeriodCard.tsx';
import { TargetsCard } from '../PlanContentCards.tsx';

interface ContextProps {
  member: Profile;
  current?: PlanVersion;
}

function Fact({
  name,
  value,
  note,
}: {
  name: string;
  value: string;
  note?: string | false;
}): ReactNode {
  const Line = useIsTextLarge() ? Column : Row;
  return (
    <Line align="flex-start" accessible>
      <Text variant="secondary" color="muted" style={{ flexShrink: 0, width: 72 * useFontScale() }}>
        {name}
      </Text>
      <Text variant="secondary" weight="semibold">
        {value}
        {!!note && <Text variant="secondary" color="muted">{` ${note}`}</Text>}
      </Text>
    </Line>
  );
}

function Standing({ facts, current }: { facts: ProgressFacts; current?: PlanVersion }): ReactNode {
  const { profile, moment } = facts;
  const { weightKg, dose } = planStanding(facts);
  const { dailyKcal, restingKcal } = estimatedEnergyNeed(profile, weightKg, moment.today);
  return (
    <>
      <Fact
        name="Weight"
        value={weightText(weightKg, 'metric')}
        note={`BMI ${bmiText(weightKg, profile.heightCm)}`}
      />
      <Fact
        name="Progress"
        value={weightChangeText(weightKg - (current?.weightKg ?? profile.startWeightKg), 'metric')}
        note={current ? `since version ${current.version}` : 'since joining'}
      />
      <Fact
        name="Dose"
        value={dose ?? 'None'}
        note={current && current.dose !== dose && `was ${current.dose ?? 'none'}`}
      />
      <Fact
        name="Estimated need"
        value={`${formatWhole(dailyKcal)} kcal`}
        note={`a day, ${formatWhole(restingKcal)} at rest (Mifflin-St Jeor)`}
      />
    </>
  );
}

/** What a plan has to fit. */
export function MemberFacts({ member, current }: ContextProps): ReactNode {
  const facts = useProgressFacts(member);
  const { dob, sex, heightCm, activityLevel, foodPrefs, goalWeightKg, goalDate } = member;
  const activity = `${ACTIVITY_LEVEL_NAMES[activityLevel]} activity`;
  return (
    <Card gap="sm">
      <Byline
        name={member.displayName}
        detail={[
          ageOn(useToday(), dob),
          SEX_NAMES[sex],
          `${Math.round(heightCm)} cm`,
          activity,
        ].join(' · ')}
      />
      <Divider />
      <Fact
        name="Food"
        value={foodPrefs.map(pref => FOOD_PREF_NAMES[pref] ?? pref).join(', ') || 'No preferences'}
      />
      <Fact
        name="Goal"
        value={weightText(goalWeightKg, 'metric')}
        note={!!goalDate && `by ${formatDate(goalDate)}`}
      />
      {facts && <Standing facts={facts} current={current} />}
    </Card>
  );
}

/** How the current version has gone, and for a diet plan the targets that its meals must meet. */
export function PlanOutcome({
  member,
  current,
  kind,
}: ContextProps & { kind: PlanKind }): ReactNode {
  const carePlan = usePlanVersions(member.userId, 'care').data?.items.at(-1);
  const title = current ? `Logged since version ${current.version}` : 'Logged since joining';
  return (
    <>
      {kind === 'diet' && carePlan?.kind === 'care' && (
        <TargetsCard title="Care plan targets" targets={carePlan} />
      )}
      <Loaded
        query={usePeriodFigures(member.userId, current?.date ?? member.joinedOn)}
        skeleton={[160]}
      >
        {figures => (
          <PeriodCard title={title} figures={{ ...figures, weightKg: null, changeKg: null }} />
        )}
      </Loaded>
    </>
  );
}
