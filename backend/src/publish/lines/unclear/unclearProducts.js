// Lines that name a plain food, but show signs of meaning something made from it.
import { isWeight } from "../../amounts/metricAmount.js";
import { GIVES_EXAMPLE } from "../words/clauseKinds.js";
import { isFresh, isProduce } from "../words/foodTests.js";
import { isCan } from "../words/lineWords.js";
import { isByCupOrSpoon, isCut, isSpooned, mentions, namesPack, says } from "./lineTests.js";

const IS_ALSO_JARRED =
  /(clementine|orange|pineapple|peach|pear|apricot|cherries|tomato|pepper|chili|jalapeno|beet|mushroom|horseradish)$/;
const IS_IN_LIQUID = /^((well.|un)?drained|(with|in) (\w+ )?(juices?|oil|liquid))\b/i;
const IS_WET_BY_NOW = /rinsed|washed|soaked|cooked|boiled|blanched|steamed|salted/i;
const COOKED =
  /^(cooked|(oven-)?roasted|(char-?)?grilled|griddled|broiled|baked|sautéed|poached|simmered|mashed|prepared)$/;
const CANNER = /\b(Pom[iì]|Mutti|Cento|Muir Glen|Hunt['’]s|Ro-?tel|Contadina)(?!\p{L})/iu;
const IS_ELSEWHERE = /\b(recipe|above|below|follows)\b|^from (the|a \w+ shop|deli)/i;
// These are also sold sweetened, seasoned, thinned or boiled down, under the same name.
const DIFFERS_BY_BRAND =
  /^(coconut (milk|cream|flakes)|shredded coconut|stevia|(cranberry|orange) juice|chili paste|coffee extract|canned diced tomatoes)$/;

const isPacked = (line) => namesPack(line) || says(line.words, /^refrigerated$/);

const namesBrand = ({ clauses }) =>
  clauses.some((clause) => /^ \p{Lu}/u.test(clause.split(GIVES_EXAMPLE)[1] ?? ""));

// A link to another recipe keeps that recipe's capitals: "4 Grilled Peaches".
const isMadeElsewhere = (line) =>
  line.unit === undefined ||
  isPacked(line) ||
  namesBrand(line) ||
  /^\p{Lu}\p{Ll}+ed \p{Lu}/u.test(line.text) ||
  (line.unit === "cup" && says(line.words, /(roasted|grilled|sautéed)$/)) ||
  line.clauses.some((clause) => IS_ELSEWHERE.test(clause));

export const UNCLEAR_PRODUCTS = [
  {
    when: ({ food, words, clauses }) =>
      isProduce(food) &&
      IS_ALSO_JARRED.test(food.idWords) &&
      !says(words, /^(fresh|ripe|large|medium)$/) &&
      !clauses.some((clause) => IS_WET_BY_NOW.test(clause)) &&
      (says(words, /^(drained|tidbit)$/) ||
        clauses.some((clause) => IS_IN_LIQUID.test(clause) || CANNER.test(clause))),
    choices: "the fresh food, or one from a can or jar",
  },
  {
    name: /^(pineapple|peach|pear|apricot|cherr)/i,
    when: (line) =>
      Boolean(line.unit) &&
      isProduce(line.food) &&
      !mentions(line, /\b(fresh|ripe)\b/i) &&
      mentions(line, /\b(reserv|sav|keep)\w* (the |its |their )?(juice|liquid|syrup)/i),
    choices: "the fresh fruit, or a can of it",
  },
  {
    name: /^(plum |roma )?tomato(es)?$/i,
    when: ({ unit, words, clauses, food }) =>
      isProduce(food) &&
      !says(words, /^(fresh|ripe)$/) &&
      (["oz", "g", "ml"].includes(unit) || / each$/.test(clauses[0])
        ? says(words, /^(diced|chopped|peeled|whole|crushed|puréed)$/)
        : unit === "cup" && says(words, /^(crushed|puréed|petite|imported|Italian)$/)),
    choices: "fresh tomatoes, canned diced tomatoes or canned whole tomatoes",
  },
  {
    name: /^(canned|tinned) tomato(es)?$/i,
    when: ({ clauses: [first = ""] }) =>
      /^(crushed|diced|chopped) or (crushed|diced|chopped)$/i.test(first),
    choices: "crushed tomatoes, canned diced tomatoes or canned whole tomatoes",
  },
  {
    name: /coconut milk$/i,
    when: (line) =>
      mentions(line, /\b(almond|cashew|oat|nut) milk|beverage|drink\b/i) &&
      !/(?<!you )\b(can|tin)|full.fat|\bnot\b/i.test(line.text),
    choices: "canned coconut milk, or the thin drink from a carton, which the food table must have",
  },
  {
    name: /^mandarin orange|^(banana|cherry) pepper/i,
    when: (line) => Boolean(line.unit) && !mentions(line, /\b(fresh|peeled|seeded)\b/i),
    choices: "the fresh food, or one from a can or jar",
  },
  {
    when: (line) =>
      isFresh(line.food) &&
      isProduce(line.food) &&
      says(line.words, COOKED) &&
      isMadeElsewhere(line),
    choices: "the raw food, or a dish, which must be listed as its foods",
  },
  {
    name: /(potato(es)?|squash)$/i,
    when: ({ unit, words }) => unit !== null && says(words, /^mashed$/),
    choices:
      "a raw weight, which the cook then mashes, or the dish, which must be listed as its foods",
  },
  {
    name: /spinach$/i,
    when: ({ food, unit, words }) =>
      isProduce(food) &&
      !says(words, /^(fresh|baby)$/) &&
      (says(words, /^box$/) || (unit === "cup" && says(words, /^(blanched|sautéed)$/))),
    choices: "fresh spinach, measured raw, or frozen spinach",
  },
  {
    when: (line) => DIFFERS_BY_BRAND.test(line.food.idWords) && namesBrand(line),
    choices: "the plain food, with no brand named, or that brand's product, which may hold more",
  },
  {
    name: /stock|broth|dashi/i,
    when: (line) =>
      mentions(line, /(?<!not .*)\b(cubes?|granules|powder|concentrate|undiluted)\b|^heap/i) ||
      (line.unit === "tsp" && line.qty <= 2 && !/liquid|homemade|bone/i.test(line.text)) ||
      (isSpooned(line) && namesBrand(line)),
    choices: "liquid stock, or cubes, which usually hide wheat, soy or sugar",
  },
  {
    name: /^(flaked|shredded) coconut$/i,
    when: (line) =>
      !mentions(line, /unsweetened/i) && (/^flaked/i.test(line.fullName) || isPacked(line)),
    choices: "the unsweetened kind, or the usual American bag, which holds sugar",
  },
  {
    name: /^(flaked|shredded) coconut$/i,
    when: (line) => !isProduce(line.food) && mentions(line, /^fresh or frozen/i),
    choices: "fresh coconut, or the dried kind",
  },
  {
    when: (line) => isProduce(line.food) && mentions(line, /^(?!or )(\w+ )?(cole)?slaw mix$/i),
    choices: "that one vegetable, or the mix, which must be listed as its foods",
  },
  {
    name: /^onions?$/i,
    when: ({ unit, words }) => unit === undefined && words.length === 1 && says(words, /^ring$/),
    choices: "raw onion, sliced, or battered rings, which the diet rules out",
  },
  {
    name: /^garlic$/i,
    when: (line) => Boolean(line.unit) && says(line.words, /^roasted$/),
    choices:
      "raw garlic, which the cook then roasts, or the jarred kind, which the food table must have",
  },
  {
    name: /^(artichoke heart|canned artichoke)s?$/i,
    when: (line) => mentions(line, /(?<!not )\b(marinated|griddled|roasted|(char-?)?grilled)\b/i),
    choices: "plain artichoke hearts or marinated artichoke hearts",
  },
  {
    name: /^artichoke (heart|bottom)s?$/i,
    when: (line) =>
      mentions(line, /\b(cooked|trimmed|cleaned|chokes?)\b/i) && !line.words.some(isCan),
    choices: "canned ones, or globe artichokes",
  },
  {
    name: /^(lemon|lime|orange) peel$/i,
    when: ({ unit }) => isWeight(unit),
    choices: "its zest, or the candied peel, which the diet rules out",
  },
  {
    name: /^peppermints?$/i,
    when: (line) => !mentions(line, /^(leaf|sprig|chopped|bunch)$/),
    choices: "fresh mint, or the candy, which the diet rules out",
  },
  {
    name: /^pumpkin seeds$/i,
    when: (line) =>
      mentions(line, /\b(fresh|washed|rinsed|cleaned|unhulled)\b/i) &&
      !mentions(line, /^(hulled|shelled)/i),
    choices: "hulled pumpkin seeds, or those from a pumpkin, which the food table must have",
  },
  {
    name: /^stevia/i,
    when: (line) => line.unit === "cup" || isPacked(line),
    choices: "pure stevia, by the teaspoon, or a baking blend, which is mostly made from corn",
  },
  {
    name: /^(instant coffee|creamed coconut)$/i,
    when: ({ unit }) => unit === "ml",
    choices: "it as it is sold, or made up with water",
  },
  {
    name: /^espresso( coffee)?$/i,
    when: ({ unit }) => unit === "tsp",
    choices: "brewed espresso, espresso powder or ground coffee",
  },
  {
    name: /^tomato pur[ée][ée]$/i,
    when: (line) =>
      isSpooned(line) || (["g", "ml"].includes(line.unit) && !says(line.words, /^(can|tin|jar)$/)),
    choices: "tomato paste, as in Britain, or passata",
  },
  {
    name: /^apple cider$/i,
    when: ({ unit }) => unit === "ml",
    choices: "hard cider, as in Britain, or apple juice",
  },
  {
    name: /^(baby )?artichokes?$/i,
    when: (line) =>
      ((line.unit === undefined || line.unit === "cup") && !mentions(line, /\b(fresh|raw)\b/i)) ||
      mentions(line, /\b(drained|marinated|griddled|(char-?)?grilled|roasted|in (olive )?oil)\b/i),
    choices: "globe artichoke, or artichoke hearts from a jar",
  },
  {
    name: /^pumpkin$/i,
    when: (line) => isByCupOrSpoon(line) && !isCut(line) && !mentions(line, /\b(raw|grated)\b/i),
    choices: "pumpkin purée, or raw pumpkin, cubed",
  },
  {
    name: /^(figs?|apricots?|black mission figs?)$/i,
    when: (line) =>
      (isByCupOrSpoon(line) || says(line.words, /^Calimyrna$/)) &&
      !mentions(line, /\b(fresh|ripe|pitted)\b/i),
    choices: "the fresh fruit or the dried one",
  },
];
