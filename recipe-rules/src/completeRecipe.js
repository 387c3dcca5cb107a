// Fills in what a catalog with only the required fields leaves out, so that the app has one shape
// of recipe to deal with.
import { NOT_BUTTER } from "./diet/falseFriends.js";
import { allergensInName, isButterOrGhee } from "./dietRules.js";
import { createPhraseFinder } from "./phrases.js";
import { OTHER_AISLE } from "./vocabulary.js";

const TAP_WATER = /^((boiling|hot|warm|lukewarm|cool|cold|iced?|filtered|tap)[ -])*water$/i;
const BUTTER_AS_A_VERB = /\bButter(?= (the|an?) )/g;

/** A swap given only by name stands in at the same amount. */
function swapOf(ingredient, aisles) {
  const { swap, dairySwap: name, qty, unitUS, qtyMetric, unitMetric, note } = ingredient;
  if (swap || !name) return swap;
  return { name, qty, unitUS, qtyMetric, unitMetric, note, aisle: aisles.get(name) ?? OTHER_AISLE };
}

/** A flag that the recipe's own ingredients contradict is not to be trusted. */
function credibleFlags(freeOf, ingredients) {
  const isListed = (flag) => ingredients.some(({ allergens }) => allergens.includes(flag));
  return Object.fromEntries(
    Object.entries(freeOf).map(([flag, isFree]) => [flag, isFree && !isListed(flag)]),
  );
}

function mentionFinder(ingredients) {
  const names = ingredients.map((ingredient) => [ingredient.name, ingredient]);
  // A step says "the butter" where the list says "unsalted butter".
  const dairyWords = ingredients
    .filter(({ name }) => isButterOrGhee(name))
    .flatMap((line) => (line.name.match(/butter|ghee/gi) ?? []).map((word) => [word, line]));
  const falseFriends = dairyWords.length > 0 ? NOT_BUTTER.map((phrase) => [phrase, null]) : [];
  const find = createPhraseFinder([...falseFriends, ...dairyWords, ...names]);
  return (text) => find(text).filter(({ value }) => value !== null);
}

function swapWording(asWritten, findMentions) {
  const text = asWritten.replace(BUTTER_AS_A_VERB, "Grease");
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
  function idsIn(text) {
    const names = findMentions(text).map(({ value }) => value.name);
    return ingredients.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  }
  return ordered.map((step) => ({
    ...step,
    ...(needsIds && { ingredientIds: idsIn(step.textUS) }),
    ...(needsSwap && {
      swapTextUS: swapWording(step.textUS, findMentions),
      swapTextMetric: swapWording(step.textMetric, findMentions),
    }),
  }));
}

/** Gives the function that completes any one of a catalog's `recipes`. */
export function recipeCompleter(recipes) {
  const aisles = new Map(
    recipes.flatMap((recipe) => recipe.ingredients.map(({ name, aisle }) => [name, aisle])),
  );
  const allergensByName = new Map();

  function withAllergens(food) {
    if (food.allergens) return food;
    if (!allergensByName.has(food.name)) allergensByName.set(food.name, allergensInName(food.name));
    return { ...food, allergens: allergensByName.get(food.name) };
  }

  return (recipe) => {
    const ingredients = recipe.ingredients.map((ingredient) => {
      const swap = swapOf(ingredient, aisles);
      const neverBought = ingredient.neverBought ?? (TAP_WATER.test(ingredient.name) || undefined);
      return { ...withAllergens(ingredient), neverBought, swap: swap && withAllergens(swap) };
    });
    return {
      ...recipe,
      servingOptions: [...new Set(recipe.servingOptions)].sort((a, b) => a - b),
      freeOf: credibleFlags(recipe.freeOf, ingredients),
      ingredients,
      steps: completeSteps(recipe.steps, ingredients),
    };
  };
}
