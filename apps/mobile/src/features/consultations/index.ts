import type { Feature } from '../../navigation/index.ts';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Schedule: undefined;
  }
  interface ScreenParams {
    BookConsultation: { replacesId?: string } | undefined;
    Consultations: undefined;
    Consultation: { id: string };
    WeeklyHours: undefined;
  }
}

export const consultations: Feature = {};
