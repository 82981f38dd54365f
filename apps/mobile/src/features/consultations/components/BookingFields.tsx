import {
  type Consultation,
  VISIT_MODE_NAMES,
  VISIT_TOPIC_NAMES,
  VisitMode,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, Section, TextField } from '../../../components/index.ts';
import type { BookingForm } from '../hooks/useBookingForm.ts';
import { MODE_ICONS } from './modeIcons.ts';
import { OptionGrid } from './OptionGrid.tsx';
import { SlotPicker } from './SlotPicker.tsx';

interface BookingFieldsProps {
  slots: Consultation[];
  booking: BookingForm;
}

export function BookingFields({
  slots,
  booking: { form, slot, mode },
}: BookingFieldsProps): ReactNode {
  const modes =
    slot?.modes ?? VisitMode.options.filter(way => slots.some(open => open.modes.includes(way)));
  return (
    <>
      <SlotPicker slots={slots} {...form.field('slotId')} />
      <Section title="How to meet">
        <OptionGrid
          label="How to meet"
          columns={modes.length}
          options={modes.map(value => ({
            value,
            text: VISIT_MODE_NAMES[value],
            icon: MODE_ICONS[value],
          }))}
          value={mode}
          onChange={form.field('mode').onChange}
        />
      </Section>
      <Section title="Reason">
        <ChoiceField
          label="Reason"
          hideLabel
          options={VISIT_TOPIC_NAMES}
          {...form.field('topic')}
        />
        <TextField
          label="Your questions"
          hideLabel
          multiline
          placeholder="What would you like to talk about?"
          hint="A request is not for emergencies. If it is urgent, call your local emergency number."
          {...form.field('reason')}
        />
      </Section>
    </>
  );
}
