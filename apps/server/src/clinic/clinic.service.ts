import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { type Clinic, clinicRoutes, Role } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { CareAccess } from '../platform/access/careAccess.ts';
import { Database } from '../platform/database/database.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { ClinicEntity } from './clinic.entity.ts';

@Injectable()
export class ClinicService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly care: CareAccess,
    private readonly changes: Changes,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Settings fill the record once. After that it is the administrator's. */
  async onModuleInit(): Promise<void> {
    const { CLINIC_NAME, CLINIC_TIME_ZONE, CLINIC_PHONE, SUPPORT_PHONE, EMERGENCY_PHONE } =
      this.settings;
    await this.db.sql`
      insert into clinic (name, time_zone, phone, support_phone, emergency_phone)
      values (${CLINIC_NAME}, ${CLINIC_TIME_ZONE}, ${CLINIC_PHONE}, ${SUPPORT_PHONE}, ${EMERGENCY_PHONE})
      on conflict do nothing`;
  }

  get(db = this.db): Promise<Clinic> {
    return db.manager.findOneByOrFail(ClinicEntity, { id: true });
  }

  update(admin: Actor, clinic: Clinic): Promise<void> {
    return this.db.transaction(async tx => {
      await tx.manager.update(ClinicEntity, { id: true }, clinic);
      await this.care.audit(tx, admin, 'Changed the clinic’s details', [null]);
      this.changes.for(tx, clinicRoutes.get.topic, Role.options);
    });
  }
}
