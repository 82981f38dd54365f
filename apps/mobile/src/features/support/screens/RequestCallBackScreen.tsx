import { CALL_TOPIC_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  FailureBanner,
  Loaded,
  OnlineButton,
  Screen,
  TextField,
} from '../../../components/index.ts';
import { useClinicRead } from '../../../hooks/index.ts';
import { CallWindowField } from '../components/CallWindowField.tsx';
import { useCallBackForm } from '../hooks/useCallBackForm.ts';

export function RequestCallBackScreen(): ReactNode {
  const clinic = useClinicRead();
  const form = useCallBackForm();
  return (
    <Screen
      title="Request a call back"
      footer={
        <>
          <FailureBanner message={form.hasFieldErrors ? 'Check the marked fields.' : form.error} />
          <OnlineButton text="Request call back" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <TextField
        label="Your phone number"
        hint="With its country code."
        inputMode="tel"
        autoComplete="tel"
        {...form.field('phone')}
      />
      <ChoiceField
        label="What is it about?"
        hint="For a medical question, write to your doctor."
        options={CALL_TOPIC_NAMES}
        {...form.field('topic')}
      />
      <Loaded query={clinic}>
        {hours => <CallWindowField hours={hours} {...form.field('windowStart')} />}
      </Loaded>
      <TextField
        label="Anything we should know?"
        optional
        multiline
        {...form.field('note')}
        value={form.values.note ?? ''}
      />
    </Screen>
  );
}
