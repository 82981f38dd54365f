import { Injectable } from '@nestjs/common';
import type { NewStaff, StaffAccount } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Users } from '../platform/access/users.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';

@Injectable()
export class StaffService {
  constructor(
    private readonly db: Database,
    private readonly users: Users,
    private readonly care: CareAccess,
    private readonly changes: Changes,
  ) {}

  create(admin: Actor, staff: NewStaff): Promise<StaffAccount> {
    return this.db.transaction(async tx => {
      await this.users.claimAddress(tx, staff.email);
      const { id } = await this.users.create(tx, staff);
      await this.care.audit(tx, admin, 'POST /admin/staff', id);
      this.changes.for(tx, 'admin', ['admin']);
      return { ...staff, id };
    });
  }
}
