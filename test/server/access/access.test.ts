import { Sessions } from '@stepwell/server';
import { describe, expect, it } from 'vitest';
import { startClinic } from '../../support/clinic.ts';

/**
 * Each table maps a route to `{ allow, params?, query?, body? }`. `allow` names callers from below;
 * everyone else must be refused. `params` and `body` may be functions of the scene, and run afresh
 * for each caller. Without `params`, `:id` is the owner's id.
 */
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

const resolve = (part, scene) => (typeof part === 'function' ? part(scene) : part);

async function statusFor(
  caller,
  route,
  { params = ({ owner }) => ({ id: owner.id }), query = '', body },
  scene,
) {
  const [method, path] = route.split(' ');
  const values = await resolve(params, scene);
  const payload = JSON.stringify(await resolve(body, scene));
  const { status } = await clinic.transport({
    method,
    url: path.replace(/:(\w+)/g, (_, name) => values[name]) + query,
    body: payload,
    headers: {
      ...(payload && { 'content-type': 'application/json' }),
      // A token of its own, because some routes end the sign-in.
      ...(caller && {
        authorization: `Bearer ${await clinic.server.get(Sessions).start(clinic.db, caller)}`,
      }),
    },
  });
  return status;
}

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
    const [seen, wanted] = [{}, {}];
    for (const [name, caller] of Object.entries({ nobody: undefined, ...people })) {
      const status = await statusFor(caller, route, row, { clinic, caller, ...people });
      const refused = caller ? status === 403 || status === 404 : status === 401;
      seen[name] = refused ? 'refused' : status < 300 ? 'allowed' : status;
      wanted[name] = row.allow.includes(name) ? 'allowed' : 'refused';
    }
    expect(seen).toEqual(wanted);
  });
});
