// Shops sell whole limes and cans. What a purchase holds beyond the need is a spare, which stays
// with the meal that it was bought for until that meal, or another, needs it.
import { groupBy, pick, sortedBy } from "@arrowroot/recipe-rules/collections";
import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { boughtFor } from "@arrowroot/recipe-rules/shopping/purchase";
import { varietyOf } from "@arrowroot/recipe-rules/shopping/shopWords";
import { daysApart } from "../calendar";
import { isSame } from "../records/merge";
import { balanceOf } from "./balance";
import { listedMealsIn, mapRecords } from "./listedMeals";
import { purchaseKeyOf } from "./listItems";
import { isRecent, isSome, isSpare, TOLERANCE, withPortion } from "./portions";

export const PERISHABLE_DAYS = 5;

const withLess = (meal, portionId, qty) => ({
  ...meal,
  got: meal.got
    .map((portion) => (portion.id === portionId ? { ...portion, qty: portion.qty - qty } : portion))
    .filter((portion) => isSome(portion.qty)),
});

/** Uses up to `wanted` of what is unused of the spares that match. Gives the list, and what is `short`. */
function spendSpares(list, matches, wanted) {
  let short = wanted;
  const rest = mapRecords(list, (record) =>
    (record.got ?? []).filter(matches).reduce((meal, { id }) => {
      const qty = Math.min(short, balanceOf(record).unused.get(id));
      short -= qty;
      return isSome(qty) ? withLess(meal, id, qty) : meal;
    }, record),
  );
  return { list: rest, short };
}

/** Notes what is left over of the packs for `items` of one product and variety. */
function withSpare(list, items, { today, units }) {
  const bought = boughtFor(items, units);
  if (!bought) return list;
  const { qty, unit, used } = bought;
  const variety = varietyOf(items[0]);
  const spare = {
    foodId: purchaseKeyOf(items[0]),
    ...(variety && { variety }),
    lineId: null,
    unit,
    shops: units,
    gotOn: today,
  };

  // Garlic that is checked under three recipes in turn is one head, not three.
  const isOfThisShop = (portion) => isSame(pick(portion, Object.keys(spare)), spare);
  const { list: rest, short } = spendSpares(list, isOfThisShop, used);
  const over = Math.min(qty, Math.ceil(short - TOLERANCE)) - short;
  return mapRecords(rest, (meal) =>
    meal.id === items[0].mealId && isSome(over)
      ? withPortion(meal, { ...spare, qty: over, isCleared: false })
      : meal,
  );
}

function leavesSome(items, units) {
  const { qty, unit, used } = boughtFor(items, units) ?? {};
  // The few grams that a weight is rounded up by are not worth counting on.
  return isSome(qty - used) && kindOf(unit) !== "weight";
}

/** Items that take any variety come last, to use up the others' spares. */
const byVariety = (items) =>
  sortedBy([...groupBy(items, varietyOf).values()], ([item]) => Number(!varietyOf(item)));

/** The list with what buying these items together leaves over. */
export const addSpares = (list, items, shop) =>
  [...groupBy(items, purchaseKeyOf).values()]
    .filter((alike) => leavesSome(alike, shop.units))
    .flatMap(byVariety)
    .reduce((result, alike) => withSpare(result, alike, shop), list);

/** How much of a spare the meal would use, on the `day` that it is planned for, if any. */
function wantedOf(spare, meal, { today, day }) {
  const need = meal.needs.find(({ product }) => product.foodId === spare.foodId);
  if (!need || !isRecent(spare, today)) return 0;
  const usedOn = day > today ? day : today;
  if (need.product.perishable && daysApart(spare.gotOn, usedOn) > PERISHABLE_DAYS) return 0;
  const supplied = withPortion(meal, spare);
  return spare.qty - balanceOf(supplied).unused.get(supplied.got.at(-1).id);
}

/** Hands the meal what others have to spare. It arrives as a checked row, which can be unchecked. */
export function takeSpares(list, mealId, dates) {
  const meals = new Map(listedMealsIn(list).map((meal) => [meal.id, meal]));
  for (const giver of [...meals.values()].filter(({ id }) => id !== mealId)) {
    for (const spare of giver.got.filter(isSpare)) {
      const offered = { ...spare, qty: balanceOf(giver).unused.get(spare.id), isCleared: false };
      const qty = wantedOf(offered, meals.get(mealId), dates);
      if (!isSome(qty)) continue;
      meals.set(giver.id, withLess(meals.get(giver.id), spare.id, qty));
      meals.set(mealId, withPortion(meals.get(mealId), { ...offered, qty }));
    }
  }
  return list.map((record) => meals.get(record.id) ?? record);
}
