// Sets what was got for a meal against what it needs.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { SMALLEST_SHARE_OF_NEED, usedIn } from "@arrowroot/recipe-rules/shopping/purchase";
import { varietyOf } from "@arrowroot/recipe-rules/shopping/shopWords";
import { isSome, isSpare, portionOf, TOLERANCE } from "./portions";

const suits = ({ foodId, variety }, need) =>
  foodId === need.product.foodId && ["", variety].includes(varietyOf(need));

// Each of these takes what it can of a line from a portion, and gives how much that was.

function drawExact(portion, line) {
  if (portion.foodId !== line.foodId || portion.unit !== line.unit) return 0;
  const used = Math.min(line.open, portion.qty);
  portion.qty -= used;
  return used;
}

/** A spare is counted as it was bought, in cans or lemons, and a line in cups or zest. */
function drawSpare(spare, line, need) {
  const whole = suits(spare, need) && usedIn([need], spare.unit, spare.shops);
  if (!whole) return 0;
  const rate = whole / line.qty;
  // A lemon that gave its juice still has its zest.
  const given = (spare.givenByPart ??= {});
  const part = need.part?.name;
  const free = part ? Math.max(0, ...Object.values(given)) - (given[part] ?? 0) : 0;
  const there = spare.qty + free;
  const leeway = spare.unit !== null && isSome(there) ? 1 - SMALLEST_SHARE_OF_NEED : 0;
  const isEnough = line.open * rate <= there + leeway + TOLERANCE;
  // Otherwise whole spoons or sprigs, so that what remains can be read.
  const some = line.unit === spare.unit ? there : Math.floor(there / rate + TOLERANCE);
  const used = isEnough ? line.open : some;
  if (part) given[part] = (given[part] ?? 0) + used * rate;
  spare.qty = Math.max(0, Math.min(spare.qty, there - used * rate));
  return used;
}

/**
 * For each of a meal's needs, in `lines`, how much of its `qty` is `open` and how much `checked`.
 * The rest of it is cleared. `unused` has what remains of each portion, by its id.
 */
export const balanceOf = weakMemo(({ needs, got }) => {
  const lines = needs.map(portionOf).map((line) => ({ ...line, open: line.qty, checked: 0 }));
  const stock = sortedBy(got, (each) => 2 * isSpare(each) + !each.isCleared).map((each) => ({
    ...each,
  }));

  function cover(mayUse) {
    lines.forEach((line, index) => {
      for (const portion of stock.filter((each) => mayUse(each, line))) {
        const used = (isSpare(portion) ? drawSpare : drawExact)(portion, line, needs[index]);
        line.open -= used;
        if (!portion.isCleared) line.checked += used;
      }
    });
  }
  cover((portion, line) => portion.lineId === line.lineId);
  cover(() => true);
  return { lines, unused: new Map(stock.map(({ id, qty }) => [id, qty])) };
});
