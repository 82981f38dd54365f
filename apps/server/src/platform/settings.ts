import { Clinic } from '@stepwell/domain';
import { z } from 'zod';

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];
const clinic = Clinic.shape;

const ProxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const ProxyAddresses = z
  .string()
  .refine(
    list => list.split(',').every(address => ProxyAddress.safeParse(address.trim()).success),
    'List addresses or ranges, as in 127.0.0.1,10.0.0.0/8.',
  );

/** Those without a description are for development and tests, and `--help` leaves them out. */
const Settings = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Start it with postgres://.')
      .optional()
      .describe('PostgreSQL 15 or later; without it Stepwell is a trial'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Start it with smtp:// or smtps://.' })
      .optional()
      .describe('the mail server, which "serve" needs'),
    MAIL_FROM: z
      .string()
      .regex(/[^\s<>@]+@[^\s<>@]+/, 'Give an address, as in Elm Clinic <care@example.com>.')
      .default('Stepwell <stepwell@localhost>')
      .describe('the sender of every e-mail'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'Start it with https://.' })
      .optional()
      .describe('the address at which people reach the clinic'),
    HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
    PORT: z.coerce
      .number('Give a port from 0 to 65535.')
      .int()
      .min(0)
      .max(65_535)
      .default(3000)
      .describe('the port to listen on'),
    TRUSTED_PROXIES: ProxyAddresses.optional().describe(
      'proxies whose X-Forwarded-For is believed',
    ),
    REQUESTS_PER_MINUTE: z.coerce
      .number('Give a whole number above 0.')
      .int()
      .min(1)
      .default(3000)
      .describe('the limit for each person or address'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'])
      .default('info')
      .describe('silent, error, warn or info'),
    CLINIC_NAME: clinic.name.default('Stepwell clinic').describe('a new clinic’s name'),
    CLINIC_TIME_ZONE: clinic.timeZone.default('UTC').describe('a new clinic’s time zone'),
    CLINIC_PHONE: clinic.phone.describe('a new clinic’s own number'),
    SUPPORT_PHONE: clinic.supportPhone.describe('a new clinic’s support number'),
    EMERGENCY_PHONE: clinic.emergencyPhone.describe('a new clinic’s emergency number'),
    /** `memory://` keeps nothing. */
    DATA_DIR: z.string().default('stepwell-data').describe('the folder of a trial’s database'),
    /** A dump that a new embedded database starts from. */
    DATA_SNAPSHOT: z.string().optional(),
    WEB_DIR: z.string().optional(),
    /** A module whose `ports` export supplies the mailer and the clock. */
    STEPWELL_PORTS: z.string().optional(),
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

export function settingsHelp(): string {
  const defaults: Record<string, unknown> = readSettings({});
  return Object.entries(Settings.shape)
    .filter(([, { description }]) => description)
    .map(([name, { description }]) => {
      const fallback = defaults[name] ? ` (default: ${JSON.stringify(defaults[name])})` : '';
      return `  ${name.padEnd(21)}${description}${fallback}`;
    })
    .join('\n');
}
