import { sortedBy } from "@arrowroot/recipe-rules/collections";
import { shortWeekday } from "../calendar";
import { isSwappable } from "../catalog/swaps";
import { startsSwapped } from "../household/diet";
import { countOf } from "../wording";

/** On a tie the larger size wins: leftovers are better than too little. */
const nearestSize = ({ servingOptions }, servings) =>
  sortedBy([...servingOptions].reverse(), (size) => Math.abs(size - servings))[0];

/** A choice held to what today's catalog offers. */
export const offeredChoice = (summary, { servings, swapped }) => ({
  servings: nearestSize(summary, servings || summary.baseServings),
  swapped: swapped && isSwappable(summary),
});

export const defaultChoice = (summary, diet) => ({
  servings: summary.baseServings,
  swapped: startsSwapped(summary, diet),
});

export function lostSizeText(summary, { servings }) {
  if (summary.servingOptions.includes(servings)) return null;
  const size = nearestSize(summary, servings);
  return `Changed: no longer offered for ${servings}, so it is set to ${countOf(size, "serving")}`;
}

/** The label of the button that brings a queued choice in line with `choice`; null if it is. */
export function queueUpdateLabel(queued, choice) {
  if (queued.servings !== choice.servings) {
    return `Update queue to ${countOf(choice.servings, "serving")}`;
  }
  if (queued.swapped === choice.swapped) return null;
  return `Update queue ${choice.swapped ? "with" : "without"} the swap`;
}

/** How the list differs from the queued choice, given one of the recipe's rows; null if not. */
export function listMismatch(summary, choice, listed) {
  if (listed.servings !== choice.servings) return `List has ${countOf(listed.servings, "serving")}`;
  if (listed.ingredientsHash !== summary.ingredientsHash) return "List has old ingredients";
  if (listed.swapped === choice.swapped) return null;
  return listed.swapped ? "List has the swap" : "List has the dairy";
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
