// What cook mode lists under a step.
import { scaleAmount } from "@arrowroot/recipe-rules/amounts";
import { groupBy, sortedBy, unique } from "@arrowroot/recipe-rules/collections";
import { ingredientsFor, wordsFor } from "@arrowroot/recipe-rules/dish/recipeView";
import { listOf } from "@arrowroot/recipe-rules/wording";
import { verdictOn } from "../household/verdict";
import { lineWarning } from "../household/warnings";
import { recipeOf } from "./dishes";

/**
 * @typedef {object} Row An ingredient, or a share of one, to tick off.
 * @property {string} key
 * @property {string} amount
 * @property {?string} measure
 * @property {string} name
 * @property {?string} note
 * @property {?string} warning
 * @property {?string} [hint] What it is for, or what becomes of the rest of it.
 */

/** Older and plainer catalogs tell only which ingredients a step names. */
export const knowsShares = (recipe) => recipe.steps.some(({ uses }) => uses);

const usesOf = ({ uses, ingredientIds }) => uses ?? ingredientIds?.map((id) => ({ id })) ?? [];

const everyUse = ({ steps }) =>
  steps.flatMap((each, index) => usesOf(each).map((use) => ({ ...use, step: index + 1 })));

const stepsOf = (uses) => unique(uses.map(({ step }) => step));

const stepsText = (steps) => `${steps.length > 1 ? "steps" : "step"} ${listOf(steps)}`;

const withoutDivided = (note) =>
  note
    ?.split(", ")
    .filter((clause) => clause !== "divided")
    .join(", ") || null;

/** The Row for the ingredient at `position`, at the amount of `food`. */
export function rowOf(dish, { food, position }, diets) {
  const recipe = recipeOf(dish);
  const { amount, measure, name, note } = wordsFor(food, dish.units);
  const warning = lineWarning(verdictOn(recipe, diets, dish.fat).conflicts, position);
  return {
    amount,
    measure,
    name,
    note: knowsShares(recipe) ? withoutDivided(note) : note,
    warning,
  };
}

function shareHint(use, usesOfLine) {
  if (!use.share) {
    const steps = stepsOf(usesOfLine);
    return steps.length > 1 ? `In all, for ${stepsText(steps)}` : null;
  }
  const later = stepsOf(usesOfLine.slice(usesOfLine.indexOf(use) + 1));
  if (later.length === 0) return "The rest";
  return later[0] === use.step ? "To begin with" : `Keep the rest for ${stepsText(later)}`;
}

/** @returns {Row[]} What goes in at the dish's step. */
export function stepRows(dish, diets) {
  const foods = ingredientsFor(recipeOf(dish), dish);
  const uses = everyUse(dish.recipe);
  const usesByLine = groupBy(uses, ({ id }) => id);

  return uses.flatMap((use, index) => {
    const position = foods.findIndex(({ id }) => id === use.id);
    if (use.step !== dish.step || position < 0) return [];
    const whole = foods[position];
    const food = use.share ? { ...whole, ...scaleAmount(whole, ...use.share) } : whole;
    const row = rowOf(dish, { food, position }, diets);
    return {
      ...row,
      // A third of a tablespoon is 1 tsp, and only nearly ⅜ tbsp.
      ...(use.share && row.measure && { amount: row.measure, measure: null }),
      key: `use ${index}`,
      hint: row.amount ? shareHint(use, usesByLine.get(use.id)) : null,
    };
  });
}

/** "From step 1: chicken thighs", for what the step handles but does not add. */
export function earlierTexts(dish) {
  const { steps } = dish.recipe;
  const handles = (id) => (step) =>
    step.earlierIds?.includes(id) || usesOf(step).some((use) => use.id === id);
  const lastHandled = ({ id }) => steps.slice(0, dish.step - 1).findLastIndex(handles(id)) + 1;
  const foods = ingredientsFor(recipeOf(dish), dish).filter(
    (food) => steps[dish.step - 1].earlierIds?.includes(food.id) && lastHandled(food) > 0,
  );
  return sortedBy([...groupBy(foods, lastHandled)], ([step]) => step).map(([step, alike]) => {
    const names = unique(alike.map((food) => wordsFor(food, dish.units).name));
    return `From step ${step}: ${listOf(names)}`;
  });
}
