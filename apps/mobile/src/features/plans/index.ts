import type { PlanKind } from '@stepwell/domain';
import type { Feature } from '../../navigation/index.ts';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Plan: { kind?: PlanKind } | undefined;
  }
  interface ScreenParams {
    /** From a browser's address, the version arrives as text. */
    PlanVersion: { memberId: string; kind: PlanKind; version: number | string };
    PlanEditor: { memberId: string; kind: PlanKind };
    ReviewEditor: { memberId: string };
  }
}

export const plans: Feature = {};
