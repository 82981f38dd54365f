import { datesIn, DAY_MS, HOUR_MS, profileRoutes } from '@stepwell/domain';
import { expect, it, vi } from 'vitest';
import { startClinic } from '../support/clinic.ts';
import { Phone } from '../support/phone.ts';

const clinic = await startClinic();

const DAY = '2027-01-05';
const weigh = (phone, weightKg, date = DAY) => phone.logs.save('weight', date, { date, weightKg });

async function twoPhones() {
  const member = await clinic.addMember();
  return [await new Phone(clinic, member).sync(), await new Phone(clinic, member).sync()];
}

it('keeps a pending record through a restart, and sends it once', async () => {
  const [phone, other] = await twoPhones();
  phone.logs.save('water', 'a', { date: DAY, ml: 250 });
  await phone.sync('losing replies');
  phone.restart();
  expect(phone.logs.get('water', 'a')).toHaveProperty('unsent');

  await phone.sync();
  expect(phone.logs.get('water', 'a')).not.toHaveProperty('unsent');
  expect((await other.sync()).logs.list('water')).toHaveLength(1);
});

it('does not let a reply clear an edit made while it was under way', async () => {
  const [phone, other] = await twoPhones();
  phone.onPushed = vi.fn().mockImplementationOnce(() => weigh(phone, 92));
  weigh(phone, 91);
  await phone.sync();
  expect((await other.sync()).logs.get('weight', DAY).weightKg).toBe(92);
});

it('lets an edit on a slow clock replace the version that it was made on', async () => {
  const [phone, slow] = await twoPhones();
  slow.skewMs = -HOUR_MS;
  weigh(phone, 91);
  await phone.sync();
  weigh(await slow.sync(), 92);
  await slow.sync();
  expect((await phone.sync()).logs.get('weight', DAY).weightKg).toBe(92);
});

it('sets a refused record aside with its reason, and sends the rest', async () => {
  const [phone, other] = await twoPhones();
  phone.skewMs = 9 * DAY_MS;
  phone.logs.save('water', 'a', { date: DAY, ml: 250 });
  weigh(phone, 91, '2027-01-15');
  phone.logs.save('water', 'b', { date: DAY, ml: 400 });
  await phone.sync();

  expect((await other.sync()).logs.list('water').map(({ ml }) => ml)).toEqual([250, 400]);
  expect(phone.logs.unsent()).toMatchObject([
    { weightKg: 91, unsent: { refusal: 'This cannot be in the future.' } },
  ]);
  phone.logs.discard({ type: 'weight', id: '2027-01-15' });
  expect(phone.everything()).toEqual(other.everything());
});

it('never brings back a deleted record from a phone that was away for 40 days', async () => {
  const [phone, away] = await twoPhones();
  weigh(away, 91);
  await away.sync();
  (await phone.sync()).logs.remove('weight', DAY);
  await phone.sync();
  clinic.clock.advance(40 * DAY_MS);
  for (const device of [away, phone])
    expect((await device.sync()).logs.get('weight', DAY)).toBeUndefined();
});

it('carries ten years of weights to a second phone, and still writes one value for one more', async () => {
  const [phone, other] = await twoPhones();
  phone.logs.saveAll(
    'weight',
    datesIn({ from: '2017-01-01', to: '2026-12-31' }).map(date => ({
      id: date,
      date,
      weightKg: 100,
    })),
  );
  await phone.sync();
  await other.sync();
  other.restart();
  expect(other.logs.list('weight')).toHaveLength(3653);

  const write = vi.spyOn(other.store, 'set');
  weigh(other, 91);
  expect(write).toHaveBeenCalledOnce();
});

it('merges profile edits from two phones, field by field', async () => {
  const [phone, other] = await twoPhones();
  phone.data.profile.edit({ goalWeightKg: 85 });
  other.data.profile.edit({ units: 'imperial' });
  phone.restart();
  for (const device of [phone, other, phone]) await device.sync();
  expect(phone.data.profile.state.getState().profile).toMatchObject({
    goalWeightKg: 85,
    units: 'imperial',
  });
  expect(await phone.member.api(profileRoutes.get)).toEqual(
    other.data.profile.state.getState().profile,
  );
});

it('resends what it holds when the server has gone back in time', async () => {
  const [phone] = await twoPhones();
  weigh(phone, 91);
  await phone.sync();
  await clinic.db
    .sql`delete from weight_logs where member_id = ${phone.member.id} and revision > 1`;
  await clinic.db.sql`update member_records set revision = 1 where member_id = ${phone.member.id}`;

  // Enough new records to carry the server's counter past the phone's.
  for (const id of ['a', 'b', 'c']) phone.logs.save('water', id, { date: DAY, ml: 250 });
  await phone.sync();
  const fresh = await new Phone(clinic, phone.member).sync();
  expect(fresh.logs.get('weight', DAY).weightKg).toBe(91);
  expect(fresh.everything()).toEqual(phone.everything());
});
