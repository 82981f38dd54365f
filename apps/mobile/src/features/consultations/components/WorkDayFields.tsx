import { formatDate, type PlainDate, weekdayOf, type WeeklyHours } from '@stepwell/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Column, IconButton, Row, SwitchField, TimeField } from '../../../components/index.ts';
import type { SchemaForm } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';

const MORNING = { from: '09:00', to: '12:00' };
const AFTERNOON = { from: '14:00', to: '17:00' };

interface WorkDayFieldsProps {
  form: SchemaForm<WeeklyHours>;
  /** Any date that falls on the weekday. */
  date: PlainDate;
}

export function WorkDayFields({ form, date }: WorkDayFieldsProps): ReactNode {
  const { value: periods, onChange } = form.field('periods');
  const weekday = weekdayOf(date);
  const name = formatDate(date, 'EEEE');
  const indexes = periods.flatMap((period, index) => (period.weekday === weekday ? index : []));

  // A day that is switched on starts with the hours of the one that was set last.
  const lastSet = periods.filter(period => period.weekday === periods.at(-1)?.weekday);
  const starting = (lastSet.length > 0 ? lastSet : [MORNING]).map(hours => ({ ...hours, weekday }));
  const toggle = (on: boolean): void =>
    onChange(on ? [...periods, ...starting] : periods.filter(period => period.weekday !== weekday));

  return (
    <Column gap="sm">
      <SwitchField label={name} value={indexes.length > 0} onChange={toggle} />
      {indexes.map((index, place) => {
        const label = place === 0 ? name : `${name}, period ${place + 1},`;
        return (
          <Row key={index} align="flex-start">
            <TimeField
              label={`${label} from`}
              hideLabel
              grow
              {...form.field(`periods.${index}.from`)}
            />
            <TimeField
              label={`${label} until`}
              hideLabel
              grow
              {...form.field(`periods.${index}.to`)}
            />
            <Column style={{ marginTop: space.xs }}>
              {place === 0 ? (
                <IconButton
                  icon={Plus}
                  look="tinted"
                  label={`Add hours on ${name}`}
                  onPress={() => onChange([...periods, { ...AFTERNOON, weekday }])}
                />
              ) : (
                <IconButton
                  icon={X}
                  label={`Remove period ${place + 1} of ${name}`}
                  onPress={() => onChange(periods.filter((_, at) => at !== index))}
                />
              )}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
