import type { ReactNode } from 'react';
import { ChoiceField, type FieldProps } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';

interface NumberChoicesProps extends FieldProps, Bound<number> {
  choices: number[];
  nameOf: (choice: number) => string;
}

/** A value that is not among the choices is shown with them. */
export function NumberChoices({
  choices,
  nameOf,
  value,
  onChange,
  ...field
}: NumberChoicesProps): ReactNode {
  return (
    <ChoiceField
      {...field}
      options={Object.fromEntries([...choices, value].map(choice => [choice, nameOf(choice)]))}
      value={String(value)}
      onChange={choice => onChange(Number(choice))}
    />
  );
}

export function SlotLengthField(bound: Bound<number>): ReactNode {
  return (
    <NumberChoices
      label="Slot length"
      choices={[10, 15, 20, 30, 45, 60]}
      nameOf={minutes => `${minutes} min`}
      {...bound}
    />
  );
}
