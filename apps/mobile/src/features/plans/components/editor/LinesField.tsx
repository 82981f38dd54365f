import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Field, IconButton, Row, Text, TextField } from '../../../../components/index.ts';
import type { Bound } from '../../../../hooks/index.ts';

interface LinesFieldProps extends Bound<string[]> {
  label: string;
  /** Names one box for a screen reader, as in "Lunch suggestion". */
  lineName: string;
  placeholder: string;
}

/** A list of texts that can grow and shrink. It always offers at least one box. */
export function LinesField({
  label,
  lineName,
  placeholder,
  value,
  onChange,
  error,
}: LinesFieldProps): ReactNode {
  const lines = value.length > 0 ? value : [''];
  const [added, setAdded] = useState(false);
  const add = (): void => {
    setAdded(true);
    onChange([...lines, '']);
  };

  return (
    <Field label={label} hideLabel error={error}>
      <Row>
        <Text variant="heading" grow>
          {label}
        </Text>
        <IconButton
          icon={Plus}
          look="tinted"
          label={`Add a ${lineName.toLowerCase()}`}
          onPress={add}
        />
      </Row>
      {lines.map((line, index) => (
        <Row key={index}>
          <TextField
            label={`${lineName} ${index + 1}`}
            hideLabel
            grow
            multiline
            autoFocus={added}
            placeholder={placeholder}
            style={{ minHeight: 0 }}
            value={line}
            onChange={text => onChange(lines.map((other, at) => (at === index ? text : other)))}
          />
          <IconButton
            icon={X}
            label={`Remove ${lineName.toLowerCase()} ${index + 1}`}
            onPress={() => onChange(lines.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
    </Field>
  );
}
