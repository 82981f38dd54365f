import { Injectable } from '@nestjs/common';
import {
  assessReplies,
  type chatRoutes,
  overdueIfWaitingSince,
  Problem,
  type Received,
  type Reply,
  ThreadKind,
  type WaitingThread,
} from '@stepwell/domain';
import { ClinicService } from '../clinic/clinic.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ThreadEntity } from './thread.entity.ts';
import { ThreadAccess } from './threadAccess.ts';
import { tally, tallyByStaff, threadPage, type ThreadScope } from './threadPage.ts';

function scopeOf({ id, role, actsFor }: Actor): ThreadScope {
  if (role === 'member') return { where: 'threads.member_id = $1', values: [id] };
  if (role === 'support') return { where: 'kind = $1', values: [role] };
  return { where: `kind = '${role}' and ${role}_id = any($1)`, values: [actsFor] };
}

/** The lists of threads, and how long each has waited. */
@Injectable()
export class ThreadsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinic: ClinicService,
    private readonly access: ThreadAccess,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {
    assessments.add(async (tx, { profile, moment }) => {
      const waiting = await tx.sql<WaitingThread>`
        select kind, waiting_since from threads
        where member_id = ${profile.userId} and kind <> 'support' and waiting_since is not null`;
      if (waiting.length === 0) return { findings: [] };
      return assessReplies(waiting, await clinic.get(tx), moment);
    });
  }

  async list(
    actor: Actor,
    { memberId, cursor }: Received<typeof chatRoutes.threads>['query'],
  ): Promise<Reply<typeof chatRoutes.threads>> {
    const own = scopeOf(actor);
    const scope = memberId
      ? { where: `${own.where} and threads.member_id = $2`, values: [...own.values, memberId] }
      : own;
    const isMember = actor.role === 'member';
    const unread = isMember ? 'member_unread' : 'staff_unread';
    const { items, next } = await threadPage(this.db, scope, unread, cursor);
    if (memberId && items.length === 0) throw Problem.notFound();
    const kinds = ThreadKind.options;
    if (isMember) items.sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));
    return { items, next, waiting: (await tally(this.db, scope)).waiting };
  }

  /** Ends the wait without an answer, and takes a support thread out of the queue. */
  async settle(staff: Actor, threadId: string, upToSeq: number | null): Promise<void> {
    const key = await this.access.open(staff, threadId, 'POST /threads/:id/no-reply-needed');
    await this.db.transaction(async tx => {
      const thread = await this.access.lock(tx, key);
      if (thread.lastSeq > (upToSeq ?? thread.lastSeq))
        throw Problem.conflict('new_message', 'A new message has arrived. Read it first.');
      await tx.manager.update(ThreadEntity, threadId, {
        waitingSince: null,
        inQueue: false,
        agentId: null,
      });
      await this.assessments.request(tx, thread.memberId);
      this.changes.for(tx, 'chat', Object.values(await this.access.readers(tx, thread)).flat());
    });
  }

  /** A null `staffId` counts unassigned members' threads and unclaimed support chats. */
  async overdueByStaff(): Promise<{ staffId: string | null; count: number }[]> {
    const since = overdueIfWaitingSince(await this.clinic.get(), this.clock.now());
    const tallies = await tallyByStaff(this.db, { where: 'waiting_since <= $1', values: [since] });
    return tallies.map(({ staffId, total }) => ({ staffId, count: total }));
  }
}
