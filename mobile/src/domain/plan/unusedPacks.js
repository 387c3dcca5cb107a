// What a set of dishes, each `{summary, choice}`, leaves unused of the perishables bought for it.
import { groupBy, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { boughtFor } from "@arrowroot/recipe-rules/shopping/purchase";
import { foodName } from "@arrowroot/recipe-rules/wording";
import { needsOf } from "../shopping/needs";

// As shares of one pack.
const SLIVER = 0.125;
const HALF = 0.5;

const knownNeedsOf = weakMemo(() => new Map());

function perishableNeeds({ summary, choice }, catalog) {
  // Only the amounts call for the recipe to be inflated.
  if (!summary.foods.some(({ perishable }) => perishable)) return [];
  const known = knownNeedsOf(summary);
  const key = `${choice.servings}/${choice.fat}`;
  if (!known.has(key)) {
    known.set(
      key,
      needsOf(summary, choice, catalog).filter(({ product }) => product.perishable),
    );
  }
  return known.get(key);
}

function packsFor(needs, units) {
  const { qty = 0, used = 0 } = boughtFor(needs, units) ?? {};
  return { packs: qty, unused: Math.max(0, qty - used) };
}

/** The dishes' perishable needs, by the id of what is bought for them. */
export const basketOf = (dishes, catalog) =>
  groupBy(
    dishes.flatMap((dish) => perishableNeeds(dish, catalog)),
    ({ product }) => product.foodId,
  );

/**
 * For each perishable of the dishes, its `product`, and `{packs, unused}` for the dishes `alone` and
 * for the basket `before` and `after` they join it.
 */
export const changesTo = (basket, dishes, { catalog, units }) =>
  [...basketOf(dishes, catalog)].map(([foodId, needs]) => {
    const earlier = basket.get(foodId) ?? [];
    return {
      product: needs[0].product,
      alone: packsFor(needs, units),
      before: packsFor(earlier, units),
      after: packsFor([...earlier, ...needs], units),
    };
  });

/** Packs that sharing makes needless, and packs added to what is left over, which may be below zero. */
export function packTraits(changes) {
  const total = (amountOf) => changes.reduce((sum, change) => sum + amountOf(change), 0);
  return {
    packsSaved: total(({ alone, before, after }) => alone.packs + before.packs - after.packs),
    packsWasted: total(({ before, after }) => after.unused - before.unused),
  };
}

/** "Uses the other half of the coconut milk". Null unless a pack goes further with none added. */
export function usingUpText(changes) {
  const savings = changes.filter(
    ({ before, after }) => after.packs === before.packs && before.unused - after.unused > SLIVER,
  );
  const [best] = sortedBy(savings, ({ after }) => after.unused);
  if (!best) return null;
  const { product, before, after } = best;
  const name = foodName(product);
  if (after.unused > SLIVER) return `Uses some of the spare ${name}`;
  return `Uses the ${Math.abs(before.unused - HALF) < SLIVER ? "other half" : "rest"} of the ${name}`;
}
