import { consultationRoutes as routes, DAY_MS, draftRoutes, visitNoteKey } from '@stepwell/domain';
import { expect, it } from 'vitest';
import { aConsultation, consultationsOf, move } from '../scenes/consultations.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor } = clinic;

async function aStartedVisit() {
  const member = await clinic.addMember();
  const visit = await aConsultation(clinic, member);
  clinic.clock.set(visit.slotEnd);
  return { member, visit, params: { id: visit.id } };
}

it('drops the draft with the signature, and keeps it through a refusal', async () => {
  const { member, visit } = await aStartedVisit();
  const drafts = async () => (await doctor.api(draftRoutes.list, { params: member })).items;
  await doctor.api(draftRoutes.save, {
    params: { id: member.id, key: visitNoteKey(visit.id) },
    body: { values: { summary: 'Drink more.' } },
  });
  await expect(move(doctor, 'sign', visit, { notes: ' ' })).rejects.toMatchObject({
    errors: { notes: 'Write the note before you sign it.' },
  });
  expect(await drafts()).toHaveLength(1);
  await move(doctor, 'sign', visit, { notes: 'Mild nausea.' });
  expect(await drafts()).toEqual([]);
});

it('gives the member the summary, and the doctor the note with its dated additions', async () => {
  const { member, visit, params } = await aStartedVisit();
  await move(doctor, 'sign', visit, { notes: 'Query gallstones.', summary: 'Have a scan.' });
  clinic.clock.advance(DAY_MS);
  await move(doctor, 'addToNote', visit, { text: 'Ultrasound is clear.' });

  expect(await doctor.api(routes.get, { params })).toMatchObject({
    outcome: 'attended',
    notes: 'Query gallstones.',
    signedBy: doctor.displayName,
    additions: [
      { text: 'Ultrasound is clear.', signedAt: expect.stringContaining(clinic.today()) },
    ],
  });
  const seen = [await member.api(routes.get, { params }), ...(await consultationsOf(member))];
  expect(seen).toMatchObject(Array(2).fill({ summary: 'Have a scan.', link: null }));
  expect(JSON.stringify(seen)).not.toMatch(/gallstones|Ultrasound/);
});

it('records a visit that was not attended without a note', async () => {
  const { visit } = await aStartedVisit();
  expect(await move(doctor, 'sign', visit, { outcome: 'not_attended' })).toMatchObject({
    status: 'done',
    outcome: 'not_attended',
    notes: null,
  });
});

it('fixes a signed note and its additions in the database, and audits both', async () => {
  const member = await clinic.addMember();
  const visit = await aConsultation(clinic, member, 'done');
  await move(doctor, 'addToNote', visit, { text: 'Bloods are normal.' });
  await expect(
    clinic.db.sql`update consultations set notes = '' where id = ${visit.id}`,
  ).rejects.toThrow('append-only');
  await expect(clinic.db.sql`update note_additions set text = ''`).rejects.toThrow('append-only');
  const audited = await clinic.db
    .sql`select action from audit_log where subject_id = ${member.id} order by id`;
  expect(audited.map(({ action }) => action)).toEqual(
    ['confirm', 'done', 'additions'].map(step => `POST /consultations/:id/${step}`),
  );
});
