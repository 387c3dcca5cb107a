import { foldText } from "@arrowroot/recipe-rules/foldText";
import { isDay, shortDateText } from "./calendar";
import { listingIn } from "./catalog";
import { groupBy, sortedBy } from "./collections";
import { foldedTitle } from "./search";
import { countOf } from "./wording";

/** Why a meal cannot be recorded on `day`, or null if it can. */
export function cookedOnProblem(day, today) {
  if (!isDay(day)) return "Enter the date you cooked it.";
  return day > today ? "Date can't be in the future." : null;
}

export const newestFirst = (entries) =>
  sortedBy(entries, ({ cookedOn, createdAt }) => cookedOn + createdAt).reverse();

/** List rows for entries that come newest first: a heading for each month, then its entries. */
export function historyRows(entries) {
  return [...groupBy(entries, ({ cookedOn }) => cookedOn.slice(0, 7))].flatMap(([month, meals]) => [
    { key: month, monthOf: meals[0].cookedOn },
    ...meals.map((entry, index) => ({
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === meals.length - 1,
    })),
  ]);
}

/** "Cooked 3 times, last on Jan 3", from one recipe's entries, newest first. */
export const cookedText = (entries, today) =>
  `Cooked ${countOf(entries.length, "time")}, last on ${shortDateText(entries[0].cookedOn, today)}`;

/** The cooked recipes whose title holds `query`, as `{recipeId, listing, meals}`. */
export function findCookedRecipes(mealsByRecipe, catalog, query) {
  const wanted = foldText(query);
  return [...mealsByRecipe]
    .map(([recipeId, meals]) => ({ recipeId, listing: listingIn(catalog, recipeId), meals }))
    .filter(({ listing, meals }) => foldedTitle(listing ?? meals[0].seen).includes(wanted));
}
