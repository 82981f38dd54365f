import { type Consultation, plusDays, wallClock } from '@stepwell/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useState } from 'react';
import { IconDisc, ListRow, RowCard, Section } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { type OfMember, useNavigator } from '../../../navigation/index.ts';
import { OfferSheet } from './OfferSheet.tsx';

const FOLLOW_UP_DAYS = 28;

export function NextSteps({ member, visit }: OfMember & { visit: Consultation }): ReactNode {
  const navigator = useNavigator();
  const { today, timeZone } = useMoment();
  const [offering, setOffering] = useState(false);
  const memberId = member.userId;
  return (
    <Section title="Next steps">
      <RowCard>
        <ListRow
          title="Change prescription"
          start={<IconDisc icon={Syringe} size={32} />}
          onPress={() => navigator.navigate('PrescriptionEditor', { memberId })}
        />
        <ListRow
          title="Revise plan"
          start={<IconDisc icon={ClipboardList} color="plan" size={32} />}
          onPress={() => navigator.navigate('PlanEditor', { memberId, kind: 'care' })}
        />
        <ListRow
          title="Offer a follow-up"
          start={<IconDisc icon={CalendarPlus} color="steps" size={32} />}
          onPress={() => setOffering(true)}
        />
        <ListRow
          title="Open the full record"
          start={<IconDisc icon={FolderOpen} color="faint" size={32} />}
          onPress={() => navigator.navigate('MemberRecord', { memberId })}
        />
      </RowCard>
      {offering && (
        <OfferSheet
          member={member}
          suggested={{
            ...wallClock(visit.slotStart, timeZone),
            date: plusDays(today, FOLLOW_UP_DAYS),
          }}
          onClose={() => setOffering(false)}
        />
      )}
    </Section>
  );
}
