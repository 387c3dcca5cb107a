// Shops sell whole limes and cans. What a purchase holds beyond the need is a spare, which stays
// with the meal that it was bought for until that meal, or another, needs it.
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { boughtFor } from "@arrowroot/recipe-rules/shopping/purchase";
import { daysApart } from "../calendar";
import { balanceOf } from "./balance";
import { listedMealsIn } from "./listedMeals";
import { purchaseKeyOf } from "./listItems";
import { isRecent, isSome, isSpare, withPortion } from "./portions";

export const PERISHABLE_DAYS = 5;

/** What is left over when these list items are bought together, as `{mealId, spare}`. */
export const sparesFrom = (items, units) =>
  [...groupBy(items, purchaseKeyOf)].flatMap(([foodId, alike]) => {
    const { qty, unit, used } = boughtFor(alike, units) ?? {};
    // The few grams that a weight is rounded up by are not worth counting on.
    if (!isSome(qty - used) || kindOf(unit) === "weight") return [];
    return {
      mealId: alike[0].mealId,
      spare: { foodId, lineId: null, qty: qty - used, unit, shops: units },
    };
  });

const withLess = (meal, portionId, qty) => ({
  ...meal,
  got: meal.got
    .map((portion) => (portion.id === portionId ? { ...portion, qty: portion.qty - qty } : portion))
    .filter((portion) => isSome(portion.qty)),
});

/** How much of a spare the meal would use. */
function wantedOf(spare, meal, today) {
  const need = meal.needs.find(({ product }) => product.foodId === spare.foodId);
  if (!need || !isRecent(spare, today)) return 0;
  if (need.product.perishable && daysApart(spare.gotOn, today) > PERISHABLE_DAYS) return 0;
  const supplied = withPortion(meal, spare);
  return spare.qty - balanceOf(supplied).unused.get(supplied.got.at(-1).id);
}

/** Hands the meal what others have to spare. It arrives as a checked row, which can be unchecked. */
export function takeSpares(list, mealId, today) {
  const meals = new Map(listedMealsIn(list).map((meal) => [meal.id, meal]));
  for (const giver of [...meals.values()].filter(({ id }) => id !== mealId)) {
    for (const spare of giver.got.filter(isSpare)) {
      const offered = { ...spare, qty: balanceOf(giver).unused.get(spare.id), isCleared: false };
      const qty = wantedOf(offered, meals.get(mealId), today);
      if (!isSome(qty)) continue;
      meals.set(giver.id, withLess(meals.get(giver.id), spare.id, qty));
      meals.set(mealId, withPortion(meals.get(mealId), { ...offered, qty }));
    }
  }
  return list.map((record) => meals.get(record.id) ?? record);
}
