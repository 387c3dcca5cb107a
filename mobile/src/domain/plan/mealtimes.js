import { recipeSummaryIn } from "../catalog/catalog";
import { entriesOn, isMeal } from "./entries";

export const MEALTIMES = {
  breakfast: "Breakfast",
  lunch: "Lunch",
  dinner: "Dinner",
  none: "Other",
};

const MEALTIME_OF_COURSE = {
  breakfast: "breakfast",
  main: "dinner",
  soup: "dinner",
  side: "dinner",
};

// How much of a recipe's time fits into the day itself, before the meal.
const MINUTES_BEFORE = { breakfast: 120, lunch: 300, dinner: 540, none: 540 };
const MINUTES_PER_DAY = 24 * 60;

const courseOf = (summary) => summary.courses.find((course) => course in MEALTIME_OF_COURSE);

/** The cook's word, else a guess from the course. With no recipe to go by, it is dinner. */
export const mealtimeOf = ({ mealtime }, summary) =>
  mealtime ?? (summary ? (MEALTIME_OF_COURSE[courseOf(summary)] ?? "none") : "dinner");

export const isSide = (summary) =>
  Boolean(summary) && courseOf(summary) === "side" && !summary.courses.includes("main");

/** Those of `entries` that are for dinner, sides included. */
export const forDinner = (entries, catalog) =>
  entries.filter(
    (entry) => mealtimeOf(entry, recipeSummaryIn(catalog, entry.recipeId)) === "dinner",
  );

/** The entry that makes `day` a planned one, if any does. A side alone is not a dinner. */
export const dinnerOn = (entries, day, catalog) =>
  forDinner(entriesOn(entries, day), catalog).find(
    ({ recipeId }) => !isSide(recipeSummaryIn(catalog, recipeId)),
  );

/** How many days before its own a meal must be started: 0 for most, 1 for an overnight soak. */
export const daysOfHeadStart = (meal, summary) =>
  Math.max(
    0,
    Math.ceil((summary.totalMin - MINUTES_BEFORE[mealtimeOf(meal, summary)]) / MINUTES_PER_DAY),
  );

/** The sides that would be left with no dinner if `entry` moved to another day. */
export function sidesLeftBy(entry, queue, catalog) {
  const others = entriesOn(queue, entry.day).filter(({ id }) => id !== entry.id);
  const isTheDinner = entry.day !== null && dinnerOn([entry], entry.day, catalog);
  return isTheDinner && !dinnerOn(others, entry.day, catalog)
    ? forDinner(others, catalog).filter(isMeal)
    : [];
}
