import { diffArrays } from 'diff';
import { MealSlot } from '../nutrition/logs.ts';
import type { MealSuggestion, PlanContent } from './content.ts';
import { TARGET_KEYS, type TargetKey } from './targets.ts';

// Beyond this, a comparison is slow and reads no better than the two whole texts.
const MOST_EDITS = 200;
// A digit before the stop is a list's numbering, not the end of a sentence.
const AFTER_SENTENCE_OR_LINE = /(?<=\n|\D[.!?] )/;

export interface TargetChange {
  key: TargetKey;
  from: number;
  to: number;
}

export interface WordingChange {
  added: boolean;
  text: string;
  /** Of a meal suggestion. */
  slot?: MealSlot;
}

export interface PlanChanges {
  targets: TargetChange[];
  wording: WordingChange[];
  count: number;
}

/** The runs of passages that only one side has. */
function differingRuns(before: string[], after: string[]): { added: boolean; value: string[] }[] {
  const runs = diffArrays(before, after, {
    comparator: (left, right) => left.trim() === right.trim(),
    maxEditLength: MOST_EDITS,
  });
  return (
    runs?.filter(({ added, removed }) => added || removed) ?? [
      { added: false, value: before },
      { added: true, value: after },
    ]
  );
}

function textChanges(before: string, after: string): WordingChange[] {
  return differingRuns(before.split(AFTER_SENTENCE_OR_LINE), after.split(AFTER_SENTENCE_OR_LINE))
    .map(({ added, value }) => ({ added, text: value.join('').trim() }))
    .filter(({ text }) => text);
}

function mealChanges(before: MealSuggestion[], after: MealSuggestion[]): WordingChange[] {
  return MealSlot.options.flatMap(slot =>
    differingRuns(suggestionsFor(before, slot), suggestionsFor(after, slot)).flatMap(
      ({ added, value }) => value.map(text => ({ added, text, slot })),
    ),
  );
}

export function suggestionsFor(meals: readonly MealSuggestion[], slot: MealSlot): string[] {
  return meals.filter(meal => meal.slot === slot).map(({ suggestion }) => suggestion);
}

/** Compares two plans of one kind: text by whole sentences, and meals within each slot. */
export function planChanges(before: PlanContent, after: PlanContent): PlanChanges {
  let targets: TargetChange[] = [];
  let wording: WordingChange[] = [];
  if (before.kind === 'care' && after.kind === 'care') {
    targets = TARGET_KEYS.map(key => ({ key, from: before[key], to: after[key] })).filter(
      ({ from, to }) => from !== to,
    );
    wording = textChanges(before.text, after.text);
  }
  if (before.kind === 'diet' && after.kind === 'diet') {
    wording = mealChanges(before.meals, after.meals);
  }
  return { targets, wording, count: targets.length + wording.length };
}
