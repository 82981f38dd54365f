import { logTable, migration } from './migration.ts';

export const nutrition = migration(
  'Nutrition1799280000011',
  [
    logTable('food_logs', { columns: 'name text', required: 'name' }),
    logTable('meal_logs', {
      columns: 'date date, slot text, food_id text, grams float8',
      required: 'date, slot, food_id, grams',
    }),
  ].join('\n'),
);
