import type { Feature } from '../../navigation/index.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    PrescriptionEditor: { memberId: string };
    MedicalHistory: undefined;
  }
}

export const prescribing: Feature = {};
