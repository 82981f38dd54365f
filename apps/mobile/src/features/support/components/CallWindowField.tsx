import { callBackWindows, dateIn, dayName, type OpeningHours, wallClock } from '@stepwell/domain';
import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { ChoiceField, Column, Field, Text } from '../../../components/index.ts';
import { type Bound, useMoment } from '../../../hooks/index.ts';

export function CallWindowField({
  hours,
  error,
  ...choice
}: Bound<string> & { hours: OpeningHours }): ReactNode {
  const { now, today, timeZone } = useMoment();
  const days = groups(callBackWindows(hours, now), ({ from }) =>
    dayName(dateIn(from, timeZone), today),
  );
  const time = (instant: string): string => wallClock(instant, timeZone).time;
  return (
    <Field label="When can we call?" hint="Times are in your time zone." error={error}>
      {days.map(([day, windows]) => (
        <Column key={day} gap="xxs">
          <Text variant="overline" color="muted">
            {day}
          </Text>
          <ChoiceField
            label={day}
            hideLabel
            options={Object.fromEntries(
              windows.map(({ from, to }) => [from, `${time(from)}–${time(to)}`]),
            )}
            {...choice}
          />
        </Column>
      ))}
    </Field>
  );
}
