import { countOf, planChanges, type PlanVersion } from '@stepwell/domain';
import { sum } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { Avatar, Card, Column, LinkButton, Row, Text } from '../../../components/index.ts';
import type { Tone } from '../../../theme/index.ts';
import { ChangeList } from './ChangeList.tsx';

const BRIEF_PASSAGES = 2;
const BRIEF_CHARACTERS = 240;

function Changes({
  plan,
  since,
  brief,
}: {
  plan: PlanVersion;
  since: PlanVersion;
  brief?: boolean;
}): ReactNode {
  const [unfolded, setUnfolded] = useState(!brief);
  const { targets, wording, count } = useMemo(() => planChanges(since, plan), [since, plan]);
  if (count === 0)
    return <Text color="muted">{`It is the same as version ${since.version} again.`}</Text>;
  const isLong =
    wording.length > BRIEF_PASSAGES || sum(wording, ({ text }) => text.length) > BRIEF_CHARACTERS;
  if (unfolded || !isLong) return <ChangeList changes={{ targets, wording }} />;
  return (
    <Column>
      <ChangeList changes={{ targets, wording: [] }} />
      <LinkButton
        text={`Show ${countOf(wording.length, 'change')} to the ${plan.kind === 'care' ? 'text' : 'meals'}`}
        onPress={() => setUnfolded(true)}
      />
    </Column>
  );
}

interface ChangesCardProps {
  title: string;
  plan: PlanVersion;
  since?: PlanVersion;
  /** Folds long changes of wording away until they are asked for. */
  brief?: boolean;
  tone?: Tone;
  /** The buttons. */
  children?: ReactNode;
}

/** What a version changed, and its author's reason. */
export function ChangesCard({
  title,
  plan,
  since,
  brief,
  tone = 'accent',
  children,
}: ChangesCardProps): ReactNode {
  return (
    <Card tone={tone}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {since && <Changes plan={plan} since={since} brief={brief} />}
      <Row align="flex-start">
        <Avatar name={plan.authorName} size={32} tone="plan" />
        <Column grow gap="xxs">
          <Text>{plan.reason ? `“${plan.reason}”` : 'The first version.'}</Text>
          <Text variant="caption" color="muted">
            {plan.authorName}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
