import { Injectable } from '@nestjs/common';
import { Problem } from '@stepwell/domain';
import type { Database } from '../database/database.ts';
import { Clock } from '../ports.ts';
import { UserEntity } from './user.entity.ts';

type NewUser = Pick<UserEntity, 'role' | 'email' | 'displayName'> &
  Partial<Pick<UserEntity, 'qualifications' | 'takesNewMembers'>>;

@Injectable()
export class Users {
  constructor(private readonly clock: Clock) {}

  byEmail(db: Database, email: string): Promise<UserEntity | null> {
    return db.manager.findOneBy(UserEntity, { email });
  }

  /**
   * Holds an address for a staff account until the transaction ends. A new colleague who signed in
   * too early has left an empty member's account under it, and that gives way.
   */
  async claimAddress(tx: Database, email: string): Promise<void> {
    await tx.sql`select pg_advisory_xact_lock(hashtext(${email}))`;
    // The row lock waits for an onboarding that is under way.
    const holders = await tx.sql`select from users where email = ${email} for update`;
    const removed = await tx.sql`
      delete from users
      where email = ${email} and role = 'member'
        and not exists (select from member_records where member_id = users.id)
      returning id`;
    if (holders.length > removed.length)
      throw Problem.invalid({ email: 'Another account already uses this address.' });
  }

  create(db: Database, user: NewUser): Promise<UserEntity> {
    return db.manager.save(
      UserEntity,
      { ...user, createdAt: this.clock.now() },
      { transaction: false },
    );
  }
}
