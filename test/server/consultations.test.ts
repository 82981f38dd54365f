import { consultationRoutes as routes, createApi, DAY_MS, HOUR_MS, plusMs } from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import {
  A_LINK,
  aConsultation,
  aFreeTime,
  aPractice,
  consultationsOf,
  move,
  openSlotsOf,
} from '../scenes/consultations.ts';
import { connectSocket, onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();

async function subjectsTo({ email }) {
  await clinic.settle();
  return clinic.mailbox.to(email).map(({ subject }) => subject);
}

describe('requesting', () => {
  it('goes from offered to confirmed with only the fields of the data model', async () => {
    const { doctor, member } = await aPractice(clinic);
    const slotStart = aFreeTime(clinic);
    const { json: slot } = await doctor.send('POST', '/consultations', {
      slotStart,
      mode: 'phone',
    });
    const open = { id: slot.id, doctorId: doctor.id, slotStart, mode: 'phone', link: null };
    expect(await openSlotsOf(member)).toMatchObject([{ ...open, userId: null, status: 'offered' }]);

    const requested = await member.send('POST', `/consultations/${slot.id}/request`);
    expect(requested.json).toMatchObject({ ...open, userId: member.id, status: 'requested' });
    await doctor.send('POST', `/consultations/${slot.id}/confirm`, { link: 'tel:+15550100' });
    expect((await member.send('GET', '/consultations')).json).toMatchObject({
      items: [{ status: 'confirmed', link: 'tel:+15550100' }],
      next: null,
    });
    expect(await subjectsTo(member)).toEqual(['Your consultation is confirmed']);
    expect((await doctor.api(routes.hours)).lastLinks).toEqual({ phone: 'tel:+15550100' });
  });

  it.runIf(onPostgres)('gives one slot to one of fifty members, over two instances', async () => {
    const { doctor, members } = await aPractice(clinic, 50);
    const wanted = await aConsultation(clinic, null, 'offered', { doctor });
    const left = await aConsultation(clinic, null, 'offered', { doctor });
    const second = await clinic.startInstance();
    const callers = await Promise.all(
      members.map(async (member, index) =>
        createApi(
          async ({ url, ...request }) => {
            const response = await fetch((index % 2 ? second : clinic).url + url, request);
            return { status: response.status, json: await response.json() };
          },
          await member.token(),
        ),
      ),
    );

    const results = await Promise.allSettled(callers.map(api => move({ api }, 'request', wanted)));
    const refusals = results.flatMap(({ reason }) => reason ?? []);
    expect(refusals.map(({ status, code }) => [status, code])).toEqual(
      Array(49).fill([409, 'slot_taken']),
    );
    for (const api of callers) expect(await openSlotsOf({ api })).toMatchObject([{ id: left.id }]);
    const winner = members[results.findIndex(({ status }) => status === 'fulfilled')];
    const { items } = await doctor.api(routes.list, { query: { status: 'requested' } });
    expect(items).toMatchObject([{ id: wanted.id, userId: winner.id }]);
    await second.stop();
  });

  it('makes one request of a double tap', async () => {
    const member = await clinic.addMember();
    const slot = await aConsultation(clinic, member, 'offered');
    const taps = await Promise.allSettled([1, 2].map(() => move(member, 'request', slot)));
    expect(taps.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['already_requested']);
    expect(await consultationsOf(member)).toMatchObject([{ status: 'requested' }]);
  });

  it('holds a member to two waiting requests, even when sent together', async () => {
    const { doctor, member } = await aPractice(clinic);
    for (let made = 0; made < 4; made++) await aConsultation(clinic, null, 'offered', { doctor });
    const slots = await openSlotsOf(member);
    const results = await Promise.allSettled(slots.map(slot => move(member, 'request', slot)));
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(2).fill('too_many_requests'),
    );

    await move(doctor, 'confirm', (await consultationsOf(member))[0], { link: A_LINK });
    const [another] = await openSlotsOf(member);
    expect(await move(member, 'request', another)).toMatchObject({ status: 'requested' });
  });

  it('lets the member choose only among the modes on offer', async () => {
    const member = await clinic.addMember();
    const request = { mode: 'phone' };
    await expect(aConsultation(clinic, member, 'requested', { request })).rejects.toMatchObject({
      errors: { mode: 'This time is not offered by phone.' },
    });
    const either = await aConsultation(clinic, member, 'requested', { request, mode: null });
    expect(either.mode).toBe('phone');
  });

  it('mails the doctor about a waiting request, and expires it at its start', async () => {
    const { doctor, member } = await aPractice(clinic);
    const { slotStart } = await aConsultation(clinic, member, 'requested', { doctor });
    expect(await subjectsTo(doctor)).toEqual([]);
    clinic.clock.set(plusMs(slotStart, -HOUR_MS));
    expect(await subjectsTo(doctor)).toEqual(['A consultation request is waiting']);
    expect(await subjectsTo(member)).toEqual([]);

    clinic.clock.set(slotStart);
    expect(await subjectsTo(member)).toEqual(['Your consultation request has expired']);
    expect(await consultationsOf(member)).toMatchObject([
      { status: 'cancelled', cancelCause: 'expired' },
    ]);
  });

  it('tells the open apps of the doctor and of other members', async () => {
    const { doctor, members } = await aPractice(clinic, 2);
    const [doctors, others] = await Promise.all(
      [doctor, members[1]].map(async person => connectSocket(clinic.url, await person.token())),
    );
    await aConsultation(clinic, members[0], 'requested', { doctor });
    await expect.poll(() => doctors.heard).toContainEqual(['changed', { topic: 'consultations' }]);
    await expect.poll(() => others.heard).toContainEqual(['changed', { topic: 'slots' }]);
    expect(JSON.stringify(others.heard)).not.toContain(members[0].id);
  });
});

