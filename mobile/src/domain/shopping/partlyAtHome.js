// The cook has part of a row at home: 4 of its 10 eggs.
import { scaleAmount } from "@arrowroot/recipe-rules/amounts";
import { groupBy } from "@arrowroot/recipe-rules/collections";
import { kindOf } from "@arrowroot/recipe-rules/conversion";
import { handiestUnit } from "@arrowroot/recipe-rules/kitchenMeasure";
import { measureIn, sumOf } from "@arrowroot/recipe-rules/shopping/oneAmount";
import { boughtFor, usedIn } from "@arrowroot/recipe-rules/shopping/purchase";
import { unitFacts } from "@arrowroot/recipe-rules/units";
import { isSome } from "./portions";

/**
 * @typedef {object} HomeScale How a row's food is counted in the kitchen.
 * @property {?string} unit Cloves, where the shop has heads.
 * @property {number} total What the row's meals use.
 * @property {number} step
 */

const MOST_STEPS = 10;
const STEPS = { us: [1 / 4, 1 / 2, 1, 2, 4], metric: [10, 25, 50, 100, 250, 500] };

function stepFor(total, unit) {
  if (kindOf(unit) === "piece") return total > 1 ? 1 : 1 / 2;
  const steps = STEPS[unitFacts(unit).metric ? "metric" : "us"];
  const finest = steps.find((step) => total / step <= MOST_STEPS) ?? steps.at(-1);
  // No spoon holds a quarter of a tablespoon.
  return unit === "tbsp" ? Math.max(finest, 1 / 2) : finest;
}

function homeUnitOf(items, units) {
  const wholes = items.filter(({ part }) => !part);
  const [sum] = sumOf(wholes, items[0].product, units);
  const needed = sum && measureIn(sum, units);
  if (needed && kindOf(needed.unit) === "piece") return needed.unit;
  const bought = boughtFor(items, units);
  if (bought) return bought.unit;
  return needed && handiestUnit(needed, sum.qtyMetric === null ? "us" : units);
}

/** The HomeScale of a row's items, or null if they have no one amount. */
export function homeScaleOf(items, units) {
  const unit = homeUnitOf(items, units);
  const total = usedIn(items, unit, units);
  return total ? { unit, total, step: stepFor(total, unit) } : null;
}

/** By item id, the share of it that `had` covers. Earlier items are served first. */
export function sharesCovered(items, had, { unit, total }, units) {
  let left = had;
  const shares = [...groupBy(items, ({ mealId }) => mealId).values()].flatMap((own) => {
    const used = usedIn(own, unit, units);
    // A line with no amount waits until all the rest is there.
    const share = used ? Math.min(1, left / used) : Number(!isSome(total - had));
    left -= used * share;
    return isSome(share) ? own.map(({ id }) => [id, share]) : [];
  });
  return Object.fromEntries(shares);
}

/** The items as they will be once their `shares` are got. */
export const itemsLeft = (items, shares) =>
  items
    .map((item) => ({ item, rest: 1 - (shares[item.id] ?? 0) }))
    .filter(({ rest }) => isSome(rest))
    .map(({ item, rest }) => ({ ...item, ...scaleAmount(item, rest, 1) }));
