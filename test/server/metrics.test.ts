import { expect, it } from 'vitest';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const date = '2027-01-07';
const NIGHT = { start: '2027-01-06T23:00:00.000Z', end: '2027-01-07T06:30:00.000Z' };

async function save(type, fields) {
  const member = await clinic.addMember();
  const reply = await member.send('PUT', `/logs/${type}/one`, {
    ...fields,
    editedAt: clinic.clock.now(),
  });
  const { json } = await clinic.coach.send('GET', `/members/${member.id}/logs/${type}`);
  return { ...reply, stored: json.items };
}

it.each([
  ['measurement', { date, hipCm: 110.5 }, { waistCm: null }],
  ['measurement', { date, waistCm: 98, hipCm: 110, chestCm: 104, armCm: 34, thighCm: 61 }],
  ['water', { date, ml: 50 }],
  ['water', { date, ml: 5000 }],
  ['sleep', NIGHT, { minutes: 450 }],
  ['sleep', { ...NIGHT, minutes: 410 }],
  ['sleep', { ...NIGHT, minutes: 900 }, { minutes: 450 }],
  ['sleep', { ...NIGHT, start: '2027-01-06T14:30:00.000Z' }, { minutes: 960 }],
  ['activity', { date, type: 'tai chi', minutes: 30 }, { source: 'manual', steps: null }],
  ['activity', { date, type: 'steps', minutes: 0, steps: 4300, source: 'health_store' }],
])('stores %s %j for the care team to read', async (type, fields, filledIn = {}) => {
  expect((await save(type, fields)).stored).toMatchObject([{ ...fields, ...filledIn }]);
});

it.each([
  ['measurement', { date }, 'waistCm'],
  ['measurement', { date, armCm: 301 }, 'armCm'],
  ['water', { date, ml: 49 }, 'ml'],
  ['water', { date, ml: 5001 }, 'ml'],
  ['water', { date: '2027-01-08', ml: 250 }, 'date'],
  ['sleep', { start: NIGHT.end, end: NIGHT.start }, 'end'],
  ['sleep', { ...NIGHT, start: NIGHT.end }, 'end'],
  ['sleep', { ...NIGHT, start: '2027-01-06T14:29:00Z' }, 'end'],
  ['sleep', { ...NIGHT, end: '2027-01-07T09:00:00Z' }, 'end'],
  ['sleep', { ...NIGHT, start: 'last night' }, 'start'],
  ['sleep', {}, 'start'],
  ['activity', { date, type: 'walking', minutes: 0 }, 'minutes'],
  ['activity', { date, type: 'walking', minutes: 1441 }, 'minutes'],
  ['activity', { date, type: 'walking', minutes: 5, steps: 1.5 }, 'steps'],
  ['activity', { date, type: 'walking', minutes: 5, steps: 1e12 }, 'steps'],
])('refuses %s %j at %s', async (type, fields, field) => {
  expect(await save(type, fields)).toMatchObject({
    status: 400,
    json: { errors: { [field]: expect.any(String) } },
    stored: [],
  });
});
