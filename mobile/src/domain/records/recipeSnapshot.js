import { unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { fatsOf, foodsOf, isSwappable } from "@arrowroot/recipe-rules/dish/swaps";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { recipeSummaryIn } from "../catalog/catalog";

/**
 * @typedef {object} RecipeSnapshot The recipe as it was when a record about it was made. Comparing
 * it with today's catalog shows what an update changed, so an update rewrites no record.
 * @property {string} title
 * @property {string[]} claims Its free-of flags, and "swap" if it had a non-dairy swap.
 * @property {?string[]} allergens Those that no flag covers. Null until a catalog has told them.
 * @property {Record<string, string[]>} [swaps] By food id, best first: the allergens that each adds.
 */

export const REMOVED_TITLE = "Recipe no longer available";

export const SWAP_CLAIM = "swap";
const CLAIMS = [...FREE_OF_FLAGS, SWAP_CLAIM];

const allergensIn = (foods) => unique(foods.flatMap((food) => food.allergens ?? []));

export const snapshotOf = weakMemo((summary) => {
  const written = allergensIn([summary, ...summary.foods]);
  const addedBy = (fat) =>
    allergensIn(foodsOf(summary, fat)).filter((allergen) => !written.includes(allergen));
  const swaps = fatsOf(summary).swaps.map(({ foodId }) => [foodId, addedBy(foodId)]);
  return {
    title: summary.title,
    claims: CLAIMS.filter((claim) =>
      claim === SWAP_CLAIM ? isSwappable(summary) : summary.freeOf[claim],
    ),
    allergens: written.filter((allergen) => !FREE_OF_FLAGS.includes(allergen)),
    ...(swaps.length > 0 && { swaps: Object.fromEntries(swaps) }),
  };
});

/** A record that is renewed relies on what the recipe is free of today, and on what it was then. */
export function renewedSnapshot(earlier, current) {
  const claims = unique([...earlier.claims, ...current.claims]);
  const allergens = earlier.allergens?.filter((each) => current.allergens.includes(each)) ?? null;
  const isSame =
    claims.length === earlier.claims.length && allergens?.length === earlier.allergens?.length;
  return isSame ? earlier : { ...earlier, claims, allergens };
}

/** The heading for a record: today's title, or what the recipe was before it was removed. */
export function titleOf({ recipeId, recipeSnapshot }, catalog) {
  const known = catalog.isMissing ? recipeSnapshot : recipeSummaryIn(catalog, recipeId);
  return known
    ? { title: known.title, was: null }
    : { title: REMOVED_TITLE, was: `Was: ${recipeSnapshot.title}` };
}
