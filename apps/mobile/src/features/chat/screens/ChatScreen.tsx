import { openingHoursText, Problem, type Thread } from '@stepwell/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { IconButton, LinkButton, Row, Text } from '../../../components/index.ts';
import { useClinic, useMoment } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { MAX_FONT_SCALE, space } from '../../../theme/index.ts';
import { AnswererAvatar } from '../components/AnswererAvatar.tsx';
import { ConversationHeader } from '../components/conversation/ConversationHeader.tsx';
import { ConversationView } from '../components/conversation/ConversationView.tsx';
import { ThreadLoader } from '../components/conversation/ThreadLoader.tsx';
import { useOwnThreads } from '../hooks/useThreads.ts';
import { answererName, formatReplyExpectation, THREAD_WORDS } from '../words.ts';

function MemberChatHeader({ thread }: { thread: Thread }): ReactNode {
  const navigator = useNavigator();
  const moment = useMoment();
  const clinic = useClinic();
  return (
    <>
      <ConversationHeader
        avatar={<AnswererAvatar thread={thread} />}
        title={answererName(thread)}
        caption={clinic && formatReplyExpectation(thread, clinic, moment)}
        onBack={navigator.goBack}
        actions={
          thread.kind === 'doctor' && (
            <IconButton
              icon={CalendarPlus}
              label="Book a consultation"
              onPress={() => navigator.navigate('BookConsultation')}
            />
          )
        }
      />
      <Row style={{ marginVertical: -space.md, paddingHorizontal: space.xs }}>
        <Text variant="caption" color="muted" grow maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
          {clinic ? openingHoursText(clinic, moment) : ''}
        </Text>
        <LinkButton text="Feeling unwell?" onPress={() => navigator.navigate('FeelingUnwell')} />
      </Row>
    </>
  );
}

export function ChatScreen(): ReactNode {
  const { kind } = useParams<'Chat'>();
  const { data, error, refetch } = useOwnThreads();
  const thread = data?.items.find(candidate => candidate.kind === kind);
  return (
    <ThreadLoader
      query={{ data: thread, error: data && !thread ? Problem.notFound() : error, refetch }}
    >
      {loaded => (
        <ConversationView
          key={loaded.id}
          thread={loaded}
          header={<MemberChatHeader thread={loaded} />}
          emptyText={`${THREAD_WORDS[loaded.kind].invitation}.`}
        />
      )}
    </ThreadLoader>
  );
}
