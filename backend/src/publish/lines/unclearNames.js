// Names that the table knows, but that mean another food to some authors.
import { isProduce } from "./foodTests.js";
import { isCut, isSpooned, mentions, says } from "./lineTests.js";
import { UNCLEAR_MEATS } from "./unclearMeats.js";
import { UNCLEAR_SEASONINGS } from "./unclearSeasonings.js";

const IS_ALSO_JARRED =
  /(clementine|orange|pineapple|peach|pear|apricot|cherries|tomato|pepper|chili|jalapeño|beet|mushroom|horseradish)$/;

const UNCLEAR_NAMES = [
  ...UNCLEAR_SEASONINGS,
  ...UNCLEAR_MEATS,
  {
    name: /^tomato pur[ée]e$/i,
    when: (line) => isSpooned(line) || (line.unit === "g" && !says(line.words, /^(can|tin|jar)$/)),
    choices: "tomato paste, as in Britain, or passata",
  },
  { name: /^olive$/i, when: ({ unit }) => Boolean(unit), choices: "olives or olive oil" },
  {
    name: /^coconut$/i,
    when: (line) => !mentions(line, /\b(fresh(ly)?|meat|flesh)\b/i),
    choices: "shredded coconut, coconut flakes or fresh coconut",
  },
  {
    name: /stock|broth/i,
    when: (line) => mentions(line, /\bfrom (an? )?(cubes?|granules|powder|concentrate)\b/i),
    choices: "liquid stock, or cubes, which usually hide wheat, soy or sugar",
  },
  {
    name: /^(baby )?artichokes?$/i,
    when: (line) =>
      mentions(line, /\b(drained|griddled|(char-?)?grilled|roasted|in (olive )?oil)\b/i),
    choices: "globe artichoke, or artichoke hearts from a jar",
  },
  {
    name: /^chestnuts?$/i,
    when: (line) => mentions(line, /\b(fresh|raw|boiled|scored|skins?|shells?)\b/i),
    choices: "cooked chestnuts, or raw ones, which the food table must have",
  },
  {
    name: /./,
    when: ({ food, words, clauses }) =>
      isProduce(food) &&
      IS_ALSO_JARRED.test(food.name) &&
      !says(words, /^(fresh|ripe|grated)$/) &&
      (says(words, /^drained$/) || /^(well )?drained\b/i.test(clauses[0])),
    choices: "the fresh food, or one from a can or jar",
  },
  {
    name: /^pumpkin$/i,
    when: (line) =>
      (line.unit === "cup" || isSpooned(line)) &&
      !isCut(line) &&
      !mentions(line, /\b(raw|grated)\b/i),
    choices: "pumpkin purée, or raw pumpkin, cubed",
  },
  {
    name: /^(?!.*sweet).*potato(es)?$/i,
    when: ({ unit, words }) => unit !== null && says(words, /^mashed$/),
    choices: "potatoes, boiled and mashed, or the dish, which must be listed as its foods",
  },
  {
    name: /^spring greens$/i,
    when: (line) => line.unit === "cup" && !isCut(line),
    choices: "mixed salad greens, or spring cabbage, as in Britain",
  },
  {
    name: /^mixed greens$/i,
    when: (line) => mentions(line, /\b(collards?|turnip|kale|chard)\b/i),
    choices: "mixed salad greens, or one that is cooked, such as collard greens",
  },
  {
    name: /^(lemon|lime|orange|tangerine)$/i,
    when: (line) => isSpooned(line) && !isCut(line),
    choices: "its juice, its zest, or the fruit, chopped",
  },
  {
    name: /^sherry$/i,
    when: ({ words }) => says(words, /^medium$/),
    choices: "dry sherry or sweet sherry",
  },
  {
    name: /^celery$/i,
    when: ({ words }) => says(words, /^knob$/),
    choices: "celery or celery root",
  },
  {
    name: /^(lemon|lime|orange|grapefruit)$/i,
    when: ({ unit, clauses }) => unit === null && /^twist/i.test(clauses[0]),
    choices: "the whole fruit, or some of its zest",
  },
  {
    name: /^(plum )?tomato(es)?$/i,
    when: ({ unit, words, clauses, food }) =>
      (["oz", "g"].includes(unit) || / each$/.test(clauses[0])) &&
      isProduce(food) &&
      says(words, /^(diced|chopped|peeled|whole)$/) &&
      !says(words, /^(fresh|ripe)$/),
    choices: "fresh tomatoes, canned diced tomatoes or canned whole tomatoes",
  },
];

/** A question about a line of `{fullName, unit, words, clauses, food}`, if its name is one of these. */
export function doubtAboutName(line) {
  const doubt = UNCLEAR_NAMES.find(({ name, when }) => name.test(line.fullName) && when(line));
  return doubt && `'${line.fullName}' can be read two ways here. Did you mean ${doubt.choices}?`;
}
