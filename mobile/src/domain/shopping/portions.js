import { unitFacts } from "@arrowroot/recipe-rules/units";
import { daysApart } from "../calendar";

/**
 * @typedef {object} Portion An exact amount of a food that was got for a meal. It may be less than
 * the meal needs, or more.
 * @property {string} id
 * @property {string} foodId
 * @property {number} qty
 * @property {?string} unit As `measureOf` gives it or, for a spare, as it was bought. Null for a count.
 * @property {?string} lineId The recipe line that it was got for. Null for a spare: the other half
 * of a whole lime.
 * @property {string} [shops] For a spare, whose packs it is counted in: "us" or "metric".
 * @property {string} [variety] For a spare, the variety that it was bought as.
 * @property {string} gotOn
 * @property {boolean} isCleared Its row was cleared or removed, and shows no more.
 */

// A line such as "salt, to taste" is either got or not.
const UNMEASURED = { qty: 1, unit: "some" };
// Thirds do not add up exactly in binary.
export const TOLERANCE = 1e-7;
const RECENT_DAYS = 14;

export const isSome = (qty) => qty > TOLERANCE;

export const isSpare = ({ lineId }) => lineId === null;

export const isRecent = ({ gotOn }, today) => daysApart(gotOn, today) <= RECENT_DAYS;

function inSmallestUnit(qty, unit) {
  const { smaller } = unitFacts(unit);
  return smaller ? inSmallestUnit(qty * smaller.per, smaller.unit) : { qty, unit };
}

/** An amount as `{qty, unit}` in its smallest unit, so that ¼ cup and 4 tbsp are the same. */
function measureOf({ qty, unitUS, qtyMetric, unitMetric }) {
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
