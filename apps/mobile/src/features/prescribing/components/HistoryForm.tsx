import { isUrgentInHistory, type MedicalHistory, SCREENING_GROUPS } from '@stepwell/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import {
  Banner,
  Column,
  DateField,
  entriesOf,
  FailureBanner,
  NumberField,
  OnlineButton,
  Screen,
  Section,
  TextField,
  toast,
  useLeaveGuard,
  YesNoField,
} from '../../../components/index.ts';
import { useClinic, useProfile, useSchemaForm, useToday } from '../../../hooks/index.ts';
import { CallLink } from '../../treatment/components/CallLink.tsx';
import { useAnswerHistory } from '../hooks/useHistory.ts';
import { HistoryFields, typedHistory } from '../service/historyFields.ts';
import { ScreeningField } from './ScreeningField.tsx';

export function HistoryForm({ history }: { history?: MedicalHistory }): ReactNode {
  const { userId, onGlp1 } = useProfile();
  const today = useToday();
  const clinic = useClinic();
  const answer = useAnswerHistory();
  const form = useSchemaForm(HistoryFields, typedHistory(history, onGlp1), async body => {
    await answer.mutateAsync({ params: { id: userId }, body });
    toast('Your history has gone to your doctor.');
    leave();
  });
  const leave: () => void = useLeaveGuard(form.isDirty);
  const newlyTicked = Object.values(form.values.groups)
    .flatMap(keys => keys ?? [])
    .filter(key => !history?.applies.includes(key));

  return (
    <Screen
      title="Medical history"
      footer={
        <>
          {newlyTicked.some(isUrgentInHistory) && (
            <Banner
              text="If you take a GLP-1 medicine, call your doctor before your next dose."
              action={<CallLink phone={clinic?.phone} />}
            />
          )}
          <FailureBanner
            message={form.hasFieldErrors ? 'Check the answers that are marked.' : form.error}
          />
          <OnlineButton text="Send to my doctor" busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Banner
        tone="accent"
        icon={Lock}
        title="Only your doctor sees this."
        text="Tick what is true for you. When something changes, update it in Settings."
      />
      {entriesOf(SCREENING_GROUPS).map(([group]) => (
        <ScreeningField key={group} group={group} {...form.field(`groups.${group}`)} />
      ))}
      {newlyTicked.includes('low_mood') && (
        <Banner
          text="If you might harm yourself, call the emergency number now. Do not wait for a reply."
          action={<CallLink phone={clinic?.emergencyPhone} />}
        />
      )}
      <Section title="Conditions and medicines">
        <Column gap="lg">
          <YesNoField
            label="Do you take a GLP-1 medicine from another prescriber?"
            hint="Such as Wegovy, Ozempic, Zepbound or Mounjaro."
            {...form.field('outsideGlp1.taking')}
          />
          {form.values.outsideGlp1.taking && (
            <>
              <TextField
                label="Name on the box"
                autoCorrect={false}
                {...form.field('outsideGlp1.medicine')}
              />
              <NumberField
                label="Amount of your last dose"
                unit="mg"
                {...form.field('outsideGlp1.doseMg')}
              />
              <DateField
                label="Date of your last dose"
                max={today}
                {...form.field('outsideGlp1.lastDoseOn')}
              />
            </>
          )}
          <TextField label="Other conditions" optional multiline {...form.field('conditions')} />
          <TextField
            label="Other medicines"
            hint="Include anything that you buy yourself."
            optional
            multiline
            {...form.field('medicines')}
          />
          <TextField label="Allergies" optional {...form.field('allergies')} />
          <TextField
            label="Phone number"
            hint="With its country code. Your doctor calls if something is urgent."
            inputMode="tel"
            autoComplete="tel"
            {...form.field('phone')}
          />
        </Column>
      </Section>
    </Screen>
  );
}
