import { Clinic } from '@stepwell/domain';
import { z } from 'zod';

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];
const clinic = Clinic.shape;

const Settings = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Start it with postgres://.')
      .optional(),
    /** Where the embedded database lives; `memory://` keeps nothing. */
    DATA_DIR: z.string().default('stepwell-data'),
    /** A dump that a new embedded database starts from. */
    DATA_SNAPSHOT: z.string().optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Start it with smtp:// or smtps://.' })
      .optional(),
    MAIL_FROM: z.string().default('Stepwell <stepwell@localhost>'),
    WEB_DIR: z.string().optional(),
    /** A module whose `ports` export supplies the mailer and the clock. */
    STEPWELL_PORTS: z.string().optional(),
    TRUSTED_PROXIES: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    CLINIC_NAME: clinic.name.default('Stepwell clinic'),
    CLINIC_TIME_ZONE: clinic.timeZone.default('UTC'),
    CLINIC_PHONE: clinic.phone,
    SUPPORT_PHONE: clinic.supportPhone,
    EMERGENCY_PHONE: clinic.emergencyPhone,
  })
  .refine(({ DATABASE_URL, PUBLIC_URL }) => DATABASE_URL ?? !PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'The embedded database is for trials. Set DATABASE_URL to serve a clinic.',
  })
  .refine(({ DATABASE_URL, HOST }) => DATABASE_URL ?? LOOPBACK.includes(HOST), {
    path: ['HOST'],
    error: 'A trial listens on loopback only. Set DATABASE_URL to serve other machines.',
  });
export type Settings = z.infer<typeof Settings>;

export const SETTINGS = Symbol('Settings');

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = Settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}
