// A recipe's estimated nutrition, in the words that its page shows.
import { unique } from "../collections.js";
import { NUTRIENT_UNITS, NUTRIENTS } from "../vocabulary.js";
import { foodName, listOf, withCommas } from "../wording.js";
import { ingredientsFor } from "./recipeView.js";
import { fatName } from "./swaps.js";

export const NUTRIENT_LABELS = {
  energy: "Energy",
  protein: "Protein",
  fat: "Fat",
  carbohydrate: "Carbs",
  fiber: "of which fiber",
  sodium: "Sodium",
};

export const NUTRITION_SOURCE = "Worked out from USDA figures for the ingredients.";

const KCAL_PER_GRAM = { protein: 4, fat: 9, carbohydrate: 4 };

/**
 * @typedef {object} Nutrition One serving, with the chosen fat.
 * @property {Record<string, {number: string, unit: string}>} figures By each of NUTRIENTS.
 * @property {{name: string, share: number}[]} energySources Their shares add up to 1, if any.
 * @property {string} basis "One serving, with olive oil"
 * @property {?string} omission Names the lines that have no amount.
 */

function energySourcesOf(values) {
  const sources = Object.entries(KCAL_PER_GRAM).map(([name, kcal]) => [name, kcal * values[name]]);
  const total = sources.reduce((sum, [, kcal]) => sum + kcal, 0);
  return sources
    .filter(([, kcal]) => kcal > 0)
    .map(([name, kcal]) => ({ name, share: kcal / total }));
}

/** @returns {?Nutrition} Null where the catalog gives no figures. */
export function nutritionOf(recipe, choice) {
  if (!recipe.nutrition) return null;
  const published = recipe.fatNutrition?.[choice.fat] ?? recipe.nutrition;
  const values = Object.fromEntries(NUTRIENTS.map((name, index) => [name, published[index]]));
  const figureOf = (name) => ({ number: withCommas(values[name]), unit: NUTRIENT_UNITS[name] });
  const unmeasured = ingredientsFor(recipe, choice)
    .filter(({ qty, neverBought }) => qty === null && !neverBought)
    .map(foodName);
  return {
    figures: Object.fromEntries(NUTRIENTS.map((name) => [name, figureOf(name)])),
    energySources: energySourcesOf(values),
    basis: choice.fat ? `One serving, with ${fatName(recipe, choice.fat)}` : "One serving",
    omission:
      unmeasured.length > 0 ? `Leaves out the unmeasured ${listOf(unique(unmeasured))}.` : null,
  };
}
