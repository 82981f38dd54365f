import {
  ACTIVITY_LEVEL_NAMES,
  firstName,
  FOOD_PREF_NAMES,
  formatDate,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Row, Section, Text } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';

export function AboutMember({ member }: OfMember): ReactNode {
  const goal = weightText(member.goalWeightKg, 'metric');
  const facts = {
    Born: formatDate(member.dob),
    Joined: formatDate(member.joinedOn),
    Goal: member.goalDate ? `${goal} by ${formatDate(member.goalDate)}` : goal,
    Activity: ACTIVITY_LEVEL_NAMES[member.activityLevel],
    Food:
      member.foodPrefs.map(pref => FOOD_PREF_NAMES[pref] ?? pref).join(', ') || 'No preferences',
    'Time zone': member.timeZone.replaceAll('_', ' '),
    'E-mail': member.email,
    Doctor: member.doctorName ?? 'Not assigned',
    Coach: member.coachName ?? 'Not assigned',
  };
  return (
    <Section title={`About ${firstName(member.displayName)}`}>
      <Card>
        {Object.entries(facts).map(([name, value]) => (
          <Row key={name} gap="lg" align="flex-start">
            <Text variant="label" weight="regular" color="muted">
              {name}
            </Text>
            <Text variant="label" align="right" grow selectable>
              {value}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
