import { DAY_MS, daysBetween, plusDays } from '@stepwell/domain';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { flagKindsOf, flagsOf, weighIn } from '../scenes/caseload.ts';
import { answerHistory, prescribe } from '../scenes/prescribing.ts';
import { dosesOf, reportSymptom, takeDose } from '../scenes/treatment.ts';
import { startClinic } from '../support/clinic.ts';

const clinic = await startClinic();
const { doctor, coach } = clinic;

beforeEach(() => clinic.clock.set('2027-01-07T08:00:00Z'));

async function createScreenedMember(applies = []) {
  const member = await clinic.addMember();
  await answerHistory(member, { applies });
  return member;
}

const listWarningKinds = ({ warnings }) => warnings.map(({ kind }) => kind);

describe('warnings', () => {
  it.each([
    [[], {}],
    [['off_label_amount'], { doseMg: 0.2 }],
    [['assumed_product'], { medicine: 'semaglutide' }],
    [['not_in_formulary'], { medicine: 'Wegovi' }],
    [['skipped_step'], { doseMg: 1 }],
    [['off_label_interval'], { frequencyDays: 10 }],
  ])('stores %j with a first order of %j', async (expected, order) => {
    expect(listWarningKinds(await prescribe(clinic, await createScreenedMember(), order))).toEqual(
      expected,
    );
  });

  it('warns of an unanswered history', async () => {
    expect(listWarningKinds(await prescribe(clinic, await clinic.addMember()))).toEqual([
      'no_history',
    ]);
  });

  it.each([
    [3, ['early_increase']],
    [4, []],
  ])(
    'judges a step up after four weeks with %i doses taken as %j',
    async (takenCount, expected) => {
      const member = await createScreenedMember();
      await prescribe(clinic, member);
      for (let weeksLeft = 4; weeksLeft > 0; weeksLeft--) {
        if (weeksLeft <= takenCount) await takeDose(clinic, member);
        clinic.clock.advance(7 * DAY_MS);
      }
      expect(listWarningKinds(await prescribe(clinic, member, { doseMg: 0.5 }))).toEqual(expected);
    },
  );

  it('warns of a recent severe symptom', async () => {
    const member = await createScreenedMember();
    await reportSymptom(clinic, member, 'vomiting', 'severe');
    expect((await prescribe(clinic, member)).warnings).toMatchObject([
      { text: 'Severe vomiting, reported on 7 Jan.' },
    ]);
  });

  it('stores which warnings the doctor ticked', async () => {
    const version = await prescribe(clinic, await clinic.addMember(), {
      doseMg: 1,
      tickedWarnings: ['skipped_step'],
    });
    expect(version.warnings).toMatchObject([
      { kind: 'no_history', ticked: false },
      { kind: 'skipped_step', ticked: true },
    ]);
  });
});

describe.each([
  ['a contraindication', ['thyroid_cancer'], {}],
  ['an amount above the maximum', [], { doseMg: 25 }],
])('%s', (_, applies, order) => {
  it('is refused with only a reason', async () => {
    const request = prescribe(clinic, await createScreenedMember(applies), {
      ...order,
      reason: 'Needed',
    });
    await expect(request).rejects.toMatchObject({ code: 'override_required' });
  });

  it('is accepted with an overrideReason', async () => {
    const version = await prescribe(clinic, await createScreenedMember(applies), {
      ...order,
      overrideReason: 'Specialist advice',
    });
    expect(version).toMatchObject({ version: 1, overrideReason: 'Specialist advice' });
  });
});

describe('for a member who took Zepbound from elsewhere yesterday', () => {
  async function prescribeFrom(startDate) {
    const member = await clinic.addMember();
    await answerHistory(member, {
      outsideGlp1: { medicine: 'Zepbound', doseMg: 15, lastDoseOn: '2027-01-06' },
    });
    return prescribe(clinic, member, { medicine: 'Zepbound', doseMg: 15, startDate });
  }

  it('refuses a first dose inside the 72-hour gap', async () => {
    await expect(prescribeFrom('2027-01-08')).rejects.toThrow('at least 72 hours');
  });

  it('warns of a first dose before the usual week has passed', async () => {
    expect(listWarningKinds(await prescribeFrom('2027-01-09'))).toContain(
      'soon_after_outside_dose',
    );
  });
});

