import { HOUR_MS, logRoutes, MINUTE_MS } from '@stepwell/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startClinic } from '../support/clinic.ts';
import { Phone } from '../support/phone.ts';

const clinic = await startClinic();

const step = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom(
    'save',
    'save',
    'delete',
    'sync',
    'sync',
    'lose reply',
    'restart',
    'skew',
  ),
  date: fc.constantFrom('2027-01-01', '2027-01-02'),
  // Never whole minutes, as the steps are, so that no two stamps come close by chance.
  skewMs: fc.constantFrom(0, -3 * HOUR_MS - 10_000, -200_000, 150_000, 3 * HOUR_MS + 10_000),
});

/** The rule, apart from any code that keeps it: each change counts once, at its stamp or its first arrival. */
class Referee {
  arrived = new Set();
  leaders = new Map();

  see({ id, editedAt, deleted, weightKg }) {
    const [outcome, now] = [deleted ? 'deleted' : weightKg, clinic.clock.now()];
    const key = [id, editedAt, outcome].join();
    if (this.arrived.has(key)) return;
    this.arrived.add(key);
    const at = editedAt < now ? editedAt : now;
    const leader = this.leaders.get(id);
    if (!leader || at > leader.at) this.leaders.set(id, { at, outcomes: [outcome] });
    else if (at === leader.at) leader.outcomes.push(outcome);
  }
}

async function play(steps) {
  const member = await clinic.addMember();
  const referee = new Referee();
  const phones = [await new Phone(clinic, member).sync(), await new Phone(clinic, member).sync()];
  for (const phone of phones)
    phone.onPushed = ({ changes }) => changes.forEach(change => referee.see(change));
  const lastWords = new Map();

  for (const [index, { phone: which, action, date, skewMs }] of steps.entries()) {
    clinic.clock.advance(MINUTE_MS);
    const phone = phones[which];
    if (action === 'save') phone.logs.save('weight', date, { date, weightKg: 50 + index });
    if (action === 'delete') phone.logs.remove('weight', date);
    if (action === 'save' || action === 'delete')
      lastWords.set(`${which} ${date}`, phone.logs.unsent().at(-1));
    if (action === 'sync') await phone.sync();
    if (action === 'lose reply') await phone.sync('losing replies');
    if (action === 'restart') phone.restart();
    if (action === 'skew') phone.skewMs = skewMs;
  }
  for (const phone of [...phones, phones[0]]) {
    clinic.clock.advance(MINUTE_MS);
    await phone.sync();
  }

  expect(phones.flatMap(phone => phone.logs.unsent())).toEqual([]);
  for (const { id, editedAt, weightKg = 'deleted' } of lastWords.values())
    expect(referee.arrived).toContain([id, editedAt, weightKg].join());
  const { items } = await member.api(logRoutes.ofMember, {
    params: { id: member.id, type: 'weight' },
    query: {},
  });
  for (const phone of phones) expect(phone.everything()).toEqual(items);
  for (const [id, { outcomes }] of referee.leaders)
    expect(outcomes).toContain(phones[0].logs.get('weight', id)?.weightKg ?? 'deleted');
}

it('two phones converge on each record’s winning change, through lost replies, restarts and skewed clocks', async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), play), {
    seed: 2027,
    numRuns: 40,
  });
});
