import type { MealSlot, PlainDate } from '@stepwell/domain';
import type { Feature } from '../../navigation/index.ts';
import { CaloriesTile } from './components/CaloriesTile.tsx';
import { RecordDiary } from './components/RecordDiary.tsx';
import { FoodDiaryScreen } from './screens/FoodDiaryScreen.tsx';
import { FoodSearchScreen } from './screens/FoodSearchScreen.tsx';

declare module '../../navigation/routes.ts' {
  /** Without a date, these screens follow today. */
  interface ScreenParams {
    FoodDiary: { date?: PlainDate } | undefined;
    FoodSearch: { slot: MealSlot; date?: PlainDate };
  }
}

export const nutrition: Feature = {
  screens: [
    {
      name: 'FoodDiary',
      path: 'food',
      title: 'Food diary',
      roles: ['member'],
      component: FoodDiaryScreen,
    },
    {
      name: 'FoodSearch',
      path: 'food/add/:slot',
      title: 'Food search',
      roles: ['member'],
      component: FoodSearchScreen,
    },
  ],
  slots: { todayTiles: [CaloriesTile] },
  recordTabs: [{ name: 'food', title: 'Food', roles: ['doctor', 'coach'], component: RecordDiary }],
};
