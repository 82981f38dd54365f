import {
  doseText,
  formatDate,
  hasSameTerms,
  type Prescription,
  type PrescriptionNews,
} from '@stepwell/domain';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Avatar, Button, Card, Column, Icon, Row, Text } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import { radius, space, useColors } from '../../../theme/index.ts';
import { usePrescriptionNews } from '../hooks/usePrescriptionNews.ts';
import { rhythmText, termsText } from './doseWords.ts';

function headlineOf({ before, after }: PrescriptionNews): string {
  if (after.status !== 'active') return `Your doctor has ${after.status} your treatment`;
  if (!before) return 'Your prescription is ready';
  return hasSameTerms(before, after)
    ? `You stay on ${doseText(after)}`
    : 'Your prescription has changed';
}

function Terms({
  label,
  version,
  isNew,
}: {
  label: string;
  version: Prescription;
  isNew?: boolean;
}): ReactNode {
  return (
    <Column grow gap="xxs" accessible>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text weight="semibold" color={isNew ? 'accent' : 'muted'}>
        {termsText(version)}
      </Text>
      {version.status === 'active' && (
        <Text variant="caption" color="muted">
          {rhythmText(version)}
        </Text>
      )}
    </Column>
  );
}

/** Stays on Today until the member says that they have read it. */
export function PrescriptionNewsCard(): ReactNode {
  const news = usePrescriptionNews();
  const today = useToday();
  const backgroundColor = useColors().card;
  if (!news) return null;
  const { before, after, noted, acknowledge } = news;
  const starts =
    after.effectiveOn > today ? `From ${formatDate(after.effectiveOn, 'EEE d MMM')}` : 'Now';

  return (
    <Card tone="accent">
      <Text variant="heading" role="heading" aria-level={2}>
        {headlineOf(news)}
      </Text>
      <Row
        gap="md"
        align="flex-start"
        style={{ backgroundColor, borderRadius: radius.input, padding: space.md }}
      >
        {before && !hasSameTerms(before, after) && (
          <>
            <Terms label="Was" version={before} />
            <Column style={{ alignSelf: 'center' }}>
              <Icon icon={ArrowRight} color="muted" size={16} />
            </Column>
          </>
        )}
        <Terms label={starts} version={after} isNew />
      </Row>
      {noted.map(({ id, note, doctorName }) => (
        <Row key={id} gap="md" align="flex-start">
          <Avatar name={doctorName} size={32} />
          <Column grow>
            <Text>{`“${note}”`}</Text>
            <Text variant="caption" color="muted">
              {doctorName}
            </Text>
          </Column>
        </Row>
      ))}
      <Button
        text="I’ve read this"
        label="I’ve read this prescription"
        icon={Check}
        small
        onPress={acknowledge}
      />
    </Card>
  );
}
