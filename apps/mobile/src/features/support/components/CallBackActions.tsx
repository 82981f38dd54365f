import { type CallBack, callBackRoutes, canClaimCallBack, firstName } from '@stepwell/domain';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { Button, dial, Row } from '../../../components/index.ts';
import { useMoment, useSession, useWriteAction } from '../../../hooks/index.ts';
import { OutcomeSheet } from './OutcomeSheet.tsx';

function CallButtons({ callBack }: { callBack: CallBack }): ReactNode {
  const [logging, setLogging] = useState(false);
  return (
    <Row wrap>
      <Button
        text={`Call ${firstName(callBack.memberName)}`}
        icon={Phone}
        small
        grow
        onPress={() => void dial(callBack.phone)}
      />
      <Button text="Log outcome" look="grey" small grow onPress={() => setLogging(true)} />
      {logging && <OutcomeSheet callBack={callBack} onClose={() => setLogging(false)} />}
    </Row>
  );
}

/** Only the agent who holds the claim can dial, so that a member is never called twice at once. */
export function CallBackActions({ callBack }: { callBack: CallBack }): ReactNode {
  const { userId } = useSession().account;
  const { now } = useMoment();
  const claim = useWriteAction(callBackRoutes.claim);
  if (callBack.agentId === userId) return <CallButtons callBack={callBack} />;
  if (!canClaimCallBack(callBack, now)) return null;
  const text = callBack.agentId ? 'Take over call' : 'Claim call';
  return (
    <Button
      text={text}
      label={`${text} to ${callBack.memberName}`}
      look="tinted"
      small
      {...claim.button}
      onPress={() => void claim.send({ params: { id: callBack.id } })}
    />
  );
}
