import {
  adminRoutes,
  authRoutes,
  callBackRoutes,
  clinicRoutes,
  DAY_MS,
  profileRoutes,
} from '@stepwell/domain';
import { describe, expect, it } from 'vitest';
import { assign } from '../scenes/caseload.ts';
import { talkIn } from '../scenes/chat.ts';
import { aConsultation, aPractice, consultationsOf } from '../scenes/consultations.ts';
import { answerHistory } from '../scenes/prescribing.ts';
import { requestCallBack } from '../scenes/support.ts';
import { connectSocket, startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const admin = await clinic.addUser({ role: 'admin', displayName: 'Ada Moss' });

const getStatus = async ({ id }) =>
  (await admin.api(adminRoutes.listStaff)).items.find(staff => staff.id === id);
const deactivate = ({ id }, successor, caller = admin) =>
  caller.api(adminRoutes.deactivate, { params: { id }, body: { toId: successor?.id } });
const getRecordStatus = async (staff, member) =>
  (await staff.send('GET', `/members/${member.id}/doses`)).status;
const listMemberIds = async query =>
  (await admin.api(adminRoutes.listMembers, { query })).items.map(({ id }) => id);

describe('staff accounts', () => {
  it('signs a new account in with its role', async () => {
    const email = 'new.agent@example.com';
    await admin.api(adminRoutes.createStaff, {
      body: {
        role: 'support',
        email: ' New.Agent@Example.com',
        displayName: 'Kit Low',
        takesNewMembers: false,
      },
    });
    await clinic.api(authRoutes.requestCode, { body: { email } });
    const account = await clinic.api(authRoutes.verifyCode, {
      body: { email, code: clinic.mailbox.codeFor(email) },
    });
    expect(account.role).toBe('support');
  });

  it('refuses the e-mail address of a member', async () => {
    const { email } = await clinic.addMember();
    const request = admin.api(adminRoutes.createStaff, {
      body: { role: 'doctor', email, displayName: 'Dr. X' },
    });
    await expect(request).rejects.toMatchObject({
      errors: { email: 'Another account already uses this address.' },
    });
  });

  it('ends the sessions of an account whose e-mail address changes', async () => {
    const agent = await clinic.addUser({ role: 'support' });
    await agent.token();
    await admin.api(adminRoutes.updateStaff, {
      params: { id: agent.id },
      body: { email: 'moved@example.com', displayName: 'Sol' },
    });
    expect((await agent.send('GET', '/clinic')).status).toBe(401);
  });
});

describe('the member list', () => {
  it('finds a member by part of the name, in any letter case', async () => {
    const member = await clinic.addMember({ displayName: 'Quilla 100% Wren' });
    expect(await listMemberIds({ q: 'quilla 100%' })).toEqual([member.id]);
  });

  it('lists a member as unassigned until they have a doctor', async () => {
    const member = await clinic.addMember();
    await assign(clinic, member, undefined);
    expect(await listMemberIds({ unassigned: 'true' })).toEqual([member.id]);
    await admin.api(adminRoutes.reassign, {
      body: { memberIds: [member.id], toId: clinic.doctor.id },
    });
    expect(await listMemberIds({ unassigned: 'true' })).toEqual([]);
  });
});

describe('transferring a caseload', () => {
  it('moves every member to the successor', async () => {
    const { doctor, members } = await aPractice(clinic, 3);
    const successor = await clinic.addUser({ role: 'doctor' });
    await admin.api(adminRoutes.transferCaseload, {
      params: { id: doctor.id },
      body: { toId: successor.id },
    });
    expect((await listMemberIds({ staffId: successor.id })).sort()).toEqual(
      members.map(({ id }) => id).sort(),
    );
  });

  it('refuses a successor of another role', async () => {
    const { doctor } = await aPractice(clinic);
    const request = admin.api(adminRoutes.transferCaseload, {
      params: { id: doctor.id },
      body: { toId: clinic.coach.id },
    });
    await expect(request).rejects.toMatchObject({ status: 400 });
  });
});

describe('deactivating', () => {
  it('changes nothing when a doctor with members has no successor', async () => {
    const { doctor } = await aPractice(clinic);
    await expect(deactivate(doctor)).rejects.toMatchObject({ status: 400 });
    expect(await getStatus(doctor)).toMatchObject({ isActive: true, memberCount: 1 });
  });

  it('hands a confirmed booking to the successor as a request', async () => {
    const { doctor, member } = await aPractice(clinic);
    const successor = await clinic.addUser({ role: 'doctor' });
    await aConsultation(clinic, member, 'confirmed', { doctor });
    await deactivate(doctor, successor);
    expect(await consultationsOf(member)).toMatchObject([
      { status: 'requested', doctorId: successor.id, link: null },
    ]);
  });

  it('revokes the token and closes the open socket', async () => {
    const agent = await clinic.addUser({ role: 'support' });
    const socket = await connectSocket(clinic.url, await agent.token());
    await deactivate(agent);
    expect((await agent.send('GET', '/clinic')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('does not revive old tokens on reactivation', async () => {
    const agent = await clinic.addUser({ role: 'support' });
    await agent.token();
    await deactivate(agent);
    await admin.api(adminRoutes.reactivate, { params: { id: agent.id } });
    expect((await agent.send('GET', '/clinic')).status).toBe(401);
  });

  it('releases an agent’s claimed call back', async () => {
    const [agent, member] = [await clinic.addUser({ role: 'support' }), await clinic.addMember()];
    await agent.api(callBackRoutes.claim, { params: await requestCallBack(clinic, member) });
    await deactivate(agent);
    expect((await member.api(callBackRoutes.list)).items).toMatchObject([
      { status: 'requested', agentId: null },
    ]);
  });

  it('unassigns the members of the only coach', async () => {
    const member = await clinic.addMember();
    await deactivate(clinic.coach);
    expect(await member.api(profileRoutes.get)).toMatchObject({
      assignedCoachId: null,
      assignedDoctorId: clinic.doctor.id,
    });
  });

  it('refuses the last administrator', async () => {
    await expect(deactivate(admin)).rejects.toMatchObject({ code: 'last_admin' });
  });
});

it('gives a covering doctor access on the covered days only', async () => {
  const { doctor, member } = await aPractice(clinic);
  const cover = await clinic.addUser({ role: 'doctor' });
  await admin.api(adminRoutes.setCover, {
    params: { id: doctor.id },
    body: { coverId: cover.id, from: '2027-01-08', to: '2027-01-09' },
  });

  const statuses = [];
  for (const instant of [
    '2027-01-07T23:59Z',
    '2027-01-08T00:01Z',
    '2027-01-09T23:59Z',
    '2027-01-10T00:01Z',
  ]) {
    clinic.clock.set(instant);
    statuses.push(await getRecordStatus(cover, member));
  }
  expect(statuses).toEqual([404, 200, 200, 404]);
});

it('refuses cover by a doctor who is away on those days', async () => {
  const [first, second] = [
    await clinic.addUser({ role: 'doctor' }),
    await clinic.addUser({ role: 'doctor' }),
  ];
  const setCover = ({ id }, cover) =>
    admin.api(adminRoutes.setCover, {
      params: { id },
      body: { coverId: cover.id, from: clinic.today(), to: clinic.today() },
    });
  await setCover(first, second);
  await expect(setCover(second, first)).rejects.toMatchObject({ code: 'cover_overlaps' });
});

describe('workload counts', () => {
  it('counts a doctor’s unopened urgent flags', async () => {
    const { doctor, member } = await aPractice(clinic);
    await answerHistory(member, { applies: ['pregnant'] });
    await clinic.settle();
    expect(await getStatus(doctor)).toMatchObject({ urgentFlagCount: 1, unopenedFlagCount: 1 });
  });

  it('counts a doctor’s overdue replies', async () => {
    const { doctor, member } = await aPractice(clinic);
    await (await talkIn(clinic, member, 'doctor')).say(member, 'Hello?');
    clinic.clock.advance(4 * DAY_MS);
    expect(await getStatus(doctor)).toMatchObject({ overdueReplyCount: 1 });
  });
});

describe('the audit log', () => {
  const listEntries = query => admin.api(adminRoutes.listAuditEntries, { query });

  it('lists allowed and refused reads of a record, newest first', async () => {
    const { doctor, member } = await aPractice(clinic);
    await getRecordStatus(doctor, member);
    await getRecordStatus(clinic.doctor, member);
    expect((await listEntries({ subjectId: member.id })).items).toMatchObject([
      { actorId: clinic.doctor.id, action: 'GET /members/:id/doses', allowed: false },
      { actorId: doctor.id, action: 'GET /members/:id/doses', allowed: true },
    ]);
  });

  it('names the doctor who was assigned', async () => {
    const { member } = await aPractice(clinic);
    await admin.api(adminRoutes.reassign, {
      body: { memberIds: [member.id], toId: clinic.doctor.id },
    });
    expect((await listEntries({ subjectId: member.id })).items).toMatchObject([
      { action: 'Assigned a doctor', assigneeName: clinic.doctor.displayName },
    ]);
  });

  it('pages without repeating or skipping an entry', async () => {
    const { doctor, member } = await aPractice(clinic);
    for (let count = 0; count < 52; count++) await getRecordStatus(doctor, member);
    const first = await listEntries({ actorId: doctor.id });
    const second = await listEntries({ actorId: doctor.id, cursor: first.next });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(52);
    expect(second).toMatchObject({ items: { length: 2 }, next: null });
  });
});

it('shows members the clinic record as the administrator saved it', async () => {
  const body = {
    ...(await admin.api(clinicRoutes.get)),
    name: 'Elm Clinic',
    replyHours: 4,
    emergencyPhone: '112',
  };
  await admin.api(clinicRoutes.update, { body });
  expect(await (await clinic.addMember()).api(clinicRoutes.get)).toEqual(body);
});

it('names the covering doctor on a consultation during the cover', async () => {
  const { doctor, member } = await aPractice(clinic);
  const date = (await aConsultation(clinic, member, 'confirmed', { doctor })).slotStart.slice(
    0,
    10,
  );
  expect(await consultationsOf(member)).toMatchObject([{ coverName: null }]);

  await admin.api(adminRoutes.setCover, {
    params: { id: doctor.id },
    body: { coverId: clinic.doctor.id, from: date, to: date },
  });
  expect(await consultationsOf(member)).toMatchObject([{ coverName: clinic.doctor.displayName }]);
});
