import { Injectable } from '@nestjs/common';
import type { adminRoutes, AuditEntry, List, Received } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';

const PAGE_SIZE = 50;

@Injectable()
export class AuditService {
  constructor(private readonly db: Database) {}

  async listEntries({
    actorId,
    subjectId,
    cursor,
  }: Received<typeof adminRoutes.listAuditEntries>['query']): Promise<List<AuditEntry>> {
    const rows = await this.db.sql<AuditEntry>`
      select id::text, at, actor_id, subject_id, action, allowed,
        (select display_name from users where id = actor_id) as actor_name,
        (select display_name from users where id = subject_id) as subject_name,
        (select display_name from users where id = assignee_id) as assignee_name
      from audit_log
      where id < ${cursor ?? Number.MAX_SAFE_INTEGER}
        and (${actorId}::uuid is null or actor_id = ${actorId})
        and (${subjectId}::uuid is null or subject_id = ${subjectId})
      order by audit_log.id desc
      limit ${PAGE_SIZE + 1}`;
    const items = rows.slice(0, PAGE_SIZE);
    return { items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
  }
}
