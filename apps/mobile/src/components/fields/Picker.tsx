import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDate } from '@stepwell/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useToday } from '../../hooks/index.ts';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { InputBox } from './Field.tsx';
import type { PickerProps } from './picker.types.ts';

// The picker is run in UTC, so that no zone can shift a plain date or time.
const inUtc = (date: string, time = '12:00'): Date => new Date(`${date}T${time}:00Z`);

export function Picker({ mode, label, value, onChange, error, min, max }: PickerProps): ReactNode {
  const today = useToday();
  const [open, setOpen] = useState(false);
  const isDate = mode === 'date';
  const shown =
    (isDate && value ? formatDate(value, 'EEE d MMM yyyy') : value) || `Choose a ${mode}`;
  const picked = isDate ? inUtc(value || (min ?? max ?? today)) : inUtc(today, value || undefined);
  const report = (date: Date): void =>
    onChange(isDate ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));

  // Android's picker is a dialog that answers once. iOS's wheel stays, and reports only when turned.
  const toggle = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios' && !value) report(picked);
    setOpen(!open);
  };
  const handleValueChange = (_event: unknown, date: Date): void => {
    if (Platform.OS === 'android') setOpen(false);
    report(date);
  };

  return (
    <>
      <Touchable label={`${label}: ${shown}`} onPress={toggle}>
        <InputBox focused={open} error={error}>
          <Text variant="body" color={value ? 'text' : 'muted'} grow>
            {shown}
          </Text>
          <Icon icon={isDate ? Calendar : Clock} color="muted" />
        </InputBox>
      </Touchable>
      {open && (
        <DateTimePicker
          mode={mode}
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          timeZoneName="UTC"
          value={picked}
          minimumDate={min ? inUtc(min) : undefined}
          maximumDate={max ? inUtc(max) : undefined}
          onValueChange={handleValueChange}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
