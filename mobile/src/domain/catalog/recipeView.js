// A choice is {servings, swapped}: how a household means to cook a recipe.
import { nameAfterAmount, scaleAmount, showAmount } from "@arrowroot/recipe-rules/amounts";
import { ANY_SEASON } from "@arrowroot/recipe-rules/vocabulary";
import { countOf } from "../wording";

/** The ingredients at the chosen size. A swapped line is the swap, with the dairy as `insteadOf`. */
export function ingredientsFor(recipe, { servings, swapped }) {
  return recipe.ingredients.map(({ swaps, ...ingredient }) => {
    const swap = swaps?.[0];
    const sized = (line) =>
      ingredient.scalable ? { ...line, ...scaleAmount(line, servings, recipe.baseServings) } : line;
    if (!swap) return sized(ingredient);
    if (!swapped) return { ...sized(ingredient), swap: sized(swap) };
    return { ...sized(swap), id: ingredient.id, insteadOf: sized(ingredient) };
  });
}

const spelledOut = (line, units) =>
  `${showAmount(line, units).text} ${nameAfterAmount(line, line)}`.trim();

function swapText({ swap, insteadOf }, units) {
  if (swap) return `Non-dairy swap: ${spelledOut(swap, units)}`;
  return insteadOf ? `Non-dairy swap for ${spelledOut(insteadOf, units)}` : null;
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

export function stepText(step, { swapped }, units) {
  const [withFirstSwap = step] = Object.values(step.fatTexts ?? {});
  return (swapped ? withFirstSwap : step)[units === "metric" ? "textMetric" : "textUS"];
}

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
