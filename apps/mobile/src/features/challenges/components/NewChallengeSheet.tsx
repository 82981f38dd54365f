import { ChallengeMetric, NewChallenge, plusDays, typedNumber } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  ChoiceField,
  DateField,
  FailureBanner,
  NumberField,
  Sheet,
  TextField,
} from '../../../components/index.ts';
import { useSchemaForm, useToday } from '../../../hooks/index.ts';
import { useCreateChallenge } from '../hooks/useChallengeData.ts';
import { METRIC_NAMES } from '../words.ts';

const TypedChallenge = z
  .object({ ...NewChallenge.shape, target: typedNumber({ thousands: true }) })
  .pipe(NewChallenge);

export function NewChallengeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const today = useToday();
  const create = useCreateChallenge();
  const form = useSchemaForm(
    TypedChallenge,
    {
      title: '',
      metric: ChallengeMetric.enum.steps,
      target: '',
      startDate: today,
      endDate: plusDays(today, 13),
    },
    body => create.mutateAsync({ body }).then(onClose),
  );
  return (
    <Sheet
      title="New challenge"
      caption="Every member can see and join it"
      onClose={onClose}
      isDirty={form.isDirty}
      footer={
        <>
          <FailureBanner message={form.error} />
          <Button text="Create challenge" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <TextField label="Title" autoFocus {...form.field('title')} />
      <ChoiceField label="What counts" options={METRIC_NAMES} {...form.field('metric')} />
      <NumberField
        label="Target"
        unit={form.values.metric === 'steps' ? 'steps' : 'min'}
        inputMode="numeric"
        hint="For each member, over the whole challenge."
        {...form.field('target')}
      />
      <DateField label="First day" {...form.field('startDate')} />
      <DateField label="Last day" min={today} {...form.field('endDate')} />
    </Sheet>
  );
}
