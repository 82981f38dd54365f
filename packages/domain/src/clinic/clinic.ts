import { z } from 'zod';
import { numberFrom, optional, requiredText, type Route } from '../api/index.ts';
import { ClockTime, TimeZone } from '../time/index.ts';

/** Looser than a member's number: emergency numbers and short codes belong to no numbering plan. */
const DialledNumber = z
  .string()
  .trim()
  .regex(/^\+?[\d(][\d ().-]{2,24}$/, 'Enter a phone number in digits.');

export const Clinic = z
  .object({
    name: requiredText(80, 'Enter the clinic’s name.'),
    timeZone: TimeZone,
    /** 0 is Sunday. */
    openDays: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
    opensAt: ClockTime,
    closesAt: ClockTime,
    /** A message is promised an answer within this many opening hours. */
    replyHours: numberFrom(1, 100, 'a reply time', 'hours').int('Enter whole hours.'),
    phone: optional(DialledNumber),
    supportPhone: optional(DialledNumber),
    emergencyPhone: optional(DialledNumber),
  })
  .refine(({ opensAt, closesAt }) => opensAt < closesAt, {
    path: ['closesAt'],
    error: 'Closing time must be after opening time.',
  });
export type Clinic = z.infer<typeof Clinic>;

export const clinicRoutes = {
  get: {
    method: 'GET',
    path: '/clinic',
    summary: 'The clinic’s name, hours and numbers',
    topic: 'clinic',
    reply: Clinic,
  },
  update: {
    method: 'PUT',
    path: '/clinic',
    summary: 'Change the clinic’s name, hours and numbers',
    topic: 'clinic',
    body: Clinic,
  },
} satisfies Record<string, Route>;
