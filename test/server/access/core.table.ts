import { randomUUID } from 'node:crypto';
import { authRoutes } from '@stepwell/domain';
import { A_PROFILE } from '../../support/clinicDriver.ts';
import { ANYONE, MEMBERS, OWNER_AND_CARE_TEAM, SIGNED_IN } from './callers.ts';

const editedAt = '2027-01-07T07:00:00Z';
const aWeight = { type: 'weight', id: '2027-01-06' };
const newAddress = () => ({ email: `${randomUUID()}@example.com` });

async function aFreshCode({ clinic }) {
  const body = newAddress();
  await clinic.api(authRoutes.requestCode, { body });
  return { ...body, code: clinic.mailbox.codeFor(body.email) };
}

export default {
  'GET /health': { allow: ANYONE },
  'GET /ready': { allow: ANYONE },
  'POST /auth/request': { allow: ANYONE, body: newAddress },
  'POST /auth/verify': { allow: ANYONE, body: aFreshCode },
  'POST /auth/sign-out': { allow: SIGNED_IN },
  'GET /clinic': { allow: SIGNED_IN },
  'GET /profile': { allow: MEMBERS },
  'PUT /profile': { allow: MEMBERS, body: A_PROFILE },
  'PATCH /profile': { allow: MEMBERS, body: { units: 'imperial' } },
  'GET /members/:id/profile': { allow: OWNER_AND_CARE_TEAM },
  'PUT /logs/:type/:id': {
    allow: MEMBERS,
    params: aWeight,
    body: { date: aWeight.id, weightKg: 99, editedAt },
  },
  'DELETE /logs/:type/:id': { allow: MEMBERS, params: aWeight, query: `?editedAt=${editedAt}` },
  'POST /logs/batch': { allow: MEMBERS, body: { changes: [] } },
  'GET /logs': { allow: MEMBERS },
  'GET /members/:id/logs/:type': {
    allow: OWNER_AND_CARE_TEAM,
    params: ({ owner }) => ({ id: owner.id, type: 'weight' }),
  },
  'GET /members/:id/milestones': { allow: OWNER_AND_CARE_TEAM },
  'GET /members/:id/doses': { allow: OWNER_AND_CARE_TEAM },
};
