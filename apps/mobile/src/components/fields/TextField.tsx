import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { Bound } from '../../hooks/index.ts';
import { MAX_FONT_SCALE, space, themedStyles, typeScale, useColors } from '../../theme/index.ts';
import { type Glyph, Icon } from '../Icon.tsx';
import { Field, type FieldProps, InputBox } from './Field.tsx';

export interface TextFieldProps
  extends FieldProps, Bound<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  ref?: Ref<TextInput>;
  compact?: boolean;
  icon?: Glyph;
  start?: ReactNode;
  end?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  onChange,
  compact,
  icon,
  start,
  end,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, optional, hint, error, grow }}>
      <InputBox focused={focused} compact={compact} error={error}>
        {icon ? <Icon icon={icon} color="muted" /> : start}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={MAX_FONT_SCALE.body}
          placeholderTextColor={colors.muted}
          {...input}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {end}
      </InputBox>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  // No line height: iOS would push a single line off centre.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
}));
