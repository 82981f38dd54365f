import { Injectable } from '@nestjs/common';
import {
  caseloadRoutes,
  type Finding,
  type Instant,
  openFlags,
  reconcileFlags,
} from '@stepwell/domain';
import type { AssessedMember } from '../platform/assessments.ts';
import type { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { placeOnLists } from './entries.ts';
import { FlagEntity } from './flag.entity.ts';
import { UrgentAlerts } from './urgentAlerts.ts';

export interface Findings {
  findings: Finding[];
  /** False if a rule has failed, when the lack of a finding clears nothing. */
  complete: boolean;
}

/** Turns a member's findings into flags, list entries and e-mails. */
@Injectable()
export class FlagStore {
  constructor(
    private readonly alerts: UrgentAlerts,
    private readonly changes: Changes,
  ) {}

  /** Needs the member's row lock. Resolves to the times at which snoozed flags come back. */
  async keep(
    tx: Database,
    { profile, moment: { now } }: AssessedMember,
    { findings, complete }: Findings,
  ): Promise<Instant[]> {
    const memberId = profile.userId;
    const table = tx.manager.getRepository(FlagEntity);
    const before = await table.findBy({ memberId });
    const { raised, reworded, cleared } = reconcileFlags(before, findings);
    const gone = complete ? cleared.map(({ id }) => id) : [];

    if (gone.length > 0) await table.delete(gone);
    if (reworded.length > 0) await table.upsert(reworded, ['id']);
    if (raised.length > 0)
      await table.insert(raised.map(flag => ({ ...flag, memberId, raisedAt: now })));
    const changed = gone.length + reworded.length + raised.length > 0;
    const flags = changed ? await table.findBy({ memberId }) : before;

    const open = openFlags(flags, now);
    await this.alerts.send(tx, memberId, open);
    if ((await placeOnLists(tx, profile, open)) || changed)
      this.changes.forCareTeam(tx, caseloadRoutes.list.topic, memberId);
    return flags.flatMap(({ snoozedUntil: until }) => (until && until > now ? until : []));
  }
}
