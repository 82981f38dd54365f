import { firstName, PRESCRIPTION_CHANGE_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { DateField, TextField } from '../../../components/index.ts';
import type { OrderForm } from '../hooks/useOrderForm.ts';

export function StartField({ form }: { form: OrderForm }): ReactNode {
  const field = form.field('startDate');
  return (
    <DateField
      label="Starts"
      min={form.today}
      {...field}
      error={field.error ?? form.refusals.startDate}
    />
  );
}

/** The words that go with any order, and the day on which it comes up again. */
export function OrderDetails({ form }: { form: OrderForm }): ReactNode {
  const { proposed, values } = form;
  const name = firstName(form.member.displayName);
  const review = form.field('reviewOn');
  return (
    <>
      <TextField label={`Note to ${name}`} optional multiline {...form.field('note')} />
      <TextField
        label="Reason"
        placeholder={proposed && PRESCRIPTION_CHANGE_NAMES[proposed.change]}
        hint={`${name} and the diet coach can read this too.`}
        {...form.field('reason')}
      />
      {values.status !== 'ended' && (
        <DateField
          label="Next review"
          optional
          hint="Without a date, the review follows the time planned."
          min={form.today}
          {...review}
          error={review.error ?? form.refusals.reviewOn}
        />
      )}
    </>
  );
}
