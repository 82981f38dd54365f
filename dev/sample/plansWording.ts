import type { MealSuggestion, PlanTargets } from '@stepwell/domain';

const EVERY_DAY = [
  'Eat three small meals a day, protein first, and stop when you feel comfortably full.',
  'Sip water through the day. It eases nausea and constipation.',
];

export const STARTING_TEXT = [
  ...EVERY_DAY,
  'Walk for 20 minutes on most days. Weigh yourself in the morning, at least twice a week.',
].join('\n\n');

export const STRENGTH_TEXT = [
  ...EVERY_DAY,
  'Walk for 30 minutes on most days, and do two short strength sessions a week. Weigh yourself in the morning, at least twice a week.',
].join('\n\n');

export function targetsAround(
  kcalTarget: number,
  proteinShare: number,
  stepTarget: number,
): PlanTargets {
  const grams = (share: number, kcalPerGram: number): number =>
    Math.round((kcalTarget * share) / kcalPerGram / 5) * 5;
  return {
    kcalTarget,
    proteinTarget: grams(proteinShare, 4),
    carbsTarget: grams(0.66 - proteinShare, 4),
    fatTarget: grams(0.34, 9),
    waterTargetMl: 2000,
    stepTarget,
  };
}

// Free of meat, fish and dairy, so that they suit every sample member's preferences.
export const STARTING_MEALS: MealSuggestion[] = [
  { slot: 'breakfast', suggestion: 'Porridge with soya milk and a handful of berries' },
  { slot: 'breakfast', suggestion: 'Two eggs on a slice of wholemeal toast' },
  { slot: 'lunch', suggestion: 'Lentil soup with a small seeded roll' },
  { slot: 'lunch', suggestion: 'Chickpea, cucumber and tomato salad with lemon' },
  { slot: 'dinner', suggestion: 'Tofu and vegetable stir-fry with a fist of brown rice' },
  { slot: 'dinner', suggestion: 'Three-bean chilli with a small baked potato' },
  { slot: 'snack', suggestion: 'An apple with a spoonful of peanut butter' },
];

export const GENTLE_MEALS: MealSuggestion[] = [
  ...STARTING_MEALS.filter(({ suggestion }) => !suggestion.includes('chilli')),
  { slot: 'dinner', suggestion: 'On dose days, a plain omelette with steamed carrots' },
  { slot: 'snack', suggestion: 'Oatcakes and ginger tea if you feel queasy' },
];

export const COACH_REVIEW = {
  text: 'A good first month. You are eating at regular times, and your portions have come down without leaving you hungry. Weekends are still harder than weekdays, which is very common.',
  recommendations: ['Plan Saturday’s lunch on Friday.', 'Keep a bottle of water on your desk.'],
};

export const DOCTOR_REVIEW = {
  text: 'Your weight is coming down at a steady, safe pace, and the side effects have stayed manageable. The aim for the next weeks is to keep your muscle while the loss goes on.',
  recommendations: [
    'Have some protein at every meal, breakfast included.',
    'Add a ten-minute walk after dinner.',
    'Check in after each dose, even when you feel well.',
  ],
};
