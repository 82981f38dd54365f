import { readNumber } from '@stepwell/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, MAX_FONT_SCALE, space, typeScale } from '../../theme/index.ts';
import { IconButton } from '../Button.tsx';
import { Text } from '../Text.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

interface NumberFieldProps extends TextFieldProps {
  unit: string;
  /** Adds minus and plus buttons. An empty field steps from its `placeholder`. */
  step?: number;
}

/** Holds the text as typed. Read it with `typedNumber` in the form's schema. */
export function NumberField({ unit, step, ...field }: NumberFieldProps): ReactNode {
  const stepButton = (by: number): ReactNode => {
    const whole = Number.isInteger(by);
    const current = readNumber(field.value || (field.placeholder ?? ''), { thousands: whole }) ?? 0;
    return (
      <View style={styles.step}>
        <IconButton
          icon={by < 0 ? Minus : Plus}
          look="plain"
          label={`${by < 0 ? 'Decrease' : 'Increase'} by ${Math.abs(by)} ${unit}`}
          onPress={() => field.onChange(Math.max(0, current + by).toFixed(whole ? 0 : 1))}
        />
      </View>
    );
  };

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE.large}
      style={[styles.number, !!step && styles.centred]}
      start={!!step && stepButton(-step)}
      end={
        <>
          <Text
            color="muted"
            maxFontSizeMultiplier={MAX_FONT_SCALE.large}
            style={step ? styles.unitBeside : styles.unit}
          >
            {unit}
          </Text>
          {!!step && stepButton(step)}
        </>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  number: {
    fontFamily: font.bold,
    fontSize: typeScale.subtitle.fontSize,
    paddingVertical: space.sm,
  },
  centred: { flex: 3, textAlign: 'right' },
  unit: { flexShrink: 0 },
  unitBeside: { flex: 2 },
  step: { marginHorizontal: -space.sm, marginVertical: space.xs },
});
