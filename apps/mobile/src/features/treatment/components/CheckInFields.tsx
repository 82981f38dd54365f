import {
  APPETITE_NAMES,
  type CheckIn,
  isUrgentSymptom,
  NO_SYMPTOM,
  type Severity,
  SEVERITY_NAMES,
  SIDE_EFFECT_NAMES,
  symptomName,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Chip,
  ChoiceField,
  Column,
  Field,
  type FieldProps,
  Row,
  Segments,
  Text,
} from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';

const CHOICES = Object.entries({ [NO_SYMPTOM]: 'None', ...SIDE_EFFECT_NAMES });
const SHOWN_AT_FIRST = 6;

export function CheckInFields({
  value,
  onChange,
  ...field
}: FieldProps & Bound<CheckIn>): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const { symptoms, appetite } = value;
  const has = (name: string): boolean => symptoms.some(({ symptom }) => symptom === name);

  const toggle = (name: string): void => {
    const isNone = name === NO_SYMPTOM;
    const kept = isNone
      ? []
      : symptoms.filter(({ symptom }) => symptom !== name && symptom !== NO_SYMPTOM);
    const added = { symptom: name, severity: isNone ? null : ('mild' as const) };
    onChange({ appetite, symptoms: has(name) ? kept : [...kept, added] });
  };
  const rate = (symptom: string, severity: Severity): void =>
    onChange({
      appetite,
      symptoms: symptoms.map(each => (each.symptom === symptom ? { symptom, severity } : each)),
    });

  return (
    <>
      <Field {...field}>
        <Row wrap role="group" aria-label={field.label} style={styles.chips}>
          {CHOICES.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(([name, text]) => (
            <Chip
              key={name}
              role="checkbox"
              text={text}
              selected={has(name)}
              onPress={() => toggle(name)}
            />
          ))}
          {!showsAll && <Chip role="button" text="More…" onPress={() => setShowsAll(true)} />}
        </Row>
        {symptoms.map(
          ({ symptom, severity }) =>
            severity && (
              <Row key={symptom} wrap>
                <Text variant="label" color="muted" style={styles.symptom}>
                  {symptomName(symptom)}
                </Text>
                <Column style={styles.severity}>
                  <Segments
                    label={`${symptomName(symptom)} was`}
                    options={SEVERITY_NAMES}
                    value={severity}
                    onChange={chosen => rate(symptom, chosen)}
                  />
                </Column>
              </Row>
            ),
        )}
        {symptoms.some(isUrgentSymptom) && (
          <Banner
            tone="danger"
            title="Call the clinic about a severe symptom."
            text="Do not wait for a reply. Saving shows you the numbers."
          />
        )}
      </Field>
      <ChoiceField
        label="Appetite"
        optional
        options={APPETITE_NAMES}
        value={appetite}
        onChange={chosen => onChange({ symptoms, appetite: chosen === appetite ? null : chosen })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  symptom: { flexGrow: 1, flexBasis: 96 },
  severity: { flexGrow: 4, flexBasis: 220 },
});
