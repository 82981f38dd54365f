import { OWNER_AND_CARE_TEAM } from './callers.ts';

export default {
  'GET /members/:id/prescriptions': { allow: OWNER_AND_CARE_TEAM },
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
};
