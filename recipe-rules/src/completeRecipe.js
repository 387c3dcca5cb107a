// Fills in what a catalog with only the required fields leaves out, so that the app has one shape
// of recipe to deal with.
import { omit, sortedBy, unique } from "./collections.js";
import { NOT_BUTTER } from "./diet/falseFriends.js";
import { allergensInName, isButterOrGhee } from "./dietRules.js";
import { foodIdOf } from "./foodId.js";
import { createPhraseFinder } from "./phrases.js";
import { OTHER_AISLE } from "./vocabulary.js";

const TAP_WATER = /^((boiling|hot|warm|lukewarm|cool|cold|iced?|filtered|tap)[ -])*water$/i;
const BUTTER_AS_A_VERB = /\bButter(?= (the|an?) )/g;

/** A swap given only by name stands in at the same amount. */
function swapsOf(ingredient, aisles) {
  const { swaps, swap, dairySwap: name, qty, unitUS, qtyMetric, unitMetric, note } = ingredient;
  if (swaps || swap) return swaps ?? [swap];
  const aisle = aisles.get(name) ?? OTHER_AISLE;
  return name ? [{ name, qty, unitUS, qtyMetric, unitMetric, note, aisle }] : undefined;
}

/** A flag that the recipe's own ingredients contradict is not to be trusted. */
function credibleFlags(freeOf, foods) {
  const isListed = (flag) => foods.some(({ allergens }) => allergens.includes(flag));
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
    .filter(({ value }) => value.swaps)
    .reduceRight(
      (wording, { value, start, end }) =>
        wording.slice(0, start) + value.swaps[0].name + wording.slice(end),
      text,
    );
}

function completeSteps(steps, ingredients) {
  const swapId = ingredients.find(({ swaps }) => swaps)?.swaps[0].foodId;
  const needsIds = steps.every((step) => !step.ingredientIds && !step.uses);
  const needsSwap = swapId && steps.every((step) => !step.swapTextUS && !step.fatTexts);
  const findMentions = (needsIds || needsSwap) && mentionFinder(ingredients);

  function idsIn(text) {
    const names = findMentions(text).map(({ value }) => value.name);
    return ingredients.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  }

  return sortedBy(steps, ({ order }) => order).map(({ swapTextUS, swapTextMetric, ...step }) => {
    const [textUS, textMetric] = needsSwap
      ? [step.textUS, step.textMetric].map((text) => swapWording(text, findMentions))
      : [swapTextUS, swapTextMetric ?? swapTextUS];
    return {
      ...(step.uses ? omit(step, ["ingredientIds"]) : step),
      ...(needsIds && { ingredientIds: idsIn(step.textUS) }),
      ...(textUS && { fatTexts: { [swapId]: { textUS, textMetric }, ...step.fatTexts } }),
    };
  });
}

/** Gives the function that completes any ingredient of a catalog's `recipes`. */
export function ingredientCompleter(recipes) {
  const aisles = new Map();
  for (const { ingredients } of recipes) {
    for (const { name, aisle } of ingredients) aisles.set(name, aisle);
  }
  const factsByName = new Map();

  function factsOf(name) {
    if (!factsByName.has(name)) {
      factsByName.set(name, { foodId: foodIdOf(name), allergens: allergensInName(name) });
    }
    return factsByName.get(name);
  }

  const knownOf = ({ name, foodId, allergens }) => ({
    foodId: foodId ?? factsOf(name).foodId,
    allergens: allergens ?? factsOf(name).allergens,
  });
  const completeFood = (food) => ({ ...food, ...knownOf(food) });

  return (ingredient) => ({
    ...ingredient,
    ...knownOf(ingredient),
    swap: undefined,
    dairySwap: undefined,
    neverBought: ingredient.neverBought ?? (TAP_WATER.test(ingredient.name) || undefined),
    swaps: swapsOf(ingredient, aisles)?.map(completeFood),
    otherDairy: ingredient.otherDairy && completeFood(ingredient.otherDairy),
    standIns: ingredient.standIns?.map(completeFood),
  });
}

/** The fields that need only a recipe's `foods` to be complete. */
export const sizesAndFlags = ({ servingOptions, freeOf }, foods) => ({
  servingOptions: sortedBy(unique(servingOptions), Number),
  freeOf: credibleFlags(freeOf, foods),
});

/** The recipe with its ingredients and steps complete, which is all but its `sizesAndFlags`. */
export function completeDetails(recipe, completeIngredient) {
  const ingredients = recipe.ingredients.map(completeIngredient);
  return { ...recipe, ingredients, steps: completeSteps(recipe.steps, ingredients) };
}

/** Gives the function that wholly completes any one of a catalog's `recipes`. */
export function recipeCompleter(recipes) {
  const completeIngredient = ingredientCompleter(recipes);
  return (recipe) => {
    const detailed = completeDetails(recipe, completeIngredient);
    return { ...detailed, ...sizesAndFlags(recipe, detailed.ingredients) };
  };
}
