import type { ReactNode } from 'react';
import { Loaded, Screen, Section } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { MemberActions, OrganiserActions } from '../components/ChallengeActions.tsx';
import { ChallengeSummary } from '../components/ChallengeSummary.tsx';
import { Standings } from '../components/Standings.tsx';
import { useChallenge } from '../hooks/useChallengeData.ts';

export function ChallengeScreen(): ReactNode {
  const query = useChallenge(useParams<'Challenge'>().id);
  const Actions = useSession().member ? MemberActions : OrganiserActions;
  return (
    <Screen title="Challenge" footer={query.data && <Actions challenge={query.data} />}>
      <Loaded query={query} skeleton={[132, 220, 120]}>
        {challenge => (
          <>
            <ChallengeSummary challenge={challenge} />
            <Section title="Leaderboard">
              <Standings challenge={challenge} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
