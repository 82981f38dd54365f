import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Feature } from '../../navigation/index.ts';
import { CancellationNotice } from './components/CancellationNotice.tsx';
import { CareConsultation } from './components/CareConsultation.tsx';
import { RecordVisitRow, TodayVisitRow } from './components/NextVisitRows.tsx';
import { OfferSlotsButton, SlotsTab } from './components/SlotsTab.tsx';
import { useVisitMarks } from './hooks/useConsultations.ts';
import { useWaitingCount } from './hooks/useSchedule.ts';
import { BookingScreen } from './screens/BookingScreen.tsx';
import { ConsultationScreen } from './screens/ConsultationScreen.tsx';
import { ConsultationsScreen } from './screens/ConsultationsScreen.tsx';
import { ScheduleScreen } from './screens/ScheduleScreen.tsx';
import { VisitScreen } from './screens/VisitScreen.tsx';
import { WeeklyHoursScreen } from './screens/WeeklyHoursScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Schedule: undefined;
  }
  interface ScreenParams {
    BookConsultation: { replacesId?: string; slotId?: string } | undefined;
    Consultations: undefined;
    Consultation: { id: string };
    WeeklyHours: undefined;
  }
}

const one = { name: 'Consultation', path: 'consultations/:id', title: 'Consultation' } as const;

export const consultations: Feature = {
  tabs: [
    {
      name: 'Schedule',
      path: 'schedule',
      title: 'Schedule',
      icon: CalendarDays,
      roles: ['doctor'],
      component: ScheduleScreen,
      useBadge: useWaitingCount,
    },
  ],
  screens: [
    { ...one, roles: ['member'], component: ConsultationScreen },
    { ...one, roles: ['doctor'], component: VisitScreen },
    {
      name: 'Consultations',
      path: 'consultations',
      title: 'Consultations',
      roles: ['member'],
      component: ConsultationsScreen,
    },
    {
      name: 'BookConsultation',
      path: 'book',
      title: 'Book a consultation',
      roles: ['member'],
      component: BookingScreen,
    },
    {
      name: 'WeeklyHours',
      path: 'schedule/hours',
      title: 'Weekly hours',
      roles: ['doctor'],
      component: WeeklyHoursScreen,
    },
  ],
  slots: {
    care: [CareConsultation],
    todayNotices: [CancellationNotice],
    todayRows: [TodayVisitRow],
    recordRows: [RecordVisitRow],
    recordActions: [OfferSlotsButton],
  },
  recordTabs: [{ name: 'slots', title: 'Slots', roles: ['doctor'], component: SlotsTab }],
  useTimelineMarks: useVisitMarks,
};
