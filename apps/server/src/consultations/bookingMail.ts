import { Injectable } from '@nestjs/common';
import { type ConsultationStatus, MINUTE_MS, plusMs } from '@stepwell/domain';
import { Database } from '../platform/database/database.ts';
import { Notices, type QueueNotice } from '../platform/mail/notices.ts';
import { Clock } from '../platform/ports.ts';
import { type Booking, ConsultationEntity } from './consultation.entity.ts';

interface News {
  to: 'userId' | 'doctorId';
  subject: string;
  text: string;
  /** The e-mail waits a while, and leaves only if the consultation is still in this state. */
  ifStill?: ConsultationStatus;
}

const WAIT_MS = 15 * MINUTE_MS;

const NEWS = {
  offered: {
    to: 'userId',
    subject: 'Your doctor has offered you a time',
    text: 'Open Stepwell to see the time and request it.',
    ifStill: 'offered',
  },
  requested: {
    to: 'doctorId',
    subject: 'A consultation request is waiting',
    text: 'Open your Schedule in Stepwell to answer it.',
    ifStill: 'requested',
  },
  confirmed: {
    to: 'userId',
    subject: 'Your consultation is confirmed',
    text: 'Open Stepwell to see the time and how to join.',
  },
  changed: {
    to: 'userId',
    subject: 'Your consultation has changed',
    text: 'Open Stepwell to see what is new. If you added it to your calendar, update it there too.',
  },
  declined: {
    to: 'userId',
    subject: 'Your doctor cannot make the time you asked for',
    text: 'Open Stepwell to see why and to choose another time.',
  },
  expired: {
    to: 'userId',
    subject: 'Your consultation request has expired',
    text: 'We are sorry that it was not answered in time. Open Stepwell to choose another time.',
  },
  cancelled: {
    to: 'userId',
    subject: 'Your consultation has been cancelled',
    text: 'Open Stepwell to see the details or to book another time.',
  },
  givenUp: {
    to: 'doctorId',
    subject: 'A member has cancelled a consultation',
    text: 'Open your Schedule in Stepwell to see which.',
  },
} satisfies Record<string, News>;

type Addressed = Pick<Booking, 'id' | 'userId' | 'doctorId'>;

@Injectable()
export class BookingMail {
  private readonly queues = new Map<string, QueueNotice>();

  constructor(
    private readonly clock: Clock,
    db: Database,
    notices: Notices,
  ) {
    for (const [name, { subject, text, ifStill }] of Object.entries<News>(NEWS)) {
      const queue = notices.define({
        name: `consultation_${name}`,
        subject,
        text,
        stillWanted:
          ifStill &&
          (({ key }) => db.manager.existsBy(ConsultationEntity, { id: key, status: ifStill })),
      });
      this.queues.set(name, queue);
    }
  }

  async send(tx: Database, name: keyof typeof NEWS, about: Addressed): Promise<void> {
    const { to, ifStill }: News = NEWS[name];
    const sendAt = plusMs(this.clock.now(), ifStill ? WAIT_MS : 0);
    await this.queues.get(name)?.(tx, { recipientId: about[to], key: about.id, sendAt });
  }
}
