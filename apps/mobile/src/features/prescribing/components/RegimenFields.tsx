import {
  FORMULARY,
  intervalText,
  labelPlan,
  MEDICINE_ROUTE_NAMES,
  type Product,
  productFor,
  readNumber,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { ChoiceField, LinkButton, NumberField, Row, TextField } from '../../../components/index.ts';
import type { OrderForm } from '../hooks/useOrderForm.ts';
import { type TypedOrder, typedSteps } from '../service/orderFields.ts';

function productIn({ medicine, frequencyDays }: TypedOrder): Product | undefined {
  return productFor({ medicine, frequencyDays: readNumber(frequencyDays) });
}

function labelText({ name, ingredient, route, frequencyDays, labelledFor }: Product): string {
  return `${name} (${ingredient}) is labelled for ${labelledFor}. ${MEDICINE_ROUTE_NAMES[route]}, ${intervalText(frequencyDays)}.`;
}

export function LabelSteps({ form }: { form: OrderForm }): ReactNode {
  const product = productIn(form.values);
  if (!product) return null;
  return (
    <ChoiceField
      label="Label steps"
      // Keyed by their words, because an object would put whole numbers first.
      options={Object.fromEntries(product.stepsMg.map(mg => [`${mg} mg`, `${mg} mg`]))}
      value={`${readNumber(form.values.doseMg)} mg`}
      onChange={step => form.field('doseMg').onChange(String(parseFloat(step)))}
    />
  );
}

export function RegimenFields({ form }: { form: OrderForm }): ReactNode {
  const { values, field } = form;
  const product = productIn(values);
  const typed = values.medicine.trim().toLowerCase();
  const isPicked = product?.name.toLowerCase() === typed;
  const offered = FORMULARY.filter(({ name, ingredient }) =>
    `${name} ${ingredient}`.toLowerCase().includes(typed),
  );

  // Milligrams do not carry over between products, so neither do planned steps.
  const change =
    (name: 'medicine' | 'frequencyDays') =>
    (value: string): void => {
      const next = productIn({ ...values, [name]: value });
      field(name).onChange(value);
      if (next === product) return;
      field('plannedSteps').onChange(typedSteps(next ? labelPlan(next) : []));
      if (name !== 'medicine') return;
      if (product) field('doseMg').onChange('');
      if (next) field('frequencyDays').onChange(String(next.frequencyDays));
    };

  return (
    <>
      <TextField
        label="Medicine"
        placeholder="Pick below, or write another"
        autoCorrect={false}
        hint={
          product
            ? labelText(product)
            : offered.length === 0
              ? 'Not in the formulary, so no label is checked.'
              : undefined
        }
        end={
          !!typed && (
            <LinkButton
              text="Change"
              label="Change the medicine"
              onPress={() => change('medicine')('')}
            />
          )
        }
        {...field('medicine')}
        onChange={change('medicine')}
      />
      {!isPicked && offered.length > 0 && (
        <ChoiceField
          label="Formulary"
          hideLabel
          options={Object.fromEntries(offered.map(({ name }) => [name, name]))}
          value={null}
          onChange={change('medicine')}
        />
      )}
      <Row gap="md" align="flex-start">
        <NumberField label="Dose" unit="mg" grow {...field('doseMg')} />
        <NumberField
          label="Every"
          unit={readNumber(values.frequencyDays) === 1 ? 'day' : 'days'}
          inputMode="numeric"
          grow
          value={values.frequencyDays}
          error={field('frequencyDays').error ?? form.refusals.frequencyDays}
          onChange={change('frequencyDays')}
        />
      </Row>
      <LabelSteps form={form} />
    </>
  );
}
