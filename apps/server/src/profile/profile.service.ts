import { Injectable } from '@nestjs/common';
import {
  editProfile,
  firstProfile,
  type OwnProfile,
  Problem,
  type Profile,
  type ProfileEdit,
  type ProfileInput,
  toInstant,
} from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { LogWriter } from '../logs/logWriter.ts';
import { UserEntity } from '../platform/access/user.entity.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { leastBusy } from './assignment.ts';
import { ProfileEntity } from './profile.entity.ts';

@Injectable()
export class ProfileService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly logs: LogReader,
    private readonly logWriter: LogWriter,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  async get(memberId: string, db = this.db): Promise<Profile> {
    const [profile] = await db.sql<Profile>`
      select member_id as user_id, member.email, member.display_name, dob, sex, height_cm,
        start_weight_kg, goal_weight_kg, goal_date, activity_level, food_prefs, on_glp1, time_zone,
        units, joined_on, goals, zones, doctor_id as assigned_doctor_id, coach_id as assigned_coach_id,
        doctor.display_name as doctor_name, coach.display_name as coach_name
      from profiles
      join users member on member.id = member_id
      left join users doctor on doctor.id = doctor_id
      left join users coach on coach.id = coach_id
      where member_id = ${memberId}`;
    if (!profile) throw new Problem(404, 'no_profile', 'Onboarding is not finished yet.');
    return profile;
  }

  put(memberId: string, input: ProfileInput): Promise<Profile> {
    return this.db.transaction(async tx => {
      const opened =
        await tx.sql`insert into member_records (member_id) values (${memberId}) on conflict do nothing returning member_id`;
      return opened.length > 0 ? this.onboard(tx, memberId, input) : this.edit(memberId, input, tx);
    });
  }

  edit(memberId: string, edit: ProfileEdit, db = this.db): Promise<Profile> {
    return db.transaction(async tx => {
      await this.assessments.request(tx, memberId);
      const before = await this.get(memberId, tx);
      const latest = await this.logs.latest(memberId, 'weight', tx);
      return this.store(
        tx,
        editProfile(before, { goalFromKg: latest?.weightKg, ...edit }, this.clock.now()),
      );
    });
  }

  private async onboard(tx: Database, userId: string, input: ProfileInput): Promise<Profile> {
    const profile = await this.store(tx, {
      ...firstProfile(input, this.clock.now()),
      userId,
      assignedDoctorId: await leastBusy(tx, 'doctor'),
      assignedCoachId: await leastBusy(tx, 'coach'),
    });
    const { joinedOn: date, startWeightKg: weightKg, timeZone } = profile;
    // Stamped long ago, so that any entry that the member makes for this day replaces it.
    const firstWeight = { type: 'weight', id: date, date, weightKg, editedAt: toInstant(0) };
    await this.logWriter.apply({ id: userId, timeZone }, [firstWeight], tx);
    return profile;
  }

  private async store(tx: Database, profile: OwnProfile & ProfileEntity): Promise<Profile> {
    await tx.manager.upsert(ProfileEntity, profile, ['userId']);
    await tx.manager.update(UserEntity, profile.userId, { displayName: profile.displayName });
    this.changes.inRecord(tx, 'profile', profile.userId);
    return this.get(profile.userId, tx);
  }
}
