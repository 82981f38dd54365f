import { withDatabase } from './withDatabase.ts';

export function migrate(): Promise<void> {
  return withDatabase(async db => {
    const applied = await db.sql`select from migrations`;
    return `The database is up to date, with ${applied.length} migrations in all.`;
  });
}
