import { A_CHALLENGE, addChallenge } from '../../scenes/challenges.ts';
import { COACHES, DOCTORS, MEMBERS } from './callers.ts';

const ORGANISERS = [...DOCTORS, ...COACHES, 'admin'];
const createChallenge = ({ clinic }) => ({
  ...A_CHALLENGE,
  startDate: clinic.today(),
  endDate: clinic.today(),
});
const params = fixture => addChallenge(fixture.clinic, createChallenge(fixture));

export default {
  'GET /challenges': { allow: [...MEMBERS, ...ORGANISERS] },
  'POST /challenges': { allow: ORGANISERS, body: createChallenge },
  'GET /challenges/:id': { allow: [...MEMBERS, ...ORGANISERS], params },
  'DELETE /challenges/:id': { allow: ORGANISERS, params },
  'POST /challenges/:id/join': { allow: MEMBERS, params },
  'POST /challenges/:id/leave': { allow: MEMBERS, params },
};
