import { LOG_TYPES } from '@stepwell/domain';
import { Sessions } from '@stepwell/server';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { flagsOf } from '../scenes/caseload.ts';
import { threadOf } from '../scenes/chat.ts';
import { aConsultation } from '../scenes/consultations.ts';
import { fillRecord } from '../scenes/fullRecord.ts';
import { startClinic } from '../support/clinic.ts';
import { listOperations } from '../support/openApi.ts';
import { createFuzzArbitrary, rawBodyArbitrary } from './fuzzValues.ts';

const REQUESTS_PER_CASE = 80;

const clinic = await startClinic();
const { operations, schemas } = await listOperations(clinic);

const getBodySchema = ({ requestBody }) => requestBody?.content['application/json'].schema;

/** The document describes each log type's fields as a component, apart from the routes. */
function expandLogTypes(operation) {
  const isLogWrite = operation.path.startsWith('/logs/') && operation.requestBody;
  if (!isLogWrite) return [{ ...operation, logType: '', bodySchema: getBodySchema(operation) }];

  return LOG_TYPES.map(logType => {
    const { properties, required = [] } = schemas[`${logType}Log`];
    const envelope = {
      editedAt: { format: 'date-time' },
      type: { const: logType },
      id: { format: 'date' },
    };
    const change = {
      type: 'object',
      properties: { ...properties, ...envelope },
      required: [...required, ...Object.keys(envelope)],
    };
    const batch = {
      type: 'object',
      properties: { changes: { type: 'array', items: change } },
      required: ['changes'],
    };
    return {
      ...operation,
      logType,
      path: operation.path.replace('{type}', logType),
      bodySchema: operation.method === 'PUT' ? change : batch,
    };
  });
}

const cases = operations.flatMap(expandLogTypes);

/** A full record for each case, because valid requests change or delete what they name. */
async function createFixture({ path, roles }) {
  // Staff accounts created by an earlier case must not be assigned the new member.
  await clinic.db
    .sql`update users set takes_new_members = id in (${clinic.doctor.id}, ${clinic.coach.id})`;
  const member = await clinic.addMember();
  const { agent, nextVisit } = await fillRecord(clinic, member);
  const spareDoctor = await clinic.addUser({ role: 'doctor' });
  const people = {
    member,
    doctor: clinic.doctor,
    coach: clinic.coach,
    support: agent,
    admin: await clinic.addUser({ role: 'admin' }),
  };
  const listItems = async url => (await member.send('GET', url)).json.items;

  const recordsByPrefix = {
    '/members': [member, member, ...(await flagsOf(clinic.doctor, member)).slice(0, 1)],
    '/consultations': [
      nextVisit,
      await aConsultation(clinic, member, 'offered'),
      await aConsultation(clinic, member, 'requested'),
    ],
    '/threads': await listItems('/threads'),
    '/support': [await threadOf(member, 'support'), agent],
    '/call-backs': await listItems('/call-backs'),
    '/challenges': await listItems('/challenges'),
    '/': [member, spareDoctor],
  };
  const [, records] = Object.entries(recordsByPrefix).find(([prefix]) => path.startsWith(prefix));
  return {
    callers: roles.length > 0 ? roles.map(role => people[role]) : [member],
    context: { ids: records.map(({ id }) => id), now: clinic.clock.now() },
  };
}

function encodeParameter(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(text.slice(0, 2000).toWellFormed());
}

function createUrlArbitrary({ path, parameters }, context) {
  const values = Object.fromEntries(
    parameters.map(({ name, schema }) => [
      name,
      createFuzzArbitrary(schema, context).map(encodeParameter),
    ]),
  );
  const requiredKeys = parameters.filter(({ required }) => required).map(({ name }) => name);
  return fc.record(values, { requiredKeys }).map(chosen => {
    const query = parameters
      .filter(parameter => parameter.in === 'query' && parameter.name in chosen)
      .map(({ name }) => `${name}=${chosen[name]}`);
    return `${path.replace(/{(\w+)}/g, (_, name) => chosen[name])}?${query.join('&')}`;
  });
}

function createBodyArbitrary(bodySchema, context) {
  if (!bodySchema) return fc.constant(undefined);
  const jsonBody = createFuzzArbitrary(bodySchema, context).map(body => JSON.stringify(body));
  return fc.oneof({ arbitrary: jsonBody, weight: 12 }, { arbitrary: rawBodyArbitrary, weight: 1 });
}

// A new token for each request, because some routes revoke theirs.
const createToken = caller => clinic.server.get(Sessions).start(clinic.db, caller);

const isClearResponse = ({ status, json }) =>
  status < 300 || (status < 500 && !!json?.code && !!json.detail);

it('sends at least 5,000 requests', () => {
  expect(cases.length * REQUESTS_PER_CASE).toBeGreaterThanOrEqual(5000);
});

it.each(cases)(
  '$method $path $logType answers bad input with a result or a clear 4xx',
  async testCase => {
    const { callers, context } = await createFixture(testCase);
    const requestArbitrary = fc.record({
      caller: fc.constantFrom(...callers),
      url: createUrlArbitrary(testCase, context),
      body: createBodyArbitrary(testCase.bodySchema, context),
    });

    const requests = fc.sample(requestArbitrary, {
      seed: 8,
      numRuns: REQUESTS_PER_CASE,
      unbiased: true,
    });
    const tokens = await Promise.all(requests.map(({ caller }) => createToken(caller)));

    const unclear = [];
    for (const [index, { url, body }] of requests.entries()) {
      const headers = {
        authorization: `Bearer ${tokens[index]}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      };
      const response = await clinic.transport({ method: testCase.method, url, body, headers });
      if (!isClearResponse(response))
        unclear.push(`${response.status} ${url.slice(0, 200)} ${body?.slice(0, 400)}`);
    }
    expect(unclear).toEqual([]);
  },
);
