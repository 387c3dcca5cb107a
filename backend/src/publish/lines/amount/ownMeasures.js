// Measures that mean something only for certain foods.
import { isWeighedWhole } from "@arrowroot/recipe-rules/conversion";
import { wordList } from "@arrowroot/recipe-rules/diet/wordList";
import { unitNamed } from "../../amounts/unitWords.js";
import { both, isMeat, isProduce, named } from "../words/foodTests.js";
import { usualGrams } from "./pieceWeights.js";

const BARE_COUNT = "count";

/** Each as `[words, the foods' idWords, how many, of which unit]`. A null unit counts the food. */
const OWN_MEASURES = [
  ["stick", /^(salted )?butter$/, 8, "tbsp"],
  [
    "stick, rib, stem, spear, count",
    /^(celery|rhubarb|lemongrass|asparagus|broccolini|sprouting broccoli)$/,
    1,
    "stalk",
  ],
  ["stem, branch", /^fresh (?!ginger|.* leaf)|^(parsley|cilantro|thai basil)$/, 1, "sprig"],
  ["sprig, stem, stalk", /^curry leaf$/, 12, null],
  ["rasher, strip, piece", /^((back )?bacon|pancetta|prosciutto)$/, 1, "slice"],
  ["bulb", /^garlic$/, 1, "head"],
  ["count", /^(cauliflower|broccoli|bok choy|radicchio|escarole)$|(cabbage|lettuce)$/, 1, "head"],
  ["head", /kale$|chard$/, 1, "bunch"],
  [
    "bundle",
    /(kale|chard|collard greens|parsley|cilantro|asparagus|broccolini|scallion)$/,
    1,
    "bunch",
  ],
  ["bunch", /^broccoli$/, 1, "head"],
  ["crown", /^broccoli$/, 0.5, "head"],
  ["inch", /^fresh turmeric$/, 1, "tsp"],
  ["inch", /^(fresh ginger|galangal|fresh horseradish)$/, 1, "tbsp"],
  ["packet, package, envelope, sachet", /^(active dry|instant) yeast$/, 2.25, "tsp"],
  ["packet, package, envelope", /^gelatin$/, 2.25, "tsp"],
  [
    "fillet, filet, piece, portion",
    /(fillet|(?<!lamb |veal )breast|thigh|cutlet|drumstick)$/,
    1,
    null,
  ],
  ["stick, stalk", /^salsify$/, 1, null],
  ["link, piece", /sausage$|^fresh chorizo$/, 1, null],
  ["half", /^(peach|pear|plum|(dried )?apricot|lemon|lime|avocado|(plum )?tomato)$/, 0.5, null],
  ["strand, count", /^saffron$/, 1, "thread"],
  ["half", /^sun dried tomato$/, 1, null],
  ["pod", /^(star anise|okra|vanilla bean)$/, 1, null],
  ["leaf", / leaf$/, 1, null],
  ["head", /^(elderflower|baby bok choy)$/, 1, null],
  ["count, blade", /^chives$/, 1, "stalk"],
  ["round, coin", /^(fresh ginger|galangal)$/, 1, "slice"],
  ["round, wheel", /^(lemon|lime|orange)$/, 1, "slice"],
  ["ring", /^canned pineapple$/, 1, "slice"],
  ["stem", /^scallion$/, 1, null],
  ["cap", /mushroom$/, 1, null],
  ["bulb, lobe", /^(beet|shallot|scallion)$|onion$/, 1, null],
  ["steak", /steak$|^swordfish$/, 1, null],
  ["fillet, filet", /^swordfish$/, 1, null],
  ["bottle", /^(red|white|rose|sparkling|port) wine$/, 750, "ml"],
].map(([words, names, times, unit]) => ({ words: wordList(words), names, times, unit }));

// The table has one piece weight for a food, and a stalk of broccoli must not get that of its head.
const LIKELY_GRAMS = {
  clove: [0, 40],
  sprig: [0, 10],
  leaf: [0, 80],
  sheet: [0, 20],
  stalk: [0, 100],
  head: [35, Infinity],
};

// A slice is bought as an eighth of the whole, which is true of a lemon and not of a cucumber.
const isRound = both(
  isProduce,
  named(
    /(lemon|lime|orange|grapefruit|tangerine|onion|tomato|\bapple|pear|peach|nectarine|plum|avocado|kiwi|beet|bell pepper|jalapeno|strawberries)$/,
  ),
);

const FOODS_BY_PART = {
  slice: (food) =>
    isWeighedWhole(food) ? isRound(food) : !isProduce(food) || food.sold?.as === "knob",
  strip: (food) => (isMeat(food) && !food.plural) || /(zest|kombu)$/.test(food.idWords),
  wedge: (food) => isRound(food) || food.idWords.endsWith("lettuce"),
  sprig: (food) => !food.plural,
};

function canBeCountedIn(unit, food) {
  if (FOODS_BY_PART[unit]?.(food) === false) return false;
  const [least, most] = LIKELY_GRAMS[unit] ?? [];
  const grams = usualGrams(unit, food);
  return !(grams < least || grams > most);
}

/** One `word` of the food ("stick", "clove"), or one with no word, as `{times, unit}` if it is known. */
export function measureOf(food, word = BARE_COUNT) {
  if (word === BARE_COUNT && food.plural) return { times: 1, unit: null };
  const own = OWN_MEASURES.find(
    ({ words, names }) => words.includes(word) && names.test(food.idWords),
  );
  const unit = unitNamed(word);
  return own ?? (unit && canBeCountedIn(unit, food) ? { times: 1, unit } : undefined);
}
