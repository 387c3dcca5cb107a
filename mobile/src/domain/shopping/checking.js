// What checking, unchecking and removing list items do to the stored list.
import { isTyped, mapRecords } from "./listedMeals";
import { itemsOf, itemsOfMeal, purchaseKeyOf } from "./listItems";
import { doneWithIn } from "./pantry";
import { isSpare, portionOf, withPortion } from "./portions";
import { addSpares } from "./spares";

const withItemsGot = (meal, items, state) =>
  items.map((item) => ({ ...portionOf(item), ...state })).reduce(withPortion, meal);

/** Tells whether a portion or item is of these items' foods. A spare lemon goes with lemon juice. */
const isOfFoodIn = (items) => (other) =>
  items.some((item) => other.foodId === (isSpare(other) ? item.product : item).foodId);

const cleared = (meal, matches) => ({
  ...meal,
  got: meal.got.map((portion) => (matches(portion) ? { ...portion, isCleared: true } : portion)),
});

/** Changes each typed item among `ids`, and each meal that has items among them. */
function changeItems(list, ids, { changeTyped, changeMeal }) {
  const wanted = new Set(ids);
  return mapRecords(list, (record) => {
    if (isTyped(record)) return wanted.has(record.id) ? changeTyped(record) : record;
    const items = itemsOfMeal(record).filter(({ id }) => wanted.has(id));
    return items.length > 0 ? changeMeal(record, items) : record;
  });
}

/** The items are bought together, so there may be something to spare. */
export function checkItems(list, { ids, today, units }) {
  const open = itemsOf(list).filter(({ id, checked }) => ids.includes(id) && !checked);
  const needs = open.filter((item) => !isTyped(item));
  const openIds = open.map(({ id }) => id);
  const checked = changeItems(list, openIds, {
    changeTyped: (item) => ({ ...item, checked: true }),
    changeMeal: (meal, items) => withItemsGot(meal, items, { gotOn: today, isCleared: false }),
  });
  return addSpares(checked, needs, { today, units });
}

/** The cook has these `shares` of the items, by id, at home. */
export const checkShares = (list, { shares, today }) =>
  changeItems(list, Object.keys(shares), {
    changeMeal: (meal, items) =>
      items
        .map((item) => ({ ...portionOf(item), qty: portionOf(item).qty * shares[item.id] }))
        .map((portion) => ({ ...portion, gotOn: today, isCleared: false }))
        .reduce(withPortion, meal),
  });

/** Forgets all that was checked of the food, then notes again the lines of it that stay checked. */
export const uncheckItems = (list, { ids, today }) =>
  changeItems(list, ids, {
    changeTyped: (item) => ({ ...item, checked: false }),
    changeMeal(meal, items) {
      const keys = items.map(purchaseKeyOf);
      const isAffected = isOfFoodIn(
        meal.needs.filter((need) => keys.includes(purchaseKeyOf(need))),
      );
      const got = meal.got.filter((portion) => portion.isCleared || !isAffected(portion));
      const staying = itemsOfMeal(meal).filter(
        (item) => item.checked && isAffected(item) && !items.includes(item),
      );
      return withItemsGot({ ...meal, got }, staying, { gotOn: today, isCleared: false });
    },
  });

/** A removed item counts as got, so that nothing brings it back. */
export const removeItems = (list, { ids, today }) =>
  changeItems(list, ids, {
    changeTyped: () => null,
    changeMeal: (meal, items) =>
      withItemsGot(
        cleared(meal, isOfFoodIn(items.filter(({ checked }) => checked))),
        items.filter(({ checked }) => !checked),
        { gotOn: today, isCleared: true },
      ),
  });

export function clearChecked(list, { pantry, today }) {
  const items = itemsOf(list);
  const ids = items.filter(doneWithIn(items, pantry)).map(({ id }) => id);
  // A checked food that is not needed just now, such as butter after a swap, has no item.
  const isShown = (portion) => !portion.isCleared;
  return mapRecords(removeItems(list, { ids, today }), (record) =>
    record.got?.some(isShown) ? cleared(record, isShown) : record,
  );
}
