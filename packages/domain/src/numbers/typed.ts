import { z } from 'zod';

interface Notation {
  /** For steps, ml, kcal and grams, where a separator before three digits groups thousands. */
  thousands?: boolean;
}

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads a number as people type it, with either decimal mark. */
export function readNumber(typed: string, { thousands }: Notation = {}): number | undefined {
  const text = typed.trim();
  const [, whole, , fraction = '0'] = (thousands ? GROUPED.exec(text) : null) ?? [];
  if (whole) return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : undefined;
}

/** The text of a form's number field. Pipe it into the rule that the server uses. */
export function typedNumber(notation?: Notation): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const value = readNumber(typed, notation);
    if (value !== undefined) return value;
    context.addIssue(
      typed.trim() ? 'Use digits only, with one decimal mark at most.' : 'Enter a number.',
    );
    return z.NEVER;
  });
}
