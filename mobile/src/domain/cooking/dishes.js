import { omit, sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { fatName, isSwap } from "@arrowroot/recipe-rules/dish/swaps";
import { countOf } from "@arrowroot/recipe-rules/wording";
import { choiceFor, suitableSwap } from "../household/choice";
import { snapshotOf } from "../records/recipeSnapshot";

/**
 * @typedef {object} Dish A recipe that is being cooked. It also serves as its own Choice.
 * @property {string} recipeId
 * @property {object} recipe A copy from when it was started, which no update touches.
 * @property {number} servings
 * @property {?string} fat
 * @property {"us"|"metric"} units
 * @property {number} step From 1, or GET_READY.
 * @property {string[]} ticks The keys of the rows that are ticked off.
 * @property {string} startedAt
 */

export const GET_READY = 0;

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** @returns {Dish} */
export const newDish = (recipe, { servings, fat, units }, now) => ({
  recipeId: recipe.id,
  recipeSnapshot: snapshotOf(recipe),
  recipe: JSON.parse(JSON.stringify(omit(recipe, ["foods"]))),
  servings,
  fat,
  units,
  step: GET_READY,
  ticks: [],
  startedAt: now.toISOString(),
});

// Each ingredient is also its Food, so the copy need not hold both.
const withFoods = weakMemo((recipe) => ({ ...recipe, foods: recipe.ingredients }));

/** The Recipe that a dish is cooked from. */
export const recipeOf = (dish) => withFoods(dish.recipe);

/** The Choice for a recipe that joins a `dish`: the same table, and swapped if that is. */
export function choiceBeside(dish, summary, diets, queuedMeal) {
  const swap = isSwap(recipeOf(dish), dish.fat) && suitableSwap(summary, diets);
  return choiceFor(
    summary,
    { servings: dish.servings, diets },
    queuedMeal ?? { fat: swap || undefined },
  );
}

export const longestFirst = (dishes) => sortedBy(dishes, ({ recipe }) => -recipe.totalMin);

export const isLongPast = (endMs, nowMs) => nowMs > endMs + DAY_MS;

export const isAbandoned = ({ startedAt, recipe }, nowMs) =>
  isLongPast(Date.parse(startedAt) + recipe.totalMin * MINUTE_MS, nowMs);

export const placeText = ({ step, recipe }) =>
  step === GET_READY ? "Get ready" : `Step ${step} of ${recipe.steps.length}`;

/** "8 servings · coconut oil", for a Dish, or for a Choice and its `summary`. */
export const choiceText = (dish, summary = recipeOf(dish)) =>
  [countOf(dish.servings, "serving"), dish.fat && fatName(summary, dish.fat)]
    .filter(Boolean)
    .join(" · ");

const headWord = (title) =>
  title
    .split(/ (?:with|in|on) | and \S+$|[:(]/i)[0]
    .trim()
    .split(" ")
    .pop();

/** What a cook would call it ("Soup"), unless one of the other `titles` is called that too. */
export function shortName(title, titles) {
  const isTaken = titles.some((other) => other !== title && headWord(other) === headWord(title));
  return (!isTaken && headWord(title)) || title;
}
