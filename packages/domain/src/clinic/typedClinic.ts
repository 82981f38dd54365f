import { z } from 'zod';
import { TypedTimeZone } from '../consultations/zones.ts';
import { typedNumber } from '../numbers/typed.ts';
import { Clinic } from './clinic.ts';

const TypedPhone = z
  .string()
  .transform((typed): z.input<typeof Clinic>['phone'] => typed.trim() || null)
  .pipe(Clinic.shape.phone);

/** The clinic record as the administrator's form holds it. */
export const TypedClinic = z
  .object({
    // Each field is checked here too, so that one field's error does not hide another's.
    ...Clinic.shape,
    timeZone: TypedTimeZone,
    openDays: z.array(z.string().transform(Number)).pipe(Clinic.shape.openDays),
    replyHours: typedNumber().pipe(Clinic.shape.replyHours),
    phone: TypedPhone,
    supportPhone: TypedPhone,
    emergencyPhone: TypedPhone,
  })
  .transform((fields): z.input<typeof Clinic> => fields)
  .pipe(Clinic);
