import {
  CHAT_LIMITS,
  chatRoutes,
  DAY_MS,
  MINUTE_MS,
  supportRoutes as routes,
} from '@stepwell/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { assign, flagsOf, resolveFlag } from '../scenes/caseload.ts';
import { talkIn, threadOf } from '../scenes/chat.ts';
import { connectSocket, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const addAgent = displayName => clinic.addUser({ role: 'support', displayName });
const [ana, ben] = [await addAgent('Ana Reed'), await addAgent('Ben Moss')];

beforeEach(async () => {
  clinic.clock.set('2027-01-07T10:00:00Z');
  await clinic.db.sql`delete from users where role = 'member'`;
});

async function aChat(displayName = 'Robin Vale') {
  const member = await clinic.addMember({ displayName });
  const talk = await talkIn(clinic, member, 'support');
  await talk.say(member, 'My reminders have stopped.');
  const act = (agent, action, body) => agent.api(routes[action], { params: { id: talk.id }, body });
  return { ...talk, member, act };
}

const queueOf = (agent, view, cursor) => agent.api(routes.queue, { query: { view, cursor } });

/** The views in which this agent finds the chat. */
async function placesOf(chat, agent) {
  const places = [];
  for (const view of ['waiting', 'mine', 'resolved'])
    if ((await queueOf(agent, view)).items.some(({ id }) => id === chat.id)) places.push(view);
  return places;
}

describe('the queue', () => {
  it('lists members from their first message, longest wait first', async () => {
    await clinic.addMember({ displayName: 'Silent' });
    const first = await aChat('First');
    clinic.clock.advance(MINUTE_MS);
    await aChat('Second');
    await first.say(first.member, 'Anyone there?');

    const { items, counts } = await queueOf(ana, 'waiting');
    expect(items.map(({ memberName, unread }) => [memberName, unread])).toEqual([
      ['First', 2],
      ['Second', 1],
    ]);
    expect(counts).toEqual({ waiting: 2, mine: 0, mineUnanswered: 0 });
    expect((await queueOf(ana, 'resolved')).items).toEqual([]);
  });

  it('pages a long queue and counts all of it', async () => {
    for (let index = 0; index <= CHAT_LIMITS.page; index++) await aChat(`Member ${index}`);
    const { counts, next } = await queueOf(ana, 'waiting');
    expect(counts.waiting).toBe(51);
    expect(await queueOf(ana, 'waiting', next)).toMatchObject({
      items: [{ memberName: 'Member 50' }],
      next: null,
    });
  });

  it('gives a chat to one of the agents who claim it at once, and names them to the other', async () => {
    const chat = await aChat();
    const tries = await Promise.allSettled([ana, ben].map(agent => chat.act(agent, 'claim')));
    const [winner, loser] = tries[0].status === 'fulfilled' ? [ana, ben] : [ben, ana];

    expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      `${winner.displayName} has claimed this chat.`,
    ]);
    await chat.act(winner, 'claim');
    expect(await placesOf(chat, winner)).toEqual(['mine']);
    expect(await placesOf(chat, loser)).toEqual([]);
  });

  it('counts a reply as a claim, and a claim as no answer', async () => {
    const [answered, claimed] = [await aChat(), await aChat()];
    await answered.say(ana, 'Let me look.');
    await answered.say(ben, 'Me too.');
    await claimed.act(ana, 'claim');
    expect((await queueOf(ana, 'mine')).counts).toEqual({ waiting: 0, mine: 2, mineUnanswered: 1 });
  });

  it('transfers a chat to a colleague or back to the queue, keeping its wait', async () => {
    const chat = await aChat();
    const { waitingSince } = await threadOf(chat.member, 'support');
    await chat.act(ana, 'claim');

    await chat.act(ana, 'transfer', { agentId: ben.id });
    expect([await placesOf(chat, ana), await placesOf(chat, ben)]).toEqual([[], ['mine']]);
    await expect(chat.act(ben, 'transfer', { agentId: clinic.doctor.id })).rejects.toMatchObject({
      errors: { agentId: 'Choose a support agent.' },
    });

    await chat.act(ben, 'transfer', { agentId: null });
    expect((await queueOf(ana, 'waiting')).items).toMatchObject([{ staffId: null, waitingSince }]);
  });

  it('shows everyone a colleague’s chat once its answer is overdue', async () => {
    const chat = await aChat();
    await chat.act(ana, 'claim');
    clinic.clock.advance(DAY_MS - 5 * MINUTE_MS);
    expect(await placesOf(chat, ben)).toEqual([]);
    clinic.clock.advance(5 * MINUTE_MS);
    expect([await placesOf(chat, ana), await placesOf(chat, ben)]).toEqual([['mine'], ['waiting']]);
  });

  it('frees the chats of an agent who has left', async () => {
    const [chat, leaver] = [await aChat(), await addAgent('Lee Gone')];
    await chat.act(leaver, 'claim');
    await clinic.db.sql`update users set deactivated_at = now() where id = ${leaver.id}`;

    expect(await placesOf(chat, ana)).toEqual(['waiting']);
    await chat.act(ana, 'claim');
    await expect(chat.act(ana, 'transfer', { agentId: leaver.id })).rejects.toMatchObject({
      status: 400,
    });
  });
});

