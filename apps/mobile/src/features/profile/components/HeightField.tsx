import type { HeightAsTyped, Units } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Field, NumberField, Row } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';

export function HeightField({
  units,
  value,
  onChange,
  error,
}: Bound<HeightAsTyped> & { units: Units }): ReactNode {
  const part = (name: keyof HeightAsTyped): Bound<string> => ({
    value: value[name],
    onChange: typed => onChange({ ...value, [name]: typed }),
  });
  if (units === 'metric')
    return <NumberField label="Height" unit="cm" step={1} error={error} {...part('cm')} />;
  return (
    <Field label="Height" error={error}>
      <Row>
        <NumberField label="Feet" hideLabel grow unit="ft" {...part('feet')} />
        <NumberField label="Inches" hideLabel grow unit="in" {...part('inches')} />
      </Row>
    </Field>
  );
}
