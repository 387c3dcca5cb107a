// What is avoided is `{id, name}`: one food, or a family of them.
import { unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { allergensInName, isButterOrGhee } from "@arrowroot/recipe-rules/dietRules";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { hasPhrase, phraseKey } from "@arrowroot/recipe-rules/phrases";

// These follow from a food's allergens, so they hold in a catalog that names no families too. Any
// other allergen is a family of its own name.
const ALLERGEN_FAMILIES = {
  nut: ["nuts"],
  fish: ["fish", "seafood"],
  shellfish: ["shellfish", "seafood"],
};

/** A family, or a food that is known only by name. A food's id starts out as the one of its name. */
export const avoidedByName = (name) => ({ id: foodIdOf(name), name });

export const familiesOf = ({ families, allergens }) =>
  unique([
    ...(families ?? []).map((family) => family.toLowerCase()),
    ...(allergens ?? []).flatMap((allergen) => ALLERGEN_FAMILIES[allergen] ?? allergen),
  ]);

const keysOf = weakMemo((food) => new Set([food.name, ...familiesOf(food)].map(phraseKey)));

/** "Cherry tomato" says that it is a tomato, whatever its other word suggests. */
const namesOwnFamily = ({ name, families }) => families?.some((family) => hasPhrase(name, family));

/** Toasted sesame seeds are a form of sesame seeds, and clam juice of clams. */
function isFormOf(name, food) {
  if (!hasPhrase(food.name, name)) return false;
  if (isButterOrGhee(name)) return isButterOrGhee(food.name);
  return phraseKey(name).includes(" ") || !namesOwnFamily(food);
}

/** A food does not say in which form it hides an allergen, so every form of it counts. */
const mayHide = (name, { hides }) =>
  (hides ?? []).some((family) => hasPhrase(name, family) && allergensInName(family).length > 0);

/** Gives the function that tells whether a food is, or holds, what is avoided. */
export const avoidedMatcher = weakMemo(({ id, name }) => {
  const key = phraseKey(name);
  return weakMemo(
    (food) =>
      [food.foodId, food.partOf?.foodId].includes(id) ||
      keysOf(food).has(key) ||
      isFormOf(name, food) ||
      mayHide(name, food),
  );
});
