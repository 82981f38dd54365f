import { z } from 'zod';
import { Id, numberFrom, requiredText } from '../api/index.ts';
import { DisplayName } from '../auth/index.ts';
import { Units } from '../numbers/index.ts';
import { daysBetween, Instant, PlainDate, TimeZone } from '../time/index.ts';

export const WEIGHT_LIMITS_KG = { min: 30, max: 300 };
export const WeightKg = numberFrom(WEIGHT_LIMITS_KG.min, WEIGHT_LIMITS_KG.max, 'a weight', 'kg');
export const HeightCm = numberFrom(120, 230, 'a height', 'cm');

export const Sex = z.enum(['female', 'male', 'other'], 'Choose female, male or other.');
export type Sex = z.infer<typeof Sex>;
export const SEX_NAMES: Record<Sex, string> = { female: 'Female', male: 'Male', other: 'Other' };

export const ActivityLevel = z.enum(['low', 'moderate', 'high'], 'Choose low, moderate or high.');
export type ActivityLevel = z.infer<typeof ActivityLevel>;
export const ACTIVITY_LEVEL_NAMES: Record<ActivityLevel, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
};

/** The preferences that the app offers. The API takes others too, and shows them as written. */
export const FOOD_PREF_NAMES: Record<string, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  halal: 'Halal',
  kosher: 'Kosher',
  no_beef: 'No beef',
  gluten_free: 'Gluten-free',
  dairy_free: 'Dairy-free',
  nut_free: 'Nut-free',
};

/** What a member says about themselves. */
export const ProfileFields = z.object({
  displayName: DisplayName,
  dob: PlainDate,
  sex: Sex,
  heightCm: HeightCm,
  startWeightKg: WeightKg,
  goalWeightKg: WeightKg,
  goalDate: PlainDate.nullable(),
  activityLevel: ActivityLevel,
  foodPrefs: z.array(requiredText(40, 'Name the preference.')).max(20),
  onGlp1: z.boolean('Choose yes or no.'),
  timeZone: TimeZone,
  units: Units,
});
export type ProfileFields = z.infer<typeof ProfileFields>;

export const ProfileInput = ProfileFields.partial({ goalDate: true, units: true });
export type ProfileInput = z.infer<typeof ProfileInput>;

export const ProfileEdit = ProfileFields.extend({
  /** With `goalFromKg`, dates a goal that was set offline. */
  goalSetOn: PlainDate,
  goalFromKg: WeightKg,
}).partial();
export type ProfileEdit = z.infer<typeof ProfileEdit>;

const Goal = z.object({ weightKg: z.number(), setOn: PlainDate, fromKg: z.number() });
export type Goal = z.infer<typeof Goal>;

const ZoneChange = z.object({ timeZone: z.string(), from: Instant });
export type ZoneChange = z.infer<typeof ZoneChange>;

export const Profile = ProfileFields.extend({
  userId: Id,
  email: z.string(),
  joinedOn: PlainDate,
  /** Oldest first, so that a new goal does not undo the milestone of one already reached. */
  goals: z.array(Goal),
  /** Oldest first, so that travel does not move past doses. */
  zones: z.array(ZoneChange),
  assignedDoctorId: Id.nullable(),
  assignedCoachId: Id.nullable(),
  doctorName: z.string().nullable(),
  coachName: z.string().nullable(),
});
export type Profile = z.infer<typeof Profile>;

/** The week of joining is week 1. */
export function weekOfCare({ joinedOn }: Pick<Profile, 'joinedOn'>, today: PlainDate): number {
  return Math.floor(Math.max(0, daysBetween(joinedOn, today)) / 7) + 1;
}
