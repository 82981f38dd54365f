import type { ReactNode } from 'react';
import { Column, type Glyph, Icon, InputBox, LinkButton, Text } from '../../../components/index.ts';
import { space } from '../../../theme/index.ts';

interface ChangeRowProps {
  icon: Glyph;
  label: string;
  value: string;
  onChange?: () => void;
}

/** A value that is nearly always right as it stands, so its controls stay out of the way. */
export function ChangeRow({ icon, label, value, onChange }: ChangeRowProps): ReactNode {
  return (
    <InputBox>
      <Icon icon={icon} color="muted" />
      <Column grow style={{ padding: space.xs }}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="body">{value}</Text>
      </Column>
      {onChange && (
        <LinkButton text="Change" label={`Change ${label.toLowerCase()}`} onPress={onChange} />
      )}
    </InputBox>
  );
}
