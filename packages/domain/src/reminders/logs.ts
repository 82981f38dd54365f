import { z } from 'zod';
import { optional } from '../api/index.ts';
import { logKind } from '../logs/kind.ts';
import { ClockTime } from '../time/index.ts';

export const reminderLog = logKind({
  name: 'Reminder',
  fields: z.object({
    kind: z.enum(['dose', 'water', 'weigh_in']),
    time: ClockTime,
    /** 0 is Sunday; null is every day. */
    weekday: optional(z.int().min(0).max(6)),
    enabled: z.boolean(),
  }),
});
