import { CODE_LENGTH } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, Row, Text } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';
import { MAX_FONT_SCALE, radius, themedStyles } from '../../../theme/index.ts';

const LABEL = 'Sign-in code';

/** Six cells drawn under one invisible input, so that pasting and autofill work. */
export function CodeCells({ value, onChange, error }: Bound<string>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={LABEL} hideLabel error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.cell, index === value.length && styles.current]}>
              <Text variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE.large}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={LABEL}
          value={value}
          onChangeText={typed => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  current: { borderColor: colors.accent },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent' },
}));
