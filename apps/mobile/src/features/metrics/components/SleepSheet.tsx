import {
  ClockTime,
  dateIn,
  minutesCovered,
  PlainDate,
  sleepEndingOn,
  sleepText,
  wallClock,
} from '@stepwell/domain';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { Banner, DateField, Row, TimeField } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useEntryForm } from '../hooks/useEntryForm.ts';
import type { EntrySheetProps } from '../types.ts';
import { EntrySheet } from './EntrySheet.tsx';

export function SleepSheet(props: EntrySheetProps<'sleep'>): ReactNode {
  const { entry } = props;
  const { today, timeZone } = useMoment();
  const initial = {
    start: entry ? wallClock(entry.start, timeZone).time : '23:00',
    end: entry ? wallClock(entry.end, timeZone).time : '07:00',
    date: entry ? dateIn(entry.end, timeZone) : today,
  };
  // Saved unchanged, a night from the health store still leaves out its time awake.
  const schema = z
    .object({ start: ClockTime, end: ClockTime, date: PlainDate })
    .transform(typed =>
      entry && shallow(typed, initial) ? entry : sleepEndingOn(typed.date, typed, timeZone),
    );
  const form = useEntryForm('sleep', props, schema, initial);
  const { data: sleep } = schema.safeParse(form.values);

  return (
    <EntrySheet what="sleep" form={form} {...props}>
      <Row gap="md" align="flex-start">
        <TimeField label="Fell asleep" grow {...form.field('start')} />
        <TimeField label="Woke up" grow {...form.field('end')} />
      </Row>
      <DateField label="Day you woke up" max={today} {...form.field('date')} />
      {sleep && (
        <Banner
          tone="plan"
          icon={Moon}
          title={sleepText(minutesCovered([sleep]))}
          text="from start to end"
        />
      )}
    </EntrySheet>
  );
}
