// The one rule for who cannot eat a dish. Fit and warnings are both read from it.
import { sortedBy, weakMemo } from "@arrowroot/recipe-rules/collections";
import { belongsTo, dishHas } from "@arrowroot/recipe-rules/dish/contents";
import { foodsOf } from "@arrowroot/recipe-rules/dish/swaps";
import { ALLERGENS, FREE_OF_FLAGS } from "@arrowroot/recipe-rules/vocabulary";
import { avoidedMatcher } from "./avoiding";

/**
 * @typedef {object} Conflict One restriction of one diet that a dish breaks.
 * @property {?string} who The person. Null for Everyone's diet and for the filters.
 * @property {?string} flag The free-of flag that the dish lacks, or else:
 * @property {?string} avoided The name of the food or family.
 * @property {boolean} isAllergen
 * @property {object[]} foods The cause. Empty when the catalog does not say.
 * @property {number[]} lines The position of each of `foods` among the ingredients.
 */

// A recipe may declare an allergen that none of its lines shows, so each also counts as a food.
const ALLERGENS_AS_FOODS = ALLERGENS.map((name) => ({ name, families: [], allergens: [name] }));

const avoidedAllergens = weakMemo((avoided) =>
  ALLERGENS_AS_FOODS.filter(avoidedMatcher(avoided)).map(({ name }) => name),
);

const hasAvoided = (summary, avoided, fat) =>
  foodsOf(summary, fat).some(avoidedMatcher(avoided)) ||
  avoidedAllergens(avoided).some((allergen) => dishHas(summary, allergen, fat));

/** Whether all of `diets` can eat the recipe when it is cooked with `fat`. */
export const suits = (summary, diets, fat) =>
  diets.every(
    ({ freeOf, avoid }) =>
      !freeOf.some((flag) => dishHas(summary, flag, fat)) &&
      !avoid.some((avoided) => hasAvoided(summary, avoided, fat)),
  );

/** @returns {Conflict[]} Those over an allergen first. */
export function conflictsOf(summary, diets, fat) {
  const foods = foodsOf(summary, fat);
  function conflict({ name: who = null }, restriction, isCause) {
    const lines = foods.flatMap((food, line) => (isCause(food) ? line : []));
    const causes = lines.map((line) => foods[line]);
    return { who, flag: null, avoided: null, ...restriction, foods: causes, lines };
  }
  const costs = (flag) => (food) =>
    belongsTo(flag)(food) || summary.flagCauses?.[flag]?.includes(food.foodId);

  const conflicts = [
    ...FREE_OF_FLAGS.flatMap((flag) =>
      diets
        .filter(({ freeOf }) => freeOf.includes(flag) && dishHas(summary, flag, fat))
        .map((diet) => conflict(diet, { flag, isAllergen: ALLERGENS.includes(flag) }, costs(flag))),
    ),
    ...diets.flatMap((diet) =>
      diet.avoid
        .filter((avoided) => hasAvoided(summary, avoided, fat))
        .map((avoided) =>
          conflict(
            diet,
            { avoided: avoided.name, isAllergen: avoidedAllergens(avoided).length > 0 },
            avoidedMatcher(avoided),
          ),
        ),
    ),
  ];
  return sortedBy(conflicts, ({ isAllergen }) => !isAllergen);
}

/** The part of `conflicts` that is about the ingredients at these positions. */
export const conflictsAt = (conflicts, lines) =>
  conflicts
    .map((conflict) => ({
      ...conflict,
      foods: conflict.foods.filter((_, index) => lines.includes(conflict.lines[index])),
      lines: conflict.lines.filter((line) => lines.includes(line)),
    }))
    .filter((conflict) => conflict.lines.length > 0);
