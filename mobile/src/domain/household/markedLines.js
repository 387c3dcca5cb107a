// A recipe's ingredient lines as one household should read them.
import { ingredientLines, standInWords, swapUnder } from "@arrowroot/recipe-rules/dish/recipeView";
import { swapToOffer } from "./choice";
import { conflictsAt, conflictsOf } from "./conflicts";
import { hasRestrictions } from "./diet";
import { verdictOn } from "./verdict";
import { lineWarning, offerWarning } from "./warnings";

/**
 * @typedef {object} StandIn Another sweetener, at the chosen size and units.
 * @property {string} name
 * @property {string} text "4 tbsp honey"
 * @property {string} advice How to buy and use it. May be empty.
 * @property {string} cost The badges that it loses and the allergens that it adds. May be empty.
 * @property {?string} warning Who cannot eat it.
 * @property {boolean} fitsEveryone There are diets, and with it the whole dish keeps to them.
 */

/** The recipe with another `food` at one position, less the flags which that food `loses`. */
function dishWith(recipe, position, food) {
  const forEachLoss = (value) => Object.fromEntries(food.loses?.map((flag) => [flag, value]) ?? []);
  return {
    ...recipe,
    foods: recipe.foods.map((each, index) => (index === position ? food : each)),
    freeOf: { ...recipe.freeOf, ...forEachLoss(false) },
    flagCauses: { ...recipe.flagCauses, ...forEachLoss([food.foodId]) },
  };
}

/**
 * Each Line with the `warning` that it earns, a `swapWarning` if the swap named under it does not
 * suit either, and a sweetener's `standIns` and `standInNote`.
 */
export function markedLines(recipe, choice, units, diets) {
  const { fat } = choice;
  const preferredSwap = swapToOffer(recipe, diets);

  return ingredientLines(recipe, choice, units, preferredSwap).map((line, position) => {
    const ingredient = recipe.ingredients[position];
    const conflictsWith = (food) => conflictsOf(dishWith(recipe, position, food), diets, fat);
    const ownWarning = (conflicts) => offerWarning(conflictsAt(conflicts, [position]));

    /** @returns {StandIn} */
    function describeStandIn(food) {
      const conflicts = conflictsWith({ ...food, classes: ["sweetener"] });
      return {
        ...standInWords(recipe, choice, units, ingredient, food),
        warning: ownWarning(conflicts),
        fitsEveryone: conflicts.length === 0 && diets.some(hasRestrictions),
      };
    }

    const swap = swapUnder(recipe, ingredient, fat, preferredSwap);
    return {
      ...line,
      warning: lineWarning(verdictOn(recipe, diets, fat).conflicts, position),
      swapWarning: swap ? ownWarning(conflictsWith(swap)) : null,
      standIns: ingredient.standIns?.map(describeStandIn) ?? [],
      standInNote: ingredient.standInNote ?? null,
    };
  });
}
