import { consultationRoutes as routes, DAY_MS, HOUR_MS, plusMs } from '@stepwell/domain';

export const A_LINK = 'https://meet.example.com/fenn';

export const SOME_HOURS = {
  timeZone: 'UTC',
  introduction: '',
  slotMinutes: 30,
  modes: ['video', 'phone'],
  noticeHours: 0,
  periods: [{ weekday: 1, from: '09:00', to: '10:00' }],
  daysOff: [],
};

let slotsMade = 0;

/** A time from tomorrow on that no other call gives, as long as the clock does not go back. */
export function aFreeTime(clinic) {
  return plusMs(`${clinic.today()}T12:00:00Z`, DAY_MS + slotsMade++ * HOUR_MS);
}

export function move(person, action, { id }, body = {}) {
  return person.api(routes[action], { params: { id }, body });
}

export async function openSlotsOf(person, query = {}) {
  return (await person.api(routes.list, { query: { status: 'offered', ...query } })).items;
}

export async function consultationsOf(member) {
  return (await member.api(routes.ofMember, { params: { id: member.id } })).items;
}

/** A member's consultation in any state. Reaching `done` sets the clock to its start. */
export async function aConsultation(clinic, member, status = 'confirmed', options = {}) {
  const { doctor = clinic.doctor, request, ...offer } = options;
  const body = { slotStart: aFreeTime(clinic), mode: 'video', ...offer };
  const slot = await doctor.api(routes.offer, { body });
  if (status === 'offered') return slot;
  const requested = await move(member, 'request', slot, request);
  if (status === 'requested') return requested;
  if (status === 'cancelled') return move(doctor, 'cancel', slot);
  const confirmed = await move(doctor, 'confirm', slot, { link: A_LINK });
  if (status === 'confirmed') return confirmed;
  clinic.clock.set(slot.slotStart);
  return move(doctor, 'sign', slot, { notes: 'Tolerating well.', summary: 'Keep going.' });
}

/** A doctor with an empty diary, and members who are theirs alone. */
export async function aPractice(clinic, memberCount = 1, profile = {}) {
  const doctor = await clinic.addUser({
    role: 'doctor',
    displayName: 'Dr. Lee Marsh',
    qualifications: 'MD',
  });
  const members = [];
  while (members.length < memberCount) members.push(await clinic.addMember(profile));
  await clinic.db
    .sql`update profiles set doctor_id = ${doctor.id} where member_id = any(${members.map(({ id }) => id)})`;
  return { doctor, members, member: members[0] };
}
