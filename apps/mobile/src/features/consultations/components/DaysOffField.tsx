import { type DateRange, dateSpanText, DaysOff, plusDays } from '@stepwell/domain';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  Button,
  DateField,
  FailureBanner,
  IconButton,
  ListRow,
  RowCard,
  Sheet,
} from '../../../components/index.ts';
import { type Bound, useSchemaForm, useToday } from '../../../hooks/index.ts';

interface DaysOffSheetProps {
  onAdd: (days: DateRange) => void;
  onClose: () => void;
}

function DaysOffSheet({ onAdd, onClose }: DaysOffSheetProps): ReactNode {
  const today = useToday();
  const tomorrow = plusDays(today, 1);
  const form = useSchemaForm(DaysOff, { from: tomorrow, to: tomorrow }, days => {
    onAdd(days);
    onClose();
  });
  const [first, last] = [form.field('from'), form.field('to')];
  const moveFirst = (date: string): void => {
    first.onChange(date);
    if (last.value === first.value || last.value < date) last.onChange(date);
  };
  return (
    <Sheet
      title="Days off"
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button text="Add these days" onPress={form.submit} />}
    >
      <DateField label="First day" min={today} {...first} onChange={moveFirst} />
      <DateField label="Last day" min={today} {...last} />
    </Sheet>
  );
}

export function DaysOffField({ value, onChange, error }: Bound<DateRange[]>): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <RowCard>
        {value.map((days, index) => (
          <ListRow
            key={index}
            title={dateSpanText(days)}
            end={
              <IconButton
                icon={X}
                label={`Remove ${dateSpanText(days)}`}
                onPress={() => onChange(value.filter(other => other !== days))}
              />
            }
          />
        ))}
      </RowCard>
      <FailureBanner message={error} />
      <Button text="Add days off" look="tinted" small onPress={() => setAdding(true)} />
      {adding && (
        <DaysOffSheet onAdd={days => onChange([...value, days])} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
