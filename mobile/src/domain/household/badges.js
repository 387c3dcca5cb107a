import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { ALLERGENS, FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { isSwap } from "../catalog/swaps";
import { capitalize, listOf } from "../wording";
import { suitableSwap } from "./choice";
import { allergensIn, dishHas } from "./conflicts";
import { freeOfWord, isDairyFree } from "./diet";

export const SWAP_BADGE_LABEL = "Dairy-free with swap";

export const freeOfLabel = (flag) => capitalize(freeOfWord(flag));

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

export const allergenWord = (allergen) => (allergen === "nut" ? "tree nuts" : allergen);

export function containsText(summary, fat) {
  const words = allergensIn(summary, fat).map(allergenWord);
  return words.length > 0
    ? `Contains: ${words.join(", ")}`
    : `Contains no ${listOf(ALLERGENS.map(allergenWord), "or")}`;
}
