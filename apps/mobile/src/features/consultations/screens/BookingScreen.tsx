import { canMoveVisit, slotMinutesOf, visitRequestRefusal } from '@stepwell/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  FailureBanner,
  Loaded,
  OnlineButton,
  Screen,
  Text,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { BookingFields } from '../components/BookingFields.tsx';
import { DoctorCard } from '../components/DoctorCard.tsx';
import { useBookingForm } from '../hooks/useBookingForm.ts';
import { useOpenSlots, useOwnConsultations, useOwnDoctor } from '../hooks/useConsultations.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';

const NO_DOCTOR = {
  title: 'No doctor yet',
  text: 'The clinic will give you a doctor soon. Their times will then show here.',
};
const NO_SLOTS = {
  title: 'No times are open',
  text: 'You can ask your doctor for one.',
};

export function BookingScreen(): ReactNode {
  const navigator = useNavigator();
  const params = useParams<'BookConsultation'>() ?? {};
  const { now } = useMoment();
  const words = useVisitWords();
  const doctor = useOwnDoctor().data?.doctor;
  const own = useOwnConsultations().data?.items ?? [];
  const slots = useOpenSlots();
  const replaced = own.find(
    visit => visit.id === params.replacesId && canMoveVisit(visit, 'reschedule', 'member', now),
  );
  const booking = useBookingForm(slots.data, params, replaced);
  const { form, slot, failure } = booking;
  const refusal = form.isSubmitting
    ? undefined
    : visitRequestRefusal(own, replaced?.id ?? null, now);
  const typical = slot ?? slots.data?.[0];

  return (
    <Screen
      title={replaced ? 'Reschedule' : 'Book a consultation'}
      footer={
        <>
          <FailureBanner message={failure} />
          {!failure && typical && (
            <Text variant="caption" color="muted" align="center">
              The link appears once your doctor confirms.
            </Text>
          )}
          <OnlineButton
            text={slot ? `Request ${words.when(slot)}` : 'Choose a time'}
            disabled={!slot || !!refusal}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {refusal && <Banner text={refusal.message} />}
      {replaced && (
        <Banner
          tone="accent"
          icon={CalendarClock}
          text={`You keep ${words.when(replaced)} until your doctor confirms the new time.`}
        />
      )}
      {doctor && <DoctorCard doctor={doctor} minutes={typical && slotMinutesOf(typical)} />}
      <Loaded query={slots} skeleton={[104, 120, 68]}>
        {open =>
          open.length > 0 ? (
            <BookingFields slots={open} booking={booking} />
          ) : (
            <EmptyState icon={CalendarX} {...(doctor === null ? NO_DOCTOR : NO_SLOTS)}>
              {doctor && (
                <Button
                  text="Write to your doctor"
                  look="tinted"
                  onPress={() => navigator.navigate('Chat', { kind: 'doctor' })}
                />
              )}
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
