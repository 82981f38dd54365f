import { Column, type ColumnOptions } from 'typeorm';

/** A `timestamptz` that code sees as an `Instant`. */
export function InstantColumn(options: ColumnOptions = {}): PropertyDecorator {
  return Column({
    type: 'timestamptz',
    transformer: {
      to: (instant: unknown) => instant,
      from: (date: Date | null) => date?.toISOString() ?? null,
    },
    ...options,
  });
}
