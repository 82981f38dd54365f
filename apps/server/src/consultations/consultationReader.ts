import { Injectable } from '@nestjs/common';
import {
  type Consultation,
  type ConsultationDetail,
  consultationRoutes as routes,
  ConsultationStatus,
  type List,
  Problem,
  type Received,
  type Route,
} from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { ProfileEntity } from '../profile/profile.entity.ts';
import { ConsultationEntity, NoteAdditionEntity } from './consultation.entity.ts';

const PAGE_SIZE = 500;
const FIRST_PAGE = ['-infinity', '00000000-0000-0000-0000-000000000000'];

const SELECT = `
  select c.*, c.member_id as user_id, member.display_name as member_name,
    profiles.time_zone as member_time_zone, doctor.display_name as doctor_name,
    (select display_name from covers join users on users.id = cover_id
      where covers.doctor_id = c.doctor_id and starts_at <= c.slot_start and ends_at > c.slot_start) as cover_name,
    coalesce(weekly_hours.time_zone, (select time_zone from clinic)) as doctor_time_zone
  from consultations c
  join users doctor on doctor.id = c.doctor_id
  left join weekly_hours on weekly_hours.doctor_id = c.doctor_id
  left join users member on member.id = c.member_id
  left join profiles on profiles.member_id = c.member_id`;

const WHOSE = {
  doctor: 'c.doctor_id = any($1) and (c.member_id is null or profiles.doctor_id = any($1))',
  member: 'c.member_id = $1',
  openToMember: `c.member_id = $1 or (c.member_id is null
    and c.doctor_id = (select doctor_id from profiles where member_id = $1))`,
};
const NOT_LAPSED = `(c.status <> 'offered' or c.book_by > $2)`;

type Row = Consultation & ConsultationEntity;

const withoutNotes = (row: Row): Row => ({ ...row, notes: null });

@Injectable()
export class ConsultationReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly care: CareAccess,
  ) {}

  async list(actor: Actor, query: Received<typeof routes.list>['query']): Promise<List<Row>> {
    const { status, from = '-infinity', before = 'infinity', cursor = FIRST_PAGE } = query;
    const ofMember = status === 'offered' ? WHOSE.openToMember : WHOSE.member;
    const [whose, owner] =
      actor.role === 'member' ? [ofMember, actor.id] : [WHOSE.doctor, actor.actsFor];
    const statuses = status ? [status] : ConsultationStatus.options;
    const rows = await this.db.query<Row>(
      `${SELECT}
      where (${whose}) and ${NOT_LAPSED} and c.status = any($3)
        and c.slot_start >= $4 and c.slot_start < $5 and (c.slot_start, c.id) > ($6, $7)
      order by c.slot_start, c.id limit $8`,
      [owner, this.clock.now(), statuses, from, before, ...cursor, PAGE_SIZE],
    );
    const last = rows[PAGE_SIZE - 1];
    return { items: rows.map(withoutNotes), next: last ? `${last.slotStart}_${last.id}` : null };
  }

  async ofMember(memberId: string, db = this.db): Promise<Consultation[]> {
    const rows = await db.query<Row>(
      `${SELECT} where ${WHOSE.member} and ${NOT_LAPSED} order by c.slot_start, c.id`,
      [memberId, this.clock.now()],
    );
    return rows.map(withoutNotes);
  }

  bookingsAhead(db: Database, doctor: Actor): Promise<Row[]> {
    return db.query<Row>(
      `${SELECT}
      where ${WHOSE.doctor} and c.doctor_id = $2 and c.status in ('requested', 'confirmed') and c.slot_start > $3
      order by c.slot_start`,
      [doctor.actsFor, doctor.id, this.clock.now()],
    );
  }

  async get(actor: Actor, id: string): Promise<ConsultationDetail> {
    const { userId } = await this.open(actor, id, routes.get);
    const detail = await this.detail(this.db, actor, id);
    // Someone may have taken an open slot between the two reads.
    if (detail.userId !== userId) throw Problem.notFound();
    return detail;
  }

  /** Answers 404 unless the actor may see it. It audits, so call it before a transaction begins. */
  async open(actor: Actor, id: string, { method, path }: Route): Promise<ConsultationEntity> {
    const found = await this.db.manager.findOneBy(ConsultationEntity, { id });
    if (found?.userId) await this.care.open(actor, found.userId, `${method} ${path}`);
    else if (!found || !(await this.wasOpenTo(this.db, actor, found))) throw Problem.notFound();
    return found;
  }

  /** Whether the actor could see this slot while nobody held it. */
  async wasOpenTo(db: Database, actor: Actor, slot: ConsultationEntity): Promise<boolean> {
    if (actor.role !== 'member') return actor.actsFor.includes(slot.doctorId);
    return (
      slot.origin !== 'personal' &&
      db.manager.existsBy(ProfileEntity, { userId: actor.id, assignedDoctorId: slot.doctorId })
    );
  }

  /** For an actor whose access has been settled. */
  async detail(db: Database, actor: Actor, id: string): Promise<ConsultationDetail> {
    const [row] = await db.query<Row>(`${SELECT} where c.id = $1`, [id]);
    if (!row) throw Problem.notFound();
    if (actor.role === 'member') return { ...withoutNotes(row), additions: [] };
    const additions = await db.manager.find(NoteAdditionEntity, {
      where: { consultationId: id },
      order: { signedAt: 'ASC' },
    });
    return { ...row, additions };
  }
}
