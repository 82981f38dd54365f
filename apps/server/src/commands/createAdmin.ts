import { NewStaff, parseOrRefuse } from '@stepwell/domain';
import { Users } from '../platform/access/users.ts';
import { systemClock } from '../platform/ports.ts';
import { withDatabase } from './withDatabase.ts';

/** Running it again for the same administrator changes nothing, which suits a set-up script. */
export function createAdmin(email: string, { name }: { name: string }): Promise<void> {
  const admin = parseOrRefuse(NewStaff, { role: 'admin', email, displayName: name });
  const users = new Users(systemClock);

  return withDatabase(db =>
    db.transaction(async tx => {
      const holder = await users.byEmail(tx, admin.email);
      if (holder?.role === 'admin' && !holder.deactivatedAt)
        return `${admin.email} is already an administrator.`;
      await users.claimAddress(tx, admin.email);
      await users.create(tx, admin);
      return `${admin.email} is now an administrator, and can sign in with a code sent there.`;
    }),
  );
}
