import type { Feature } from '../../navigation/index.ts';

declare module '../../navigation/routes.ts' {
  interface TabParams {
    Treatment: undefined;
  }
  interface ScreenParams {
    FeelingUnwell: undefined;
  }
}

export const treatment: Feature = {};
