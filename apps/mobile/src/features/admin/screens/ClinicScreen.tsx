import type { Clinic } from '@stepwell/domain';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import {
  Button,
  FailureBanner,
  Loaded,
  ManyChoicesField,
  NumberField,
  type Options,
  Screen,
  Section,
  TextField,
  TimeField,
} from '../../../components/index.ts';
import { useClinicQuery } from '../hooks/useAdminData.ts';
import { useClinicForm } from '../hooks/useAdminForms.ts';

const WEEKDAY_OPTIONS: Options<string> = {
  0: 'Sun',
  1: 'Mon',
  2: 'Tue',
  3: 'Wed',
  4: 'Thu',
  5: 'Fri',
  6: 'Sat',
};

function ClinicForm({ clinic }: { clinic: Clinic }): ReactNode {
  const form = useClinicForm(clinic);
  return (
    <>
      <TextField label="Clinic name" {...form.field('name')} />
      <Section title="Opening hours" />
      <TextField
        label="Time zone"
        icon={Globe}
        hint="Type a zone or its city, such as New York."
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('timeZone')}
      />
      <ManyChoicesField label="Open on" options={WEEKDAY_OPTIONS} {...form.field('openDays')} />
      <TimeField label="Opens at" {...form.field('opensAt')} />
      <TimeField label="Closes at" {...form.field('closesAt')} />
      <NumberField
        label="Reply to messages within"
        unit="opening hours"
        hint="Members see this promise. A later reply counts as overdue."
        {...form.field('replyHours')}
      />
      <Section title="Phone numbers" />
      <TextField
        label="Clinic"
        optional
        inputMode="tel"
        hint="Shown to a member who feels unwell."
        {...form.field('phone')}
      />
      <TextField label="Support" optional inputMode="tel" {...form.field('supportPhone')} />
      <TextField label="Emergency" optional inputMode="tel" {...form.field('emergencyPhone')} />
      <FailureBanner message={form.hasFieldErrors ? 'Check the marked fields.' : form.error} />
      <Button text="Save clinic details" busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function ClinicScreen(): ReactNode {
  return (
    <Screen title="Clinic" caption="What members see">
      <Loaded query={useClinicQuery()}>{clinic => <ClinicForm clinic={clinic} />}</Loaded>
    </Screen>
  );
}
