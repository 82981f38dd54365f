import {
  type CallBack,
  callBackRoutes,
  type CallOutcome,
  firstName,
  MOST_CALL_ATTEMPTS,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Button, Sheet, Text } from '../../../components/index.ts';
import { useWriteAction } from '../../../hooks/index.ts';

export function OutcomeSheet({
  callBack,
  onClose,
}: {
  callBack: CallBack;
  onClose: () => void;
}): ReactNode {
  const { id, memberName, attempts } = callBack;
  const { send, button } = useWriteAction(callBackRoutes.logOutcome);
  const disabled = button.disabled || button.busy;
  const log = async (outcome: CallOutcome): Promise<void> => {
    if (await send({ params: { id }, body: { outcome } }, 'Call logged')) onClose();
  };
  return (
    <Sheet
      title="How did the call go?"
      caption={`${memberName} · try ${attempts + 1} of ${MOST_CALL_ATTEMPTS}`}
      onClose={onClose}
      footer={
        <>
          <Button
            text={`Reached ${firstName(memberName)}`}
            disabled={disabled}
            onPress={() => void log('reached')}
          />
          <Button
            text={
              attempts + 1 < MOST_CALL_ATTEMPTS ? 'No answer, try again' : 'No answer, stop trying'
            }
            look="grey"
            disabled={disabled}
            onPress={() => void log('no_answer')}
          />
        </>
      }
    >
      <Text color="muted">
        The member sees the outcome in their support chat. A call before their chosen time does not
        count as a try.
      </Text>
    </Sheet>
  );
}
