import {
  doseSteps,
  doseText,
  leadingVersion,
  noEarlierThan,
  type PrescribingFacts,
  PRESCRIPTION_CHANGE_NAMES,
  shortDate,
  type StepChoice,
  stepChoices,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, Card, Column, Divider, Row, Tag, Text } from '../../../components/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { useMembersMoment } from '../../treatment/hooks/useMembersMoment.ts';
import { useMayPrescribe, usePrescribingFacts } from '../hooks/usePrescribing.ts';
import { StepFactsView } from './StepFactsView.tsx';
import { StepSheet } from './StepSheet.tsx';

function choiceText({ change, doseMg }: StepChoice): string {
  if (change === 'hold') return `Stay on ${doseMg} mg`;
  const name = PRESCRIPTION_CHANGE_NAMES[change];
  return change === 'step_up' || change === 'step_down' ? `${name} to ${doseMg} mg` : name;
}

const CARRYING_ON = ['step_up', 'hold', 'restart'];

interface StepReviewProps extends OfMember {
  facts: PrescribingFacts;
  onlyWhenDue?: boolean;
}

/** What happened on the present step, and every way on from it. */
export function StepReview({ member, facts, onlyWhenDue }: StepReviewProps): ReactNode {
  const navigator = useNavigator();
  const { now, today } = useMembersMoment(member);
  const [chosen, setChosen] = useState<StepChoice>();
  const { versions } = facts;
  const current = leadingVersion(versions, now);
  if (!current) return null;

  const step = doseSteps(versions, noEarlierThan(versions, now)).at(-1);
  const reviewOn = versions.at(-1)?.reviewOn;
  const isDue = !!reviewOn && reviewOn <= today;
  const choices = stepChoices(current, today);
  const choose = (choice: StepChoice): void =>
    choice.change === 'switch'
      ? navigator.navigate('PrescriptionEditor', { memberId: member.userId, change: 'switch' })
      : setChosen(choice);

  // The sheet outlives the card, which goes when another device answers the review first.
  return (
    <>
      {(isDue || !onlyWhenDue) && (
        <Card>
          <Column gap="xxs">
            <Row wrap justify="space-between">
              <Text variant="heading" role="heading" aria-level={2}>
                Step review
              </Text>
              {!!reviewOn && (
                <Tag
                  tone={isDue ? 'warning' : 'muted'}
                  text={isDue ? 'Due now' : `Due ${shortDate(reviewOn, today)}`}
                />
              )}
            </Row>
            {step && (
              <Text variant="secondary" color="muted">
                {`${doseText(step)}, ${shortDate(step.from, today)} to ${step.until ? shortDate(step.until, today) : 'today'}`}
              </Text>
            )}
          </Column>
          {step && <StepFactsView memberId={member.userId} step={step} today={today} />}
          <Divider />
          <Column gap="sm">
            {[true, false].map(carriesOn => (
              <Row key={String(carriesOn)} wrap>
                {choices
                  .filter(({ change }) => CARRYING_ON.includes(change) === carriesOn)
                  .map(choice => (
                    <Button
                      key={choice.change}
                      text={choiceText(choice)}
                      look={carriesOn ? 'tinted' : 'grey'}
                      small
                      grow
                      onPress={() => choose(choice)}
                    />
                  ))}
              </Row>
            ))}
          </Column>
        </Card>
      )}
      {chosen && (
        <StepSheet
          member={member}
          facts={facts}
          choice={chosen}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}

function DueStepReview({ member }: OfMember): ReactNode {
  const facts = usePrescribingFacts(member).data;
  return facts && <StepReview key={member.userId} member={member} facts={facts} onlyWhenDue />;
}

export function StepReviewNotice({ member }: OfMember): ReactNode {
  return useMayPrescribe() && <DueStepReview member={member} />;
}
