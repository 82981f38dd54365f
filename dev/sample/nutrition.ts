import { randomUUID } from 'node:crypto';
import { type LogInput, MealSlot, nutritionRoutes } from '@stepwell/domain';
import { noise } from './noise.ts';
import type { Cast, SampleMember } from './people.ts';
import type { Story } from './story.ts';

const CODES = {
  yoghurt: 11411410,
  oats: 57602100,
  blueberries: 63203010,
  egg: 31103010,
  toast: 51300110,
  porridge: 56203056,
  banana: 63107010,
  chicken: 24123301,
  quinoa: 56204005,
  salad: 75143000,
  soup: 41603010,
  hummus: 41205070,
  salmon: 26137120,
  potatoes: 71103125,
  broccoli: 72201211,
  tofu: 41420010,
  rice: 56205018,
  stirFry: 75340010,
  dal: 41305050,
  chapati: 51300175,
  apple: 63101000,
  almonds: 42101000,
  carrot: 73101010,
};

type Plate = Partial<Record<keyof typeof CODES, number>>;

// The first plate of each meal suits every food preference in the sample clinic.
const PLATES: Record<MealSlot, Plate[]> = {
  breakfast: [
    { porridge: 260, banana: 120, almonds: 15 },
    { yoghurt: 170, oats: 40, blueberries: 80 },
    { egg: 100, toast: 65 },
  ],
  lunch: [
    { soup: 350, toast: 65, egg: 50 },
    { chicken: 130, quinoa: 170, salad: 110 },
  ],
  dinner: [
    { tofu: 220, stirFry: 200, rice: 220 },
    { salmon: 130, potatoes: 170, broccoli: 100 },
    { dal: 220, chapati: 80 },
  ],
  snack: [
    { apple: 180, almonds: 20 },
    { hummus: 50, carrot: 120 },
  ],
};

const DIARY_DAYS = 14;

export function nutrition(story: Story, { members, coach }: Cast): void {
  const [maya] = members;

  const mealsOn = (
    member: SampleMember,
    daysAgo: number,
    slots: MealSlot[],
  ): (LogInput<'meal'> & { id: string })[] =>
    slots.flatMap(slot => {
      const chance = noise(member.displayName, slot, daysAgo);
      const plate = PLATES[slot][member === maya ? (daysAgo + 1) % PLATES[slot].length : 0] ?? {};
      return Object.entries(plate).map(([food, grams], index) => ({
        id: `${story.date(daysAgo)}-${slot}-${index}`,
        date: story.date(daysAgo),
        slot,
        foodId: `usda-${CODES[food as keyof Plate]}`,
        grams: 5 * Math.round((grams * (0.8 + 0.3 * chance)) / 5),
      }));
    });

  for (const member of members.filter(
    ({ course }) => course !== 'gone quiet' && course !== 'new',
  )) {
    const days = Array.from(
      { length: Math.min(DIARY_DAYS, member.joinedDaysAgo) },
      (_, day) => day + 1,
    ).filter(daysAgo => member === maya || noise(member.displayName, 'eats', daysAgo) < 0.4);
    const meals = days.flatMap(daysAgo => mealsOn(member, daysAgo, MealSlot.options));
    story.at(1, '19:45', () => story.log(member, 'meal', meals));
  }
  story.at(0, '13:10', () => story.log(maya, 'meal', mealsOn(maya, 0, ['breakfast', 'lunch'])));

  story.at(0, '09:15', () =>
    coach.api(nutritionRoutes.comment, {
      params: { id: maya.id },
      body: {
        id: randomUUID(),
        date: story.date(1),
        text: 'Eggs at breakfast and lentils later: a good spread of protein. Keep that up on days when your appetite is small.',
      },
    }),
  );
}
