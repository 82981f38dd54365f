import { Injectable } from '@nestjs/common';
import {
  type Challenge,
  challengeStatus,
  type ChallengeWithLeaders,
  dateIn,
  plusDays,
  Problem,
} from '@stepwell/domain';
import { ClinicService } from '../clinic/clinic.service.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ChallengeEntryEntity } from './challenge.entity.ts';

const LEADERS_SHOWN = 20;
const DAYS_LISTED_AFTER_END = 365;

@Injectable()
export class ChallengeReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly clinic: ClinicService,
  ) {}

  /** The recent challenges, or the one with this id. */
  async list(viewer: Actor, id: string | null = null): Promise<Challenge[]> {
    const today = dateIn(this.clock.now(), viewer.timeZone ?? (await this.clinic.get()).timeZone);
    const endedSince = id ? null : plusDays(today, -DAYS_LISTED_AFTER_END);
    const challenges = await this.db.sql<Omit<Challenge, 'status'>>`
      select id, title, metric, target, start_date, end_date,
        own.member_id is not null as joined,
        own.display_name as joined_as,
        coalesce(own.progress, 0) as progress,
        case when own.member_id is not null then field.ahead + 1 end as rank,
        field.participants
      from challenges
      left join challenge_entries as own on own.challenge_id = id and own.member_id = ${viewer.id}
      cross join lateral (
        select count(*) as participants, count(*) filter (where progress > own.progress) as ahead
        from challenge_entries where challenge_id = id
      ) as field
      where id = ${id} or end_date >= ${endedSince}
      order by end_date desc, id`;
    return challenges.map(challenge => ({
      ...challenge,
      status: challengeStatus(challenge, today),
    }));
  }

  async get(viewer: Actor, id: string): Promise<ChallengeWithLeaders> {
    const [challenge] = await this.list(viewer, id);
    if (!challenge) throw Problem.notFound();
    const leaders = await this.db.manager.find(ChallengeEntryEntity, {
      where: { challengeId: id },
      order: { progress: 'DESC', joinedAt: 'ASC' },
      take: LEADERS_SHOWN,
    });
    const leaderboard = leaders.map(({ memberId, displayName, progress }) => ({
      rank: leaders.findIndex(leader => leader.progress === progress) + 1,
      displayName,
      progress,
      isYou: memberId === viewer.id,
    }));
    const { rank, joinedAs, progress } = challenge;
    if (rank && joinedAs && !leaderboard.some(({ isYou }) => isYou))
      leaderboard.push({ rank, displayName: joinedAs, progress, isYou: true });
    return { ...challenge, leaderboard };
  }
}
