import { Injectable } from '@nestjs/common';
import {
  type CaseloadCounts,
  type CaseloadEntry,
  CaseloadGroup,
  type caseloadRoutes,
  type List,
  type Received,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { plainName, rankOf } from './entries.ts';
import { FlagSweep } from './flagSweep.ts';

const LONG_BACKLOG = 50;

type PageQuery = Received<typeof caseloadRoutes.list>['query'];

/** The worklist of a doctor or coach, read from the entries that the sweep keeps in order. */
@Injectable()
export class CaseloadService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sweep: FlagSweep,
  ) {}

  async page(
    actor: Actor,
    { q = '', kind, limit, cursor = '' }: PageQuery,
  ): Promise<List<CaseloadEntry>> {
    await this.catchUp(actor);
    const after = Buffer.from(cursor, 'base64url').toString().replaceAll('\0', '');
    const before = kind ? rankOf('none') : '~';
    const nameParts = (plainName(q).match(/\S+/g) ?? []).map(part => `%${part}%`);
    const rows = await this.db.sql<CaseloadEntry & { sortKey: string }>`
      with audited as (
        insert into audit_log (at, actor_id, action, allowed)
        values (${this.clock.now()}, ${actor.id}, 'GET /caseload', true)
      )
      select entry.* from unnest(${actor.actsFor}::uuid[]) as staff (id), lateral (
        select member_id as user_id, display_name, last_log_date, last_synced_at, flags, sort_key
        from caseload_entries
        join member_records using (member_id)
        join users on users.id = member_id
        where staff_id = staff.id and sort_key > ${after} and sort_key < ${before}
          and flags @> ${JSON.stringify(kind ? [{ kind }] : [])} and search_name like all(${nameParts})
        order by sort_key limit ${limit + 1}
      ) as entry
      order by sort_key limit ${limit + 1}`;
    const last = rows.length > limit ? rows[limit - 1] : undefined;
    return {
      items: rows.slice(0, limit),
      next: last ? Buffer.from(last.sortKey).toString('base64url') : null,
    };
  }

  async counts(actor: Actor): Promise<CaseloadCounts> {
    await this.catchUp(actor);
    const groups = await this.db.sql<{ name: CaseloadGroup; members: number }>`
      select (${CaseloadGroup.options}::text[])[left(sort_key, 1)::int + 1] as name, count(*) as members
      from caseload_entries where staff_id = any(${actor.actsFor})
      group by left(sort_key, 1)`;
    const kinds = await this.db.sql<CaseloadCounts['kinds'][number]>`
      select kind, count(distinct member_id) as members
      from caseload_entries, jsonb_to_recordset(flags) as flag (kind text, urgency text)
      where staff_id = any(${actor.actsFor}) and sort_key < ${rankOf('none')}
      group by kind order by min(array_position(${CaseloadGroup.options}::text[], urgency)), kind`;
    return {
      members: groups.reduce((sum, { members }) => sum + members, 0),
      groups: Object.fromEntries(groups.map(({ name, members }) => [name, members])),
      kinds,
    };
  }

  // A read straight after a write shows its flag. A long backlog is left to the sweep.
  private async catchUp({ actsFor }: Actor): Promise<void> {
    const due = await this.db.sql<{ memberId: string; mine: boolean }>`
      select member_id, (
        select array[doctor_id, coach_id] && ${actsFor}::uuid[] from profiles
        where member_id = record.member_id) as mine
      from member_records record where assess_at <= ${this.clock.now()}
      order by assess_at limit ${LONG_BACKLOG}`;
    if (due.length === LONG_BACKLOG) return;
    for (const { memberId, mine } of due) if (mine) await this.sweep.catchUp(memberId);
  }
}
