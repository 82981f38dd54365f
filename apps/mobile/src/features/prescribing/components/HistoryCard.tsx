import {
  firstName,
  formatDate,
  dateIn,
  HISTORY_PART_NAMES,
  historyChanges,
  historyPartText,
  isUrgentInHistory,
  type MedicalHistory,
  SCREENING,
} from '@stepwell/domain';
import Check from 'lucide-react-native/icons/check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Card, Column, entriesOf, Loaded, Row, Tag, Text } from '../../../components/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useHistoryVersions } from '../hooks/useHistory.ts';

function Answers({
  member,
  history,
  before,
}: OfMember & { history: MedicalHistory; before?: MedicalHistory }): ReactNode {
  const day = formatDate(dateIn(history.createdAt, member.timeZone));
  return (
    <>
      <Row wrap gap="xs">
        {history.applies.map(key => (
          <Tag
            key={key}
            text={SCREENING[key].name}
            tone={isUrgentInHistory(key) ? 'danger' : 'warning'}
            icon={isUrgentInHistory(key) ? OctagonAlert : TriangleAlert}
          />
        ))}
        {history.applies.length === 0 && (
          <Tag text="No to every screening question" tone="success" icon={Check} />
        )}
      </Row>
      <Column gap="xs">
        {entriesOf(HISTORY_PART_NAMES)
          .filter(([part]) => history[part] !== null)
          .map(([part, name]) => (
            <Text key={part}>
              <Text color="muted">{`${name}: `}</Text>
              {historyPartText(history, part) || 'None given'}
            </Text>
          ))}
      </Column>
      <Text variant="secondary" color="muted">
        {before
          ? `Changed ${day}: ${historyChanges(before, history).join('; ')}`
          : `Answered ${day}`}
      </Text>
    </>
  );
}

/** For a doctor only. */
export function HistoryCard({ member }: OfMember): ReactNode {
  const name = firstName(member.displayName);
  return (
    <Card gap="sm">
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        Medical history
      </Text>
      <Loaded query={useHistoryVersions(member.userId)} skeleton={[96]}>
        {({ items }) => {
          const history = items.at(-1);
          return history ? (
            <Answers member={member} history={history} before={items.at(-2)} />
          ) : (
            <Text color="warning">
              {`${name} has not answered yet${member.onGlp1 ? ', but said on joining that they take a GLP-1 medicine' : ''}.`}
            </Text>
          );
        }}
      </Loaded>
    </Card>
  );
}