describe('resolving', () => {
  it('lasts until the member writes again, which reopens the chat for every agent', async () => {
    const chat = await aChat();
    const { seq } = await chat.say(ana, 'Try allowing notifications.');
    await chat.act(ana, 'resolve', { upToSeq: seq });
    expect(await placesOf(chat, ana)).toEqual(['resolved']);

    const { createdAt } = await chat.say(chat.member, 'They stopped again.');
    expect(await placesOf(chat, ana)).toEqual(['waiting']);
    expect((await queueOf(ben, 'waiting')).items).toMatchObject([{ waitingSince: createdAt }]);
  });

  it('is refused when a message has arrived that the agent has not seen', async () => {
    const chat = await aChat();
    await chat.say(chat.member, 'One more thing.');
    await expect(chat.act(ana, 'resolve', { upToSeq: 1 })).rejects.toMatchObject({
      code: 'new_message',
    });
    expect(await placesOf(chat, ana)).toEqual(['waiting']);
  });

  it('is not undone by a claim or transfer from a stale screen', async () => {
    const chat = await aChat();
    await chat.act(ana, 'resolve', {});
    await expect(chat.act(ben, 'claim')).rejects.toMatchObject({ code: 'resolved' });
    await expect(chat.act(ben, 'transfer', { agentId: ben.id })).rejects.toMatchObject({
      code: 'resolved',
    });
    expect(await placesOf(chat, ben)).toEqual(['resolved']);
  });
});

describe('an internal note', () => {
  it('reaches every agent, and the member by no route, socket or e-mail', async () => {
    const chat = await aChat();
    const { member } = chat;
    const socket = await connectSocket(clinic.url, await member.token());
    await chat.act(ana, 'addNote', { text: 'Private: third time this week.' });
    await chat.act(ana, 'passToDoctor', { text: 'Private: sounds worried.' });
    await chat.say(ana, 'We are on it.');
    await expect.poll(() => JSON.stringify(socket.heard)).toContain('We are on it.');
    clinic.clock.advance(20 * MINUTE_MS);
    await clinic.settle();

    expect((await chat.act(ben, 'details')).notes).toMatchObject([
      { authorName: 'Ana Reed', text: 'Private: third time this week.', forDoctor: false },
      { forDoctor: true },
    ]);
    const seen = [
      await socket.emitWithAck('join', { threadId: chat.id }),
      await member.api(chatRoutes.threads),
      await member.api(chatRoutes.messages, { params: { id: chat.id } }),
      await member.send('GET', `/support/threads/${chat.id}`),
      await member.send('GET', `/members/${member.id}/flags`),
      await member.send('GET', '/export'),
      socket.heard,
      clinic.mailbox.all,
    ];
    expect(JSON.stringify(seen)).not.toContain('Private');
  });

  it('leaves the member waiting, with nothing unread', async () => {
    const chat = await aChat();
    const before = await threadOf(chat.member, 'support');
    await chat.act(ana, 'addNote', { text: 'Checking.' });
    expect(await threadOf(chat.member, 'support')).toEqual(before);
  });
});

describe('passing to the doctor', () => {
  const passedTo = async (staff, member) =>
    (await flagsOf(staff, member))
      .filter(({ kind }) => kind === 'passed_by_support')
      .map(({ text }) => text);

  it('flags the doctor alone with the note, and tells the member', async () => {
    const { member, ...chat } = await aChat();
    await chat.act(ana, 'passToDoctor', { text: 'Asks about flying with the pen.' });
    await clinic.settle();

    expect(await passedTo(clinic.doctor, member)).toEqual([
      'From support (Ana Reed): Asks about flying with the pen.',
    ]);
    expect(await passedTo(clinic.coach, member)).toEqual([]);
    expect(await threadOf(member, 'support')).toMatchObject({
      unread: 1,
      waitingSince: null,
      lastMessage: { kind: 'event', text: expect.stringContaining('to Dr. Ida Fenn') },
    });
    expect(await placesOf(chat, ana)).toEqual(['mine']);
  });

  it('keeps the flag until the doctor resolves it, and raises a new one for a new question', async () => {
    const { member, ...chat } = await aChat();
    await chat.act(ana, 'passToDoctor', { text: 'First.' });
    await chat.act(ana, 'resolve', {});
    await clinic.settle();
    await resolveFlag(clinic.doctor, member, 'passed_by_support');

    await chat.act(ben, 'passToDoctor', { text: 'Second.' });
    await clinic.settle();
    expect(await passedTo(clinic.doctor, member)).toEqual(['From support (Ben Moss): Second.']);
    expect(await placesOf(chat, ben)).toEqual(['resolved']);
  });

  it('promises nothing to a member who has no doctor', async () => {
    const { member, ...chat } = await aChat();
    await assign(clinic, member, null);
    await expect(chat.act(ana, 'passToDoctor', { text: 'A question.' })).rejects.toMatchObject({
      code: 'no_doctor',
    });
    expect(await threadOf(member, 'support')).toMatchObject({
      unread: 0,
      waitingSince: expect.any(String),
    });
  });
});

it('shows an agent who the member is, and none of their health record', async () => {
  const { member, ...chat } = await aChat();
  await chat.act(ana, 'claim');
  expect(await chat.act(ana, 'details')).toEqual({
    email: member.email,
    doctorName: 'Dr. Ida Fenn',
    coachName: 'Cal Brook',
    notes: [],
    agents: [ana, ben].map(({ id, displayName }) => ({ id, displayName })),
  });

  const doctors = await threadOf(member, 'doctor');
  const record = ['logs/weight', 'doses', 'prescriptions', 'care-plans', 'flags'];
  for (const path of [
    ...record.map(part => `/members/${member.id}/${part}`),
    `/threads/${doctors.id}/messages`,
  ]) {
    expect((await clinic.doctor.send('GET', path)).status, path).toBe(200);
    expect([403, 404], path).toContain((await ana.send('GET', path)).status);
  }
  expect((await ana.api(chatRoutes.threads)).items.map(({ kind }) => kind)).toEqual(['support']);
  await expect(
    chat.say(member, 'See this.', { kind: 'prescription', id: member.id }),
  ).rejects.toMatchObject({ status: 400 });
});
