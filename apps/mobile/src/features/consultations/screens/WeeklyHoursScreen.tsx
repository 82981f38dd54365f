import {
  type Consultation,
  countOf,
  DEFAULT_SLOT_MINUTES,
  type Moment,
  plusDays,
  TypedTimeZone,
  WeeklyHours,
} from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import {
  Banner,
  Button,
  FailureBanner,
  Loaded,
  OnlineButton,
  RowCard,
  Screen,
  toast,
  useLeaveGuard,
} from '../../../components/index.ts';
import { useMoment, useSchemaForm } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { HoursFields } from '../components/HoursFields.tsx';
import { VisitRow } from '../components/VisitRow.tsx';
import { useConsultation } from '../hooks/useConsultations.ts';
import { useHours, useSetHours } from '../hooks/useSchedule.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';

const TITLE = 'Weekly hours';
const TypedHours = WeeklyHours.extend({ timeZone: TypedTimeZone });

function startingValues(saved: WeeklyHours | null, { today, timeZone }: Moment): WeeklyHours {
  // Yesterday stays, since it can still be today in the zone of the hours.
  if (saved)
    return { ...saved, daysOff: saved.daysOff.filter(({ to }) => to >= plusDays(today, -1)) };
  return {
    timeZone,
    introduction: '',
    slotMinutes: DEFAULT_SLOT_MINUTES,
    modes: ['video', 'phone'],
    noticeHours: 12,
    periods: [],
    daysOff: [],
  };
}

interface HoursEditorProps {
  saved: WeeklyHours | null;
  onKeptOutside: (bookings: Consultation[]) => void;
}

function HoursEditor({ saved, onKeptOutside }: HoursEditorProps): ReactNode {
  const save = useSetHours();
  const [tried, setTried] = useState(false);
  const form = useSchemaForm(TypedHours, startingValues(saved, useMoment()), async body => {
    const { keptOutside } = await save.mutateAsync({ body });
    toast('Hours saved.');
    if (keptOutside.length > 0) onKeptOutside(keptOutside);
    else leave();
  });
  const leave: () => void = useLeaveGuard(form.isDirty);
  const submit = (): void => {
    setTried(true);
    form.submit();
  };
  // The form is long, so the field at fault may be out of sight.
  const isFaulty = tried && !TypedHours.safeParse(form.values).success;
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <FailureBanner message={isFaulty ? 'Check the fields marked above.' : form.error} />
          <OnlineButton text="Save hours" busy={form.isSubmitting} onPress={submit} />
        </>
      }
    >
      <HoursFields form={form} />
    </Screen>
  );
}

function KeptRow({ booking }: { booking: Consultation }): ReactNode {
  const visit = useConsultation(booking.id).data ?? booking;
  const when = useVisitWords().when(visit);
  return <VisitRow visit={visit} title={visit.memberName ?? ''} detail={when} />;
}

export function WeeklyHoursScreen(): ReactNode {
  const navigator = useNavigator();
  const query = useHours();
  const [kept, setKept] = useState<Consultation[]>();
  if (kept) {
    return (
      <Screen title={TITLE} footer={<Button text="Done" onPress={navigator.goBack} />}>
        <Banner
          title={`${countOf(kept.length, 'booking falls', 'bookings fall')} outside your hours.`}
          text="Nothing has been cancelled. Open any that you cannot keep."
        />
        <RowCard>
          {kept.map(booking => (
            <KeptRow key={booking.id} booking={booking} />
          ))}
        </RowCard>
      </Screen>
    );
  }
  if (query.data) return <HoursEditor saved={query.data.hours} onKeptOutside={setKept} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
