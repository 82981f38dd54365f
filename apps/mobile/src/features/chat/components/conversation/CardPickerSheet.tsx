import type { MessageCard } from '@stepwell/domain';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { EmptyState, IconDisc, ListRow, RowCard, Sheet } from '../../../../components/index.ts';
import { useCardTargets } from '../../hooks/useCardTargets.ts';
import { CARD_STYLES } from './ReferenceCard.tsx';

/** How many of the latest records of each kind are offered. */
const MAX_TARGETS_PER_KIND = 2;

interface CardPickerSheetProps {
  memberId: string;
  onPick: (card: MessageCard) => void;
  onClose: () => void;
}

export function CardPickerSheet({ memberId, onPick, onClose }: CardPickerSheetProps): ReactNode {
  const targets = Object.values(useCardTargets(memberId)).flatMap(ofKind =>
    ofKind.slice(-MAX_TARGETS_PER_KIND).reverse(),
  );
  return (
    <Sheet title="What is this about?" caption="Your message will link to it." onClose={onClose}>
      {targets.length === 0 && (
        <EmptyState
          icon={Paperclip}
          title="Nothing to link to yet"
          text="Plans, prescriptions and consultations appear here."
        />
      )}
      <RowCard>
        {targets.map(({ card, title, detail }) => (
          <ListRow
            key={card.id}
            title={title}
            detail={detail}
            start={<IconDisc {...CARD_STYLES[card.kind]} />}
            onPress={() => onPick(card)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
