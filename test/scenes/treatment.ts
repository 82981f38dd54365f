import { randomUUID } from 'node:crypto';
import { treatmentRoutes } from '@stepwell/domain';

export async function dosesOf(member) {
  const { items } = await member.api(treatmentRoutes.doses, { params: { id: member.id } });
  return items;
}

/** Logs today's dose, or else the latest that fell due, as taken now. */
export async function takeDose(clinic, member, fields = {}) {
  const doses = await dosesOf(member);
  const { prescriptionId, dueDate } = doses.findLast(dose => dose.dueDate <= clinic.today());
  const taken = { prescriptionId, dueDate, status: 'taken', takenAt: clinic.clock.now() };
  return member.log('dose', randomUUID(), { ...taken, ...fields });
}

export function reportSymptom(clinic, member, symptom, severity) {
  return member.log('symptom', randomUUID(), { date: clinic.today(), symptom, severity });
}
