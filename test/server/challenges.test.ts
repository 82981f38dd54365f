import { challengeProgress, challengeRoutes as routes, logRoutes } from '@stepwell/domain';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { addChallenge } from '../scenes/challenges.ts';
import { onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
beforeEach(() => clinic.clock.set('2027-01-07T08:00:00Z'));

const walk = (member, steps, date = '2027-01-07') => member.log('activity', date, { date, steps });
const join = (member, params, body = {}) => member.api(routes.join, { params, body });
const seenBy = (person, params) => person.api(routes.get, { params });

it('counts the first and last days in full, and logs that arrive after the end', async () => {
  const member = await clinic.addMember();
  await walk(member, 1, '2027-01-03');
  await walk(member, 20, '2027-01-04');
  const params = await addChallenge(clinic);
  expect(await join(member, params)).toMatchObject({ status: 'active', progress: 20 });

  clinic.clock.set('2027-01-20T08:00:00Z');
  await walk(member, 300, '2027-01-10');
  await walk(member, 4000, '2027-01-11');
  expect(await seenBy(member, params)).toMatchObject({ status: 'closed', progress: 320 });
});

it('can be joined before it starts, and until the member’s own last day is over', async () => {
  const params = await addChallenge(clinic, { startDate: '2027-01-08' });
  expect(await join(await clinic.addMember(), params)).toMatchObject({
    status: 'upcoming',
    joined: true,
  });

  clinic.clock.set('2027-01-11T07:50:00Z');
  const inLosAngeles = await clinic.addMember({ timeZone: 'America/Los_Angeles' });
  expect(await join(inLosAngeles, params)).toMatchObject({ status: 'active', joined: true });
  await expect(join(await clinic.addMember(), params)).rejects.toMatchObject({
    status: 409,
    code: 'challenge_closed',
  });
});

it('shows only chosen names and totals, and takes a name off on leaving', async () => {
  const [robin, sam] = [
    await clinic.addMember(),
    await clinic.addMember({ displayName: 'Sam Reed' }),
  ];
  const params = await addChallenge(clinic, {}, [robin, sam]);
  await walk(sam, 900);
  await join(sam, params, { displayName: 'Heron' });
  await join(sam, params);
  expect((await seenBy(robin, params)).leaderboard).toEqual([
    { rank: 1, displayName: 'Heron', progress: 900, isYou: false },
    { rank: 2, displayName: 'Robin Vale', progress: 0, isYou: true },
  ]);

  await sam.api(routes.leave, { params });
  expect(await seenBy(sam, params)).toMatchObject({
    joined: false,
    participants: 1,
    leaderboard: [{ displayName: 'Robin Vale' }],
  });
});

it('lists twenty leaders, who share a rank when level, and then the member', async () => {
  const members = [];
  for (let count = 0; count < 23; count++) members.push(await clinic.addMember());
  const params = await addChallenge(clinic, {}, members);
  for (const member of members) await walk(member, member === members[0] ? 10 : 500);
  const { leaderboard } = await seenBy(members[0], params);
  expect(leaderboard.map(({ rank }) => rank)).toEqual([...Array(20).fill(1), 23]);
});

it('agrees with the phone’s count after any saves, moves and deletions', async () => {
  const change = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    deleted: fc.constantFrom(false, false, false, true),
    date: fc.constantFrom('2027-01-03', '2027-01-04', '2027-01-07'),
    minutes: fc.integer({ min: 1, max: 90 }),
    steps: fc.option(fc.nat(9000)),
    source: fc.constantFrom('manual', 'health_store'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('steps', 'active_minutes'),
      fc.array(change, { minLength: 4 }),
      async (metric, edits) => {
        const member = await clinic.addMember();
        const params = await addChallenge(clinic, { metric }, [member]);
        const changes = edits.map((edit, index) => ({
          ...edit,
          type: 'activity',
          editedAt: `2027-01-07T07:${10 + index}:00Z`,
        }));
        await member.api(logRoutes.push, { body: { changes } });
        const kept = [...new Map(edits.map(edit => [edit.id, edit])).values()].filter(
          ({ deleted }) => !deleted,
        );
        const challenge = await seenBy(member, params);
        expect(challenge.progress).toBe(challengeProgress(challenge, kept));
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

it.runIf(onPostgres)('misses no log that arrives while the member is joining', async () => {
  const params = await addChallenge(clinic);
  for (let round = 0; round < 10; round++) {
    const member = await clinic.addMember();
    const walkDaily = async () => {
      for (const day of [4, 5, 6]) await walk(member, 100, `2027-01-0${day}`);
    };
    await Promise.all([join(member, params), walkDaily()]);
    expect((await seenBy(member, params)).progress).toBe(300);
  }
});

it('can be deleted only while nobody is in it', async () => {
  const member = await clinic.addMember();
  const params = await addChallenge(clinic, {}, [member]);
  await expect(clinic.doctor.api(routes.remove, { params })).rejects.toMatchObject({
    code: 'challenge_joined',
  });
  await member.api(routes.leave, { params });
  await clinic.doctor.api(routes.remove, { params });
  await expect(join(member, params)).rejects.toMatchObject({ status: 404 });
});

it.each([
  { title: ' ' },
  { metric: 'kg' },
  { target: 0 },
  { target: 1e12 },
  { endDate: '2027-01-03' },
  { endDate: '2028-02-01' },
])('refuses a challenge with %j', async fields => {
  const { errors } = await addChallenge(clinic, fields).catch(problem => problem);
  expect(Object.keys(errors)).toEqual(Object.keys(fields));
});
