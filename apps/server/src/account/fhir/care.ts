import {
  PLAN_NAMES,
  type PlanVersion,
  type Profile,
  type RecordedVisit,
  VISIT_MODE_NAMES,
  VISIT_TOPIC_NAMES,
} from '@stepwell/domain';
import { planItems } from '../planItems.ts';
import { notes, referenceTo, type Resource } from './resource.ts';

const APPOINTMENT_STATUSES = {
  offered: 'proposed',
  requested: 'pending',
  confirmed: 'booked',
  done: 'fulfilled',
  cancelled: 'cancelled',
};

export function patient(profile: Profile, clinicName: string): Resource {
  return {
    resourceType: 'Patient',
    id: profile.userId,
    name: [{ text: profile.displayName }],
    telecom: [{ system: 'email', value: profile.email }],
    gender: profile.sex,
    birthDate: profile.dob,
    generalPractitioner: profile.doctorName ? [{ display: profile.doctorName }] : undefined,
    managingOrganization: { display: clinicName },
  };
}

/** One for each version of a plan. Only the last is active. */
export function carePlans(versions: PlanVersion[]): Resource[] {
  return versions.map((plan, index) => {
    const [before, after] = [versions[index - 1], versions[index + 1]];
    return {
      resourceType: 'CarePlan',
      id: plan.id,
      replaces: before && [referenceTo(before.id)],
      status: after ? 'completed' : 'active',
      intent: 'plan',
      title: `${PLAN_NAMES[plan.kind]}, version ${plan.version}`,
      description: plan.kind === 'care' ? plan.text : undefined,
      subject: referenceTo(plan.userId),
      period: { start: plan.createdAt, end: after?.createdAt },
      created: plan.createdAt,
      author: { display: plan.authorName },
      activity: planItems(plan).map(description => ({
        detail: {
          status: after ? 'stopped' : 'in-progress',
          scheduledString: 'Daily',
          description,
        },
      })),
      note: notes(plan.reason),
    };
  });
}

export function appointment(visit: RecordedVisit, memberId: string): Resource {
  const answer = (awaitedWhile: RecordedVisit['status']): string =>
    visit.status === awaitedWhile ? 'needs-action' : 'accepted';
  return {
    resourceType: 'Appointment',
    id: visit.id,
    status: visit.outcome === 'not_attended' ? 'noshow' : APPOINTMENT_STATUSES[visit.status],
    cancelationReason: visit.cancelReason ? { text: visit.cancelReason } : undefined,
    reasonCode: notes(visit.topic && VISIT_TOPIC_NAMES[visit.topic]),
    description: `${VISIT_MODE_NAMES[visit.mode]} consultation`,
    start: visit.slotStart,
    end: visit.slotEnd,
    comment: visit.reason || undefined,
    patientInstruction: visit.summary || undefined,
    participant: [
      { actor: referenceTo(memberId), status: answer('offered') },
      { actor: { display: visit.doctorName }, status: answer('requested') },
    ],
  };
}
