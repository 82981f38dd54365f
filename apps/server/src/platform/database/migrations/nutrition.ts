import { logTable, migration } from './migration.ts';

export const nutrition = migration(
  'Nutrition1799280000011',
  [
    logTable('food_logs', {
      columns: `
        name text,
        kcal_per_100g float8 check (kcal_per_100g >= 0),
        protein_g float8 check (protein_g between 0 and 100),
        carbs_g float8 check (carbs_g between 0 and 100),
        fat_g float8 check (fat_g between 0 and 100),
        alternative_food_ids text[]`,
      required: 'name, kcal_per_100g, protein_g, carbs_g, fat_g, alternative_food_ids',
    }),
    logTable('meal_logs', {
      columns: `
        date date,
        slot text check (slot in ('breakfast', 'lunch', 'dinner', 'snack')),
        food_id text,
        grams float8 check (grams > 0),
        name text,
        kcal float8,
        protein float8,
        carbs float8,
        fat float8,
        check (least(kcal, protein, carbs, fat) >= 0)`,
      required: 'date, slot, food_id, grams, name, kcal, protein, carbs, fat',
    }),
    `create table diary_comments (
      member_id uuid not null references users on delete cascade,
      id uuid not null,
      date date not null,
      text text not null,
      author_id uuid not null references users,
      author_name text not null,
      created_at timestamptz not null,
      primary key (member_id, id)
    );
    create index on diary_comments (author_id);`,
  ].join('\n'),
);
