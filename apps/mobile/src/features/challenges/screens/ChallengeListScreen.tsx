import { type Challenge, challengeStatus } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import { EmptyState, IconButton, Loaded, Screen, Section } from '../../../components/index.ts';
import { useSession, useToday } from '../../../hooks/index.ts';
import { ChallengeCards } from '../components/ChallengeLinks.tsx';
import { NewChallengeSheet } from '../components/NewChallengeSheet.tsx';
import { useChallengeList } from '../hooks/useChallengeData.ts';

function Groups({ challenges, isStaff }: { challenges: Challenge[]; isStaff: boolean }): ReactNode {
  const today = useToday();
  const ended = challenges.filter(challenge => challengeStatus(challenge, today) === 'closed');
  const open = challenges.filter(challenge => !ended.includes(challenge)).reverse();
  const groups = Object.entries({
    'Your challenges': open.filter(({ joined }) => joined),
    'Open to join': open.filter(({ joined }) => !joined),
    Ended: ended.filter(({ joined }) => joined || isStaff),
  }).filter(([, group]) => group.length > 0);

  if (groups.length === 0)
    return (
      <EmptyState
        icon={Trophy}
        color="calories"
        title="No challenges right now"
        text={
          isStaff
            ? 'Tap + to create one for the clinic’s members.'
            : 'When your clinic starts one, you can join it here.'
        }
      />
    );
  return groups.map(([title, group]) => (
    <Section key={title} title={title}>
      <ChallengeCards challenges={group} />
    </Section>
  ));
}

export function ChallengeListScreen(): ReactNode {
  const isStaff = !useSession().member;
  const [isCreating, setCreating] = useState(false);
  return (
    <Screen
      title="Challenges"
      actions={
        isStaff && (
          <IconButton
            icon={Plus}
            label="New challenge"
            look="filled"
            onPress={() => setCreating(true)}
          />
        )
      }
    >
      <Loaded query={useChallengeList()} skeleton={[116, 116]}>
        {({ items }) => <Groups challenges={items} isStaff={isStaff} />}
      </Loaded>
      {isCreating && <NewChallengeSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
