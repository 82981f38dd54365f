import { DAY_MS, plusMs } from '@stepwell/domain';
import fc from 'fast-check';

const createNestedArray = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const INVALID_VALUES = [
  ...[
    null,
    true,
    '',
    ' ',
    [],
    {},
    [null],
    { length: 1e9 },
    { toString: 1 },
    createNestedArray(200),
  ],
  ...[0, -1, 0.1, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308, '9'.repeat(400), 'NaN', 'Infinity'],
  ...[
    'a\0b',
    '\ud800',
    '👩🏽‍⚕️',
    "'; drop table users; --",
    '%',
    '\\',
    '<script>',
    '__proto__',
    'constructor',
    'x'.repeat(70_000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '9999-12-31T23:59:59Z',
    '2027-01-07T25:00:00+99:00',
    '24:00',
  ],
];

/** Bodies that `JSON.stringify` cannot produce, or that exceed a limit. */
export const rawBodyArbitrary = fc.constantFrom(
  '',
  '{"a":',
  '{"a":1e999}',
  '{"__proto__":{"role":"admin"}}',
  `{"editedAt":"2027-01-07T08:00:00Z","changes":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
  JSON.stringify({ text: 'x'.repeat(1_100_000) }),
);

function createStringArbitrary({ format }, { ids, now }) {
  const instants = [-400, -1, 0, 0, 2, 9].map(days => plusMs(now, days * DAY_MS));
  if (format === 'uuid') return fc.constantFrom(...ids);
  if (format === 'email') return fc.emailAddress();
  if (format === 'date-time') return fc.constantFrom(...instants);
  if (format === 'date') return fc.constantFrom(...instants.map(instant => instant.slice(0, 10)));
  if (format === 'time') return fc.constantFrom('00:00', '09:00', '23:59');
  return fc.constantFrom(
    'Wegovy',
    'UTC',
    '1',
    '09:00',
    '+442079460123',
    'https://example.com/room',
  );
}

function createValidArbitrary(schema, context) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return fc.oneof(...alternatives.map(option => createValidArbitrary(option, context)));
  if (schema.enum ?? schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  const { minimum = 0, maximum = 100, properties = {}, required = [], items = {} } = schema;
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, property]) => [
            name,
            createFuzzArbitrary(property, context),
          ]),
        ),
        { requiredKeys: required },
      );
    case 'array':
      return fc.array(createFuzzArbitrary(items, context), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.constantFrom(minimum, minimum + 1, Math.round((minimum + maximum) / 2), maximum);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return createStringArbitrary(schema, context);
  }
}

/** Mostly values that fit the JSON `schema`, so that the invalid ones reach code behind validation. */
export function createFuzzArbitrary(schema, context) {
  return fc.oneof(
    { arbitrary: createValidArbitrary(schema, context), weight: 7 },
    { arbitrary: fc.constantFrom(...INVALID_VALUES), weight: 1 },
  );
}
