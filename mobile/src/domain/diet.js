// A diet is {freeOf: flags, includeSwaps, avoid: names of foods or food families}.
import { foldText } from "@arrowroot/recipe-rules/foldText";
import { ALLERGENS } from "@arrowroot/recipe-rules/vocabulary";
import { avoidableNames, FLAGGED_ALLERGENS, isAvoided } from "./avoiding";
import { groupBy, oncePerObject, sortedBy, unique } from "./collections";
import { foodsOf, isSwappable } from "./swaps";
import { listOf } from "./wording";

export const NO_DIET = { freeOf: [], includeSwaps: false, avoid: [] };

export const isLooserThan = (diet, earlier) =>
  ["freeOf", "avoid"].some((field) => earlier[field].some((each) => !diet[field].includes(each)));

export const freeOfWord = (flag) => `${flag === "fodmap" ? "FODMAP" : flag}-free`;

const swapBrings = ({ foods }, allergen) =>
  foods.some(({ swap }) => swap?.allergens?.includes(allergen));

/** A swap that the household cannot eat is no swap for them. */
export const hasUsableSwap = (listing, diet) =>
  isSwappable(listing) &&
  !diet.freeOf.some((flag) => swapBrings(listing, flag)) &&
  !listing.foods.some(({ swap }) => swap && isAvoided(swap, diet));

export const startsSwapped = (listing, diet) =>
  diet.freeOf.includes("dairy") && hasUsableSwap(listing, diet);

function lacksFlag(listing, flag, swapped) {
  if (!swapped || !isSwappable(listing)) return !listing.freeOf[flag];
  return swapBrings(listing, flag) || (flag !== "dairy" && !listing.freeOf[flag]);
}

const suits = (listing, diet, swapped) =>
  !diet.freeOf.some((flag) => lacksFlag(listing, flag, swapped)) &&
  !foodsOf(listing, swapped).some((food) => isAvoided(food, diet));

export const suitsOnlyWithSwap = (listing, diet) =>
  startsSwapped(listing, diet) && suits(listing, diet, true);

export const fitsDiet = (listing, diet) =>
  suits(listing, diet, false) || (diet.includeSwaps && suitsOnlyWithSwap(listing, diet));

/** Why the household cannot eat the recipe as chosen, in words, or null if they can. */
export function dietWarning(listing, diet, swapped) {
  const lacking = diet.freeOf.filter((flag) => lacksFlag(listing, flag, swapped));
  const avoided = foodsOf(listing, swapped).filter((food) => isAvoided(food, diet));
  const sentences = [];
  if (lacking.length > 0) {
    const swapHelps =
      lacking.length === 1 && lacking[0] === "dairy" && hasUsableSwap(listing, diet);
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
export function containsText(listing, swapped) {
  const inFoods = (foods) => foods.flatMap((food) => food.allergens ?? []);
  const present = new Set([
    ...FLAGGED_ALLERGENS.filter((flag) => !listing.freeOf[flag]),
    ...(listing.allergens ?? []),
    ...inFoods(foodsOf(listing, swapped)),
  ]);
  if (swapped && !lacksFlag(listing, "dairy", swapped)) present.delete("dairy");

  const word = (allergen) => (allergen === "nut" ? "tree nuts" : allergen);
  if (present.size === 0) return `Contains no ${listOf(ALLERGENS.map(word), "or")}`;
  const ordered = unique([...ALLERGENS.filter((each) => present.has(each)), ...present]);
  return `Contains: ${ordered.map(word).join(", ")}`;
}

/** What a household can pick to avoid, A–Z, each with the catalog's foods that it covers. */
const avoidChoices = oncePerObject((foods) => {
  const pairs = foods
    .flatMap((food) => (food.swap ? [food, food.swap] : [food]))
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
