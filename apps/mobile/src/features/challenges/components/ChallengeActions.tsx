import { type Challenge, challengeStatus } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { Button, confirm, Row, toast } from '../../../components/index.ts';
import { useOnline, useToday } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { messageOf } from '../../../services/http.ts';
import { useDeleteChallenge, useLeaveChallenge } from '../hooks/useChallengeData.ts';
import { JoinSheet } from './JoinSheet.tsx';

const onError = (error: unknown): void => toast(messageOf(error), { tone: 'danger' });

export function MemberActions({ challenge }: { challenge: Challenge }): ReactNode {
  const disabled = !useOnline();
  const isOpen = challengeStatus(challenge, useToday()) !== 'closed';
  const leave = useLeaveChallenge();
  const [isNaming, setNaming] = useState(false);

  const askToLeave = async (): Promise<void> => {
    const text = 'Your name comes off the leaderboard. Your logs stay as they are.';
    if (await confirm({ title: 'Leave this challenge?', text, action: 'Leave', danger: true }))
      leave.mutate({ params: { id: challenge.id } }, { onError });
  };

  return (
    <Row>
      {isOpen && (
        <Button
          text={challenge.joined ? 'Change name' : 'Join challenge'}
          look={challenge.joined ? 'tinted' : 'filled'}
          grow
          disabled={disabled}
          onPress={() => setNaming(true)}
        />
      )}
      {challenge.joined && (
        <Button
          text="Leave"
          label="Leave challenge"
          look="grey"
          grow
          disabled={disabled}
          busy={leave.isPending}
          onPress={() => void askToLeave()}
        />
      )}
      {isNaming && <JoinSheet challenge={challenge} onClose={() => setNaming(false)} />}
    </Row>
  );
}

export function OrganiserActions({ challenge }: { challenge: Challenge }): ReactNode {
  const { id, title, participants } = challenge;
  const navigator = useNavigator();
  const remove = useDeleteChallenge();

  const askToDelete = async (): Promise<void> => {
    if (
      await confirm({
        title: 'Delete this challenge?',
        text: title,
        action: 'Delete',
        danger: true,
      })
    )
      await remove.mutateAsync({ params: { id } }).then(() => navigator.goBack(), onError);
  };

  return (
    participants === 0 && (
      <Button
        text="Delete challenge"
        look="danger"
        busy={remove.isPending}
        onPress={() => void askToDelete()}
      />
    )
  );
}
