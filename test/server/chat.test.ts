import { adminRoutes, authRoutes, CHAT_LIMITS, chatRoutes, MINUTE_MS } from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import { flagKindsOf } from '../scenes/caseload.ts';
import { talkIn, threadOf } from '../scenes/chat.ts';
import { commentOnDiary } from '../scenes/nutrition.ts';
import { connectSocket, onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor, coach } = clinic;
const admin = await clinic.addUser({ role: 'admin' });

const connectAs = async (person, url = clinic.url) => connectSocket(url, await person.token());
const listEvents = (socket, name) =>
  socket.heard.filter(([event]) => event === name).map(([, payload]) => payload);
const listMessages = async (reader, threadId, cursor) =>
  reader.api(chatRoutes.messages, { params: { id: threadId }, query: { cursor } });

async function createThread(kind = 'doctor') {
  const member = await clinic.addMember();
  const thread = await talkIn(clinic, member, kind);
  return { member, thread, threadId: thread.id };
}

describe('sending', () => {
  it('stores a message before acknowledging it', async () => {
    const { member, threadId } = await createThread();
    const socket = await connectAs(member);
    const acknowledged = await socket.emitWithAck('message', {
      threadId,
      text: ' Hello ',
      clientId: 'a',
    });
    expect(acknowledged).toMatchObject({ seq: 1, text: 'Hello', senderRole: 'member' });
    expect((await listMessages(doctor, threadId)).items).toMatchObject([{ id: acknowledged.id }]);
  });

  it('delivers a message to the thread’s staff and to no other role', async () => {
    const { member, thread } = await createThread();
    const [doctorSocket, coachSocket] = [await connectAs(doctor), await connectAs(coach)];
    await thread.say(member, 'For my doctor');
    await (await talkIn(clinic, member, 'coach')).say(member, 'For my coach');
    await expect
      .poll(() => listEvents(coachSocket, 'message'))
      .toMatchObject([{ text: 'For my coach' }]);
    expect(listEvents(doctorSocket, 'message')).toMatchObject([{ text: 'For my doctor' }]);
  });

  it('stores a resent clientId once, and the same text with a new clientId twice', async () => {
    const { member, threadId } = await createThread();
    const socket = await connectAs(member);
    await Promise.all(
      ['a', 'a', 'b'].map(clientId =>
        socket.emitWithAck('message', { threadId, text: 'Hi', clientId }),
      ),
    );
    expect((await listMessages(member, threadId)).items.map(({ seq }) => seq)).toEqual([1, 2]);
  });

  it('acknowledges a resend with the message that is already stored', async () => {
    const { member, threadId } = await createThread();
    const socket = await connectAs(member);
    const payload = { threadId, text: 'Hi', clientId: 'a' };
    const first = await socket.emitWithAck('message', payload);
    expect(await socket.emitWithAck('message', payload)).toEqual(first);
  });

  it.each([
    ['blank', '  ', 'Write a message.'],
    ['over 4,000 characters', 'x'.repeat(4001), 'Use at most 4,000 characters.'],
  ])('refuses text that is %s', async (_, text, detail) => {
    const { member, threadId } = await createThread();
    const socket = await connectAs(member);
    expect(await socket.emitWithAck('message', { threadId, text })).toMatchObject({
      error: { status: 400, detail },
    });
  });

  it('refuses the message that exceeds the rate limit', async () => {
    const { member, thread } = await createThread();
    for (let count = 0; count < CHAT_LIMITS.perMinute; count++) await thread.say(member, 'Hi');
    await expect(thread.say(member, 'Hi')).rejects.toMatchObject({ status: 429 });
  });

  it('refuses a reference card in the support thread', async () => {
    const { member, thread } = await createThread('support');
    await expect(
      thread.say(member, 'See this', { kind: 'prescription', id: member.id }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it.runIf(onPostgres)(
    'delivers a 4,000-character message to a socket on another instance',
    async () => {
      const { member, thread } = await createThread();
      const other = await clinic.startInstance();
      const socket = await connectAs(doctor, other.url);
      const text = '語'.repeat(4000);
      await thread.say(member, text);
      await expect.poll(() => listEvents(socket, 'message')).toMatchObject([{ text }]);
      await other.stop();
    },
  );
});

describe('reading', () => {
  it('answers join with the messages after afterSeq', async () => {
    const { member, thread, threadId } = await createThread();
    for (const text of ['one', 'two', 'three']) await thread.say(member, text);
    const reply = await (await connectAs(doctor)).emitWithAck('join', { threadId, afterSeq: 1 });
    expect(reply).toMatchObject({
      count: 3,
      lastSeq: 3,
      items: [{ text: 'two' }, { text: 'three' }],
    });
  });

  it('pages from the newest messages to the oldest', async () => {
    const { member, thread, threadId } = await createThread();
    for (let count = 0; count < 53; count++) await thread.say(member, 'Hi');
    const newest = await listMessages(member, threadId);
    expect([newest.items[0].seq, newest.items.at(-1).seq]).toEqual([4, 53]);
    expect(await listMessages(member, threadId, newest.next)).toMatchObject({
      items: [{ seq: 1 }, { seq: 2 }, { seq: 3 }],
      next: null,
    });
  });

  it('does not count the reader’s own messages as unread', async () => {
    const { member, thread } = await createThread('coach');
    await thread.say(coach, 'How was lunch?');
    await thread.say(member, 'Good');
    expect((await threadOf(member, 'coach')).unread).toBe(1);
  });

  it('sends the unread count to the reader’s other devices', async () => {
    const { member, thread, threadId } = await createThread('coach');
    const [phone, tablet] = [await connectAs(member), await connectAs(member)];
    await thread.say(coach, 'Hello');
    await phone.emitWithAck('read', { threadId });
    await expect.poll(() => listEvents(tablet, 'unread').map(({ count }) => count)).toEqual([1, 0]);
  });
});

describe('access', () => {
  it.each(['join', 'message', 'read'])(
    'answers %s on another member’s thread with 404',
    async event => {
      const { threadId } = await createThread();
      const socket = await connectAs(await clinic.addMember());
      expect(await socket.emitWithAck(event, { threadId, text: 'Hi' })).toMatchObject({
        error: { status: 404 },
      });
    },
  );

  it('closes the socket of a token that signs out', async () => {
    const member = await clinic.addMember();
    const socket = await connectAs(member);
    await member.api(authRoutes.signOut);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('sends nothing more to the open socket of a doctor who is taken off the member’s care', async () => {
    const { member, thread, threadId } = await createThread();
    const successor = await clinic.addUser({ role: 'doctor' });
    const [formerSocket, successorSocket] = [await connectAs(doctor), await connectAs(successor)];
    await formerSocket.emitWithAck('join', { threadId });
    await admin.api(adminRoutes.reassign, { body: { memberIds: [member.id], toId: successor.id } });

    await thread.say(member, 'After the handover');
    await expect.poll(() => listEvents(successorSocket, 'message')).toHaveLength(1);
    expect(await formerSocket.emitWithAck('join', { threadId })).toMatchObject({
      error: { status: 404 },
    });
    expect(listEvents(formerSocket, 'message')).toEqual([]);
  });
});

describe('waiting for a reply', () => {
  const getWaitingSince = async member => (await threadOf(member, 'doctor', doctor)).waitingSince;

  it('goes on after the doctor reads, and ends when the doctor answers', async () => {
    const { member, thread } = await createThread();
    const { createdAt } = await thread.say(member, 'A question');
    await thread.read(doctor);
    expect(await getWaitingSince(member)).toBe(createdAt);
    await thread.say(doctor, 'An answer');
    expect(await getWaitingSince(member)).toBeNull();
  });

  it('previews the member’s question to the coach, even after a diary comment', async () => {
    const { member, thread } = await createThread('coach');
    await thread.say(member, 'Is rice fine?');
    await commentOnDiary(coach, member, { text: 'Nice lunch' });
    expect((await threadOf(member, 'coach', coach)).lastMessage).toMatchObject({
      seq: 2,
      text: 'Is rice fine?',
    });
  });

  it('cannot be ended by “no reply needed” past an unseen message', async () => {
    const { member, thread, threadId } = await createThread();
    await thread.say(member, 'Thanks');
    await thread.say(member, 'One more thing');
    const request = doctor.api(chatRoutes.noReplyNeeded, {
      params: { id: threadId },
      body: { upToSeq: 1 },
    });
    await expect(request).rejects.toMatchObject({ code: 'new_message' });
  });

  it('is flagged once the promised opening hours have passed', async () => {
    clinic.clock.set('2027-01-08T16:00:00Z');
    const { member, thread } = await createThread();
    await thread.say(member, 'Sent on Friday afternoon');
    clinic.clock.set('2027-01-11T15:50:00Z');
    await clinic.settle();
    expect(await flagKindsOf(doctor, member)).not.toContain('reply_overdue');
    clinic.clock.set('2027-01-11T16:10:00Z');
    await clinic.settle();
    expect(await flagKindsOf(doctor, member)).toContain('reply_overdue');
  });
});

describe('the unread e-mail', () => {
  async function listMailAfter(minutes, person) {
    clinic.clock.advance(minutes * MINUTE_MS);
    await clinic.settle();
    return clinic.mailbox.to(person.email);
  }

  it('is sent once for several messages, after 15 minutes and without their content', async () => {
    const { member, thread } = await createThread();
    await thread.say(doctor, 'About your nausea');
    await thread.say(doctor, 'And your dose');
    expect(await listMailAfter(14, member)).toEqual([]);
    expect(await listMailAfter(2, member)).toMatchObject([
      { text: 'A message is waiting for you. Open Stepwell to read it.' },
    ]);
  });

  it('is not sent for a message that was read in time', async () => {
    const { member, thread } = await createThread();
    await thread.say(doctor, 'Hello');
    await thread.read(member);
    expect(await listMailAfter(16, member)).toEqual([]);
  });
});
