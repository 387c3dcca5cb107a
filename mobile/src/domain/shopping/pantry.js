// The pantry is the foods kept at home, `{foodId, name}`, which are checked there instead of bought.
import { groupBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { isTyped } from "./listedMeals";
import { purchaseKeyOf } from "./listItems";

// A food kept before the catalog had ids is known by its name, so either may match.
const keysOf = weakMemo(({ foodId, name }) => [foodId, foodIdOf(name)]);

const byKey = weakMemo(
  (pantry) => new Map(pantry.flatMap((kept) => keysOf(kept).map((key) => [key, kept]))),
);

export const keptByName = (name) => ({ foodId: foodIdOf(name), name });

/** The pantry's entry for a food, if it has one. */
export function keptAs(food, pantry) {
  if (pantry.length === 0) return undefined;
  return byKey(pantry).get(food.foodId) ?? byKey(pantry).get(keysOf(food)[1]);
}

export function withFoodsKept(pantry, { foods, isKept }) {
  const known = foods.map((food) => keptAs(food, pantry));
  if (!isKept) return pantry.filter((kept) => !known.includes(kept));
  const added = foods.filter((food, index) => !known[index]);
  return [...pantry, ...added.map(({ foodId, name }) => ({ foodId, name }))];
}

/** A household may keep lemons, or only a bottle of their juice. */
export const isKeptAtHome = (item, pantry) =>
  !isTyped(item) && Boolean(keptAs(item.product, pantry) ?? keptAs(item, pantry));

/** The item that "Ran out" adds. */
export const isRefill = (record) => isTyped(record) && record.foodId !== undefined;

/** The pantry without what has run out. Those foods are bought until their refills are cleared. */
export function inStock(pantry, list) {
  const gone = list.filter(isRefill).map((refill) => keptAs(refill, pantry));
  return gone.length > 0 ? pantry.filter((kept) => !gone.includes(kept)) : pantry;
}

/** How many different things are left to buy, whichever view is showing. */
export function countToBuy(items, pantry) {
  const open = items.filter((item) => !item.checked && !isKeptAtHome(item, pantry));
  return new Set(open.map(purchaseKeyOf)).size;
}

export const isStaple = ({ product }) => Boolean(product?.staple);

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
