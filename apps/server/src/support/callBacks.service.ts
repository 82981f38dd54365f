import { Injectable } from '@nestjs/common';
import {
  afterCall,
  type CallBack,
  type CallBackRequest,
  type CallBackState,
  callBackWindows,
  type CallOutcome,
  callOutcomeText,
  cancelCallBack,
  claimCallBack,
  type List,
  Problem,
  wholeList,
} from '@stepwell/domain';
import { type FindManyOptions, In } from 'typeorm';
import { MessagesService } from '../chat/messages.service.ts';
import { ThreadAccess } from '../chat/threadAccess.ts';
import { ClinicService } from '../clinic/clinic.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { CallBackEntity } from './callBack.entity.ts';
import { CallBackMail } from './callBackMail.ts';

const STILL_OPEN = { status: In<CallBack['status']>(['requested', 'claimed']) };

@Injectable()
export class CallBacksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinic: ClinicService,
    private readonly threads: ThreadAccess,
    private readonly messages: MessagesService,
    private readonly mail: CallBackMail,
    private readonly changes: Changes,
  ) {}

  async list({ id, role }: Actor): Promise<List<CallBack>> {
    return wholeList(
      await this.find(
        this.db,
        role === 'member'
          ? { where: { memberId: id }, order: { createdAt: 'DESC' }, take: 1 }
          : { where: STILL_OPEN, order: { windowStart: 'ASC', createdAt: 'ASC' } },
      ),
    );
  }

  async request({ id: memberId }: Actor, request: CallBackRequest): Promise<CallBack> {
    const createdAt = this.clock.now();
    const window = callBackWindows(await this.clinic.get(), createdAt).find(
      ({ from }) => from === request.windowStart,
    );
    if (!window)
      throw Problem.invalid({ windowStart: 'That time is not on offer. Choose another.' });
    return this.db.transaction(async tx => {
      await this.threads.lock(tx, { memberId, kind: 'support' });
      if (await tx.manager.existsBy(CallBackEntity, { memberId, ...STILL_OPEN }))
        throw Problem.conflict('already_requested', 'You have already requested a call back.');
      const { id } = await tx.manager.save(CallBackEntity, {
        ...request,
        ...{ memberId, windowEnd: window.to, createdAt },
      });
      await this.mail.schedule(tx, id, window.from);
      return this.announce(tx, id);
    });
  }

  cancel(member: Actor, id: string): Promise<CallBack> {
    return this.change(this.db, member, id, cancelCallBack);
  }

  claim(agent: Actor, id: string): Promise<CallBack> {
    return this.change(this.db, agent, id, state =>
      claimCallBack(state, agent.id, this.clock.now()),
    );
  }

  logOutcome(agent: Actor, id: string, outcome: CallOutcome): Promise<CallBack> {
    return this.db.transaction(async tx => {
      const after = await this.change(tx, agent, id, state =>
        afterCall(state, agent.id, outcome, this.clock.now()),
      );
      await this.messages.post(
        tx,
        agent,
        { memberId: after.memberId, kind: 'support' },
        { kind: 'event', text: callOutcomeText(after, agent.displayName) },
      );
      return after;
    });
  }

  private change(
    db: Database,
    actor: Actor,
    id: string,
    move: (state: CallBackState) => Partial<CallBackState>,
  ): Promise<CallBack> {
    return db.transaction(async tx => {
      const { memberId } = await this.get(tx, id);
      if (actor.role === 'member' && actor.id !== memberId) throw Problem.notFound();
      await this.threads.lock(tx, { memberId, kind: 'support' });
      await tx.manager.update(CallBackEntity, id, move(await this.get(tx, id)));
      return this.announce(tx, id);
    });
  }

  private async announce(tx: Database, id: string): Promise<CallBack> {
    const callBack = await this.get(tx, id);
    this.changes.for(tx, 'callBacks', [callBack.memberId, 'support']);
    return callBack;
  }

  private async get(db: Database, id: string): Promise<CallBack> {
    const [callBack] = await this.find(db, { where: { id } });
    if (!callBack) throw Problem.notFound();
    return callBack;
  }

  private async find(db: Database, options: FindManyOptions<CallBackEntity>): Promise<CallBack[]> {
    const found = await db.manager.find(CallBackEntity, {
      ...options,
      relations: { member: true, agent: true },
    });
    return found.map(({ member, agent, ...callBack }) => ({
      ...callBack,
      memberName: member.displayName,
      agentName: agent?.displayName ?? null,
    }));
  }
}
