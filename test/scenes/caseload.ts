import { caseloadRoutes } from '@stepwell/domain';

/** A member's open flags as this doctor or coach sees them now, most urgent first. */
export async function flagsOf(staff, member) {
  const { items } = await staff.api(caseloadRoutes.flags, { params: { id: member.id } });
  return items;
}

export async function flagKindsOf(staff, member) {
  return (await flagsOf(staff, member)).map(({ kind }) => kind);
}

/** The `params` that name the member's open flag of this kind. */
export async function flagAddress(staff, member, kind) {
  const flag = (await flagsOf(staff, member)).find(open => open.kind === kind);
  if (!flag) throw new Error(`${member.displayName} has no open ${kind} flag.`);
  return { id: member.id, flagId: flag.id };
}

export async function resolveFlag(staff, member, kind, note = 'Spoke with them.') {
  const params = await flagAddress(staff, member, kind);
  await staff.api(caseloadRoutes.resolve, { params, body: { note } });
}

/** Today's weight. At the usual test height, 55 kg raises `low_bmi` for the doctor and the coach. */
export function weighIn(clinic, member, weightKg) {
  const date = clinic.today();
  return member.log('weight', date, { date, weightKg });
}

/** Gives the member to this doctor, or to none. */
export async function assign(clinic, member, doctor) {
  await clinic.db.sql`update profiles set doctor_id = ${doctor?.id} where member_id = ${member.id}`;
  await clinic.db
    .sql`update member_records set assess_at = ${clinic.clock.now()} where member_id = ${member.id}`;
}
