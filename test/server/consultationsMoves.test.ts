import { describe, expect, it } from 'vitest';
import { A_LINK, aConsultation, move } from '../scenes/consultations.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();

const STATES = ['offered', 'requested', 'confirmed', 'done', 'cancelled'];
const BODIES = {
  request: {},
  withdraw: {},
  confirm: { link: A_LINK },
  changeLink: { link: `${A_LINK}2` },
  decline: { reason: 'Away.' },
  cancel: {},
  sign: { notes: 'Seen.' },
  addToNote: { text: 'Bloods are normal.' },
};

// Anything else is refused: with 403 if the role never has that action, and with 409 if it has.
const ALLOWED = {
  member: {
    request: { offered: 'requested' },
    reschedule: { confirmed: 'requested' },
    cancel: { requested: 'cancelled', confirmed: 'cancelled' },
  },
  doctor: {
    withdraw: { offered: 'cancelled' },
    confirm: { requested: 'confirmed' },
    changeLink: { confirmed: 'confirmed' },
    decline: { requested: 'cancelled' },
    cancel: { offered: 'cancelled', requested: 'cancelled', confirmed: 'cancelled' },
    sign: { confirmed: 'done' },
    addToNote: { done: 'done' },
  },
  coach: {},
  support: {},
  admin: {},
};

const staff = {
  doctor: clinic.doctor,
  coach: clinic.coach,
  support: await clinic.addUser({ role: 'support' }),
  admin: await clinic.addUser({ role: 'admin' }),
};

async function attempt(role, action, state, { started = action === 'sign' } = {}) {
  const member = await clinic.addMember();
  const consultation = await aConsultation(clinic, member, state, { userId: member.id });
  const person = staff[role] ?? member;
  if (started) clinic.clock.set(consultation.slotStart);
  const result =
    action === 'reschedule'
      ? move(person, 'request', await aConsultation(clinic, member, 'offered'), {
          replacesId: consultation.id,
        })
      : move(person, action, consultation, BODIES[action]);
  return (await result.catch(problem => problem)).status;
}

describe.each(Object.keys(ALLOWED))('a %s', role => {
  it.each([...Object.keys(BODIES), 'reschedule'])('can %s only in its states', async action => {
    const allowed = ALLOWED[role][action];
    for (const state of STATES)
      expect(await attempt(role, action, state), state).toBe(
        allowed ? (allowed[state] ?? 409) : 403,
      );
  });
});

it.each([
  ['member', 'request', 'offered'],
  ['member', 'cancel', 'confirmed'],
  ['member', 'reschedule', 'confirmed'],
  ['doctor', 'confirm', 'requested'],
  ['doctor', 'decline', 'requested'],
  ['doctor', 'cancel', 'confirmed'],
])('a %s cannot %s after the start', async (role, action, state) => {
  expect(await attempt(role, action, state, { started: true })).toBe(409);
});

it('a doctor cannot sign before the start', async () => {
  expect(await attempt('doctor', 'sign', 'confirmed', { started: false })).toBe(409);
});
