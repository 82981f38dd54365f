import { Injectable } from '@nestjs/common';
import { OPENING_PAUSE_MINUTES, type RecordOpening } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';

@Injectable()
export class OpeningsService {
  constructor(private readonly db: Database) {}

  /** A refused request opened nothing, so it is not among them. */
  of(memberId: string): Promise<RecordOpening[]> {
    return this.db.sql<RecordOpening>`
      select at, actor_id as staff_id, display_name as staff_name, role
      from (
        select id, at, actor_id, at - lag(at) over (partition by actor_id order by id) as pause
        from audit_log where subject_id = ${memberId} and allowed
      ) as lines
      join users on users.id = actor_id
      where role <> 'member'
        and (pause is null or pause >= make_interval(mins => ${OPENING_PAUSE_MINUTES}))
      order by lines.id desc`;
  }
}
