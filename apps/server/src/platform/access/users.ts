import { Injectable } from '@nestjs/common';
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

  create(db: Database, user: NewUser): Promise<UserEntity> {
    return db.manager.save(
      UserEntity,
      { ...user, createdAt: this.clock.now() },
      { transaction: false },
    );
  }
}
