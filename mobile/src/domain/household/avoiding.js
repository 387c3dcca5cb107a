// What is avoided is `{id, name}`: one food, or a family of them.
import { unique, weakMemo } from "@arrowroot/recipe-rules/collections";
import { isButterOrGhee } from "@arrowroot/recipe-rules/dietRules";
import { foodIdOf } from "@arrowroot/recipe-rules/foodId";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";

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

/** Gives the function that tells whether a food is, or holds, what is avoided. */
export const avoidedMatcher = weakMemo(({ id, name }) => {
  const key = phraseKey(name);
  const findName = createPhraseFinder([[name, name]]);
  // With no family to go by, its words must tell: red onions are onion, almond butter is no butter.
  const isNamedIn = (text) =>
    findName(text).length > 0 && (!isButterOrGhee(name) || isButterOrGhee(text));
  return weakMemo(
    (food) =>
      food.foodId === id || keysOf(food).has(key) || (!food.families && isNamedIn(food.name)),
  );
});
