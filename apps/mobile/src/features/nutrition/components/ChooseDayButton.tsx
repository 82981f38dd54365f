import { PlainDate } from '@stepwell/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button, DateField, IconButton, Sheet } from '../../../components/index.ts';
import { useSchemaForm } from '../../../hooks/index.ts';
import type { DayChoice } from './DayStrip.tsx';

export function ChooseDayButton({ date, today, onChange }: DayChoice): ReactNode {
  const [open, setOpen] = useState(false);
  const form = useSchemaForm(
    z.object({ date: PlainDate.refine(day => day <= today, 'Choose today or an earlier day.') }),
    { date },
    chosen => {
      onChange(chosen.date);
      setOpen(false);
    },
  );
  const show = (): void => {
    form.reset({ date });
    setOpen(true);
  };

  return (
    <>
      <IconButton icon={CalendarDays} label="Choose a day" onPress={show} />
      {open && (
        <Sheet
          title="Choose a day"
          onClose={() => setOpen(false)}
          footer={<Button text="Show this day" onPress={form.submit} />}
        >
          <DateField label="Date" max={today} {...form.field('date')} />
        </Sheet>
      )}
    </>
  );
}
