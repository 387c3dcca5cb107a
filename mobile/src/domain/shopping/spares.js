// Shops sell whole limes. What a purchase holds beyond the need is a spare, which stays with the
// meal that it was bought for until that meal, or another, needs it.
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { isCounted } from "@arrowroot/recipe-rules/units";
import { listedMealsIn } from "./listedMeals";
import {
  balanceOf,
  isRecent,
  isSameStuff,
  isSome,
  isSpare,
  measureOf,
  withPortion,
} from "./portions";

/** What is left over when these list items are bought together, as `{mealId, spare}`. */
export function sparesFrom(items) {
  const counted = items.filter((item) => isCounted(measureOf(item).unit));
  return [...groupBy(counted, (item) => `${item.foodId}/${measureOf(item).unit}`).values()]
    .map((alike) => {
      const [{ mealId, foodId }] = alike;
      const need = alike.reduce((sum, item) => sum + measureOf(item).qty, 0);
      const qty = isSome(need % 1) ? Math.ceil(need) - need : 0;
      return { mealId, spare: { foodId, lineId: null, qty, unit: measureOf(alike[0]).unit } };
    })
    .filter(({ spare }) => isSome(spare.qty));
}

const withLess = (meal, portionId, qty) => ({
  ...meal,
  got: meal.got
    .map((portion) => (portion.id === portionId ? { ...portion, qty: portion.qty - qty } : portion))
    .filter((portion) => isSome(portion.qty)),
});

/** Hands the meal what others have to spare. It arrives as a checked row, which can be unchecked. */
export function takeSpares(list, mealId, today) {
  const taker = list.find(({ id }) => id === mealId);
  const lacking = balanceOf(taker).lines.filter(({ open }) => isSome(open));
  for (const giver of listedMealsIn(list).filter(({ got }) => got.some(isSpare))) {
    for (const spare of balanceOf(giver).unused.filter(isSpare)) {
      const line = lacking.find((each) => isSameStuff(each, spare));
      if (!line || !isRecent(spare, today)) continue;
      const qty = Math.min(line.open, spare.qty);
      const changed = new Map([
        [giver, withLess(giver, spare.id, qty)],
        [taker, withPortion(taker, { ...spare, qty, isCleared: false })],
      ]);
      return takeSpares(
        list.map((record) => changed.get(record) ?? record),
        mealId,
        today,
      );
    }
  }
  return list;
}
