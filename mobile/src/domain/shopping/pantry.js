// The pantry is the names of the foods kept at home, which are checked there instead of bought.
import { groupBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { isTyped } from "./listedMeals";

const namesById = weakMemo((pantry) => new Map(pantry.map((name) => [foodIdOf(name), name])));
const idOfName = weakMemo((item) => foodIdOf(item.name));

/** The pantry's name for an item's food, if it is kept. A food's id is made from its first name. */
export function nameInPantry(item, pantry) {
  if (pantry.length === 0 || isTyped(item)) return undefined;
  return namesById(pantry).get(item.foodId) ?? namesById(pantry).get(idOfName(item));
}

export const isKeptAtHome = (item, pantry) => nameInPantry(item, pantry) !== undefined;

/** How many different things are left to buy, whichever view is showing. */
export function countToBuy(items, pantry) {
  const open = items.filter((item) => !item.checked && !isKeptAtHome(item, pantry));
  return new Set(open.map((item) => item.foodId ?? item.id)).size;
}

/**
 * Tells whether an item is done with: checked, or kept at home for a meal whose shopping is done.
 * Nobody checks those off, and they would pile up week after week.
 */
export function doneWithIn(items, pantry) {
  const isKept = (item) => isKeptAtHome(item, pantry);
  const byMeal = groupBy(items, ({ mealId }) => mealId);
  const isShopped = (own) =>
    own.some((item) => item.checked) && own.every((item) => item.checked || isKept(item));
  return (item) => item.checked || (isKept(item) && isShopped(byMeal.get(item.mealId)));
}
