import type { Feature } from '../../navigation/index.ts';
import { ImportRow } from './components/ImportRow.tsx';
import { ImportScreen } from './screens/ImportScreen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    ImportWeights: undefined;
  }
}

export const imports: Feature = {
  screens: [
    {
      name: 'ImportWeights',
      path: 'weight/import',
      title: 'Import weights',
      roles: ['member'],
      component: ImportScreen,
    },
  ],
  slots: { weightRows: [ImportRow] },
};
