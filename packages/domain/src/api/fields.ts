import { z } from 'zod';
import { formatWhole } from '../numbers/index.ts';

export const Id = z.guid('This is not an id.').toLowerCase();
export const IdParams = z.object({ id: Id });

/** Text that a person wrote, trimmed. It may be empty. */
export function text(maxLength: number): z.ZodString {
  return (
    z
      .string('Enter some text.')
      .trim()
      .max(maxLength, `Use at most ${formatWhole(maxLength)} characters.`)
      // PostgreSQL can store neither NUL nor half of a surrogate pair.
      .refine(
        value => !/[\0\uD800-\uDFFF]/u.test(value),
        'This text holds a character that cannot be stored.',
      )
  );
}

export function requiredText(maxLength: number, whenEmpty: string): z.ZodString {
  return text(maxLength).min(1, whenEmpty);
}

/** A field that may be left out on the wire, and is null from there on. */
export function optional<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

/** `what` completes "Enter … from 30 to 300 kg", as in "a weight". */
export function numberFrom(min: number, max: number, what: string, unit = ''): z.ZodNumber {
  const message = `${`Enter ${what} from ${min} to ${formatWhole(max)} ${unit}`.trim()}.`;
  return z.number(message).min(min, message).max(max, message);
}

/** `next` is the cursor of the following page, or null on the last. */
export function listOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export interface List<T> {
  items: T[];
  next: string | null;
}

export function wholeList<T>(items: T[]): List<T> {
  return { items, next: null };
}
