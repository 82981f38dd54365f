import { prescribingRoutes } from '@stepwell/domain';

const FIRST = { medicine: 'Wegovy', doseMg: 0.25, frequencyDays: 7 };

/** Writes the next version, active from today: Wegovy 0.25 mg weekly, or whatever the last one held. */
export async function prescribe(clinic, member, order = {}, doctor = clinic.doctor) {
  const params = { id: member.id };
  const { items } = await doctor.api(prescribingRoutes.list, { params });
  const { medicine, doseMg, frequencyDays } = items.at(-1) ?? FIRST;
  return doctor.api(prescribingRoutes.prescribe, {
    params,
    body: {
      medicine,
      doseMg,
      frequencyDays,
      startDate: clinic.today(),
      basedOn: items.length,
      ...order,
    },
  });
}

/** Answers the medical history, with nothing to report unless `answers` says so. */
export function answerHistory(member, answers = {}) {
  return member.api(prescribingRoutes.answerHistory, {
    params: { id: member.id },
    body: { applies: [], phone: '+44 7700 900123', ...answers },
  });
}
