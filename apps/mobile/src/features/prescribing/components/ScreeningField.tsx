import {
  SCREENING,
  SCREENING_GROUPS,
  type ScreeningGroup,
  type ScreeningKey,
  screeningKeysOf,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Checkbox, Column, Divider, Section } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';

export function ScreeningField({
  group,
  value,
  onChange,
  error,
}: { group: ScreeningGroup } & Bound<ScreeningKey[] | null>): ReactNode {
  const keys = screeningKeysOf(group);
  const tick = (key: ScreeningKey, on: boolean): void => {
    const ticked = keys.filter(each => (each === key ? on : value?.includes(each)));
    onChange(ticked.length > 0 ? ticked : null);
  };
  return (
    <Section title={SCREENING_GROUPS[group]}>
      <Card>
        <Column role="group" aria-label={SCREENING_GROUPS[group]} gap="xs">
          {keys.map(key => (
            <Checkbox
              key={key}
              label={SCREENING[key].statement}
              value={!!value?.includes(key)}
              onChange={on => tick(key, on)}
            />
          ))}
          <Divider />
          <Checkbox
            label="None of these"
            value={value?.length === 0}
            onChange={none => onChange(none ? [] : null)}
            error={error}
          />
        </Column>
      </Card>
    </Section>
  );
}
