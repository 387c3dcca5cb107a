// A `fat` says what a recipe's butter or ghee is cooked with: null for as written, or the food id
// of a non-dairy swap or of the other dairy.
import { unique, weakMemo } from "../collections.js";
import { listOf } from "../wording.js";

/** The fat of a record or link from release 1.0, which said that the swap was on but not which. */
export const ANY_SWAP = "any-swap";

const isDairy = (food) => Boolean(food.swaps) || Boolean(food.allergens?.includes("dairy"));

const distinct = (foods) => [...new Map(foods.map((food) => [food.foodId, food])).values()];

/** A recipe's fats, as foods. It has `swaps`, best first, only if every dairy line has one. */
export const fatsOf = weakMemo(({ freeOf, foods }) => {
  const written = freeOf.dairy ? [] : foods.filter(isDairy);
  const isCovered = written.every((food) => food.swaps);
  return {
    written: distinct(written),
    otherDairy: distinct(written.flatMap((food) => food.otherDairy ?? [])),
    swaps: isCovered ? distinct(written.flatMap((food) => food.swaps)) : [],
  };
});

/** The positions of the ingredients that a choice of fat is about. */
export const dairyLinesOf = ({ foods }) =>
  foods.flatMap((food, line) => (isDairy(food) ? line : []));

export const isSwappable = (summary) => fatsOf(summary).swaps.length > 0;

const withId = (fat) => (food) => food.foodId === fat;

export const isSwap = (summary, fat) => fatsOf(summary).swaps.some(withId(fat));

/** "olive oil", or "butter" for a recipe that is written with it. Null if it is not on offer. */
export function fatName(summary, fat) {
  const { written, otherDairy, swaps } = fatsOf(summary);
  const foods = fat === null ? written : [...otherDairy, ...swaps].filter(withId(fat));
  return listOf(unique(foods.map(({ name }) => name))) || null;
}

/** What takes the place of one of the recipe's foods or ingredient lines, if anything does. */
export function replacementFor(summary, food, fat) {
  if (isSwap(summary, fat)) return food.swaps?.find(withId(fat)) ?? food.swaps?.[0];
  return food.otherDairy?.foodId === fat ? food.otherDairy : undefined;
}

/** The foods that go into the pot, one for each ingredient line. */
export const foodsOf = (summary, fat) =>
  fat === null
    ? summary.foods
    : summary.foods.map((food) => replacementFor(summary, food, fat) ?? food);
