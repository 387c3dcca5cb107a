// The ways in which the queue changes. Each result is then sorted by day, so an entry that is put
// last comes last in its day.
import { dayOf, daysApart } from "../calendar";
import { renewedSnapshot } from "../records/recipeSnapshot";
import { isMeal, mealsOf, mealToMove } from "./entries";

const DAYS_KEPT = 7;

const isSameDish = (a, b) => isMeal(a) && isMeal(b) && a.recipeId === b.recipeId;

/** To `day`, or with null to To try: ahead of the entry `beforeId`, or else last. */
export function moveEntry(queue, { id, day, beforeId }) {
  const entry = queue.find((each) => each.id === id);
  if (!entry || (day === null && !isMeal(entry))) return queue;
  // Two meals of a recipe in one place show as one row, so they are reordered together.
  const isTwin = (other) => entry.day === day && other.day === day && isSameDish(other, entry);
  const moving = queue.filter((each) => each === entry || isTwin(each));
  const rest = queue.filter((each) => !moving.includes(each));
  const next = rest.findIndex((each) => each.id === beforeId);
  const place = next < 0 ? rest.length : next;
  return [
    ...rest.slice(0, place),
    ...moving.map((each) => ({ ...each, day })),
    ...rest.slice(place),
  ];
}

/** A recipe that is queued already takes the meal's size and fat, and moves to its day, if any. */
export function queueMeal(queue, meal) {
  const queued = mealsOf(queue, meal.recipeId);
  if (queued.length === 0) return [...queue, meal];

  const moving = mealToMove(queue, meal.recipeId);
  const updated = queue.map((entry) =>
    queued.includes(entry)
      ? {
          ...entry,
          servings: meal.servings,
          fat: meal.fat,
          mealtime: (entry === moving && meal.mealtime) || entry.mealtime,
          recipeSnapshot: renewedSnapshot(entry.recipeSnapshot, meal.recipeSnapshot),
        }
      : entry,
  );
  const staysPut = meal.day === null || queued.some(({ day }) => day === meal.day);
  return staysPut ? updated : moveEntry(updated, { id: moving.id, day: meal.day });
}

/** Leftovers and notes show no more once their day has passed. A new entry sweeps old ones out. */
export function addEntry(queue, entry) {
  const today = dayOf(new Date(entry.addedAt));
  return [...queue.filter((old) => isMeal(old) || daysApart(old.day, today) <= DAYS_KEPT), entry];
}

export const swapDays = (queue, days) =>
  queue.map((entry) =>
    days.includes(entry.day) ? { ...entry, day: days[1 - days.indexOf(entry.day)] } : entry,
  );

/** A recipe whose last meal is used up stays queued, as a fresh meal under To try. */
export function consumeMeal(queue, mealId, cookedAt) {
  const meal = queue.find(({ id }) => id === mealId);
  if (!meal) return queue;
  if (mealsOf(queue, meal.recipeId).length > 1) return queue.filter((entry) => entry !== meal);
  return queue.map((entry) => (entry === meal ? { ...meal, day: null, addedAt: cookedAt } : entry));
}

/** The first of `meals` that is of a History entry's recipe, unless it was added after that day. */
export function mealCookedBy({ recipeId, cookedOn }, meals) {
  const meal = meals.find((each) => each.recipeId === recipeId);
  return meal && cookedOn >= dayOf(new Date(meal.addedAt)) ? meal : null;
}
