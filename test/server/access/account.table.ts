import { MEMBERS } from './callers.ts';

export default {
  'GET /export': { allow: MEMBERS },
  'GET /members/:id/summary': { allow: ['owner', 'doctor'] },
  'GET /account/openings': { allow: MEMBERS },
  'DELETE /account': { allow: MEMBERS, body: { confirm: 'DELETE' } },
};
