import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field.tsx';
import { Picker } from './Picker';
import type { PickerProps } from './picker.types.ts';

type Props = FieldProps & Omit<PickerProps, 'mode'>;

export function DateField(props: Props): ReactNode {
  return (
    <Field {...props}>
      <Picker mode="date" {...props} />
    </Field>
  );
}

export function TimeField(props: Omit<Props, 'min' | 'max'>): ReactNode {
  return (
    <Field {...props}>
      <Picker mode="time" {...props} />
    </Field>
  );
}
