// The queue is one list of plan entries, stored in the order of the screen: by day, then To try.
import { groupBy, sortedBy, weakMemo, unlessSame } from "@arrowroot/recipe-rules/collections";

/**
 * @typedef {object} PlanEntry
 * @property {string} id A meal has the same id on the shopping list.
 * @property {"meal" | "leftovers" | "note"} type A meal is one cooking of a recipe, and only meals
 * are shopped for. A note is a typed line, such as "Eating out".
 * @property {?string} day A calendar day, or null for a meal under To try.
 * @property {?string} mealtime A key of MEALTIMES, or null to go by the recipe's course.
 * @property {?string} recipeId Null for a note. The others also have a `recipeSnapshot`.
 * @property {number} [servings] With `fat`, a meal's choice. All meals of a recipe share it.
 * @property {?string} [fat]
 * @property {string} [text] What a note says.
 * @property {number} position
 * @property {string} addedAt
 */

export const WEEKS_AHEAD = 8;

const AFTER_EVERY_DAY = "~";
const NO_MEALS = [];

export const isMeal = ({ type }) => type === "meal";

export const isToTry = ({ day }) => day === null;

export const isPast = ({ day }, today) => day !== null && day < today;

export const isUpcoming = ({ day }, today) => day !== null && day >= today;

/** A Map from the id of each queued recipe to its meals, earliest first. */
export const mealsByRecipe = weakMemo((queue) =>
  groupBy(queue.filter(isMeal), ({ recipeId }) => recipeId),
);

export const mealsOf = (queue, recipeId) => mealsByRecipe(queue).get(recipeId) ?? NO_MEALS;

/** The meal that moves when a queued recipe is put on a day: one under To try, else the earliest. */
export const mealToMove = (queue, recipeId) =>
  mealsOf(queue, recipeId).find(isToTry) ?? mealsOf(queue, recipeId)[0];

export const daysByEntryId = weakMemo((queue) => new Map(queue.map(({ id, day }) => [id, day])));

export const entriesOn = (queue, day) => queue.filter((entry) => entry.day === day);

/** Sorted by day and numbered. A queue that is so already is given back as it is. */
export function inPlanOrder(queue) {
  const ordered = sortedBy(queue, ({ day }) => day ?? AFTER_EVERY_DAY).map((entry, position) =>
    entry.position === position ? entry : { ...entry, position },
  );
  return unlessSame(ordered, queue);
}
