import { groupBy, sortedBy } from "@arrowroot/recipe-rules/collections";
import { countOf } from "@arrowroot/recipe-rules/wording";
import { isDay, shortDateText } from "../calendar";
import { recipeSummaryIn } from "../catalog/catalog";
import { findByName } from "../finding/words";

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

/** The cooked recipes whose title has the words of `query`, as `{recipeId, summary, meals}`. */
export function findCookedRecipes(mealsByRecipe, catalog, query) {
  const cooked = [...mealsByRecipe].map(([recipeId, meals]) => ({
    recipeId,
    summary: recipeSummaryIn(catalog, recipeId),
    meals,
  }));
  return findByName(cooked, query, ({ summary, meals }) => ({
    name: (summary ?? meals[0].recipeSnapshot).title,
  }));
}
