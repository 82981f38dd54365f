import { firstName } from '@stepwell/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { useWithdrawSlot } from '../hooks/useWithdrawSlot.ts';
import { OfferSheet } from './OfferSheet.tsx';
import { VisitLists } from './VisitLists.tsx';

type OfferButtonProps = OfMember & Omit<ComponentProps<typeof Button>, 'onPress'>;

function OfferButton({ member, ...button }: OfferButtonProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={CalendarPlus} {...button} onPress={() => setOpen(true)} />
      {open && <OfferSheet member={member} onClose={() => setOpen(false)} />}
    </>
  );
}

export function OfferSlotsButton({ member }: OfMember): ReactNode {
  if (useSession().account.role !== 'doctor') return null;
  return <OfferButton member={member} text="Offer slots" look="grey" small grow />;
}

export function SlotsTab({ member }: OfMember): ReactNode {
  const name = firstName(member.displayName);
  return (
    <>
      <OfferButton member={member} text={`Offer ${name} a time`} look="tinted" />
      <VisitLists
        memberId={member.userId}
        invitation={`Offer a time, or let ${name} choose from your weekly hours.`}
        onPressOffer={useWithdrawSlot()}
      />
    </>
  );
}
