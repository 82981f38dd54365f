import { describe, expect, it } from 'vitest';
import { momentIn, plusDays } from '../time/index.ts';
import { assessPlans, planPrompts } from './index.ts';

const day = count => plusDays('2027-01-01', count);
const noon = count => `${day(count)}T12:00:00.000Z`;

const profile = {
  startWeightKg: 100,
  joinedOn: day(0),
  timeZone: 'UTC',
  goals: [{ weightKg: 88, fromKg: 100, setOn: day(0) }],
  assignedCoachId: 'coach',
};

function decision(kind, version, on, more) {
  const stamp = { id: `${kind}${version}@${on}`, date: day(on), createdAt: noon(on) };
  return { ...stamp, kind, version, reviewOn: day(on + 84), dose: null, milestoneIds: [], ...more };
}

function prescription(version, on, doseMg, status = 'active') {
  return {
    version,
    medicine: 'Wegovy',
    doseMg,
    status,
    createdAt: noon(on),
    effectiveAt: noon(on),
    effectiveOn: day(on),
  };
}

const weekly = (...kgs) => kgs.map((weightKg, week) => ({ date: day(week * 7), weightKg }));
const factsOn = (on, more) => ({
  profile,
  weights: [],
  prescriptions: [],
  moment: momentIn(noon(on), 'UTC'),
  ...more,
});
const first = decision('care', 1, 0);
const due = (facts, decisions = [first], kind = 'care') =>
  planPrompts(kind, facts, decisions).map(({ text }) => text);

describe('a care plan review', () => {
  it('is due with no plan, and not after one', () => {
    expect(due(factsOn(0), [])).toEqual(['no plan yet']);
    expect(due(factsOn(0))).toEqual([]);
  });

  it('is due on the review date, which the server is told to wait for', () => {
    expect(due(factsOn(83))).toEqual([]);
    expect(assessPlans(factsOn(83), [first]).recheckAt).toBe('2027-03-26T00:00:00.000Z');
    expect(due(factsOn(84))).toEqual(['set for 26 Mar']);
    expect(assessPlans(factsOn(84), [first]).recheckAt).toBeUndefined();
  });

  it('is due for a milestone that the last decision did not know, even from the same day', () => {
    const facts = factsOn(0, { weights: weekly(95) });
    expect(due(facts)).toEqual(['5% lost']);
    expect(
      due(facts, [first, decision('care', 1, 0, { milestoneIds: ['percent_lost:5'] })]),
    ).toEqual([]);
    expect(due(factsOn(7, { weights: weekly(95, 88) }))).toEqual(['goal reached']);
  });

  it.each([
    ['four level weeks', [99, 99.2, 98.9, 99.1, 99], ['four-week plateau']],
    ['four weeks of gain', [98, 98.4, 98.9, 99.2, 99.8], ['weight up over four weeks']],
    ['three level weeks', [99, 99.2, 98.9, 99.1], []],
    ['a slow loss', [99, 98.8, 98.6, 98.4, 98.2], []],
  ])('reads %s', (_, kgs, prompts) => {
    expect(due(factsOn(28, { weights: weekly(...kgs) }))).toEqual(prompts);
  });

  it('does not call holding the goal a plateau', () => {
    const maintaining = { ...profile, goals: [{ weightKg: 100, fromKg: 100, setOn: day(0) }] };
    expect(due(factsOn(28, { profile: maintaining, weights: weekly(99, 99, 99, 99, 99) }))).toEqual(
      [],
    );
  });

  it('is due once a dose change is in force, but not for a hold or a start with the plan', () => {
    const start = prescription(1, 0, 0.25);
    const onDose = [{ ...first, dose: 'Wegovy 0.25 mg' }];
    const after = (on, next) => due(factsOn(on, { prescriptions: [start, next] }), onDose);
    expect(due(factsOn(1, { prescriptions: [start] }))).toEqual([]);
    expect(due(factsOn(30, { prescriptions: [prescription(1, 30, 0.25)] }))).toEqual([
      'dose changed',
    ]);
    expect(after(27, prescription(2, 28, 0.5))).toEqual([]);
    expect(after(28, prescription(2, 28, 0.5))).toEqual(['dose changed']);
    expect(after(28, prescription(2, 28, 0.25))).toEqual([]);
    expect(after(28, prescription(2, 28, 0.25, 'paused'))).toEqual(['treatment paused']);
  });

  it('follows a prescription that was written just after the plan in the same way', () => {
    const after = next => due(factsOn(28, { prescriptions: [prescription(1, 1, 0.25), next] }));
    expect(after(prescription(2, 28, 0.25))).toEqual([]);
    expect(after(prescription(2, 28, 0.5))).toEqual(['dose changed']);
    expect(after(prescription(2, 28, 0.25, 'ended'))).toEqual(['treatment ended']);
  });
});

describe('the diet plan', () => {
  const [diet, second] = [decision('diet', 1, 1), decision('care', 2, 10)];
  const dietDue = (...decisions) => due(factsOn(20), decisions, 'diet');

  it('needs checking after each new care plan, until someone has looked', () => {
    expect(dietDue()).toEqual([]);
    expect(dietDue(first)).toEqual(['none yet']);
    expect(dietDue(first, diet)).toEqual([]);
    expect(dietDue(first, second, diet)).toEqual(['new care plan']);
    expect(dietDue(first, second, diet, decision('diet', 1, 11))).toEqual([]);
  });

  it('needs no checking when the care plan was left as it is', () => {
    expect(dietDue(first, diet, decision('care', 1, 10))).toEqual([]);
  });

  it('falls to the doctor where there is no coach', () => {
    const audience = assignedCoachId =>
      assessPlans(factsOn(0, { profile: { ...profile, assignedCoachId } }), [first]).findings[0]
        .audience;
    expect([audience('coach'), audience(null)]).toEqual([['coach'], ['doctor']]);
  });
});
