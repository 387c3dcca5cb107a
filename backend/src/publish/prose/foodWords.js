// Every phrase that means a food in prose, whichever recipe it stands in.
import { ALLERGEN_FALSE_FRIENDS, ALLERGEN_WORDS } from "@arrowroot/recipe-rules/diet/allergenWords";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { createPhraseFinder, phraseKey } from "@arrowroot/recipe-rules/phrases";

// Short names that any recipe may use for a part, a cut or a by-product: "spoon off the fat".
const EVERYDAY_WORDS = wordList(`
  berry, bird, bone, breast, chop, clove, crystal, cutlet, extract, fat, feet, fillet, floret,
  flower, fries, frond, fruit, greens, herb, juice, leg, meal, meat, paste, pickle, pod, purée,
  rib, rind, seed, shank, spear, sprout, starch, steak, strand, thigh, white, wing, yeast, zest`).map(
  phraseKey,
);

const IDIOMS = wordList(`
  across the grain, against the grain, with the grain, along the grain, its grain, the grain runs,
  butter knife, bread knife, cheese grater, potato masher, potato ricer, ice cream scoop,
  biscuit cutter, pastry brush, pastry cutter, pastry blender, pastry bag, tortilla press,
  fish spatula, nut milk bag, apple corer, melon baller, pepper mill, candy thermometer`);

// The table has no entry for these, but a step that adds one costs the recipe a flag.
const NIGHTSHADE_SAUCES = wordList("harissa, hot sauce, ketchup, marinara, sriracha, tabasco");

/** Entries for a phrase finder, by key: each phrase with all the items that go by it. */
export function groupByPhrase(items, phrasesOf) {
  const entries = new Map();
  for (const item of items) {
    for (const phrase of phrasesOf(item)) {
      const key = phraseKey(phrase);
      const others = entries.get(key)?.[1] ?? [];
      if (!others.includes(item)) entries.set(key, [phrase, [...others, item]]);
    }
  }
  return entries;
}

/**
 * Finds foods in a text. A match's value is the foods that it could mean: none for an idiom, and
 * a bare `{classes}` for an allergen that the table does not have ("top with lobster").
 */
export function createFoodFinder(foods) {
  const wordsByClass = { ...ALLERGEN_WORDS, nightshade: NIGHTSHADE_SAUCES };
  const allergens = Object.entries(wordsByClass).flatMap(([allergen, phrases]) =>
    phrases.map((name) => [name, [{ name, classes: [allergen] }]]),
  );
  const tellingShorts = ({ short }) =>
    short.filter((name) => !EVERYDAY_WORDS.includes(phraseKey(name)));
  return createPhraseFinder([
    ...groupByPhrase(foods, tellingShorts).values(),
    ...allergens,
    ...ALLERGEN_FALSE_FRIENDS.map((name) => [name, [{ name, classes: [] }]]),
    ...IDIOMS.map((idiom) => [idiom, []]),
    ...groupByPhrase(foods, ({ names }) => names).values(),
  ]);
}
