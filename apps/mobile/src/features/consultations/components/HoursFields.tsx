import {
  BOOKING_WEEKS,
  countOf,
  datesIn,
  TypedTimeZone,
  VISIT_MODE_NAMES,
  wallClock,
  weekAround,
  type WeeklyHours,
} from '@stepwell/domain';
import Globe from 'lucide-react-native/icons/globe';
import { Fragment, type ReactNode } from 'react';
import {
  Column,
  Divider,
  FailureBanner,
  ManyChoicesField,
  Section,
  TextField,
} from '../../../components/index.ts';
import { type SchemaForm, useMoment } from '../../../hooks/index.ts';
import { DaysOffField } from './DaysOffField.tsx';
import { NumberChoices, SlotLengthField } from './NumberChoices.tsx';
import { WorkDayFields } from './WorkDayFields.tsx';

export function HoursFields({ form }: { form: SchemaForm<WeeklyHours> }): ReactNode {
  const { now, today } = useMoment();
  const zone = TypedTimeZone.safeParse(form.values.timeZone).data;
  return (
    <>
      <TextField
        label="Time zone"
        icon={Globe}
        autoCapitalize="none"
        autoCorrect={false}
        hint={
          zone
            ? `It is ${wallClock(now, zone).time} there. Your hours follow its clock changes.`
            : 'Type a zone or its city, such as New York.'
        }
        {...form.field('timeZone')}
      />
      <Section title="Every week">
        {datesIn(weekAround(today)).map(date => (
          <Fragment key={date}>
            <WorkDayFields form={form} date={date} />
            <Divider />
          </Fragment>
        ))}
        <FailureBanner message={form.field('periods').error} />
      </Section>
      <Section title="Slots">
        <Column gap="md">
          <SlotLengthField {...form.field('slotMinutes')} />
          <ManyChoicesField
            label="How to meet"
            options={VISIT_MODE_NAMES}
            {...form.field('modes')}
          />
          <NumberChoices
            label="Notice"
            choices={[0, 2, 12, 24, 48]}
            nameOf={hours => (hours === 0 ? 'None' : countOf(hours, 'hour'))}
            hint={`A slot opens ${BOOKING_WEEKS} weeks ahead, and closes this long before it starts.`}
            {...form.field('noticeHours')}
          />
        </Column>
      </Section>
      <Section title="Days off">
        <DaysOffField {...form.field('daysOff')} />
      </Section>
      <Section title="About you">
        <TextField
          label="Introduction"
          optional
          multiline
          hint="Members read this when they book."
          {...form.field('introduction')}
        />
      </Section>
    </>
  );
}
