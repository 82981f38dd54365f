import { challengeRoutes } from '@stepwell/domain';

export const A_CHALLENGE = {
  title: 'January Stride',
  metric: 'steps',
  target: 50_000,
  startDate: '2027-01-04',
  endDate: '2027-01-10',
};

/** A challenge by the clinic's coach, which `members` have joined. */
export async function addChallenge(clinic, fields = {}, members = []) {
  const { id } = await clinic.coach.api(challengeRoutes.create, {
    body: { ...A_CHALLENGE, ...fields },
  });
  for (const member of members)
    await member.api(challengeRoutes.join, { params: { id }, body: {} });
  return { id };
}
