import { weakMemo, unique } from "@arrowroot/recipe-rules/collections";
import { isButterOrGhee } from "@arrowroot/recipe-rules/dietRules";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";

// Nuts, egg and dairy have free-of flags. The other allergens are avoided like any food.
export const FLAGGED_ALLERGENS = ["nut", "egg", "dairy"];

/** Every name under which a household may be avoiding this food. */
export const avoidableNames = weakMemo(({ name, families, allergens }) =>
  unique([
    name.toLowerCase(),
    ...(families ?? []).map((family) => family.toLowerCase()),
    ...(allergens ?? []).filter((allergen) => !FLAGGED_ALLERGENS.includes(allergen)),
  ]),
);

const judgeFor = weakMemo((avoid) => {
  const avoided = new Set(avoid.map(phraseKey));
  const findAvoided = createPhraseFinder(avoid.map((name) => [name, name]));
  // With no family to go by, its words must tell: red onions are onion, almond butter is no butter.
  const namesAvoided = ({ name }) =>
    findAvoided(name).some(({ value }) => !isButterOrGhee(value) || isButterOrGhee(name));
  return weakMemo(
    (food) =>
      avoidableNames(food).some((name) => avoided.has(phraseKey(name))) ||
      (!food.families && namesAvoided(food)),
  );
});

export const isAvoided = (food, { avoid }) => avoid.length > 0 && judgeFor(avoid)(food);
