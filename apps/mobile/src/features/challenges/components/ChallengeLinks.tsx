import { type Challenge, challengeStatus, countOf } from '@stepwell/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, RowCard } from '../../../components/index.ts';
import { useSession, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useChallengeList, useFreshRanks } from '../hooks/useChallengeData.ts';
import { standingText } from '../words.ts';
import { ChallengeSummary } from './ChallengeSummary.tsx';

/** Those that end soonest come first. */
function useOpenChallenges(): Challenge[] {
  const today = useToday();
  const challenges = useChallengeList().data?.items ?? [];
  return challenges.filter(challenge => challengeStatus(challenge, today) !== 'closed').reverse();
}

function LinkRow({ detail }: { detail: string }): ReactNode {
  const navigator = useNavigator();
  return (
    <ListRow
      start={<IconDisc icon={Trophy} color="calories" />}
      title="Challenges"
      detail={detail}
      onPress={() => navigator.navigate('Challenges')}
    />
  );
}

export function MemberChallengesRow(): ReactNode {
  const open = useOpenChallenges();
  const own = open.find(({ joined }) => joined);
  if (own) return <LinkRow detail={`${own.title} · ${standingText(own)}`} />;
  return (
    <LinkRow
      detail={
        open.length > 0
          ? `${countOf(open.length, 'challenge')} to join`
          : 'Get moving with other members'
      }
    />
  );
}

export function StaffChallengesRow(): ReactNode {
  return (
    useSession().account.role !== 'support' && (
      <LinkRow detail="Set step and activity targets for members" />
    )
  );
}

export function ChallengeCards({ challenges }: { challenges: Challenge[] }): ReactNode {
  const navigator = useNavigator();
  return challenges.map(challenge => (
    <ChallengeSummary
      key={challenge.id}
      challenge={challenge}
      onPress={() => navigator.navigate('Challenge', { id: challenge.id })}
    />
  ));
}

/** The step challenges that the member is in, or else the way to join one. */
export function StepChallenges(): ReactNode {
  const own = useOpenChallenges().filter(({ joined, metric }) => joined && metric === 'steps');
  if (own.length > 0) return <ChallengeCards challenges={own} />;
  return (
    <RowCard>
      <MemberChallengesRow />
    </RowCard>
  );
}

export function RankKeeper(): ReactNode {
  useFreshRanks();
  return null;
}
