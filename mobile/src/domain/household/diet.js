// A diet is {freeOf: flags, includeSwaps, avoid: names of foods or food families}.
import { groupBy, weakMemo, sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import { foodsOf, isSwappable } from "../catalog/swaps";
import { listOf } from "../wording";
import { avoidableNames, FLAGGED_ALLERGENS, isAvoided } from "./avoiding";

export const NO_DIET = { freeOf: [], includeSwaps: false, avoid: [] };

export const isLooserThan = (diet, earlier) =>
  ["freeOf", "avoid"].some((field) => earlier[field].some((each) => !diet[field].includes(each)));

export const freeOfWord = (flag) => `${flag === "fodmap" ? "FODMAP" : flag}-free`;

const swapBrings = ({ foods }, allergen) =>
  foods.some(({ swaps }) => swaps?.[0].allergens?.includes(allergen));

/** A swap that the household cannot eat is no swap for them. */
export const hasUsableSwap = (summary, diet) =>
  isSwappable(summary) &&
  !diet.freeOf.some((flag) => swapBrings(summary, flag)) &&
  !summary.foods.some(({ swaps }) => swaps && isAvoided(swaps[0], diet));

export const startsSwapped = (summary, diet) =>
  diet.freeOf.includes("dairy") && hasUsableSwap(summary, diet);

function lacksFlag(summary, flag, swapped) {
  if (!swapped || !isSwappable(summary)) return !summary.freeOf[flag];
  return swapBrings(summary, flag) || (flag !== "dairy" && !summary.freeOf[flag]);
}

const suits = (summary, diet, swapped) =>
  !diet.freeOf.some((flag) => lacksFlag(summary, flag, swapped)) &&
  !foodsOf(summary, swapped).some((food) => isAvoided(food, diet));

export const suitsOnlyWithSwap = (summary, diet) =>
  startsSwapped(summary, diet) && suits(summary, diet, true);

export const fitsDiet = (summary, diet) =>
  suits(summary, diet, false) || (diet.includeSwaps && suitsOnlyWithSwap(summary, diet));

/** Why the household cannot eat the recipe as chosen, in words, or null if they can. */
export function dietWarning(summary, diet, swapped) {
  const lacking = diet.freeOf.filter((flag) => lacksFlag(summary, flag, swapped));
  const avoided = foodsOf(summary, swapped).filter((food) => isAvoided(food, diet));
  const sentences = [];
  if (lacking.length > 0) {
    const swapHelps =
      lacking.length === 1 && lacking[0] === "dairy" && hasUsableSwap(summary, diet);
    const words = listOf(lacking.map(freeOfWord), "or");
    sentences.push(`Not ${words}${swapHelps ? " without the swap" : ""}.`);
  }
  if (avoided.length > 0) {
    const names = unique(avoided.map(({ name }) => name));
    sentences.push(`Has ${listOf(names)}, which you avoid.`);
  }
  return sentences.join(" ") || null;
}

/** The "Contains" line. Flags, foods and the recipe's own list all count, so none can hide one. */
export function containsText(summary, swapped) {
  const inFoods = (foods) => foods.flatMap((food) => food.allergens ?? []);
  const present = new Set([
    ...FLAGGED_ALLERGENS.filter((flag) => !summary.freeOf[flag]),
    ...(summary.allergens ?? []),
    ...inFoods(foodsOf(summary, swapped)),
  ]);
  if (swapped && !lacksFlag(summary, "dairy", swapped)) present.delete("dairy");

  const word = (allergen) => (allergen === "nut" ? "tree nuts" : allergen);
  if (present.size === 0) return `Contains no ${listOf(ALLERGENS.map(word), "or")}`;
  const ordered = unique([...ALLERGENS.filter((each) => present.has(each)), ...present]);
  return `Contains: ${ordered.map(word).join(", ")}`;
}

/** What a household can pick to avoid, A–Z, each with the catalog's foods that it covers. */
const avoidChoices = weakMemo((foods) => {
  const pairs = foods
    .filter((food) => !food.neverBought)
    .flatMap((food) => avoidableNames(food).map((name) => ({ name, food })));
  const choices = [...groupBy(pairs, ({ name }) => name)].map(([name, members]) => ({
    name,
    covers: unique(members.map(({ food }) => food.name)),
    spellings: [name, ...members.flatMap(({ food }) => [food.name, food.plural ?? ""])],
  }));
  return sortedBy(choices, ({ name }) => foldText(name));
});

/** The choices that match what was typed, widest first. With nothing typed, the families. */
export function findAvoidChoices(foods, query) {
  const wanted = foldText(query);
  if (!wanted) return avoidChoices(foods).filter(({ covers }) => covers.length > 1);
  const matches = (text) => foldText(text).includes(wanted);
  const found = avoidChoices(foods).filter(({ spellings }) => spellings.some(matches));
  return sortedBy(found, ({ name, covers }) => (matches(name) ? -covers.length : 0));
}
