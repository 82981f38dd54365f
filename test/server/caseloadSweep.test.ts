import { MINUTE_MS } from '@stepwell/domain';
import { Jobs } from '@stepwell/server';
import { expect, it, onTestFinished } from 'vitest';
import { LogWriter } from '../../apps/server/src/logs/logWriter.ts';
import { Assessments } from '../../apps/server/src/platform/assessments.ts';
import { flagKindsOf, weighIn } from '../scenes/caseload.ts';
import { reportSymptom } from '../scenes/treatment.ts';
import { connectSocket, onPostgres, startClinic } from '../support/clinic.ts';

const clinic = await startClinic({ LOG_LEVEL: 'silent' });
const { doctor } = clinic;

/** Adds a rule for one member, ahead of the real ones. */
function addRule(member, rule) {
  const { assessors } = clinic.server.get(Assessments);
  assessors.unshift(async (db, { profile }) => ({
    findings: profile.userId === member.id ? await rule(db) : [],
  }));
  onTestFinished(() => void assessors.shift());
}

const finding = { kind: 'trial', evidence: '1', urgency: 'today', text: 'A', audience: ['doctor'] };

const storedFlags = (members, kind) => clinic.db.sql`
  select id from flags
  where member_id = any(${members.map(({ id }) => id)}) and kind = ${kind} and reader = 'doctor'`;

it('raises a flag with nobody reading, and tells the care team’s open apps but not the member’s', async () => {
  const member = await clinic.addMember();
  const own = await connectSocket(clinic.url, await member.token());
  const doctors = await connectSocket(clinic.url, await doctor.token());
  await weighIn(clinic, member, 55);
  await clinic.settle();

  expect(await storedFlags([member], 'low_bmi')).toHaveLength(1);
  const news = ['changed', { topic: 'caseload', memberId: member.id }];
  await expect.poll(() => doctors.heard).toContainEqual(news);
  expect(own.heard).not.toContainEqual(news);
});

it('keeps a failing rule’s flags, still raises the others’, and tries again', async () => {
  const member = await clinic.addMember();
  let rule = () => [finding];
  addRule(member, db => rule(db));
  await weighIn(clinic, member, 99);
  expect(await flagKindsOf(doctor, member)).toContain('trial');

  rule = db => db.sql`select 1 / 0`;
  await reportSymptom(clinic, member, 'vomiting', 'severe');
  expect(await flagKindsOf(doctor, member)).toEqual(
    expect.arrayContaining(['urgent_symptom', 'trial']),
  );

  rule = () => [];
  clinic.clock.advance(MINUTE_MS);
  expect(await flagKindsOf(doctor, member)).not.toContain('trial');
});

it('goes on past a member whose flags cannot be stored', async () => {
  const members = [await clinic.addMember(), await clinic.addMember()];
  let urgency = 'unheard of';
  addRule(members[0], () => [{ ...finding, urgency }]);
  for (const member of members) await weighIn(clinic, member, 55);
  await clinic.settle();
  expect(await storedFlags(members, 'low_bmi')).toHaveLength(1);

  urgency = 'today';
  clinic.clock.advance(MINUTE_MS);
  await clinic.settle();
  expect(await storedFlags(members, 'low_bmi')).toHaveLength(2);
});

it('assesses an urgent report ahead of members who have waited longer', async () => {
  const [waiting, urgent] = [await clinic.addMember(), await clinic.addMember()];
  // One transaction, so that the sweep cannot empty the queue before it is read.
  const queue = await clinic.db.transaction(async tx => {
    await clinic.server.get(Assessments).request(tx, waiting.id);
    clinic.clock.advance(MINUTE_MS);
    const report = {
      type: 'symptom',
      id: 'report',
      editedAt: clinic.clock.now(),
      date: clinic.clock.now().slice(0, 10),
      symptom: 'vomiting',
      severity: 'severe',
    };
    await clinic.server.get(LogWriter).apply({ id: urgent.id, timeZone: 'UTC' }, [report], tx);
    return tx.sql`select member_id from member_records order by assess_at`;
  });

  expect(queue[0].memberId).toBe(urgent.id);
});

it.runIf(onPostgres)('raises and e-mails each flag once when two instances sweep', async () => {
  const second = await clinic.startInstance();
  const members = await Promise.all(Array.from({ length: 12 }, () => clinic.addMember()));
  await clinic.settle();
  clinic.mailbox.all = [];

  await Promise.all(members.map(member => reportSymptom(clinic, member, 'vomiting', 'severe')));
  await Promise.all([clinic.settle(), second.server.get(Jobs).runAll()]);
  await second.stop();
  await clinic.settle();

  expect(await storedFlags(members, 'urgent_symptom')).toHaveLength(12);
  expect(clinic.mailbox.to(doctor.email)).toHaveLength(12);
});
