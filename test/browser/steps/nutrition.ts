export function openFoodDiary(app) {
  return app.row('Calories').click();
}

/** From the diary: searches for a food by its name and picks it. */
export async function pickFood(app, slot, name) {
  await app.tap(`Add to ${slot}`);
  await app.fill({ 'Search foods': name });
  await app.button(new RegExp(`^${name} \\d+ kcal per`)).click();
}

export async function addMeal(app, slot, name, grams) {
  await pickFood(app, slot, name);
  await app.fill({ Portion: grams });
  await app.button(/^Add .* kcal$/).click();
}