describe('answering', () => {
  it.each(['http://meet.example.com', 'javascript:alert(1)', 'meet me', ''])(
    'refuses the link "%s"',
    async link => {
      const request = await aConsultation(clinic, await clinic.addMember(), 'requested');
      await expect(move(clinic.doctor, 'confirm', request, { link })).rejects.toMatchObject({
        status: 400,
        errors: { link: expect.stringContaining('https://') },
      });
    },
  );

  it('declines with a reason, and keeps other slots for that member alone', async () => {
    const { doctor, members, member } = await aPractice(clinic, 2);
    const request = await aConsultation(clinic, member, 'requested', { doctor });
    const other = { slotStart: aFreeTime(clinic) };
    await move(doctor, 'decline', request, { reason: 'I am in clinic.', otherSlots: [other] });

    expect(await consultationsOf(member)).toMatchObject([
      { status: 'cancelled', cancelCause: 'declined', cancelReason: 'I am in clinic.' },
      { status: 'offered', ...other },
    ]);
    expect(await openSlotsOf(member)).toMatchObject([other]);
    expect(await openSlotsOf(members[1])).toEqual([]);
    expect(await subjectsTo(member)).toEqual(['Your doctor cannot make the time you asked for']);
  });

  it('leaves the request waiting if one of the other slots cannot be offered', async () => {
    const member = await clinic.addMember();
    const request = await aConsultation(clinic, member, 'requested');
    const otherSlots = Array(2).fill({ slotStart: aFreeTime(clinic) });
    await expect(
      move(clinic.doctor, 'decline', request, { reason: 'Away.', otherSlots }),
    ).rejects.toMatchObject({ code: 'slot_overlaps' });
    expect(await consultationsOf(member)).toMatchObject([{ status: 'requested' }]);
  });

  it('mails a corrected link as a change, and a cancellation without its reason', async () => {
    const { doctor, member } = await aPractice(clinic);
    const booking = await aConsultation(clinic, member, 'confirmed', { doctor });
    await clinic.settle();
    const changed = await move(doctor, 'changeLink', booking, { link: `${A_LINK}2` });
    expect(changed).toMatchObject({ link: `${A_LINK}2`, calendarSequence: 1 });
    await clinic.settle();
    await move(doctor, 'cancel', booking, { reason: 'Your bloods are not back.' });

    expect((await subjectsTo(member)).slice(1)).toEqual([
      'Your consultation has changed',
      'Your consultation has been cancelled',
    ]);
    expect(JSON.stringify(clinic.mailbox.to(member.email))).not.toMatch(/bloods|meet\.example/);
    expect(await consultationsOf(member)).toMatchObject([{ cancelCause: 'by_doctor', link: null }]);
    expect(await openSlotsOf(member)).toEqual([]);
  });
});

