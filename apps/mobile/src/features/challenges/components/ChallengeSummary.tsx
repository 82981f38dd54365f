import { type Challenge, formatWhole, shortDate } from '@stepwell/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  Figure,
  Icon,
  IconDisc,
  ProgressBar,
  Row,
  Tag,
  Text,
} from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { useOwnProgress } from '../hooks/useChallengeData.ts';
import { amountText, standingText, timingText } from '../words.ts';

interface SummaryProps {
  challenge: Challenge;
  onPress?: () => void;
}

function WithTiming({ challenge, children }: SummaryProps & { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="baseline" justify="space-between">
      {children}
      <Text variant="secondary" color="muted">
        {timingText(challenge, useToday())}
      </Text>
    </Row>
  );
}

function OwnProgress({ challenge, large }: SummaryProps & { large: boolean }): ReactNode {
  const { target, metric } = challenge;
  const progress = useOwnProgress(challenge);
  return (
    <Column gap="sm">
      <WithTiming challenge={challenge}>
        <Figure
          variant={large ? 'title' : 'secondary'}
          value={formatWhole(progress)}
          unit={`of ${amountText(target, metric)}`}
        />
      </WithTiming>
      <ProgressBar value={progress} target={target} color="calories" />
      {progress >= target && (
        <Row>
          <Tag tone="success" icon={Check} text="Target reached" />
        </Row>
      )}
    </Column>
  );
}

export function ChallengeSummary({ challenge, onPress }: SummaryProps): ReactNode {
  const { title, startDate, endDate, target, metric } = challenge;
  const today = useToday();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconDisc icon={Trophy} color="calories" />
        <Column grow gap="xxs">
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="muted">
            {`${shortDate(startDate, today)} – ${shortDate(endDate, today)} · ${standingText(challenge)}`}
          </Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} color="faint" size={18} />}
      </Row>
      {challenge.joined ? (
        <OwnProgress challenge={challenge} large={!onPress} />
      ) : (
        <WithTiming challenge={challenge}>
          <Text
            variant="secondary"
            weight="semibold"
          >{`Target: ${amountText(target, metric)}`}</Text>
        </WithTiming>
      )}
    </Card>
  );
}
