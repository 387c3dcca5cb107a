// The list is what the listed meals need, less what has been got.
import { scaleAmount } from "@arrowroot/recipe-rules/amounts";
import { weakMemo } from "@arrowroot/recipe-rules/collections";
import { balanceOf } from "./balance";
import { isTyped } from "./listedMeals";
import { isSome } from "./portions";

/**
 * @typedef {object} ListItem The open or the checked part of one need of one meal, with all the
 * fields of that need and an unrounded amount. A typed item is one too, just as it is stored.
 * @property {string} id
 * @property {string} name
 * @property {string} aisle
 * @property {boolean} checked
 * @property {?string} recipeId Null for a typed item, which has nothing more.
 * @property {string} [mealId]
 * @property {string} [foodId] Also on a typed item that refills the pantry.
 * @property {Product} [product] What is bought for it.
 * @property {?number} [qty] With `unitUS`, `qtyMetric` and `unitMetric`.
 */

/** Items with one key are bought together: lemons, their juice and their zest. */
export const purchaseKeyOf = (item) => (item.product ?? item).foodId ?? item.id;

export const itemsOfMeal = weakMemo((meal) =>
  balanceOf(meal).lines.flatMap((line, index) => {
    const need = meal.needs[index];
    const lineKey = [meal.id, line.lineId, line.foodId, need.unitUS].join("/");
    const parts = [
      { qty: line.open, checked: false },
      { qty: line.checked, checked: true },
    ];
    // A line's first part has its plain key, so that a row keeps its id when it is checked.
    return parts
      .filter(({ qty }) => isSome(qty))
      .map(({ qty, checked }, place) => ({
        ...need,
        ...(isSome(line.qty - qty) && scaleAmount(need, qty, line.qty)),
        id: place === 0 ? lineKey : `${lineKey}/checked`,
        mealId: meal.id,
        recipeId: meal.recipeId,
        recipeSnapshot: meal.recipeSnapshot,
        checked,
      }));
  }),
);

export const itemsOf = (list) =>
  list.flatMap((record) => (isTyped(record) ? record : itemsOfMeal(record)));
