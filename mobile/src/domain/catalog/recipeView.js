import { nameAfterAmount, scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { countOf } from "../wording";
import { isSwap, replacementFor } from "./swaps";

/**
 * The ingredients at the chosen size and fat. A replaced line has what was written as `insteadOf`,
 * and a line that is still dairy has its first `swap`.
 */
export function ingredientsFor(recipe, { servings, fat }) {
  return recipe.ingredients.map((ingredient) => {
    const sized = (line) =>
      ingredient.scalable ? { ...line, ...scaleAmount(line, servings, recipe.baseServings) } : line;
    const replacement = replacementFor(recipe, ingredient, fat);
    const line = replacement
      ? { ...sized(replacement), id: ingredient.id, insteadOf: sized(ingredient) }
      : sized(ingredient);
    const swap = !isSwap(recipe, fat) && ingredient.swaps?.[0];
    return swap ? { ...line, swap: sized(swap) } : line;
  });
}

const spelledOut = (line, units) =>
  `${showAmount(line, units).text} ${nameAfterAmount(line, line)}`.trim();

function swapText({ swap, insteadOf, allergens }, units) {
  if (swap) return `Non-dairy swap: ${spelledOut(swap, units)}`;
  const lead = allergens.includes("dairy") ? "Instead of" : "Non-dairy swap for";
  return insteadOf ? `${lead} ${spelledOut(insteadOf, units)}` : null;
}

export function ingredientLines(recipe, choice, units) {
  return ingredientsFor(recipe, choice).map((line) => ({
    id: line.id,
    amount: showAmount(line, units).text,
    name: nameAfterAmount(line, line),
    note: line.note,
    swapText: swapText(line, units),
  }));
}

export const stepText = (step, { fat }, units) =>
  (step.fatTexts?.[fat] ?? step)[units === "metric" ? "textMetric" : "textUS"];

export function sizeCaveat({ baseServings }, { servings }) {
  if (servings === baseServings) return null;
  const advice =
    servings > baseServings ? "Use a larger pan or work in batches" : "Use a smaller pan";
  return `Times and pan sizes are for ${countOf(baseServings, "serving")}. ${advice}, and go by the signs of doneness.`;
}

export const courseAndSeasonText = ({ courses, seasons }) =>
  `${courses.join(", ")} · ${seasons.includes(ANY_SEASON) ? "any season" : seasons.join(", ")}`;

/** One step's lines. An amount that several steps share says so, lest it all go in at once. */
export function stepLines(recipe, step, choice, units) {
  const stepsUsing = (id) =>
    recipe.steps.filter(({ ingredientIds }) => ingredientIds?.includes(id));
  return ingredientLines(recipe, choice, units)
    .filter(({ id }) => stepsUsing(id).includes(step))
    .map((line) => ({ ...line, isTotal: line.amount !== "" && stepsUsing(line.id).length > 1 }));
}
