// Fills in what a catalog with only the required fields leaves out, so that the app has one shape
// of recipe to deal with.
import { allergensInName, isButterOrGhee } from "./dietRules.js";
import { createPhraseFinder } from "./phrases.js";
import { OTHER_AISLE } from "./vocabulary.js";

/** A swap given only by name stands in at the same amount. */
function swapOf(ingredient, aisleOf) {
  const { swap, dairySwap: name, qty, unitUS, qtyMetric, unitMetric, note } = ingredient;
  if (swap || !name) return swap;
  return { name, qty, unitUS, qtyMetric, unitMetric, note, aisle: aisleOf(name) ?? OTHER_AISLE };
}

const withAllergens = (food) => ({
  ...food,
  allergens: food.allergens ?? allergensInName(food.name),
});

function mentionFinder(ingredients) {
  const names = ingredients.map((ingredient) => [ingredient.name, ingredient]);
  // A step says "the butter" where the list says "unsalted butter".
  const dairyWords = ingredients
    .filter(({ name }) => isButterOrGhee(name))
    .flatMap((line) => (line.name.match(/butter|ghee/gi) ?? []).map((word) => [word, line]));
  return createPhraseFinder([...dairyWords, ...names]);
}

function swapWording(text, findMentions) {
  return findMentions(text)
    .filter(({ value }) => value.swap)
    .reduceRight(
      (wording, { value, start, end }) =>
        wording.slice(0, start) + value.swap.name + wording.slice(end),
      text,
    );
}

function completeSteps(steps, ingredients) {
  const ordered = [...steps].sort((a, b) => a.order - b.order);
  const needsIds = steps.every((step) => !step.ingredientIds);
  const needsSwap = ingredients.some(({ swap }) => swap) && steps.every((step) => !step.swapTextUS);
  if (!needsIds && !needsSwap) return ordered;

  const findMentions = mentionFinder(ingredients);
  return ordered.map((step) => ({
    ...step,
    ...(needsIds && { ingredientIds: findMentions(step.textUS).map(({ value }) => value.id) }),
    ...(needsSwap && {
      swapTextUS: swapWording(step.textUS, findMentions),
      swapTextMetric: swapWording(step.textMetric, findMentions),
    }),
  }));
}

/** `aisleOf(name)` gives the aisle of a food that the catalog lists elsewhere. */
export function completeRecipe(recipe, aisleOf) {
  const ingredients = recipe.ingredients.map((ingredient) => {
    const swap = swapOf(ingredient, aisleOf);
    return { ...withAllergens(ingredient), swap: swap && withAllergens(swap) };
  });
  return {
    ...recipe,
    servingOptions: [...new Set(recipe.servingOptions)].sort((a, b) => a - b),
    ingredients,
    steps: completeSteps(recipe.steps, ingredients),
  };
}
