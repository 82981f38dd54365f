import { Problem, type Role } from '@stepwell/domain';
import { IsNull } from 'typeorm';
import { UserEntity } from '../platform/access/user.entity.ts';
import type { Database } from '../platform/database/database.ts';

const STAFF_LOCK_KEY = 7002;

/** Serialises administrators' transactions, so that none assigns work to an account being deactivated. */
export async function lockStaffAccounts(tx: Database): Promise<void> {
  await tx.sql`select pg_advisory_xact_lock(${STAFF_LOCK_KEY})`;
}

export async function getStaffAccount(db: Database, id: string): Promise<UserEntity> {
  const user = await db.manager.findOneBy(UserEntity, { id });
  if (!user || user.role === 'member') throw Problem.notFound();
  return user;
}

export async function findActiveRole(db: Database, id: string): Promise<Role | undefined> {
  return (await db.manager.findOneBy(UserEntity, { id, deactivatedAt: IsNull() }))?.role;
}

export async function listCaseloadMemberIds(db: Database, staffId: string): Promise<string[]> {
  const rows = await db.sql<{ memberId: string }>`
    select member_id from profiles where doctor_id = ${staffId} or coach_id = ${staffId}`;
  return rows.map(({ memberId }) => memberId);
}
