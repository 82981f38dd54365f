import { Problem } from '../api/index.ts';
import { ageOn, momentIn, type Instant, type PlainDate } from '../time/index.ts';
import { goalFloorError } from './goal.ts';
import type { Profile, ProfileEdit, ProfileFields, ProfileInput } from './profile.ts';

const ADULT_AGE = 18;
const HISTORY_KEPT = 200;

const ADULTS_ONLY = `Stepwell is for adults aged ${ADULT_AGE} and over.`;

/** The part of a profile that follows from what the member has entered. */
export type OwnProfile = ProfileFields & Pick<Profile, 'joinedOn' | 'goals' | 'zones'>;

export function birthDateError(dob: PlainDate, today: PlainDate): string | undefined {
  if (dob > today) return 'A date of birth cannot be in the future.';
  return ageOn(today, dob) < ADULT_AGE ? ADULTS_ONLY : undefined;
}

function check(profile: ProfileFields, today: PlainDate): void {
  const dob = birthDateError(profile.dob, today);
  if (dob) throw Problem.invalid({ dob });
  const goalWeightKg = goalFloorError(profile.goalWeightKg, profile.heightCm, profile.units);
  if (goalWeightKg) throw Problem.invalid({ goalWeightKg });
}

/** With the goal untouched, it is the height that the member has to look at. */
function checkHeight({ goalWeightKg, heightCm, units }: ProfileFields): void {
  const error = goalFloorError(goalWeightKg, heightCm, units);
  if (error) throw Problem.invalid({ heightCm: `Raise your goal weight first. ${error}` });
}

/** Sending only these leaves alone whatever another device has changed meanwhile. */
export function changedFields(before: ProfileFields, after: Partial<ProfileFields>): ProfileEdit {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(before[name as keyof ProfileFields]),
    ),
  );
}

export function firstProfile(input: ProfileInput, now: Instant): OwnProfile {
  const { today, timeZone } = momentIn(now, input.timeZone);
  const fields = { ...input, goalDate: input.goalDate ?? null, units: input.units ?? 'metric' };
  check(fields, today);
  return {
    ...fields,
    joinedOn: today,
    goals: [{ weightKg: input.goalWeightKg, setOn: today, fromKg: input.startWeightKg }],
    zones: [{ timeZone, from: now }],
  };
}

/** The phone applies an edit at once, and the server applies it again when it arrives. */
export function editProfile<P extends OwnProfile>(
  before: P,
  { goalSetOn, goalFromKg, ...fields }: ProfileEdit,
  now: Instant,
): P {
  const after = { ...before, ...fields };
  const { today, timeZone } = momentIn(now, after.timeZone);
  if (after.goalWeightKg === before.goalWeightKg) checkHeight(after);
  check(after, today);
  if (after.goalWeightKg !== before.goalWeightKg) {
    const goal = {
      weightKg: after.goalWeightKg,
      setOn: goalSetOn ?? today,
      fromKg: goalFromKg ?? after.startWeightKg,
    };
    after.goals = [...before.goals, goal].slice(-HISTORY_KEPT);
  }
  if (after.startWeightKg !== before.startWeightKg) {
    // The first goal was set from the start weight, so it follows a correction.
    after.goals = after.goals.map((goal, index) =>
      index === 0 ? { ...goal, fromKg: after.startWeightKg } : goal,
    );
  }
  if (timeZone !== before.timeZone) {
    after.zones = [...before.zones, { timeZone, from: now }].slice(-HISTORY_KEPT);
  }
  return after;
}
