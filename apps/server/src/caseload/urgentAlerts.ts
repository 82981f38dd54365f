import { Injectable } from '@nestjs/common';
import { MINUTE_MS, plusMs } from '@stepwell/domain';
import { IsNull } from 'typeorm';
import { CareAccess } from '../platform/access/careAccess.ts';
import { UserEntity } from '../platform/access/user.entity.ts';
import { Database } from '../platform/database/database.ts';
import { Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { FlagEntity } from './flag.entity.ts';

const ESCALATE_AFTER_MINUTES = 30;

/** Sees to it that somebody hears of an urgent flag. */
@Injectable()
export class UrgentAlerts {
  private readonly tellDoctor: QueueNotice;
  private readonly tellOfNoDoctor: QueueNotice;
  private readonly escalate: QueueNotice;

  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
    notices: Notices,
  ) {
    this.tellDoctor = notices.define({
      name: 'urgent_flag',
      subject: 'Urgent: a member needs you now',
      text: 'One of your members has an urgent flag. Open your Caseload in Stepwell, where they are at the top.',
    });
    this.tellOfNoDoctor = notices.define({
      name: 'urgent_flag_without_doctor',
      subject: 'Urgent: a member with no doctor needs one now',
      text: 'A member who has no doctor has an urgent flag. Open Stepwell and assign them one.',
    });
    this.escalate = notices.define({
      name: 'urgent_flag_unopened',
      subject: 'Urgent: a flag is still unopened',
      text: `No doctor has opened an urgent flag in ${ESCALATE_AFTER_MINUTES} minutes. Open Stepwell to see whose it is, then reach that doctor or arrange cover.`,
      stillWanted: ({ key }) => this.isUnopened(key),
    });
  }

  /** Tells whoever has not yet been told, such as a doctor who has just taken the member over. */
  async send(tx: Database, memberId: string, open: FlagEntity[]): Promise<void> {
    // Flags are opened together, so the newest stands for all: three symptoms make one e-mail.
    const flag = open.findLast(
      ({ urgency, reader }) => urgency === 'urgent' && reader === 'doctor',
    );
    if (!flag) return;
    const [team] = await this.care.teamsOf(tx, [memberId]);
    const doctorIds = team?.doctorIds ?? [];
    const admins = await tx.manager.findBy(UserEntity, { role: 'admin', deactivatedAt: IsNull() });
    const untold = [...doctorIds, ...admins.map(({ id }) => id)].filter(
      id => !flag.alertedIds.includes(id),
    );
    if (untold.length === 0) return;

    const sendAt = plusMs(flag.raisedAt, ESCALATE_AFTER_MINUTES * MINUTE_MS);
    for (const recipientId of untold) {
      const notice = { recipientId, key: flag.id };
      if (doctorIds.includes(recipientId)) {
        await this.tellDoctor(tx, notice);
      } else {
        if (doctorIds.length === 0) await this.tellOfNoDoctor(tx, notice);
        await this.escalate(tx, { ...notice, sendAt });
      }
    }
    await tx.manager.update(
      FlagEntity,
      { memberId, urgency: 'urgent', resolvedAt: IsNull() },
      { alertedIds: [...flag.alertedIds, ...untold] },
    );
  }

  private isUnopened(id: string): Promise<boolean> {
    return this.db.manager.existsBy(FlagEntity, { id, openedAt: IsNull() });
  }
}
