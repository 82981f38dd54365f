import { randomUUID } from 'node:crypto';
import { COACHES, DOCTORS, MEMBERS, OWNER_AND_CARE_TEAM } from './callers.ts';

export default {
  'GET /foods': { allow: [...MEMBERS, ...DOCTORS, ...COACHES], query: '?q=apple' },
  'GET /members/:id/diary-comments': { allow: OWNER_AND_CARE_TEAM },
  'POST /members/:id/diary-comments': {
    allow: ['coach'],
    body: () => ({ id: randomUUID(), date: '2027-01-07', text: 'A good day.' }),
  },
};
