import { z } from 'zod';
import { TypedTimeZone } from '../consultations/zones.ts';
import { typedNumber } from '../numbers/typed.ts';
import { Clinic } from './clinic.ts';

const TypedPhone = z.string().transform(typed => typed.trim() || null);

/** The clinic record as the administrator's form holds it. */
export const TypedClinic = z
  .object({
    name: z.string(),
    timeZone: TypedTimeZone,
    openDays: z.array(z.string().transform(Number)),
    opensAt: z.string(),
    closesAt: z.string(),
    replyHours: typedNumber(),
    phone: TypedPhone,
    supportPhone: TypedPhone,
    emergencyPhone: TypedPhone,
  })
  .transform((fields): z.input<typeof Clinic> => fields)
  .pipe(Clinic);
