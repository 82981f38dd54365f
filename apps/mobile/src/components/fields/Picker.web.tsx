import { type ReactNode, useState } from 'react';
import { size, typeScale, useColors } from '../../theme/index.ts';
import { InputBox } from './Field.tsx';
import type { PickerProps } from './picker.types.ts';

const { fontFamily, fontSize } = typeScale.body;

export function Picker({ mode, label, value, onChange, error, min, max }: PickerProps): ReactNode {
  const color = useColors()[value ? 'text' : 'muted'];
  const [focused, setFocused] = useState(false);
  return (
    <InputBox focused={focused} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={!!error}
        value={value}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: size.touch,
          border: 0,
          padding: 0,
          background: 'none',
          color,
          fontFamily,
          fontSize,
        }}
      />
    </InputBox>
  );
}
