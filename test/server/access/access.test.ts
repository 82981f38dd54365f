import { describe, expect, it } from 'vitest';
import { startClinic } from '../../support/clinic.ts';
import { buildRowRequest } from './rowRequest.ts';

/** Each table maps a route to an `AccessRow`. Every caller that `allow` does not name must be refused. */
const tables = import.meta.glob('./*.table.ts', { eager: true, import: 'default' });
const TABLE = Object.assign({}, ...Object.values(tables));

const clinic = await startClinic();
const staff = {
  doctor: clinic.doctor,
  coach: clinic.coach,
  otherDoctor: await clinic.addUser({ role: 'doctor' }),
  otherCoach: await clinic.addUser({ role: 'coach' }),
  support: await clinic.addUser({ role: 'support' }),
  admin: await clinic.addUser({ role: 'admin' }),
};

it('has a row for every route that the server mounts', async () => {
  const { json } = await clinic.transport({ method: 'GET', url: '/openapi.json', headers: {} });
  const mounted = Object.entries(json.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(Object.keys(TABLE).sort()).toEqual(mounted.sort());
});

describe('who may call', () => {
  it.each(Object.entries(TABLE))('%s', async (route, row) => {
    const people = {
      ...staff,
      otherMember: await clinic.addMember(),
      owner: await clinic.addMember(),
    };
    const [actual, expected] = [{}, {}];
    for (const [name, caller] of Object.entries({ nobody: undefined, ...people })) {
      const request = await buildRowRequest(route, row, { clinic, caller, ...people });
      const { status } = await clinic.transport(request);
      const refused = caller ? status === 403 || status === 404 : status === 401;
      actual[name] = refused ? 'refused' : status < 300 ? 'allowed' : status;
      expected[name] = row.allow.includes(name) ? 'allowed' : 'refused';
    }
    expect(actual).toEqual(expected);
  });
});
