import { OWNER_AND_CARE_TEAM } from './callers.ts';

export default {
  'GET /members/:id/prescriptions': { allow: OWNER_AND_CARE_TEAM },
  'GET /members/:id/prescriptions/annotated': { allow: ['doctor'] },
  'POST /members/:id/prescriptions': {
    allow: ['doctor'],
    body: {
      medicine: 'Semaglutide',
      doseMg: 0.25,
      frequencyDays: 7,
      startDate: '2027-01-07',
      basedOn: 0,
    },
  },
  'GET /members/:id/history': { allow: ['owner', 'doctor'] },
  'PUT /members/:id/history': { allow: ['owner'], body: { applies: [], phone: '+44 7700 900123' } },
};
