import { accountRoutes, chatRoutes, EXPORTED_LOGS } from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import { STAFF_ONLY } from '../../apps/server/src/account/export/staffOnly.ts';
import { weighIn } from '../scenes/caseload.ts';
import { aConsultation, openSlotsOf } from '../scenes/consultations.ts';
import { fillRecord, HEALTH_MARKER, PLANNED_DOSE_MG, STAFF_MARKER } from '../scenes/fullRecord.ts';
import { connectSocket, startClinic } from '../support/clinic.ts';
import { listOperations } from '../support/openApi.ts';

const clinic = await startClinic();

/** Where each table's rows appear in an export. */
const EXPORT_PATHS = {
  ...Object.fromEntries(Object.entries(EXPORTED_LOGS).map(([type, key]) => [`${type}_logs`, key])),
  users: 'user',
  profiles: 'profile',
  medical_histories: 'medicalHistories',
  prescriptions: 'prescriptions',
  urgent_reports: 'urgentReports',
  report_receipts: 'reportReceipts',
  plan_versions: 'carePlans dietPlans',
  plan_checks: 'planChecks',
  progress_reviews: 'reviews',
  consultations: 'consultations',
  note_additions: 'consultations.0.additions',
  threads: 'threads',
  messages: 'messages',
  diary_comments: 'diaryComments',
  call_backs: 'callBacks',
  challenge_entries: 'challengeEntries',
  audit_log: 'auditLog',
  member_records: 'housekeeping.lastSyncedAt',
  sessions: 'housekeeping.signIns',
  sign_in_codes: 'housekeeping.codeRequests',
  notices: 'housekeeping.queuedMail',
};

const TABLES_WITHOUT_MEMBER_DATA = [
  'challenges',
  'clinic',
  'covers',
  'last_links',
  'migrations',
  'plan_templates',
  'saved_replies',
  'socket_io_attachments',
  'weekly_hours',
];

const getExport = member => member.api(accountRoutes.export, { query: {} });
const deleteAccount = (member, confirm = 'DELETE') =>
  member.api(accountRoutes.remove, { body: { confirm } });

async function createFullMember() {
  const member = await clinic.addMember();
  return { member, ...(await fillRecord(clinic, member)) };
}

async function listTables() {
  const rows = await clinic.db.sql`select tablename from pg_tables where schemaname = 'public'`;
  return rows.map(({ tablename }) => tablename);
}

/** For each table that mentions the member's id or address in any column, the number of such rows. */
async function countRowsByTable(member) {
  const rowCounts = {};
  for (const table of await listTables()) {
    const [{ count }] = await clinic.db.query(
      `select count(*) from ${table} where ${table}::text like any($1)`,
      [[`%${member.id}%`, `%${member.email}%`]],
    );
    if (count > 0) rowCounts[table] = count;
  }
  return rowCounts;
}

describe('the export', () => {
  it('is tested with a record that has rows in every table with members’ data', async () => {
    const rowCounts = await countRowsByTable((await createFullMember()).member);
    const emptyTables = (await listTables()).filter(table => !rowCounts[table]);
    expect(emptyTables.sort()).toEqual(TABLES_WITHOUT_MEMBER_DATA);
  });

  it('holds every row of every table that is not declared staff-only', async () => {
    const { member } = await createFullMember();
    await clinic.settle();
    const document = await getExport(member);
    const readPath = path => path.split('.').reduce((value, key) => value?.[key], document) ?? [];

    const stored = Object.entries(await countRowsByTable(member)).filter(
      ([table]) => !STAFF_ONLY[table],
    );
    const exported = stored.map(([table]) => [
      table,
      EXPORT_PATHS[table]?.split(' ').flatMap(readPath).length,
    ]);
    expect(exported).toEqual(stored);
  });

  it('holds nothing of another member', async () => {
    const [first, second] = [await createFullMember(), await createFullMember()];
    expect(JSON.stringify(await getExport(first.member))).not.toContain(second.member.id);
  });
});

it('sends staff-only data to a member in no response, event or export', async () => {
  const member = await clinic.addMember();
  const socket = await connectSocket(clinic.url, await member.token());
  const { nextVisit } = await fillRecord(clinic, member);
  const { items: threads } = await member.api(chatRoutes.threads, { query: {} });
  const { operations } = await listOperations(clinic);
  const ids = [member, nextVisit, ...threads].map(({ id }) => id);
  const urls = operations
    .filter(({ method }) => method === 'GET')
    .flatMap(({ path }) => ids.map(id => path.replace('{id}', id).replace('{type}', 'dose')));

  const responses = [];
  for (const url of new Set([...urls, '/export?format=fhir']))
    responses.push(await member.send('GET', url));
  const received = JSON.stringify([responses, socket.heard]);
  expect(received).toContain(HEALTH_MARKER);
  expect(received).not.toContain(STAFF_MARKER);
  expect(received).not.toContain(String(PLANNED_DOSE_MG));
});

describe('deleting the account', () => {
  it('needs the word DELETE', async () => {
    await expect(deleteAccount(await clinic.addMember(), 'delete')).rejects.toMatchObject({
      status: 400,
    });
  });

  it('leaves the member in no table but the audit log', async () => {
    const { member } = await createFullMember();
    await deleteAccount(member);
    expect(Object.keys(await countRowsByTable(member))).toEqual(['audit_log']);
  });

  it('refuses the pending records of another phone', async () => {
    const member = await clinic.addMember();
    await deleteAccount(member);
    await expect(weighIn(clinic, member, 99)).rejects.toMatchObject({
      status: 401,
      code: 'account_deleted',
    });
  });

  it('offers the member’s booked time again', async () => {
    const member = await clinic.addMember();
    const { slotStart } = await aConsultation(clinic, member);
    await deleteAccount(member);
    expect(await openSlotsOf(await clinic.addMember())).toContainEqual(
      expect.objectContaining({ slotStart, userId: null }),
    );
  });
});

it('tells a member who opened their record, and not who was refused', async () => {
  const member = await clinic.addMember();
  const stranger = await clinic.addUser({ role: 'doctor' });
  for (const reader of [clinic.doctor, clinic.doctor, stranger])
    await reader.send('GET', `/members/${member.id}/doses`);
  expect((await member.api(accountRoutes.openings)).items).toMatchObject([
    { staffName: 'Dr. Ida Fenn' },
  ]);
});
