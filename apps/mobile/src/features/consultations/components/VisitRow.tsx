import { type Consultation, VISIT_MODE_NAMES, VISIT_TOPIC_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { IconDisc, ListRow, Row, Tag, Text } from '../../../components/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import { MODE_ICONS } from './modeIcons.ts';

interface VisitRowProps {
  visit: Consultation;
  /** In place of the day and time. */
  title?: string;
  detail?: string;
  /** In place of opening the consultation. */
  onPress?: () => void;
}

export function VisitRow({ visit, title, detail, onPress }: VisitRowProps): ReactNode {
  const navigator = useNavigator();
  const words = useVisitWords();
  const { id, mode, topic, summary, status } = visit;
  const about = [VISIT_MODE_NAMES[mode], topic && VISIT_TOPIC_NAMES[topic]];
  return (
    <ListRow
      title={title ?? words.when(visit)}
      detail={[detail, words.zone(visit)].filter(Boolean).join(' · ')}
      start={
        <IconDisc icon={MODE_ICONS[mode]} color={status === 'cancelled' ? 'faint' : 'steps'} />
      }
      onPress={onPress ?? (() => navigator.push('Consultation', { id }))}
    >
      <Row wrap style={{ rowGap: 0 }}>
        <Tag {...words.status(visit)} />
        <Text variant="secondary" color="muted">
          {about.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      {!!summary && (
        <Text variant="secondary" numberOfLines={2}>
          {summary}
        </Text>
      )}
    </ListRow>
  );
}
