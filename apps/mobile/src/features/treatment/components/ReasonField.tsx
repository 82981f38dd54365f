import type { ReactNode } from 'react';
import { Chip, Column, Row, TextField, type TextFieldProps } from '../../../components/index.ts';

/** Free text, with the usual answers one tap away. */
export function ReasonField({
  suggestions,
  ...field
}: TextFieldProps & { suggestions: string[] }): ReactNode {
  const add = (suggestion: string): void => {
    if (!field.value.includes(suggestion))
      field.onChange([field.value.replace(/[.\s]+$/, ''), suggestion].filter(Boolean).join('. '));
  };
  return (
    <Column gap="xs">
      <TextField {...field} />
      <Row wrap style={{ rowGap: 0 }}>
        {suggestions.map(suggestion => (
          <Chip key={suggestion} role="button" text={suggestion} onPress={() => add(suggestion)} />
        ))}
      </Row>
    </Column>
  );
}