describe('giving up a time', () => {
  it('offers it again as a new slot, with nothing of the member in it', async () => {
    const { doctor, members, member } = await aPractice(clinic, 2);
    const request = { topic: 'side_effects', reason: 'Nausea at night' };
    const booking = await aConsultation(clinic, member, 'confirmed', { doctor, request });
    await move(member, 'cancel', booking, { reason: 'Feeling better' });

    const slots = await openSlotsOf(members[1]);
    expect(slots).toMatchObject([{ slotStart: booking.slotStart }]);
    const traces = [booking.id, booking.calendarId, member.id, member.displayName, A_LINK];
    for (const trace of [...traces, ...Object.values(request), 'Feeling better'])
      expect(JSON.stringify(slots)).not.toContain(trace);
    expect(await subjectsTo(doctor)).toEqual(['A member has cancelled a consultation']);
  });

  async function aReschedule() {
    const { doctor, member } = await aPractice(clinic);
    const old = await aConsultation(clinic, member, 'confirmed', { doctor });
    const ask = () =>
      aConsultation(clinic, member, 'requested', { doctor, request: { replacesId: old.id } });
    return { doctor, member, old, ask, moved: await ask() };
  }

  it('keeps the old time until the new one is confirmed', async () => {
    const { doctor, member, old, moved, ask } = await aReschedule();
    expect((await consultationsOf(member))[0]).toMatchObject({ status: 'confirmed', link: A_LINK });
    await expect(ask()).rejects.toMatchObject({ code: 'already_moving' });

    await move(doctor, 'confirm', moved, { link: A_LINK });
    expect(await consultationsOf(member)).toMatchObject([
      { id: old.id, status: 'cancelled', cancelCause: 'rescheduled' },
      { id: moved.id, status: 'confirmed', calendarId: old.calendarId, calendarSequence: 1 },
    ]);
    expect((await openSlotsOf(member))[0].slotStart).toBe(old.slotStart);
    expect(await subjectsTo(member)).toContain('Your consultation has changed');
  });

  it('keeps the old time if the new one is declined', async () => {
    const { doctor, member, moved } = await aReschedule();
    await move(doctor, 'decline', moved, { reason: 'Away.' });
    expect((await consultationsOf(member))[0].status).toBe('confirmed');
  });

  it('leaves the old visit to be signed if it started before the new one was confirmed', async () => {
    const { doctor, member, old, moved } = await aReschedule();
    clinic.clock.set(old.slotStart);
    await move(doctor, 'confirm', moved, { link: A_LINK });
    expect(await consultationsOf(member)).toMatchObject([
      { status: 'confirmed' },
      { status: 'confirmed', calendarId: moved.calendarId },
    ]);
  });
});

describe('privacy', () => {
  it('never shows a member the booking of another', async () => {
    const { doctor, members, member } = await aPractice(clinic, 2);
    const other = members[1];
    const booking = await aConsultation(clinic, member, 'confirmed', { doctor });
    const kept = await aConsultation(clinic, member, 'offered', { doctor, userId: member.id });

    for (const query of ['', '?status=offered', '?status=confirmed'])
      expect((await other.send('GET', `/consultations${query}`)).json.items).toEqual([]);
    const request = { replacesId: booking.id };
    const attempts = await Promise.allSettled([
      other.api(routes.get, { params: { id: booking.id } }),
      move(other, 'cancel', booking),
      move(other, 'request', kept),
      aConsultation(clinic, other, 'requested', { doctor, request }),
    ]);
    expect(attempts.map(({ reason }) => reason?.status)).toEqual([404, 404, 404, 404]);
  });

  it('hides a doctor’s open slots from other doctors and their members', async () => {
    const { doctor, member } = await aPractice(clinic);
    const slot = await aConsultation(clinic, null, 'offered');
    expect([await openSlotsOf(member), await openSlotsOf(doctor)]).toEqual([[], []]);
    await expect(move(member, 'request', slot)).rejects.toMatchObject({ status: 404 });
    await expect(move(doctor, 'cancel', slot)).rejects.toMatchObject({ status: 404 });
  });
});

it.each([
  ['in the past', -HOUR_MS],
  ['more than a year ahead', 400 * DAY_MS],
])('refuses a slot %s', async (_, aheadMs) => {
  const body = { slotStart: plusMs(clinic.clock.now(), aheadMs) };
  await expect(clinic.doctor.api(routes.offer, { body })).rejects.toMatchObject({
    errors: { slotStart: expect.stringContaining('Choose a time') },
  });
});
