import { randomUUID } from 'node:crypto';
import {
  authRoutes,
  draftRoutes,
  HOUR_MS,
  planRoutes,
  plusMs,
  progressReviewRoutes,
  supportRoutes,
  treatmentRoutes,
} from '@stepwell/domain';
import { resolveFlag } from './caseload.ts';
import { addChallenge } from './challenges.ts';
import { talkIn } from './chat.ts';
import { aConsultation, move } from './consultations.ts';
import { A_FOOD, commentOnDiary, logMeal } from './nutrition.ts';
import { publishCarePlan, publishDietPlan } from './plans.ts';
import { answerHistory, prescribe } from './prescribing.ts';
import { requestCallBack } from './support.ts';
import { takeDose } from './treatment.ts';

/** In every free-text field that the member may read. */
export const HEALTH_MARKER = 'HealthMarker';
/** In every field that is for staff only. */
export const STAFF_MARKER = 'StaffOnlyMarker';
/** A planned step has no text field, so its amount is its marker. */
export const PLANNED_DOSE_MG = 0.87654321;
export const WEIGHT_KG = 93.4567;

async function addLogs(clinic, member) {
  const date = clinic.today();
  const now = clinic.clock.now();
  const note = HEALTH_MARKER;
  await member.log('weight', date, { date, weightKg: WEIGHT_KG, note });
  await member.log('symptom', 'vomiting', { date, symptom: 'vomiting', severity: 'severe', note });
  await member.log('supply', 'supply', { date, note });
  await member.log('reminder', 'water', { kind: 'water', time: '10:00', enabled: true });
  await member.log('acknowledgement', 'prescription:1', { seenAt: now });
  await member.log('food', 'hotpot', A_FOOD);
  await member.log('measurement', 'waist', { date, waistCm: 101 });
  await member.log('water', 'glass', { date, ml: 250 });
  await member.log('sleep', 'night', { start: plusMs(now, -7 * HOUR_MS), end: now });
  await member.log('activity', 'walk', { date, type: 'walking', minutes: 30, steps: 4000 });
  await logMeal(member, { date });
  await takeDose(clinic, member);
}

async function addCare(clinic, member) {
  const { doctor, coach } = clinic;
  const params = { id: member.id };
  await publishCarePlan(doctor, member, { text: HEALTH_MARKER });
  await publishDietPlan(coach, member);
  await doctor.api(planRoutes.check, { params, body: { kind: 'care', basedOn: 1 } });
  await doctor.api(progressReviewRoutes.publish, { params, body: { text: HEALTH_MARKER } });
  await doctor.api(treatmentRoutes.markSeen, { params, body: { reportIds: ['vomiting'] } });
  await commentOnDiary(coach, member, { date: clinic.today(), text: HEALTH_MARKER });
  await (await talkIn(clinic, member, 'doctor')).say(member, HEALTH_MARKER);
  await requestCallBack(clinic, member, { note: HEALTH_MARKER });
  await addChallenge(clinic, { startDate: clinic.today(), endDate: clinic.today() }, [member]);
}

async function addStaffOnlyData(clinic, member, agent, visit) {
  const { doctor } = clinic;
  for (const key of ['care-plan', `visit-note:${visit.id}`]) {
    await doctor.api(draftRoutes.save, {
      params: { id: member.id, key },
      body: { values: { text: STAFF_MARKER } },
    });
  }
  const thread = await talkIn(clinic, member, 'support');
  for (const route of [supportRoutes.addNote, supportRoutes.passToDoctor]) {
    await agent.api(route, { params: { id: thread.id }, body: { text: STAFF_MARKER } });
  }
  await resolveFlag(doctor, member, 'passed_by_support', STAFF_MARKER);
}

/** Gives an onboarded member at least one row in every table that holds members' data. */
export async function fillRecord(clinic, member) {
  const agent = await clinic.addUser({ role: 'support' });
  const pastVisit = await aConsultation(clinic, member, 'done');
  await move(clinic.doctor, 'addToNote', pastVisit, { id: randomUUID(), text: HEALTH_MARKER });
  const nextVisit = await aConsultation(clinic, member, 'confirmed', {
    request: { reason: HEALTH_MARKER },
  });

  await answerHistory(member, { applies: ['men2'], conditions: HEALTH_MARKER });
  await prescribe(clinic, member, {
    note: HEALTH_MARKER,
    overrideReason: STAFF_MARKER,
    plannedSteps: [{ doseMg: PLANNED_DOSE_MG, days: 28 }],
  });
  await addLogs(clinic, member);
  await addCare(clinic, member);
  await addStaffOnlyData(clinic, member, agent, nextVisit);
  await clinic.api(authRoutes.requestCode, { body: { email: member.email } });
  return { agent, nextVisit };
}
