// Sets what was got for a meal against what it needs.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { unitFacts } from "@arrowroot/recipe-rules/units";
import { daysApart } from "../calendar";

/**
 * @typedef {object} Portion An exact amount of a food that was got for a meal. It may be less than
 * the meal needs, or more.
 * @property {string} id
 * @property {string} foodId
 * @property {number} qty
 * @property {?string} unit As `measureOf` gives it. Null for a count.
 * @property {?string} lineId The recipe line that it was got for. Null for a spare: the other half
 * of a whole lime.
 * @property {string} gotOn
 * @property {boolean} isCleared Its row was cleared or removed, and shows no more.
 */

// A line such as "salt, to taste" is either got or not.
const UNMEASURED = { qty: 1, unit: "some" };
// Thirds do not add up exactly in binary.
const TOLERANCE = 1e-7;
const RECENT_DAYS = 14;

export const isSome = (qty) => qty > TOLERANCE;

export const isSpare = ({ lineId }) => lineId === null;

export const isRecent = ({ gotOn }, today) => daysApart(gotOn, today) <= RECENT_DAYS;

export const isSameStuff = (a, b) => a.foodId === b.foodId && a.unit === b.unit;

function inSmallestUnit(qty, unit) {
  const { smaller } = unitFacts(unit);
  return smaller ? inSmallestUnit(qty * smaller.per, smaller.unit) : { qty, unit };
}

/** An amount as `{qty, unit}` in its smallest unit, so that ¼ cup and 4 tbsp are the same. */
export function measureOf({ qty, unitUS, qtyMetric, unitMetric }) {
  if (qty !== null) return inSmallestUnit(qty, unitUS);
  return qtyMetric === null ? UNMEASURED : inSmallestUnit(qtyMetric, unitMetric);
}

/** The whole of a need or a list item, in the terms of a Portion. */
export const portionOf = (need) => ({
  foodId: need.foodId,
  lineId: need.lineId,
  ...measureOf(need),
});

/** Its id is not random, so that one row checked in two browser tabs is got once. */
export function withPortion(meal, portion) {
  const idOf = (count) => `${portion.foodId}/${portion.lineId}/${count}`;
  const taken = new Set(meal.got.map(({ id }) => id));
  let count = 1;
  while (taken.has(idOf(count))) count += 1;
  return { ...meal, got: [...meal.got, { ...portion, id: idOf(count) }] };
}

/**
 * For each of a meal's needs, in `lines`, how much of its `qty` is `open` and how much `checked`.
 * The rest of it is cleared. `unused` is what remains of the portions.
 */
export const balanceOf = weakMemo(({ needs, got }) => {
  const lines = needs.map(portionOf).map((line) => ({ ...line, open: line.qty, checked: 0 }));
  const stock = sortedBy(got, (each) => 2 * isSpare(each) + !each.isCleared).map((each) => ({
    ...each,
  }));

  function cover(mayUse) {
    for (const line of lines) {
      for (const portion of stock.filter((each) => isSameStuff(each, line) && mayUse(each, line))) {
        const used = Math.min(line.open, portion.qty);
        line.open -= used;
        portion.qty -= used;
        if (!portion.isCleared) line.checked += used;
      }
    }
  }
  cover((portion, line) => portion.lineId === line.lineId);
  cover(() => true);
  return { lines, unused: stock.filter(({ qty }) => isSome(qty)) };
});
