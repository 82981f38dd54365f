import {
  CALL_TOPIC_NAMES,
  type CallBack,
  countOf,
  dayAndTimeInSentence,
  firstName,
  type Instant,
} from '@stepwell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import {
  Avatar,
  Column,
  Divider,
  Icon,
  LinkButton,
  Row,
  Tag,
  Text,
  Touchable,
} from '../../../components/index.ts';
import { useMoment, useSession } from '../../../hooks/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';
import { callWindowText } from '../words.ts';
import { CallBackActions } from './CallBackActions.tsx';

function StateTags({
  callBack,
  isMine,
  now,
}: {
  callBack: CallBack;
  isMine: boolean;
  now: Instant;
}): ReactNode {
  const { windowStart, windowEnd, agentName, lastCalledAt } = callBack;
  if (now < windowStart && !agentName && !lastCalledAt) return null;
  return (
    <Row wrap gap="xs">
      {windowStart <= now && now < windowEnd && <Tag text="Due now" tone="warning" icon={Clock} />}
      {windowEnd <= now && <Tag text="Late" tone="danger" icon={Clock} />}
      {!!lastCalledAt && <Tag text="Tried" />}
      {!!agentName && <Tag text={`With ${isMine ? 'you' : firstName(agentName)}`} />}
    </Row>
  );
}

export function CallBackRow({
  callBack,
  onOpenChat,
}: {
  callBack: CallBack;
  onOpenChat: () => void;
}): ReactNode {
  const { memberName, note, attempts, lastCalledAt } = callBack;
  const styles = useStyles();
  const moment = useMoment();
  const isMine = callBack.agentId === useSession().account.userId;
  const [chosen, setChosen] = useState<boolean>();
  const expanded = chosen ?? (isMine || callBack.windowStart <= moment.now);
  return (
    <Column>
      <Divider />
      <Touchable
        namedByContent
        aria-expanded={expanded}
        onPress={() => setChosen(!expanded)}
        style={styles.head}
      >
        <Avatar name={memberName} tone="muted" size={42} />
        <Column grow gap="xxs">
          <Text weight="semibold">{memberName}</Text>
          <Text variant="secondary" color="muted">
            {callWindowText(callBack, moment)}
          </Text>
          <StateTags callBack={callBack} isMine={isMine} now={moment.now} />
        </Column>
        <Icon icon={expanded ? ChevronUp : ChevronDown} color="faint" size={18} />
      </Touchable>
      {expanded && (
        <Column style={styles.body}>
          <Column gap="xxs" style={styles.reason}>
            <Text variant="label">{CALL_TOPIC_NAMES[callBack.topic]}</Text>
            {!!note && <Text variant="secondary">{`“${note}”`}</Text>}
            {!!lastCalledAt && (
              <Text variant="secondary" color="muted">
                {/* Calls made before the window opens are not counted as attempts. */}
                {`No answer ${dayAndTimeInSentence(lastCalledAt, moment)}`}
                {attempts > 0 && ` · ${countOf(attempts, 'attempt')} used`}
              </Text>
            )}
          </Column>
          <Row justify="space-between">
            <Text variant="label" selectable>
              {callBack.phone}
            </Text>
            <LinkButton
              text="Open chat"
              label={`Open chat with ${memberName}`}
              onPress={onOpenChat}
            />
          </Row>
          <CallBackActions callBack={callBack} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  body: { paddingBottom: space.lg },
  reason: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.input },
}));