describe('versions', () => {
  it('accepts one of two changes based on the same version', async () => {
    const member = await createScreenedMember();
    await prescribe(clinic, member);
    const results = await Promise.allSettled(
      [0.5, 1].map(doseMg => prescribe(clinic, member, { doseMg, basedOn: 1 })),
    );
    expect(results.map(({ reason }) => reason?.code ?? 'saved').sort()).toEqual([
      'saved',
      'stale_version',
    ]);
  });

  it('refuses a switch whose first dose falls inside the gap', async () => {
    const member = await createScreenedMember();
    await prescribe(clinic, member);
    await takeDose(clinic, member);
    const request = prescribe(clinic, member, {
      medicine: 'Zepbound',
      doseMg: 2.5,
      startDate: '2027-01-09',
      firstDoseOn: '2027-01-09',
    });
    await expect(request).rejects.toThrow('within 72 hours');
  });

  it('never makes two doses due closer than the product’s gap', async () => {
    const change = fc.record({
      daysLater: fc.nat(9),
      status: fc.constantFrom('active', 'active', 'paused'),
      startInDays: fc.nat(6),
      movesDoseDay: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 3, maxLength: 6 }), async changes => {
        const member = await clinic.addMember();
        await prescribe(clinic, member, { medicine: 'Zepbound', doseMg: 2.5 });
        for (const { daysLater, status, startInDays, movesDoseDay } of changes) {
          clinic.clock.advance(daysLater * DAY_MS);
          const startDate = plusDays(clinic.today(), startInDays);
          await prescribe(clinic, member, {
            status,
            startDate,
            firstDoseOn: movesDoseDay ? startDate : null,
          }).catch(error => expect(error.status).toBe(400));
        }
        clinic.clock.advance(14 * DAY_MS);
        const dueDates = (await dosesOf(member)).map(({ dueDate }) => dueDate);
        const gapDays = dueDates.slice(1).map((date, index) => daysBetween(dueDates[index], date));
        expect(Math.min(...gapDays)).toBeGreaterThanOrEqual(3);
      }),
      { seed: 3, numRuns: 25 },
    );
  });
});

describe('flags', () => {
  it('raises the step review after four weeks, and increases nothing by itself', async () => {
    const member = await createScreenedMember();
    await prescribe(clinic, member, {
      plannedSteps: [
        { doseMg: 0.25, days: 28 },
        { doseMg: 0.5, days: 28 },
      ],
    });
    clinic.clock.advance(27 * DAY_MS);
    expect(await flagKindsOf(doctor, member)).not.toContain('step_review_due');
    clinic.clock.advance(DAY_MS);
    expect(await flagKindsOf(doctor, member)).toContain('step_review_due');
    expect((await dosesOf(member)).at(-1).doseMg).toBe(0.25);
  });

  it('flags a pause until the member acknowledges it', async () => {
    const member = await createScreenedMember();
    await prescribe(clinic, member);
    await prescribe(clinic, member, { status: 'paused' });
    expect(await flagKindsOf(doctor, member)).toContain('change_not_acknowledged');
    await member.log('acknowledgement', 'prescription:2', { seenAt: clinic.clock.now() });
    expect(await flagKindsOf(doctor, member)).not.toContain('change_not_acknowledged');
  });

  it.each([
    ['pregnant', 'urgent'],
    ['men2', 'urgent'],
    ['gallbladder', 'today'],
  ])('rates a history that gains %s as %s', async (answer, urgency) => {
    const member = await createScreenedMember();
    await answerHistory(member, { applies: [answer] });
    expect((await flagsOf(doctor, member))[0]).toMatchObject({
      urgency,
      text: expect.stringMatching(/^History/),
    });
  });

  it('keeps history flags from the coach', async () => {
    expect(await flagKindsOf(coach, await createScreenedMember(['pregnant']))).not.toContain(
      'history_urgent',
    );
  });

  it.each([
    [95.1, true],
    [95, false],
  ])(
    'with %d of 100 kg after 12 weeks on the maintenance dose, flags a low response: %s',
    async (weightKg, expected) => {
      const member = await createScreenedMember();
      await prescribe(clinic, member, { doseMg: 2.4 });
      clinic.clock.advance(84 * DAY_MS);
      await weighIn(clinic, member, weightKg);
      expect((await flagKindsOf(doctor, member)).includes('low_response')).toBe(expected);
    },
  );
});
