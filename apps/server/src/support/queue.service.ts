import { Injectable } from '@nestjs/common';
import {
  overdueIfWaitingSince,
  passedBySupport,
  Problem,
  type QueueView,
  type Received,
  type Reply,
  type supportRoutes as routes,
} from '@stepwell/domain';
import { MessagesService } from '../chat/messages.service.ts';
import { ThreadEntity } from '../chat/thread.entity.ts';
import { ThreadAccess } from '../chat/threadAccess.ts';
import { tally, threadPage, type ThreadScope } from '../chat/threadPage.ts';
import { ClinicService } from '../clinic/clinic.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ProfileService } from '../profile/profile.service.ts';
import { SupportNoteEntity } from './supportNote.entity.ts';

const OPEN = `kind = 'support' and in_queue`;

function requireInQueue({ inQueue }: ThreadEntity): void {
  if (!inQueue) throw Problem.conflict('resolved', 'This chat has been resolved.');
}

@Injectable()
export class QueueService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinic: ClinicService,
    private readonly profiles: ProfileService,
    private readonly access: ThreadAccess,
    private readonly messages: MessagesService,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {
    assessments.add(async (tx, { profile: { userId: memberId } }) => {
      const passed = await tx.manager.findBy(SupportNoteEntity, { memberId, forDoctor: true });
      return { findings: passed.map(passedBySupport) };
    });
  }

  async list(
    agent: Actor,
    { view, cursor }: Received<typeof routes.queue>['query'],
  ): Promise<Reply<typeof routes.queue>> {
    const overdue = overdueIfWaitingSince(await this.clinic.get(), this.clock.now());
    const scopes: Record<QueueView, ThreadScope> = {
      // A colleague's chat shows here too once it is overdue, in case they are away.
      waiting: {
        where: `${OPEN} and (staff.id is null or (staff.id <> $1 and waiting_since <= $2))`,
        values: [agent.id, overdue],
      },
      mine: { where: `${OPEN} and agent_id = $1`, values: [agent.id] },
      resolved: {
        where: `kind = 'support' and not in_queue and last_message_at is not null`,
        values: [],
      },
    };
    const waiting = await tally(this.db, scopes.waiting);
    const mine = await tally(this.db, scopes.mine);
    return {
      ...(await threadPage(this.db, scopes[view], 'staff_unread', cursor)),
      counts: { waiting: waiting.total, mine: mine.total, mineUnanswered: mine.waiting },
    };
  }

  async details(agent: Actor, threadId: string): Promise<Reply<typeof routes.details>> {
    const { memberId } = await this.access.open(agent, threadId, 'GET /support/threads/:id');
    const { email, doctorName, coachName } = await this.profiles.get(memberId);
    const notes = await this.db.manager.find(SupportNoteEntity, {
      where: { memberId },
      order: { createdAt: 'ASC' },
    });
    return { email, doctorName, coachName, notes, agents: await this.access.agents(this.db) };
  }

  claim(agent: Actor, threadId: string): Promise<void> {
    return this.change(agent, threadId, async (tx, thread) => {
      requireInQueue(thread);
      const holder = (await this.access.agents(tx)).find(({ id }) => id === thread.agentId);
      if (holder && holder.id !== agent.id)
        throw Problem.conflict('already_claimed', `${holder.displayName} has claimed this chat.`);
      await tx.manager.update(ThreadEntity, threadId, { agentId: agent.id });
    });
  }

  transfer(agent: Actor, threadId: string, agentId: string | null): Promise<void> {
    return this.change(agent, threadId, async (tx, thread) => {
      requireInQueue(thread);
      if (agentId && !(await this.access.agents(tx)).some(({ id }) => id === agentId))
        throw Problem.invalid({ agentId: 'Choose a support agent.' });
      await tx.manager.update(ThreadEntity, threadId, { agentId });
    });
  }

  addNote(agent: Actor, threadId: string, text: string): Promise<void> {
    return this.change(agent, threadId, (tx, { memberId }) =>
      this.note(tx, agent, { memberId, text, forDoctor: false }),
    );
  }

  passToDoctor(agent: Actor, threadId: string, text: string): Promise<void> {
    return this.change(agent, threadId, async (tx, thread) => {
      const { memberId } = thread;
      const { doctorName } = await this.profiles.get(memberId, tx);
      if (!doctorName) {
        throw Problem.conflict(
          'no_doctor',
          'This member has no doctor yet. Ask the administrator to assign one.',
        );
      }
      await this.note(tx, agent, { memberId, text, forDoctor: true });
      await this.assessments.request(tx, memberId);
      await this.messages.post(tx, agent, thread, {
        kind: 'event',
        text: `${agent.displayName} passed this question to ${doctorName}, who will answer in the doctor’s chat.`,
      });
      // Like a reply, it ends the wait and claims a chat that nobody holds.
      const agentId = thread.inQueue ? (thread.agentId ?? agent.id) : null;
      await tx.manager.update(ThreadEntity, threadId, { waitingSince: null, agentId });
    });
  }

  private async note(
    tx: Database,
    { displayName: authorName }: Actor,
    note: Pick<SupportNoteEntity, 'memberId' | 'text' | 'forDoctor'>,
  ): Promise<void> {
    await tx.manager.insert(SupportNoteEntity, {
      ...note,
      authorName,
      createdAt: this.clock.now(),
    });
  }

  private async change(
    agent: Actor,
    threadId: string,
    work: (tx: Database, thread: ThreadEntity) => Promise<void>,
  ): Promise<void> {
    const key = await this.access.open(agent, threadId, 'POST /support/threads/:id');
    await this.db.transaction(async tx => {
      await work(tx, await this.access.lock(tx, key));
      this.changes.for(tx, 'chat', ['support']);
    });
  }
}
