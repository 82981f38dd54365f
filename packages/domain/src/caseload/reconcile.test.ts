import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FlagUrgency } from './finding.ts';
import { openFlags } from './flag.ts';
import { reconcileFlags } from './reconcile.ts';
import { flagKindName } from './worklist.ts';

const NOW = '2027-01-07T08:00:00.000Z';
const NOTHING = { raised: [], reworded: [], cleared: [] };

const nausea = {
  kind: 'symptom',
  evidence: 'report 1',
  urgency: 'follow_up',
  text: 'Moderate nausea',
  audience: ['doctor'],
};

function after(stored, findings) {
  const { raised, reworded, cleared } = reconcileFlags(stored, findings);
  return [
    ...stored
      .filter(flag => !cleared.includes(flag))
      .map(flag => reworded.find(({ id }) => id === flag.id) ?? flag),
    ...raised.map(flag => ({
      ...flag,
      id: Symbol(),
      raisedAt: NOW,
      snoozedUntil: null,
      resolvedAt: null,
    })),
  ];
}

const resolved = flags => flags.map(flag => ({ ...flag, resolvedAt: NOW }));

it('brings a resolved flag back for new evidence or on turning urgent, but not for new words', () => {
  const stored = resolved(after([], [nausea]));
  const raisedBy = change => reconcileFlags(stored, [{ ...nausea, ...change }]).raised.length;
  expect(raisedBy({ text: 'Mild nausea' })).toBe(0);
  expect(raisedBy({ evidence: 'report 2' })).toBe(1);
  expect(raisedBy({ urgency: 'urgent' })).toBe(1);
});

it('names a filter after its kind', () => {
  expect(['missed_dose', 'low_bmi', 'already_on_glp1'].map(flagKindName)).toEqual([
    'Missed dose',
    'Low BMI',
    'Already on GLP-1',
  ]);
});

const findings = fc.array(
  fc.record({
    kind: fc.constantFrom('a', 'b'),
    evidence: fc.constantFrom('1', '2'),
    urgency: fc.constantFrom(...FlagUrgency.options),
    text: fc.constantFrom('x', 'y'),
    audience: fc.subarray(['doctor', 'coach']),
  }),
);
const forAnyRounds = check =>
  fc.assert(fc.property(fc.array(findings, { minLength: 1 }), check), { seed: 7 });

it('changes nothing when the same findings come again', () => {
  forAnyRounds(rounds => {
    expect(reconcileFlags(rounds.reduce(after, []), rounds.at(-1))).toEqual(NOTHING);
  });
});

it('leaves exactly the urgent flags open once every cause has gone', () => {
  forAnyRounds(rounds => {
    const urgent = rounds
      .flat()
      .filter(({ urgency }) => urgency === 'urgent')
      .flatMap(({ kind, evidence, audience }) => audience.map(reader => reader + kind + evidence));
    const open = openFlags([...rounds, []].reduce(after, []), NOW);
    expect(open.map(({ reader, kind, evidence }) => reader + kind + evidence).sort()).toEqual(
      [...new Set(urgent)].sort(),
    );
  });
});

it('never reopens a resolved flag, even after its cause has gone and come back', () => {
  forAnyRounds(([first]) => {
    expect(openFlags([[], first].reduce(after, resolved(after([], first))), NOW)).toEqual([]);
  });
});
