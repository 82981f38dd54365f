import { z } from 'zod';
import { Id, IdParams, listOf, type Route } from '../api/index.ts';
import { Person } from '../auth/index.ts';
import { ChatPaging, SeenUpTo, Thread } from '../chat/index.ts';
import { CallBack, CallBackRequest, CallOutcome } from './callBack.ts';
import { NoteForDoctor, QueueView, SupportNote, SupportNoteInput } from './queue.ts';

const onThread = { method: 'POST', topic: 'chat', params: IdParams } as const;
const onCallBack = {
  method: 'POST',
  topic: 'callBacks',
  params: IdParams,
  reply: CallBack,
} as const;

export const supportRoutes = {
  queue: {
    method: 'GET',
    path: '/support/queue',
    summary: 'One view of the shared queue, longest wait first, with the size of the open views',
    topic: 'chat',
    query: ChatPaging.extend({ view: QueueView.default('waiting') }),
    reply: listOf(Thread).extend({
      counts: z.object({ waiting: z.int(), mine: z.int(), mineUnanswered: z.int() }),
    }),
  },
  details: {
    method: 'GET',
    path: '/support/threads/:id',
    summary: 'The member’s e-mail and care team, the internal notes, and the agents',
    topic: 'chat',
    params: IdParams,
    reply: z.object({
      email: z.string(),
      doctorName: z.string().nullable(),
      coachName: z.string().nullable(),
      notes: z.array(SupportNote),
      agents: z.array(Person),
    }),
  },
  claim: {
    ...onThread,
    path: '/support/threads/:id/claim',
    summary: 'Take a waiting chat; of several who try, one wins',
  },
  transfer: {
    ...onThread,
    path: '/support/threads/:id/transfer',
    summary: 'Hand a chat to an agent, or with null back to the queue',
    body: z.object({ agentId: Id.nullable() }),
  },
  resolve: {
    ...onThread,
    path: '/support/threads/:id/resolve',
    summary: 'Take a chat out of the queue until its next message',
    body: SeenUpTo,
  },
  addNote: {
    ...onThread,
    path: '/support/threads/:id/notes',
    summary: 'Add a note that only agents see',
    body: SupportNoteInput,
  },
  passToDoctor: {
    ...onThread,
    path: '/support/threads/:id/pass-to-doctor',
    summary: 'Flag the member for their doctor with a note, and tell the member',
    body: NoteForDoctor,
  },
} satisfies Record<string, Route>;

export const callBackRoutes = {
  list: {
    method: 'GET',
    path: '/call-backs',
    summary: 'A member’s latest call back, or for agents the open ones, earliest window first',
    topic: 'callBacks',
    reply: listOf(CallBack),
  },
  request: {
    method: 'POST',
    path: '/call-backs',
    summary: 'Ask support to call in one of the offered windows',
    topic: 'callBacks',
    body: CallBackRequest,
    reply: CallBack,
  },
  cancel: { ...onCallBack, path: '/call-backs/:id/cancel', summary: 'Withdraw the request' },
  claim: {
    ...onCallBack,
    path: '/call-backs/:id/claim',
    summary: 'Take a call back; of several who try, one wins',
  },
  logOutcome: {
    ...onCallBack,
    path: '/call-backs/:id/outcome',
    summary: 'Record how the call went, which also shows in the support thread',
    body: z.object({ outcome: CallOutcome }),
  },
} satisfies Record<string, Route>;
