import { LOG_PAGE_SIZE, logRoutes, MINUTE_MS, plusDays, plusMs } from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { connectSocket, onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
let member;
beforeEach(async () => {
  clinic.clock.set('2027-01-07T08:00:00Z');
  member = await clinic.addMember();
});

const DAY = '2027-01-05';
const at = time => `2027-01-07T${time}:00.000Z`;
const weigh = (weightKg, editedAt, date = DAY) =>
  member.log('weight', date, { date, weightKg, editedAt });
const remove = editedAt =>
  member.api(logRoutes.remove, { params: { type: 'weight', id: DAY }, query: { editedAt } });
const pull = since => member.api(logRoutes.pull, { query: { since } });
const push = async changes => (await member.api(logRoutes.push, { body: { changes } })).results;
const weightOn = date => ({ type: 'weight', id: date, date, weightKg: 90, editedAt: at('07:00') });

describe('the last write', () => {
  it('wins in whichever order the writes arrive', async () => {
    await weigh(91, at('07:30'));
    expect(await weigh(92, at('07:00'))).toMatchObject({ weightKg: 91, editedAt: at('07:30') });
    expect(await weigh(93, at('07:45'))).toMatchObject({ weightKg: 93 });
  });

  it('is the same one at a tie, in either order', async () => {
    await weigh(91, at('07:00'));
    const oneWay = await weigh(92, at('07:00'));
    member = await clinic.addMember();
    await weigh(92, at('07:00'));
    expect(await weigh(91, at('07:00'))).toEqual(oneWay);
  });

  it('can be a delete, which keeps no content and stays', async () => {
    await weigh(91, at('07:00'));
    const tombstone = { type: 'weight', id: DAY, deleted: true, editedAt: at('07:10') };
    expect(await remove(at('07:10'))).toEqual(tombstone);
    expect(await weigh(91, at('07:00'))).toEqual(tombstone);
    expect((await pull(1)).items).toEqual([tombstone]);
    expect(await weigh(92, at('07:20'))).toMatchObject({ deleted: false, weightKg: 92 });
  });

  it('from a fast clock is clamped, and its resend never overtakes a later edit', async () => {
    const { editedAt } = await weigh(91, at('09:00'));
    expect(editedAt < at('08:05')).toBe(true);
    clinic.clock.advance(10 * MINUTE_MS);
    await weigh(92, plusMs(editedAt, MINUTE_MS));

    expect(await weigh(91, at('09:00'))).toMatchObject({ weightKg: 92 });
    clinic.clock.set(at('10:00'));
    expect(await weigh(91, at('09:00'))).toMatchObject({ weightKg: 92 });
  });

  it('changes nothing when it is sent twice', async () => {
    await weigh(91, at('07:00'));
    const { revision } = await pull(0);
    await weigh(91, at('07:00'));
    expect(await pull(revision)).toMatchObject({ items: [], revision });
  });
});

describe('a change', () => {
  it.each([
    [DAY, { date: DAY, weightKg: 29.9 }, 'weightKg'],
    [DAY, { date: DAY, weightKg: '90' }, 'weightKg'],
    [DAY, { date: '2027-01-04', weightKg: 90 }, 'date'],
    ['2027-01-08', { date: '2027-01-08', weightKg: 90 }, 'date'],
    [DAY, { date: DAY, weightKg: 90, note: 'x'.repeat(501) }, 'note'],
    [DAY, { date: DAY, weightKg: 90, editedAt: 'yesterday' }, 'editedAt'],
  ])('to %s of %j is refused at its field', async (id, fields, field) => {
    await expect(member.log('weight', id, fields)).rejects.toMatchObject({
      status: 400,
      errors: { [field]: expect.any(String) },
    });
  });

  it('is dated by the member’s today, not the server’s', async () => {
    clinic.clock.set('2027-01-07T18:00:00Z');
    member = await clinic.addMember({ timeZone: 'Pacific/Auckland' });
    expect(await weigh(90, at('17:00'), '2027-01-08')).toMatchObject({
      date: '2027-01-08',
      weightKg: 90,
    });
  });

  it('is refused before onboarding', async () => {
    member = await clinic.addUser({ role: 'member' });
    await expect(weigh(90, at('07:00'))).rejects.toMatchObject({ code: 'no_profile' });
  });

  it('is announced to the member and their care team alone, on any instance', async () => {
    const { url } = onPostgres ? await clinic.startInstance() : clinic;
    const people = [member, clinic.doctor, clinic.coach, await clinic.addUser({ role: 'doctor' })];
    const sockets = await Promise.all(
      people.map(async person => connectSocket(url, await person.token())),
    );
    await weigh(90, at('07:00'));
    const told = ({ heard }) =>
      heard.some(([, { topic, memberId }]) => topic === 'logs' && memberId === member.id);
    await expect.poll(() => sockets.map(told)).toEqual([true, true, true, false]);
  });
});

describe('a batch', () => {
  it('goes on past a refusal, and may name one record twice', async () => {
    const results = await push([
      weightOn(DAY),
      { ...weightOn(DAY), weightKg: 1 },
      null,
      { ...weightOn(DAY), weightKg: 91, editedAt: at('07:01') },
    ]);
    expect(results.map(({ record, problem }) => record?.weightKg ?? problem.code)).toEqual([
      91,
      'invalid',
      'invalid',
      91,
    ]);
  });

  it('holds 500 changes at most', async () => {
    await expect(push(Array(501).fill(weightOn(DAY)))).rejects.toThrow('at most 500');
  });
});

describe('a pull', () => {
  it('misses nothing while others are writing', async () => {
    const dates = Array.from({ length: 120 }, (_, index) => plusDays(DAY, -index));
    let writing = true;
    const writes = Promise.all(
      dates.flatMap(date => [
        weigh(90, at('07:00'), date),
        member.log('water', `w${date}`, { date, ml: 250 }),
      ]),
    ).finally(() => (writing = false));

    const seen = new Set();
    for (let since = 0, last = false; !last;) {
      last = !writing;
      const { items, revision } = await pull(since);
      for (const { id } of items) seen.add(id);
      since = revision;
    }
    await writes;
    expect(seen.size).toBe(241);
  });

  it('comes in pages, as does the care team’s list', async () => {
    for (const start of [0, 500])
      await push(
        Array.from({ length: 500 }, (_, index) => weightOn(plusDays(DAY, -start - index))),
      );
    const first = await pull(0);
    expect([first.items.length, first.more]).toEqual([LOG_PAGE_SIZE, true]);
    expect(await pull(first.revision)).toMatchObject({
      items: [{ id: plusDays(DAY, -999) }],
      more: false,
    });

    const list = cursor =>
      clinic.doctor.api(logRoutes.ofMember, {
        params: { id: member.id, type: 'weight' },
        query: { cursor },
      });
    expect(await list((await list()).next)).toMatchObject({
      items: [{ date: '2027-01-07' }],
      next: null,
    });
  });
});
