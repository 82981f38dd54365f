import { consultationRoutes as routes } from '@stepwell/domain';
import { expect, it } from 'vitest';
import { HandoverService } from '../../apps/server/src/consultations/handover.service.ts';
import {
  A_LINK,
  aConsultation,
  aPractice,
  consultationsOf,
  move,
  openSlotsOf,
  SOME_HOURS,
} from '../scenes/consultations.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const handover = clinic.server.get(HandoverService);

function reassign(member, doctor, leavingDoctorId) {
  return clinic.db.transaction(async tx => {
    await tx.sql`update profiles set doctor_id = ${doctor?.id} where member_id = ${member.id}`;
    await handover.handOver(tx, { memberIds: [member.id], leavingDoctorId });
  });
}

it('frees the slots of a member whose account is deleted', async () => {
  const { doctor, members, member } = await aPractice(clinic, 2);
  await aConsultation(clinic, member, 'done', { doctor });
  const booking = await aConsultation(clinic, member, 'confirmed', { doctor });
  const request = { replacesId: booking.id, reason: 'Nausea' };
  const moving = await aConsultation(clinic, member, 'requested', { doctor, request });
  await clinic.db.transaction(async tx => {
    await handover.freeSlotsOf(tx, member.id);
    await tx.sql`delete from users where id = ${member.id}`;
  });

  const blank = { userId: null, reason: null, link: null, replacesId: null };
  expect(await openSlotsOf(members[1])).toMatchObject(
    [booking, moving].map(({ slotStart }) => ({ slotStart, ...blank })),
  );
  expect((await doctor.api(routes.list, { query: {} })).items).toHaveLength(2);
});

it('moves a booking to the new doctor where they are free, and cancels it where not', async () => {
  const { doctor, member } = await aPractice(clinic);
  const next = await aPractice(clinic);
  const free = await aConsultation(clinic, member, 'confirmed', { doctor });
  const busy = await aConsultation(clinic, member, 'confirmed', { doctor });
  for (const [status, { slotStart }] of Object.entries({ offered: free, confirmed: busy }))
    await aConsultation(clinic, next.member, status, { doctor: next.doctor, slotStart });

  await reassign(member, next.doctor);
  expect(await consultationsOf(member)).toMatchObject([
    { id: free.id, doctorId: next.doctor.id, status: 'requested', link: null },
    { id: busy.id, cancelCause: 'doctor_changed', cancelReason: expect.stringContaining('doctor') },
  ]);
  expect(await openSlotsOf(next.doctor)).toEqual([]);
  expect((await doctor.api(routes.list, { query: {} })).items).toMatchObject(
    Array(2).fill({ status: 'offered', userId: null }),
  );
  expect((await move(next.doctor, 'confirm', free, { link: A_LINK })).status).toBe('confirmed');
  await clinic.settle();
  expect(clinic.mailbox.to(member.email).map(({ subject }) => subject)).toEqual(
    expect.arrayContaining([
      'Your consultation has changed',
      'Your consultation has been cancelled',
    ]),
  );
});

it('leaves the bookings of a member who keeps their doctor', async () => {
  const { doctor, member } = await aPractice(clinic);
  await aConsultation(clinic, member, 'confirmed', { doctor });
  await reassign(member, doctor);
  expect(await consultationsOf(member)).toMatchObject([{ status: 'confirmed', link: A_LINK }]);
});

it('closes the diary of a doctor who leaves', async () => {
  const { doctor, member } = await aPractice(clinic);
  await doctor.api(routes.setHours, { body: SOME_HOURS });
  await aConsultation(clinic, member, 'confirmed', { doctor });
  await aConsultation(clinic, member, 'offered', { doctor, userId: member.id });

  await reassign(member, null, doctor.id);
  expect(await consultationsOf(member)).toMatchObject([{ cancelCause: 'doctor_changed' }]);
  expect(await openSlotsOf(doctor)).toEqual([]);
  expect(await doctor.api(routes.hours)).toEqual({ hours: null, lastLinks: {} });
});
