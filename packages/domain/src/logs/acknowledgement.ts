import { z } from 'zod';
import { Instant } from '../time/index.ts';
import { logKind } from './kind.ts';

/** The member has seen something. The record's id says what, so two phones agree. */
export const acknowledgementLog = logKind({
  name: 'Read receipt',
  fields: z.object({ seenAt: Instant }),
});

/** As in `acknowledgementId('prescription', 3)`. */
export function acknowledgementId(subject: string, key: string | number): string {
  return `${subject}:${key}`;
}
