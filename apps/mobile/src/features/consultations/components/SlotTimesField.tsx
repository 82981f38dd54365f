import { PlainDate, plusDays, type WallClock } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  Column,
  DateField,
  Field,
  type FieldProps,
  LinkButton,
  Row,
  TimeField,
} from '../../../components/index.ts';
import { type Bound, useToday } from '../../../hooks/index.ts';

interface SlotTimesFieldProps extends FieldProps, Bound<WallClock[]> {
  most: number;
  /** The first one that is added falls a day after this. */
  after: WallClock;
}

/** A few days and times. Read it with `typedSlotStarts`. */
export function SlotTimesField({
  value,
  onChange,
  most,
  after,
  ...field
}: SlotTimesFieldProps): ReactNode {
  const today = useToday();
  const change = (index: number, part: Partial<WallClock>): void =>
    onChange(value.map((slot, at) => (at === index ? { ...slot, ...part } : slot)));
  const add = (): void => {
    const last = value.findLast(({ date }) => PlainDate.safeParse(date).success) ?? after;
    onChange([...value, { ...last, date: plusDays(last.date, 1) }]);
  };

  return (
    <Column>
      <Field {...field}>
        {value.map(({ date, time }, index) => (
          <Row key={index}>
            <Column style={{ flex: 3 }}>
              <DateField
                label={`Day ${index + 1}`}
                hideLabel
                min={today}
                value={date}
                onChange={picked => change(index, { date: picked })}
              />
            </Column>
            <Column style={{ flex: 2 }}>
              <TimeField
                label={`Time ${index + 1}`}
                hideLabel
                value={time}
                onChange={picked => change(index, { time: picked })}
              />
            </Column>
          </Row>
        ))}
      </Field>
      <Row justify="space-between">
        {value.length < most && <LinkButton text="Add a time" onPress={add} />}
        {value.length > (field.optional ? 0 : 1) && (
          <LinkButton text="Remove the last" onPress={() => onChange(value.slice(0, -1))} />
        )}
      </Row>
    </Column>
  );
}
