import { supportRoutes, type Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, confirm } from '../../../components/index.ts';
import { useSession, useWriteAction } from '../../../hooks/index.ts';

/** Claim, Resolve or Take over, by who holds the chat. */
export function NextStepButton({ thread }: { thread: Thread }): ReactNode {
  const { userId } = useSession().account;
  const claim = useWriteAction(supportRoutes.claim);
  const resolve = useWriteAction(supportRoutes.resolve);
  const transfer = useWriteAction(supportRoutes.transfer);
  const params = { id: thread.id };

  const finish = async (): Promise<void> => {
    const sure =
      !thread.waitingSince ||
      (await confirm({
        title: 'Resolve without a reply?',
        text: 'The member’s last message has not been answered.',
        action: 'No reply needed',
      }));
    if (sure)
      await resolve.send({ params, body: { upToSeq: thread.lastMessage?.seq } }, 'Chat resolved');
  };
  const takeOver = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Take over this chat?',
      text: `${thread.staffName} has claimed it.`,
      action: 'Take over',
    });
    if (sure) await transfer.send({ params, body: { agentId: userId } });
  };

  if (!thread.staffId)
    return (
      <Button
        text="Claim"
        small
        grow
        {...claim.button}
        onPress={() => void claim.send({ params })}
      />
    );
  if (thread.staffId === userId)
    return <Button text="Resolve" small grow {...resolve.button} onPress={() => void finish()} />;
  return (
    <Button
      text="Take over"
      look="tinted"
      small
      grow
      {...transfer.button}
      onPress={() => void takeOver()}
    />
  );
}
