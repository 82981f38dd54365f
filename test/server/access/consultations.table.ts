import { A_LINK, aConsultation, aFreeTime, move, SOME_HOURS } from '../../scenes/consultations.ts';
import { DOCTORS, MEMBERS } from './callers.ts';

const OWNER_AND_DOCTOR = ['owner', 'doctor'];

/** Each caller meets a fresh consultation, and the only one that the owner has. */
function ownersOnly(status, then) {
  return async ({ clinic, owner }) => {
    await clinic.db.sql`delete from consultations where member_id = ${owner.id}`;
    const consultation = await aConsultation(clinic, owner, status, { userId: owner.id });
    await then?.(clinic, consultation);
    return { id: consultation.id };
  };
}

// Other tables count on the clock, so the visit goes into the past instead.
const start = (clinic, { id }) => clinic.db.sql`
  update consultations set slot_start = slot_start - interval '1 year', slot_end = slot_end - interval '1 year'
  where id = ${id}`;

async function sign(clinic, consultation) {
  await start(clinic, consultation);
  await move(clinic.doctor, 'sign', consultation, { notes: 'Seen.' });
}

export default {
  'GET /consultations': { allow: [...MEMBERS, ...DOCTORS] },
  'GET /members/:id/consultations': { allow: OWNER_AND_DOCTOR },
  'GET /consultations/:id': { allow: OWNER_AND_DOCTOR, params: ownersOnly('confirmed') },
  'POST /consultations': {
    allow: ['doctor'],
    body: ({ clinic, owner }) => ({ slotStart: aFreeTime(clinic), userId: owner.id }),
  },
  'POST /consultations/:id/withdraw': { allow: ['doctor'], params: ownersOnly('offered') },
  'POST /consultations/:id/request': { allow: ['owner'], params: ownersOnly('offered') },
  'POST /consultations/:id/confirm': {
    allow: ['doctor'],
    params: ownersOnly('requested'),
    body: { link: A_LINK },
  },
  'POST /consultations/:id/link': {
    allow: ['doctor'],
    params: ownersOnly('confirmed'),
    body: { link: 'tel:+15550100' },
  },
  'POST /consultations/:id/decline': {
    allow: ['doctor'],
    params: ownersOnly('requested'),
    body: { reason: 'I am away.' },
  },
  'POST /consultations/:id/cancel': { allow: OWNER_AND_DOCTOR, params: ownersOnly('confirmed') },
  'POST /consultations/:id/done': {
    allow: ['doctor'],
    params: ownersOnly('confirmed', start),
    body: { notes: 'Seen.' },
  },
  'POST /consultations/:id/additions': {
    allow: ['doctor'],
    params: ownersOnly('confirmed', sign),
    body: { text: 'Bloods are normal.' },
  },
  'GET /hours': { allow: DOCTORS },
  'PUT /hours': { allow: DOCTORS, body: { ...SOME_HOURS, periods: [] } },
  'GET /profile/doctor': { allow: MEMBERS },
};
