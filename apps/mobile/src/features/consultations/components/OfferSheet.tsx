import {
  countOf,
  DEFAULT_SLOT_MINUTES,
  plusDays,
  type Profile,
  SlotMinutes,
  typedSlotStarts,
  VISIT_MODE_NAMES,
  type WallClock,
  WeeklyHours,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, ManyChoicesField, toast } from '../../../components/index.ts';
import { type Bound, useMoment, useSchemaForm } from '../../../hooks/index.ts';
import { useHours, useOfferSlot } from '../hooks/useSchedule.ts';
import { SlotLengthField } from './NumberChoices.tsx';
import { SlotTimesField } from './SlotTimesField.tsx';

const MOST_AT_ONCE = 6;

interface OfferSheetProps {
  /** Keeps the slots for this member. */
  member?: Pick<Profile, 'userId' | 'displayName'>;
  suggested?: WallClock;
  onClose: () => void;
}

export function OfferSheet({ member, suggested, onClose }: OfferSheetProps): ReactNode {
  const moment = useMoment();
  const offer = useOfferSlot();
  const usualMinutes = useHours().data?.hours?.slotMinutes ?? DEFAULT_SLOT_MINUTES;
  const first = suggested ?? { date: plusDays(moment.today, 1), time: '09:00' };
  const form = useSchemaForm(
    z.object({
      times: typedSlotStarts(moment),
      modes: WeeklyHours.shape.modes,
      minutes: SlotMinutes.nullable(),
    }),
    { times: [first], modes: ['video', 'phone'], minutes: null },
    async ({ times, modes, minutes }) => {
      const mode = modes.length === 1 ? modes[0] : null;
      for (const [index, slotStart] of times.entries()) {
        try {
          await offer.mutateAsync({ body: { slotStart, mode, minutes, userId: member?.userId } });
        } catch (error) {
          // Only what has not been offered stays in the form, with the refused time on top.
          typed.onChange(typed.value.slice(index));
          if (index > 0) toast(`${countOf(index, 'slot')} offered so far.`);
          throw error;
        }
      }
      onClose();
      toast(`${countOf(times.length, 'slot')} offered.`);
    },
  );
  const typed: Bound<WallClock[]> = form.field('times');

  return (
    <FormSheet
      title="Offer slots"
      caption={member ? `Only for ${member.displayName}` : 'For anyone on your caseload'}
      action={`Offer ${countOf(typed.value.length, 'slot')}`}
      form={form}
      onClose={onClose}
    >
      <SlotTimesField label="When, by your clock" most={MOST_AT_ONCE} after={first} {...typed} />
      <ManyChoicesField label="How to meet" options={VISIT_MODE_NAMES} {...form.field('modes')} />
      <SlotLengthField {...form.field('minutes')} value={form.values.minutes ?? usualMinutes} />
    </FormSheet>
  );
}
