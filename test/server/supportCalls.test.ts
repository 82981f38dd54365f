import { callBackRoutes as routes, chatRoutes } from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { threadOf } from '../scenes/chat.ts';
import { requestCallBack } from '../scenes/support.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const ana = await clinic.addUser({ role: 'support', displayName: 'Ana Reed' });
const ben = await clinic.addUser({ role: 'support', displayName: 'Ben Moss' });
let member;

beforeEach(async () => {
  clinic.clock.set('2027-01-07T08:00:00Z');
  await clinic.db.sql`delete from call_backs`;
  member = await clinic.addMember();
});

const act = (person, action, { id }, body) => person.api(routes[action], { params: { id }, body });
const listOf = async person => (await person.api(routes.list)).items;
const refusalsOf = async tries =>
  (await Promise.allSettled(tries)).flatMap(({ reason }) => reason?.code ?? []);

async function call(agent, callBack, outcome) {
  await act(agent, 'claim', callBack);
  return act(agent, 'logOutcome', callBack, { outcome });
}

async function threadLines() {
  const { id } = await threadOf(member, 'support');
  return (await member.api(chatRoutes.messages, { params: { id } })).items.map(({ text }) => text);
}

describe('a request', () => {
  it('shows to its member and to agents, earliest window first', async () => {
    const other = await clinic.addMember({ displayName: 'Kit Later' });
    await requestCallBack(clinic, other, { window: 4 });
    await requestCallBack(clinic, member, { phone: '0044 (0)7700-900123', note: 'No sound.' });

    expect(await listOf(member)).toMatchObject([
      {
        status: 'requested',
        phone: '+44 7700 900123',
        note: 'No sound.',
        windowStart: '2027-01-07T09:00:00.000Z',
        windowEnd: '2027-01-07T11:00:00.000Z',
      },
    ]);
    expect((await listOf(ana)).map(({ memberName }) => memberName)).toEqual([
      'Robin Vale',
      'Kit Later',
    ]);
  });

  it.each([
    ['phone', '7946'],
    ['topic', 'dose'],
    ['windowStart', '2027-01-06T09:00:00Z'],
    ['windowStart', '2027-01-09T09:00:00Z'],
  ])('is refused at the field %s for %s', async (field, value) => {
    await expect(requestCallBack(clinic, member, { [field]: value })).rejects.toMatchObject({
      errors: { [field]: expect.any(String) },
    });
    expect(await listOf(member)).toEqual([]);
  });

  it('is stored once when sent twice, and can be made again after cancelling', async () => {
    expect(await refusalsOf([1, 2].map(() => requestCallBack(clinic, member)))).toEqual([
      'already_requested',
    ]);
    await act(member, 'cancel', (await listOf(member))[0]);
    expect(await listOf(ana)).toEqual([]);

    const { id } = await requestCallBack(clinic, member, { window: 1 });
    expect(await listOf(member)).toMatchObject([{ id, status: 'requested' }]);
  });

  it('can be cancelled after a claim, which stops the agent', async () => {
    const callBack = await requestCallBack(clinic, member);
    await act(ana, 'claim', callBack);
    await act(member, 'cancel', callBack);
    await expect(act(ana, 'logOutcome', callBack, { outcome: 'reached' })).rejects.toMatchObject({
      code: 'call_back_closed',
    });
    expect(await threadLines()).toEqual([]);
  });

  it('is e-mailed to the agents when its window opens, unless one has claimed it', async () => {
    await requestCallBack(clinic, member);
    await act(ana, 'claim', await requestCallBack(clinic, await clinic.addMember()));
    const mailedAt = async instant => {
      clinic.clock.set(instant);
      await clinic.settle();
      return clinic.mailbox.all
        .filter(({ subject }) => subject.includes('call back'))
        .map(({ to }) => to)
        .sort();
    };
    expect(await mailedAt('2027-01-07T08:55:00Z')).toEqual([]);
    expect(await mailedAt('2027-01-07T09:00:00Z')).toEqual([ana.email, ben.email].sort());
  });
});

describe('a claim', () => {
  it('goes to one of the agents who try at once', async () => {
    const callBack = await requestCallBack(clinic, member);
    expect(await refusalsOf([ana, ben].map(agent => act(agent, 'claim', callBack)))).toEqual([
      'already_claimed',
    ]);
    expect(await listOf(member)).toMatchObject([
      { status: 'claimed', agentName: expect.any(String) },
    ]);
  });

  it('can be taken over from an absent agent while the member’s window is still open', async () => {
    const callBack = await requestCallBack(clinic, member);
    await act(ana, 'claim', callBack);
    clinic.clock.set('2027-01-07T09:55:00Z');
    await expect(act(ben, 'claim', callBack)).rejects.toMatchObject({ code: 'already_claimed' });

    clinic.clock.set('2027-01-07T10:00:00Z');
    expect(await act(ben, 'claim', callBack)).toMatchObject({ agentName: 'Ben Moss' });
    await expect(act(ana, 'logOutcome', callBack, { outcome: 'reached' })).rejects.toMatchObject({
      code: 'not_claimed',
    });
  });
});

describe('an outcome', () => {
  beforeEach(() => clinic.clock.set('2027-01-07T09:00:00Z'));

  it('returns an unanswered call to the queue, ends an answered one, and shows in the thread', async () => {
    const callBack = await requestCallBack(clinic, member);
    await call(ana, callBack, 'no_answer');
    expect(await listOf(ben)).toMatchObject([
      { status: 'requested', agentId: null, attempts: 1, lastCalledAt: expect.any(String) },
    ]);

    await call(ben, callBack, 'reached');
    expect(await listOf(ben)).toEqual([]);
    expect(await threadLines()).toEqual([
      'Ana Reed called back, with no answer. We will try again.',
      'Ben Moss called back and got through.',
    ]);
  });

  it('does not count before the window opens', async () => {
    await call(ana, await requestCallBack(clinic, member, { window: 2 }), 'no_answer');
    expect(await listOf(member)).toMatchObject([{ status: 'requested', attempts: 0 }]);
  });

  it('counts once when sent twice', async () => {
    const callBack = await act(ana, 'claim', await requestCallBack(clinic, member));
    const tries = [1, 2].map(() => act(ana, 'logOutcome', callBack, { outcome: 'no_answer' }));
    expect(await refusalsOf(tries)).toEqual(['not_claimed']);
    expect(await listOf(member)).toMatchObject([{ attempts: 1 }]);
  });

  it('ends the request after three unanswered calls, and says what to do next', async () => {
    const callBack = await requestCallBack(clinic, member);
    for (const agent of [ana, ben, ana]) await call(agent, callBack, 'no_answer');
    expect(await listOf(member)).toMatchObject([{ status: 'unreached', attempts: 3 }]);
    expect((await threadLines()).at(-1)).toContain('Write here or request another call.');
  });
});
