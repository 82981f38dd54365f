import { type ChallengeStanding, type ChallengeWithLeaders, formatWhole } from '@stepwell/domain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  ListRow,
  Row,
  RowCard,
  Text,
} from '../../../components/index.ts';
import { radius, type Tone, useColors } from '../../../theme/index.ts';
import { amountText } from '../words.ts';

const PLINTH_TONES: Tone[] = ['warning', 'plan', 'success'];

const nameOf = ({ displayName, isYou }: ChallengeStanding): string =>
  isYou ? `${displayName} (you)` : displayName;

function Plinth({ standing }: { standing: ChallengeStanding }): ReactNode {
  const { rank, displayName, progress, isYou } = standing;
  const tone = PLINTH_TONES[rank - 1] ?? 'muted';
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column accessible grow gap="xs" align="center">
      <Avatar name={displayName} tone={tone} size={rank === 1 ? 56 : 44} />
      <Text
        variant="secondary"
        weight="semibold"
        color={isYou ? 'accent' : 'text'}
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {nameOf(standing)}
      </Text>
      <Column
        align="center"
        justify="center"
        style={[styles.plinth, { backgroundColor, minHeight: 108 - rank * 16 }]}
      >
        <Text variant="subtitle" color={tone}>
          {rank}
        </Text>
        <Text variant="caption" weight="semibold" color={tone}>
          {formatWhole(progress)}
        </Text>
      </Column>
    </Column>
  );
}

export function Standings({ challenge }: { challenge: ChallengeWithLeaders }): ReactNode {
  const { leaderboard, metric } = challenge;
  const [first, second, third] = leaderboard.filter(({ progress }) => progress > 0);
  const podium = first && second && third ? [second, first, third] : [];
  if (leaderboard.length === 0)
    return (
      <Card>
        <EmptyState icon={Users} title="No names yet" text="Members appear here as they join." />
      </Card>
    );

  return (
    <>
      {podium.length > 0 && (
        <Card>
          <Row align="flex-end">
            {podium.map((standing, index) => (
              <Plinth key={index} standing={standing} />
            ))}
          </Row>
        </Card>
      )}
      <RowCard>
        {leaderboard.slice(podium.length).map((standing, index) => (
          <ListRow
            key={index}
            title={nameOf(standing)}
            detail={amountText(standing.progress, metric)}
            start={
              <Row>
                <Text
                  weight="semibold"
                  color={standing.isYou ? 'accent' : 'muted'}
                  style={styles.rank}
                >
                  {standing.progress > 0 ? standing.rank : '–'}
                </Text>
                <Avatar
                  name={standing.displayName}
                  tone={standing.isYou ? 'accent' : 'muted'}
                  size={36}
                />
              </Row>
            }
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch' },
  plinth: { alignSelf: 'stretch', borderRadius: radius.input },
  rank: { minWidth: 22 },
});
