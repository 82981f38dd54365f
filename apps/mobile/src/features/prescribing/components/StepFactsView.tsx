import {
  APPETITE_NAMES,
  countOf,
  DOSE_STATUS_NAMES,
  type DoseStep,
  formatSigned,
  type PlainDate,
  shortDate,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Column, Figure, Loaded, Row, Tag, Text } from '../../../components/index.ts';
import { useStepFacts } from '../hooks/useStepFacts.ts';

const MAX_DOSE_TAGS = 4;

function Fact({
  name,
  grow,
  children,
}: {
  name: string;
  grow?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs" grow={grow}>
      <Text variant="overline" color="muted">
        {name}
      </Text>
      {children}
    </Column>
  );
}

export function StepFactsView({
  memberId,
  step,
  today,
}: {
  memberId: string;
  step: DoseStep;
  today: PlainDate;
}): ReactNode {
  return (
    <Loaded query={useStepFacts(memberId, step, today)} skeleton={[96]}>
      {({ doses, dosesNotTaken, changeKg, symptoms, checkInDays, appetite }) => (
        <>
          <Row align="flex-start">
            <Fact name="Doses taken" grow>
              {doses.outOf > 0 ? (
                <Figure variant="subtitle" value={String(doses.taken)} unit={`of ${doses.outOf}`} />
              ) : (
                <Text color="muted">None yet</Text>
              )}
            </Fact>
            <Fact name="Weight trend" grow>
              {changeKg === undefined ? (
                <Text color="muted">Too few weights</Text>
              ) : (
                <Figure variant="subtitle" value={formatSigned(changeKg)} unit="kg" />
              )}
            </Fact>
          </Row>
          {dosesNotTaken.length > 0 && (
            <Row wrap gap="xs">
              {dosesNotTaken.slice(-MAX_DOSE_TAGS).map(({ id, status, dueDate, reason }) => (
                <Tag
                  key={id}
                  tone="warning"
                  text={[`${DOSE_STATUS_NAMES[status]} ${shortDate(dueDate, today)}`, reason]
                    .filter(Boolean)
                    .join(': ')}
                />
              ))}
            </Row>
          )}
          <Fact name="Symptoms">
            <Row wrap gap="xs">
              {symptoms.map(({ text, days, lastOn, isUrgent }) => (
                <Tag
                  key={text}
                  tone={isUrgent ? 'danger' : 'warning'}
                  text={`${text} · ${days > 1 ? `${days} days, last ` : ''}${shortDate(lastOn, today)}`}
                />
              ))}
              {symptoms.length === 0 && (
                <Tag
                  text={
                    checkInDays > 0 ? `None in ${countOf(checkInDays, 'check-in')}` : 'No check-ins'
                  }
                />
              )}
              {appetite && <Tag text={`Appetite: ${APPETITE_NAMES[appetite].toLowerCase()}`} />}
            </Row>
          </Fact>
        </>
      )}
    </Loaded>
  );
}
