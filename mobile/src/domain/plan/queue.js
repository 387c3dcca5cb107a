import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { shortWeekday } from "../calendar";
import { fatName } from "../catalog/swaps";
import { countOf } from "../wording";

/** The label of the button that brings a queued choice in line with `choice`; null if it is. */
export function queueUpdateLabel(summary, queued, choice) {
  if (queued.servings !== choice.servings) {
    return `Update queue to ${countOf(choice.servings, "serving")}`;
  }
  if (queued.fat === choice.fat) return null;
  return `Update queue with ${fatName(summary, choice.fat)}`;
}

/** How the list differs from the queued choice, given one of the recipe's rows; null if not. */
export function listMismatch(summary, choice, listed) {
  if (listed.servings !== choice.servings) return `List has ${countOf(listed.servings, "serving")}`;
  if (listed.ingredientsHash !== summary.ingredientsHash) return "List has old ingredients";
  if (listed.fat === choice.fat) return null;
  return `List has ${fatName(summary, listed.fat) ?? "the swap"}`;
}

export const daysText = (days, week) =>
  week
    .filter((weekday) => days.includes(weekday))
    .map(shortWeekday)
    .join(", ");

/** In order of each entry's first day in `week`; entries without a day come last. */
export const sortedByDay = (queue, week) =>
  sortedBy(queue, ({ days }) => Math.min(...days.map((day) => week.indexOf(day))));

export const plannedOn = (queue, weekday) => queue.filter(({ days }) => days.includes(weekday));

export const emptyDays = (queue, week) =>
  week.filter((weekday) => plannedOn(queue, weekday).length === 0);

/** The entries of `recipeIds` in that order, then any others. */
export const inOrderOf = (queue, recipeIds) =>
  sortedBy(queue, ({ recipeId }) =>
    recipeIds.includes(recipeId) ? recipeIds.indexOf(recipeId) : Infinity,
  );

export const numbered = (queue) =>
  queue.every(({ position }, index) => position === index)
    ? queue
    : queue.map((item, position) => (item.position === position ? item : { ...item, position }));
