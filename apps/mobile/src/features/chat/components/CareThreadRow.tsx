import { ROLE_NAMES, type Thread } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Column, Row, Text, Touchable } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { space, themedStyles } from '../../../theme/index.ts';
import { answererName, recencyText, THREAD_WORDS } from '../words.ts';
import { AnswererAvatar } from './AnswererAvatar.tsx';
import { ThreadPreview } from './ThreadPreview.tsx';

export function CareThreadRow({ thread }: { thread: Thread }): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  const moment = useMoment();
  const { kind, lastMessageAt, unread } = thread;
  const name = answererName(thread);
  return (
    <Touchable
      namedByContent
      onPress={() => navigator.navigate('Chat', { kind })}
      style={styles.row}
    >
      <AnswererAvatar thread={thread} />
      <Column grow gap="xs">
        <Row align="baseline">
          <Row grow wrap align="baseline" style={styles.who}>
            <Text weight="semibold">{name}</Text>
            {name === thread.staffName && (
              <Text variant="caption" color="muted">
                {ROLE_NAMES[kind]}
              </Text>
            )}
          </Row>
          {!!lastMessageAt && (
            <Text variant="caption" color={unread > 0 ? 'accent' : 'muted'}>
              {recencyText(lastMessageAt, moment)}
            </Text>
          )}
        </Row>
        <ThreadPreview thread={thread} empty={THREAD_WORDS[kind].invitation} />
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  who: { rowGap: 0 },
}));
