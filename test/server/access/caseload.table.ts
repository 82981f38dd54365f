import { flagAddress } from '../../scenes/caseload.ts';
import { COACHES, DOCTORS } from './callers.ts';

const CARE_TEAM = ['doctor', 'coach'];

// Each caller gets a flag of their own: the doctor's resolving would close the coach's copy.
async function anOpenFlag({ clinic, caller, owner, doctor, coach }) {
  const member = caller === owner ? owner : await clinic.addMember();
  const date = clinic.today();
  await member.log('weight', date, { date, weightKg: 55 });
  return flagAddress(caller?.role === 'coach' ? coach : doctor, member, 'low_bmi');
}

export default {
  'GET /caseload': { allow: [...DOCTORS, ...COACHES] },
  'GET /caseload/counts': { allow: [...DOCTORS, ...COACHES] },
  'GET /members/:id/flags': { allow: CARE_TEAM },
  'GET /members/:id/flag-notes': { allow: CARE_TEAM },
  'POST /members/:id/flags/opened': { allow: ['doctor'] },
  'POST /members/:id/flags/:flagId/resolve': {
    allow: CARE_TEAM,
    params: anOpenFlag,
    body: { note: 'A typing slip.' },
  },
  'POST /members/:id/flags/:flagId/snooze': {
    allow: CARE_TEAM,
    params: anOpenFlag,
    body: { note: 'Weighing again tomorrow.', days: 1 },
  },
};
