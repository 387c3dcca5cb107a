import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { freeOfLabel, SWAP_BADGE_LABEL } from "@arrowroot/recipe-rules/dish/claimWords";
import { dishHas } from "@arrowroot/recipe-rules/dish/contents";
import { isSwap } from "@arrowroot/recipe-rules/dish/swaps";
import { FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { suitableSwap } from "./choice";
import { isDairyFree } from "./diet";

/** With its dairy left in, the dish warns whoever is dairy-free, and must not also reassure them. */
const hasSwapBadge = (summary, diets, fat) =>
  isSwap(summary, fat) || (!diets.some(isDairyFree) && suitableSwap(summary, diets) !== null);

/** A dish's badges as `{label, isSwap, isWanted}`, those that `diets` ask for first. */
export function dietBadges(summary, diets, fat) {
  const badge = (flag, label) => ({
    label,
    isSwap: label === SWAP_BADGE_LABEL,
    isWanted: diets.some(({ freeOf }) => freeOf.includes(flag)),
  });
  const isFreeOf = (flag) => summary.freeOf[flag] && !dishHas(summary, flag, fat);
  const badges = FREE_OF_FLAGS.filter(isFreeOf).map((flag) => badge(flag, freeOfLabel(flag)));
  if (hasSwapBadge(summary, diets, fat)) badges.push(badge("dairy", SWAP_BADGE_LABEL));
  return sortedBy(badges, ({ isWanted }) => !isWanted);
}
