import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

it('listens on loopback unless told otherwise, and takes an empty value as none', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it.each([
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.example.com'],
  ['DATABASE_URL', 'mysql://db'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '10.0.0.1, 2'],
  ['CLINIC_TIME_ZONE', 'London'],
])('names %s when it is %j', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: `));
});

it.each([
  ['PUBLIC_URL', 'https://clinic.example.com'],
  ['HOST', '0.0.0.0'],
])('refuses %s on the embedded database', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow('Set DATABASE_URL');
  expect(readSettings({ [name]: value, DATABASE_URL: 'postgres://db/stepwell' })[name]).toBe(value);
});
