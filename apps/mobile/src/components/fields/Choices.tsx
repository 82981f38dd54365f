import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Bound } from '../../hooks/index.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { Field, type FieldProps } from './Field.tsx';

/** Each value with the words that show for it. */
export type Options<Value extends string> = Partial<Record<Value, string>>;

export function entriesOf<Value extends string>(options: Options<Value>): [Value, string][] {
  return Object.entries(options) as [Value, string][];
}

interface ChipProps {
  text: string;
  selected?: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({ text, selected = false, onPress, role = 'radio' }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={text}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.touch}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onButton' : 'text'}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: Options<Value>;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={{ rowGap: 0 }}>
        {entriesOf(options).map(([option, text]) => (
          <Chip
            key={option}
            text={text}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

const YES_OR_NO = { true: 'Yes', false: 'No' };

export function YesNoField({
  value,
  onChange,
  ...field
}: FieldProps & {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <ChoiceField
      {...field}
      options={YES_OR_NO}
      value={typeof value === 'boolean' ? `${value}` : null}
      onChange={answer => onChange(answer === 'true')}
    />
  );
}

type ManyChoicesProps<Value extends string> = FieldProps &
  Bound<NoInfer<Value>[]> & { options: Options<Value> };

export function ManyChoicesField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ManyChoicesProps<Value>): ReactNode {
  const toggle = (option: Value): void =>
    onChange(
      value.includes(option) ? value.filter(chosen => chosen !== option) : [...value, option],
    );
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label} style={{ rowGap: 0 }}>
        {entriesOf(options).map(([option, text]) => (
          <Chip
            key={option}
            role="checkbox"
            text={text}
            selected={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  touch: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.button },
}));
