import { Injectable } from '@nestjs/common';
import { type ChallengeWithLeaders, type NewChallenge, Problem } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { ChallengeEntity, ChallengeEntryEntity } from './challenge.entity.ts';
import { ChallengeReader } from './challengeReader.ts';

export const ORGANISERS = ['doctor', 'coach', 'admin'] as const;

@Injectable()
export class ChallengesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reader: ChallengeReader,
    private readonly changes: Changes,
  ) {}

  async create(organiser: Actor, challenge: NewChallenge): Promise<ChallengeWithLeaders> {
    const { id } = await this.db.manager.save(ChallengeEntity, challenge);
    this.changes.for(this.db, 'challenges', ['member', ...ORGANISERS]);
    return this.reader.get(organiser, id);
  }

  remove(id: string): Promise<void> {
    return this.db.transaction(async tx => {
      const [found] = await tx.sql<object>`select from challenges where id = ${id} for update`;
      if (!found) throw Problem.notFound();
      if (await tx.manager.existsBy(ChallengeEntryEntity, { challengeId: id }))
        throw Problem.conflict('challenge_joined', 'Members have joined this challenge.');
      await tx.manager.delete(ChallengeEntity, { id });
      this.changes.for(tx, 'challenges', ['member', ...ORGANISERS]);
    });
  }

  async join(member: Actor, id: string, name: string | null): Promise<ChallengeWithLeaders> {
    if (!member.timeZone)
      throw Problem.conflict('no_profile', 'Finish onboarding before you join a challenge.');
    const { status, joinedAs } = await this.reader.get(member, id);
    if (status === 'closed')
      throw Problem.conflict('challenge_closed', 'This challenge has ended.');

    await this.db.transaction(async tx => {
      // Log writes hold this lock too, so none can slip between the first count and the entry.
      await tx.sql`select from member_records where member_id = ${member.id} for update`;
      await tx.sql`
        insert into challenge_entries (member_id, challenge_id, display_name, progress, joined_at)
        select ${member.id}, id, ${name ?? joinedAs ?? member.displayName},
          challenge_progress(challenges, ${member.id}), ${this.clock.now()}
        from challenges where id = ${id} for key share
        on conflict (member_id, challenge_id) do update set display_name = excluded.display_name`;
      this.changes.for(tx, 'challenges', [member.id]);
    });
    return this.reader.get(member, id);
  }

  async leave(member: Actor, id: string): Promise<ChallengeWithLeaders> {
    await this.db.manager.delete(ChallengeEntryEntity, { memberId: member.id, challengeId: id });
    this.changes.for(this.db, 'challenges', [member.id]);
    return this.reader.get(member, id);
  }
}
