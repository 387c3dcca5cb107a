// The one rule for the size and the fat that a recipe is cooked with.
import { isButterOrGhee } from "@arrowroot/recipe-rules/dietRules";
import {
  ANY_SWAP,
  dairyLinesOf,
  fatName,
  fatsOf,
  isSwap,
} from "@arrowroot/recipe-rules/dish/swaps";
import { countOf } from "@arrowroot/recipe-rules/wording";
import { conflictsAt, conflictsOf } from "./conflicts";
import { isDairyFree } from "./diet";
import { offerWarning } from "./warnings";

/**
 * @typedef {object} Choice How a recipe is to be cooked.
 * @property {number} servings
 * @property {?string} fat The food id of a swap or of the other dairy. Null for as written.
 */

/**
 * @typedef {object} Diners Whom the cook usually feeds.
 * @property {?number} servings
 * @property {import("./diet").Diet[]} diets
 */

const MEAL_COURSES = ["breakfast", "main", "side", "soup"];
const LEAST_BATCH_SERVINGS = 8;

/** A loaf, a tray of muffins or a pot of broth is made to keep, however many sit down. */
const isBatch = ({ courses, baseServings }) =>
  baseServings >= LEAST_BATCH_SERVINGS && !courses.includes("main");

/** The smallest offered size that feeds `servings`, else the largest. */
export const sizeFeeding = ({ servingOptions }, servings) =>
  servingOptions.find((size) => size >= servings) ?? servingOptions.at(-1);

function usualSize(summary, servings) {
  const isMeal = summary.courses.some((course) => MEAL_COURSES.includes(course));
  return servings && isMeal && !isBatch(summary) ? servings : summary.baseServings;
}

/** What is wrong with the fat itself, whatever else is in the dish. */
const fatConflicts = (summary, diets, fat) =>
  conflictsAt(conflictsOf(summary, diets, fat), dairyLinesOf(summary));

const idsOf = (foods) => foods.map(({ foodId }) => foodId);

/** The first swap that all of `diets` can eat, or null. */
export const suitableSwap = (summary, diets) =>
  idsOf(fatsOf(summary).swaps).find((fat) => fatConflicts(summary, diets, fat).length === 0) ??
  null;

/** For a cook who asks for a swap without saying which. Null if the recipe has none. */
export const swapToOffer = (summary, diets) =>
  suitableSwap(summary, diets) ?? fatsOf(summary).swaps[0]?.foodId ?? null;

const usualFat = (summary, diets) =>
  diets.some(isDairyFree) ? suitableSwap(summary, diets) : null;

/** A recipe that is now written with the fat, or has dropped its dairy, has withdrawn nothing. */
function isWithdrawn(summary, fat) {
  if (!fat || fat === ANY_SWAP || summary.freeOf.dairy) return false;
  return !Object.values(fatsOf(summary)).flatMap(idsOf).includes(fat);
}

function fatFor(summary, diets, wanted) {
  if (wanted === undefined) return usualFat(summary, diets);
  if (wanted === ANY_SWAP) return swapToOffer(summary, diets);
  if (isWithdrawn(summary, wanted)) {
    return isButterOrGhee(wanted) ? usualFat(summary, diets) : suitableSwap(summary, diets);
  }
  return fatName(summary, wanted) ? wanted : null;
}

/**
 * What is `wanted`, held to what today's catalog offers. Whatever it leaves undefined is what the
 * `diners` usually get.
 * @returns {Choice}
 */
export const choiceFor = (summary, diners, wanted) => ({
  servings: sizeFeeding(summary, wanted?.servings || usualSize(summary, diners.servings)),
  fat: fatFor(summary, diners.diets, wanted?.fat),
});

/** The notice for a `stored` choice whose size or fat is no longer on offer, else null. */
export function withdrawnText(summary, diners, stored) {
  const { servings, fat } = choiceFor(summary, diners, stored);
  const changes = [
    servings !== stored.servings &&
      `no longer offered for ${stored.servings}, so it is set to ${countOf(servings, "serving")}`,
    isWithdrawn(summary, stored.fat) &&
      `the fat you chose is no longer offered, so it is made with ${fatName(summary, fat) ?? "dairy"}`,
  ].filter(Boolean);
  return changes.length > 0 ? `Changed: ${changes.join("; ")}` : null;
}

/** The fats on offer: as written, the other dairy, then the swaps. None for a dish without dairy. */
export function fatOptions(summary, diets) {
  const { written, otherDairy, swaps } = fatsOf(summary);
  if (written.length === 0) return [];
  return [null, ...idsOf([...otherDairy, ...swaps])].map((fat) => ({
    fat,
    name: fatName(summary, fat),
    isSwap: isSwap(summary, fat),
    warning: offerWarning(fatConflicts(summary, diets, fat)),
  }));
}
