import {
  type CallBack,
  callBackRoutes,
  dayAndTimeInSentence,
  firstName,
  type Moment,
} from '@stepwell/domain';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactNode } from 'react';
import { Button, Card, Column, confirm, IconDisc, Row, Text } from '../../../components/index.ts';
import { useMoment, useWriteAction } from '../../../hooks/index.ts';
import { callWindowText } from '../words.ts';

function progressText(
  { phone, agentName, lastCalledAt, windowEnd }: CallBack,
  moment: Moment,
): string {
  const caller = agentName ? firstName(agentName) : 'We';
  if (lastCalledAt)
    return `We got no answer (${dayAndTimeInSentence(lastCalledAt, moment)}). ${caller} will try ${phone} again.`;
  return windowEnd <= moment.now
    ? `Sorry, we are running late. ${caller} will call ${phone} as soon as possible.`
    : `${caller} will call ${phone}.`;
}

export function OwnCallBack({ callBack }: { callBack: CallBack }): ReactNode {
  const moment = useMoment();
  const cancel = useWriteAction(callBackRoutes.cancel);
  const askToCancel = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Cancel this call back?',
      text: 'Support will not call you. You can request another at any time.',
      action: 'Cancel it',
      cancel: 'Keep it',
      danger: true,
    });
    if (sure) await cancel.send({ params: { id: callBack.id } }, 'Call back cancelled');
  };
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={PhoneIncoming} />
        <Column grow gap="xxs">
          <Text weight="semibold">Your call back</Text>
          <Text variant="secondary" color="muted">
            {callWindowText(callBack, moment)}
          </Text>
        </Column>
      </Row>
      <Text role="status">{progressText(callBack, moment)}</Text>
      <Button
        text="Cancel call back"
        look="grey"
        small
        {...cancel.button}
        onPress={() => void askToCancel()}
      />
    </Card>
  );
}
